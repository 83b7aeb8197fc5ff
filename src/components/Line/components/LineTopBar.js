import { useState } from 'react';

import RenameLineDialog from './RenameLineDialog.js';
import { formatRouteTitle } from '../../../../core/text/routeLabels.js';
import ActionMenu from '../../common/ActionMenu.js';
import TopBar from '../../common/TopBar.js';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout.js';
import ShareAction from '../../network/ShareAction.js';
import UndoAction from '../../network/UndoAction.js';

const LineTopBar = ({ line, isEditable }) => {
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <TopBar
        title={formatRouteTitle(line.name)}
        line={useIsNarrowLayout() ? null : line}
        right={
          <>
            {isEditable && <UndoAction subject={line} />}
            <ShareAction runs={line.runs} />
            <ActionMenu
              label="Line actions"
              items={[
                isEditable && {
                  icon: 'pencil-outline',
                  title: 'Rename line',
                  onPress: () => setIsRenaming(true),
                },
              ]}
            />
          </>
        }
      />
      {isRenaming && <RenameLineDialog line={line} onClose={() => setIsRenaming(false)} />}
    </>
  );
};

export default LineTopBar;
