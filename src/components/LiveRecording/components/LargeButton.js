import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { MAX_HEADLINE_FONT_SCALE, radii, sizes, spacing } from '../../../styles/theme.js';
import Touchable from '../../common/Touchable.js';

const LargeButton = ({ label, icon, color, backgroundColor, onPress }) => (
  <Touchable
    borderless
    role="button"
    aria-label={label}
    onPress={onPress}
    style={[styles.button, { backgroundColor }]}>
    <View style={styles.content}>
      <Icon source={icon} size={sizes.routeDisc} color={color} />
      <Text
        variant="headlineMedium"
        maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
        style={{ color }}>
        {label}
      </Text>
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  button: { borderRadius: radii.xl },
  content: {
    height: sizes.addStopButton,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});

export default LargeButton;
