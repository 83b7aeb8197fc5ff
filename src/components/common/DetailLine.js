import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { sizes, spacing } from '../../styles/theme.js';

/** A small icon and its words, under a row's name. */
const DetailLine = ({ icon, text, isWarning, numberOfLines }) => {
  const { colors } = useTheme();
  const color = isWarning ? colors.onWarningContainer : colors.onSurfaceVariant;
  return (
    <View style={styles.detail}>
      <Icon source={icon} size={sizes.smallIcon} color={color} />
      <Text variant="bodySmall" numberOfLines={numberOfLines} style={[styles.text, { color }]}>
        {text}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  detail: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xxs },
  text: { flex: 1 },
});

export default DetailLine;
