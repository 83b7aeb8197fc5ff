import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { radii, sizes, spacing } from '../../../styles/theme.js';
import Touchable from '../../common/Touchable.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';
import StopSummary from '../../network/StopSummary.js';

/** One row of the card that lists the shared stops. */
const StopListRow = ({ network, stop, isFirst, isLast, isSelected }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <Touchable
      borderless
      role="button"
      testID="shared-stop-row"
      onPress={() => navigation.navigate('SharedStop', { sharedStopId: stop.id })}
      style={[
        styles.surface,
        isFirst ? styles.first : styles.divided,
        isLast && styles.last,
        isSelected && styles.selected,
      ]}>
      <View style={styles.row}>
        <StopSummary network={network} stop={stop} />
        <Icon source="chevron-right" size={sizes.icon} color={colors.onSurfaceVariant} />
      </View>
    </Touchable>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  surface: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  last: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.surfaceVariant },
  selected: { backgroundColor: colors.primaryContainer },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
  },
}));

export default memo(StopListRow);
