import { StyleSheet, View } from 'react-native';

import AlignStopsRow from './AlignStopsRow.js';
import SuggestionActions from './SuggestionActions.js';
import TrimRow from './TrimRow.js';
import { describeEditError } from '../../../../core/route/describeEditError.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import { spacing } from '../../../styles/theme.js';
import AppDialog from '../../common/AppDialog.js';
import ListRow from '../../common/ListRow.js';
import Notice from '../../common/Notice.js';
import TextButton from '../../common/TextButton.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useEditFeedback } from '../../hooks/useEditFeedback.js';
import { useServices } from '../../hooks/useServices.js';

/** The edits that apply to a whole route. It stays open, so that several can be made in turn. */
const RepairDialog = ({ route, tracks, suggestions, lookupStatus, onClose }) => {
  const { editor } = useServices();
  const { announceEdit } = useEditFeedback();
  const { runAction, error } = useAsyncAction(async (applyEdit, ...parameters) =>
    announceEdit(await applyEdit(route.id, ...parameters))
  );
  const dismissedCount = route.dismissedDwellTimes.length;
  return (
    <AppDialog
      title="Tidy up"
      onDismiss={onClose}
      actions={<TextButton label="Done" onPress={onClose} />}>
      {error && <Notice message={describeEditError(error)} />}
      <View style={styles.rows}>
        <AlignStopsRow
          stops={route.stops}
          rawTrack={tracks.rawTrack}
          onPress={() => runAction(editor.alignStops)}
        />
        {['START', 'END'].map((boundary) => (
          <TrimRow
            key={boundary}
            route={route}
            tracks={tracks}
            boundary={boundary}
            onChange={(isEnabled) => runAction(editor.setTrim, boundary, isEnabled)}
          />
        ))}
        <SuggestionActions
          suggestions={suggestions}
          lookupStatus={lookupStatus}
          onAdd={(list) => runAction(editor.acceptSuggestions, list)}
          onDismiss={(list) => runAction(editor.dismissSuggestions, list)}
        />
        {dismissedCount > 0 && (
          <ListRow
            title={formatCount(dismissedCount, 'dismissed suggestion')}
            actions={
              <TextButton label="Bring back" onPress={() => runAction(editor.restoreSuggestions)} />
            }
          />
        )}
      </View>
    </AppDialog>
  );
};

const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.lg } });

export default RepairDialog;
