import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { radii, sizes, spacing } from '../../styles/theme.js';
import { useToneColors } from '../hooks/useToneColors.js';

const StatusBadge = ({ icon, label, tone = 'neutral', ...textProps }) => {
  const { backgroundColor, color } = useToneColors(tone);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Icon source={icon} size={sizes.smallIcon} color={color} />
      <Text variant="labelMedium" style={[styles.label, { color }]} {...textProps}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
  label: { flexShrink: 1 },
});

export default StatusBadge;
