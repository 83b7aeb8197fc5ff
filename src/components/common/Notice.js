import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import TextButton from './TextButton.js';
import { MAX_PINNED_FONT_SCALE, radii, sizes, spacing } from '../../styles/theme.js';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout.js';
import { useToneColors } from '../hooks/useToneColors.js';

/** A status or error. `action` is an optional { label, onPress }. Set `pinned` if it cannot scroll. */
const Notice = ({
  tone = 'error',
  icon = 'alert-circle-outline',
  title,
  message,
  action,
  pinned,
  style,
}) => {
  const { backgroundColor, color } = useToneColors(tone);
  const wrapsAction = useIsNarrowLayout() && !pinned && Boolean(message);
  const textProps = {
    style: { color },
    maxFontSizeMultiplier: pinned ? MAX_PINNED_FONT_SCALE : undefined,
  };
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor }, style]}>
      <Icon source={icon} size={sizes.icon} color={color} />
      <View style={[styles.text, wrapsAction && styles.wideText]}>
        {title ? (
          <Text variant="titleSmall" {...textProps}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="bodyMedium" {...textProps}>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <TextButton color={color} {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    paddingLeft: spacing.md,
    borderRadius: radii.lg,
  },
  text: {
    flexGrow: 1,
    flexBasis: '50%',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  wideText: { flexBasis: '80%' },
});

export default Notice;
