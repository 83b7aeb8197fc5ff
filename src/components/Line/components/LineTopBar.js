import { useState } from 'react';

import RenameLineDialog from './RenameLineDialog.js';
import ActionMenu from '../../common/ActionMenu.js';
import TopBar from '../../common/TopBar.js';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout.js';
import UndoAction from '../../network/UndoAction.js';

const LineTopBar = ({ line, isEditable }) => {
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <TopBar
        title={line.name}
        line={useIsNarrowLayout() ? null : line}
        right={
          isEditable && (
            <>
              <UndoAction subject={line} />
              <ActionMenu
                label="Line actions"
                items={[
                  {
                    icon: 'pencil-outline',
                    title: 'Rename line',
                    onPress: () => setIsRenaming(true),
                  },
                ]}
              />
            </>
          )
        }
      />
      {isRenaming && <RenameLineDialog line={line} onClose={() => setIsRenaming(false)} />}
    </>
  );
};

export default LineTopBar;
