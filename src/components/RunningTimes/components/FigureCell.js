import { Text } from 'react-native';

import { spacing } from '../../../styles/theme.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';

/** One figure of a column of `kind`. It uses the plain Text, since a table shows hundreds. */
const FigureCell = ({ kind, text, hasPassed, isTotal, width }) => {
  const styles = useStyles();
  return (
    <Text
      numberOfLines={1}
      style={[
        styles.figure,
        (isTotal || kind === 'TYPICAL') && styles.strong,
        kind === 'RANGE' && styles.range,
        hasPassed && styles.passed,
        { width },
      ]}>
      {hasPassed ? `› ${text}` : text}
    </Text>
  );
};

const useStyles = createStylesHook(({ colors, fonts }) => ({
  figure: {
    ...fonts.bodyMedium,
    paddingRight: spacing.sm,
    color: colors.onSurface,
    textAlign: 'right',
  },
  strong: fonts.titleSmall,
  range: { ...fonts.bodySmall, color: colors.onSurfaceVariant },
  passed: { color: colors.onSurfaceVariant, fontStyle: 'italic' },
}));

export default FigureCell;
