import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import TextButton from './TextButton.js';
import {
  listCombinedConflicts,
  resolveCombinedConflict,
} from '../../../core/network/recordGroups.js';
import { getFieldAuthor } from '../../../core/sync/revisions.js';
import { radii, sizes, spacing } from '../../styles/theme.js';
import { useAuthorLabel } from '../hooks/useAuthorLabel.js';
import { useCanEdit } from '../hooks/useCanEdit.js';
import { useServices } from '../hooks/useServices.js';
import { useToneColors } from '../hooks/useToneColors.js';

const ConflictOffer = ({ records, conflict, text }) => {
  const { records: recordService, snackbar } = useServices();
  const { backgroundColor, color } = useToneColors('warning');
  const formatAuthor = useAuthorLabel();
  const resolveConflict = (isAccepted) =>
    snackbar.runWithRetry(() =>
      recordService.updateRecords(resolveCombinedConflict(records, conflict, isAccepted))
    );

  return (
    <View
      role="group"
      aria-label={`Also entered: ${text}`}
      style={[styles.offer, { backgroundColor }]}>
      <View style={styles.summary}>
        <Icon source="call-split" size={sizes.icon} color={color} />
        <View style={styles.text}>
          <Text variant="titleSmall" style={{ color }}>
            {text}
          </Text>
          <Text variant="bodyMedium" style={{ color }}>
            {`Also entered · ${formatAuthor(conflict, getFieldAuthor(conflict.record, conflict.path))}`}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <TextButton label="Discard" color={color} onPress={() => resolveConflict(false)} />
        <TextButton label="Use this" color={color} onPress={() => resolveConflict(true)} />
      </View>
    </View>
  );
};

/**
 * Offers each value that lost a conflict in the network `records`, until someone picks. It stands
 * under the input for `path`: a group ("notes"), a map ("headsigns") or a key ("headsigns/<key>").
 * `formatValue(value, conflict)` is for values that are no text; it is not called for null.
 */
const FieldConflictNotice = ({ records, path, formatValue = String }) => {
  const canEdit = useCanEdit();
  const editableRecords = records.filter(canEdit);
  return listCombinedConflicts(editableRecords, path).map((conflict, index) => (
    <ConflictOffer
      key={`${conflict.record.id}:${index}`}
      records={editableRecords}
      conflict={conflict}
      text={(conflict.value !== null && formatValue(conflict.value, conflict)) || 'Empty'}
    />
  ));
};

const styles = StyleSheet.create({
  offer: { borderRadius: radii.lg },
  summary: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, paddingBottom: 0 },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});

export default FieldConflictNotice;
