import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';

import RouteMenu from './RouteMenu.js';
import { formatRouteTitle } from '../../../../core/text/routeLabels.js';
import { editHistoryAtom } from '../../../state/editingAtoms.js';
import IconAction from '../../common/IconAction.js';
import TopBar from '../../common/TopBar.js';
import { useCanEdit } from '../../hooks/useCanEdit.js';
import { useEditFeedback } from '../../hooks/useEditFeedback.js';

const ReviewTopBar = ({ route, isEditable }) => {
  const navigation = useNavigation();
  const { undoEdit } = useEditFeedback();
  const canEdit = useCanEdit();
  const lastEdit = useAtomValue(editHistoryAtom).findLast(
    ({ routeId, changes }) => routeId === route.id && changes[0].previousRecord.finishedAt !== null
  );
  return (
    <TopBar
      title={formatRouteTitle(route.name)}
      right={
        <>
          {lastEdit && canEdit(route) && (
            <IconAction icon="undo" label="Undo last change" onPress={() => undoEdit(lastEdit)} />
          )}
          <IconAction
            icon="share-variant"
            label="Export"
            disabled={!isEditable}
            onPress={() => navigation.navigate('Export', { routeIds: [route.id] })}
          />
          <RouteMenu route={route} isEditable={isEditable} />
        </>
      }
    />
  );
};

export default ReviewTopBar;
