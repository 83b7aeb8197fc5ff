import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatDuration } from '../../../../core/text/formatTime.js';
import { spacing } from '../../../styles/theme.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';
import { useFormatters } from '../../hooks/useFormatters.js';

const TableTotals = ({ route }) => {
  const styles = useStyles();
  const { formatDistance } = useFormatters();
  return (
    <View testID="stop-totals" style={styles.row}>
      <Text variant="titleSmall" style={styles.label}>
        Total
      </Text>
      <Text variant="titleSmall">{formatDistance(route.distanceM)}</Text>
      <Text variant="titleSmall">{formatDuration(route.durationS)}</Text>
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outlineVariant,
  },
  label: { flexGrow: 1 },
}));

export default TableTotals;
