import { Text } from 'react-native-paper';

import SecondaryText from './SecondaryText.js';
import Section from './Section.js';
import SegmentedChoice from './SegmentedChoice.js';
import { spacing } from '../../styles/theme.js';
import { createStylesHook } from '../hooks/createStylesHook.js';

/** A SegmentedChoice under its `label`, with an optional `hint` and `error` below it. */
const ChoiceField = ({ label, hint, error, ...choiceProps }) => {
  const styles = useStyles();
  return (
    <Section title={label}>
      <SegmentedChoice label={label} {...choiceProps} />
      {hint ? <SecondaryText style={styles.hint}>{hint}</SecondaryText> : null}
      {error ? (
        <Text variant="bodyMedium" role="alert" style={styles.error}>
          {error}
        </Text>
      ) : null}
    </Section>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  hint: { marginHorizontal: spacing.xs },
  error: { marginHorizontal: spacing.md, color: colors.error },
}));

export default ChoiceField;
