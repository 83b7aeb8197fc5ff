import { uniq } from 'es-toolkit';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_NOTES_LENGTH } from '../../../../core/limits.js';
import { listStopPatterns } from '../../../../core/network/queries.js';
import { formatCoordinates, formatCount } from '../../../../core/text/formatQuantity.js';
import { spacing } from '../../../styles/theme.js';
import FieldConflictNotice from '../../common/FieldConflictNotice.js';
import PillChip from '../../common/PillChip.js';
import StaleFieldsDialog from '../../common/StaleFieldsDialog.js';
import StopNameField from '../../common/StopNameField.js';
import TextField from '../../common/TextField.js';
import ViewOnlyNotice from '../../common/ViewOnlyNotice.js';
import { useFormatters } from '../../hooks/useFormatters.js';

const FIELD_LABELS = { name: 'Name', position: 'Position', code: 'Stop code', notes: 'Notes' };
const MIN_POSITION_WIDTH = 216;
const MIN_CODE_WIDTH = 96;

function describePosition({ hasTypedPosition, position }, formatDistance) {
  if (hasTypedPosition) return 'set by hand';
  const { positionCount, spreadM } = position;
  const spreadText = positionCount > 1 ? `, ±${formatDistance(spreadM)}` : '';
  return `from ${formatCount(positionCount, 'visit')}${spreadText}`;
}

/** The scrolling fields of `form` (useSharedStopForm), above `children`. */
const SharedStopForm = ({ network, stop, form, focus, readOnly, children }) => {
  const { scrollViewRef, contentRef, registerInput, revealFocusedInput } = focus;
  const { draft } = form;
  const { formatDistance } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const lineCount = uniq(listStopPatterns(network, stop).map(({ line }) => line)).length;
  const getInputProps = (field) => ({
    ref: registerInput(field),
    label: FIELD_LABELS[field],
    value: draft.values[field],
    error: form.errorMessages[field],
    readOnly,
    onChangeText: (text) => draft.setValue(field, text),
  });
  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}>
      <View ref={contentRef} collapsable={false} style={styles.fields}>
        {readOnly && <ViewOnlyNotice />}
        <StopNameField
          stop={stop}
          detail={lineCount > 1 && `used on ${lineCount} lines`}
          placeholder={stop.automaticName ?? 'Name this stop'}
          {...getInputProps('name')}
        />
        <FieldConflictNotice records={stop.records} path="manualName" />
        <View style={styles.row}>
          <TextField
            detail={describePosition(form, formatDistance)}
            placeholder={formatCoordinates(form.position)}
            keyboardType="numbers-and-punctuation"
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="done"
            style={[styles.rowField, { flexBasis: MIN_POSITION_WIDTH * fontScale }]}
            {...getInputProps('position')}
          />
          <TextField
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="done"
            style={[styles.rowField, { flexBasis: MIN_CODE_WIDTH * fontScale }]}
            {...getInputProps('code')}
          />
        </View>
        {form.hasTypedPosition && !readOnly && (
          <View style={styles.chip}>
            <PillChip
              icon="crosshairs-gps"
              label="Use the measured position"
              onPress={form.resetPosition}
            />
          </View>
        )}
        <FieldConflictNotice
          records={stop.records}
          path="manualPosition"
          formatValue={(point) => formatCoordinates(point)}
        />
        <FieldConflictNotice records={stop.records} path="code" />
        <TextField
          multiline
          detail={`${draft.values.notes.length}/${MAX_NOTES_LENGTH}`}
          placeholder="Shelter, pole, landmark"
          {...getInputProps('notes')}
        />
        <FieldConflictNotice records={stop.records} path="notes" />
      </View>
      {children}
      <StaleFieldsDialog draft={draft} labels={FIELD_LABELS} />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  fields: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  rowField: { flexGrow: 1, flexShrink: 1 },
  chip: { alignSelf: 'flex-start', maxWidth: '100%', marginVertical: -spacing.xs },
});

export default SharedStopForm;
