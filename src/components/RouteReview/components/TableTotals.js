import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { computePausedS } from '../../../../core/route/pathGaps.js';
import { getTrimRange } from '../../../../core/route/routeRecord.js';
import { formatDuration } from '../../../../core/text/formatTime.js';
import { spacing } from '../../../styles/theme.js';
import SecondaryText from '../../common/SecondaryText.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';
import { useFormatters } from '../../hooks/useFormatters.js';

const TableTotals = ({ route }) => {
  const styles = useStyles();
  const { formatDistance } = useFormatters();
  const pausedS = computePausedS(route, ...getTrimRange(route));
  return (
    <View testID="stop-totals" style={styles.row}>
      <Text variant="titleSmall" style={styles.label}>
        Total
      </Text>
      <Text variant="titleSmall">{formatDistance(route.distanceM)}</Text>
      <Text variant="titleSmall">{formatDuration(route.durationS)}</Text>
      {pausedS > 0 && <SecondaryText>+ {formatDuration(pausedS)} paused</SecondaryText>}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outlineVariant,
  },
  label: { flexGrow: 1 },
}));

export default TableTotals;
