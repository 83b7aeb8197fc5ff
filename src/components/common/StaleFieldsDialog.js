import { View } from 'react-native';
import { Text } from 'react-native-paper';

import AppDialog from './AppDialog.js';
import SecondaryText from './SecondaryText.js';
import TextButton from './TextButton.js';
import { radii, spacing } from '../../styles/theme.js';
import { createStylesHook } from '../hooks/createStylesHook.js';

/**
 * Asks before the save of `draft` (useFormDraft) replaces a value that the user has not seen.
 * `labels` maps each field to its label. `formatValue(value, field)` is for values that are no text.
 */
const StaleFieldsDialog = ({ draft, labels, formatValue = String }) => {
  const styles = useStyles();
  const { question, storedValues, values } = draft;
  if (!question) return null;

  const renderValue = (caption, value, field) => (
    <View>
      <SecondaryText>{caption}</SecondaryText>
      <Text variant="bodyLarge">{formatValue(value, field) || 'Empty'}</Text>
    </View>
  );
  return (
    <AppDialog
      title="Changed while you were editing"
      onDismiss={question.dismissQuestion}
      actions={
        <>
          <TextButton label="Discard mine" onPress={question.keepStoredValues} />
          <TextButton label="Save mine" onPress={question.overwriteStoredValues} />
        </>
      }>
      {question.fields.map((field) => (
        <View key={field} style={styles.field}>
          <Text variant="titleMedium">{labels[field]}</Text>
          {renderValue('Saved meanwhile', storedValues[field], field)}
          {renderValue('Mine', values[field], field)}
        </View>
      ))}
    </AppDialog>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  field: {
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.lg,
  },
}));

export default StaleFieldsDialog;
