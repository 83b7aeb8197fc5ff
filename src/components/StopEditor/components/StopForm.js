import { ScrollView, StyleSheet, View } from 'react-native';

import CountField from './CountField.js';
import NameField from './NameField.js';
import PassingTimeField from './PassingTimeField.js';
import PositionField from './PositionField.js';
import { MAX_NOTES_LENGTH } from '../../../../core/limits.js';
import { spacing } from '../../../styles/theme.js';
import StaleFieldsDialog from '../../common/StaleFieldsDialog.js';
import TextField from '../../common/TextField.js';

const FIELD_LABELS = {
  name: 'Name',
  passingTime: 'Passing time',
  position: 'Latitude, longitude',
  notes: 'Notes',
  boardingCount: 'Got on',
  alightingCount: 'Got off',
};

/** The scrolling fields of `form` (useStopForm), below `children`. `focus` is from useFieldFocus. */
const StopForm = ({ route, stop, form, focus, readOnly, children }) => {
  const { scrollViewRef, contentRef, registerInput, revealFocusedInput } = focus;
  const getInputProps = (field) => ({
    ref: registerInput(field),
    label: FIELD_LABELS[field],
    value: form.texts[field],
    error: form.errorMessages[field],
    readOnly,
    onChangeText: (text) => form.setText(field, text),
  });
  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
        <NameField route={route} stop={stop} {...getInputProps('name')} />
        <PassingTimeField
          route={route}
          stop={form.editedStop}
          onStep={form.stepPassingTime}
          {...getInputProps('passingTime')}
        />
        <PositionField stop={stop} changes={form.changes} {...getInputProps('position')} />
        <TextField
          multiline
          detail={`${form.texts.notes.length}/${MAX_NOTES_LENGTH}`}
          placeholder="Shelter, pole, landmark"
          {...getInputProps('notes')}
        />
        <View style={styles.counts}>
          <CountField
            onStep={(delta) => form.stepCount('boardingCount', delta)}
            {...getInputProps('boardingCount')}
          />
          <CountField
            onStep={(delta) => form.stepCount('alightingCount', delta)}
            {...getInputProps('alightingCount')}
          />
        </View>
      </View>
      <StaleFieldsDialog
        draft={form.draft}
        labels={FIELD_LABELS}
        formatValue={(text) => text ?? stop.name}
      />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xs },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});

export default StopForm;
