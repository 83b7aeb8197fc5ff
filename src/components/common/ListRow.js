import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import SecondaryText from './SecondaryText.js';
import Touchable from './Touchable.js';
import { sizes, spacing } from '../../styles/theme.js';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout.js';

const MIN_WIDTH_FOR_ICON = 260;

/**
 * A row in a Card. With `onPress` it is a button, and `right` defaults to a chevron. `icon` is
 * decoration and is omitted at large text sizes; a mark that shows state belongs in `left`.
 * `actions` holds TextButtons, which move under the text on a narrow screen.
 */
const ListRow = ({
  icon,
  title,
  description,
  left,
  right,
  actions,
  color,
  onPress,
  ...touchableProps
}) => {
  const { colors } = useTheme();
  const hasIcon = !useIsNarrowLayout(MIN_WIDTH_FOR_ICON) && Boolean(icon);
  const isNarrow = useIsNarrowLayout();
  const chevron = onPress && <Icon source="chevron-right" size={sizes.icon} />;
  const content = (
    <View style={styles.row}>
      {left}
      {hasIcon && <Icon source={icon} size={sizes.icon} color={color ?? colors.primary} />}
      <View style={styles.text}>
        <Text variant="titleMedium" style={color && { color }}>
          {title}
        </Text>
        {description ? <SecondaryText>{description}</SecondaryText> : null}
        {actions && isNarrow && <View style={styles.stackedActions}>{actions}</View>}
      </View>
      {actions && !isNarrow && <View style={styles.actions}>{actions}</View>}
      {right === undefined ? chevron : right}
    </View>
  );
  if (!onPress) return content;
  return (
    <Touchable role="button" onPress={onPress} {...touchableProps}>
      {content}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget + spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  // The negative margins cancel a TextButton's padding.
  actions: { alignItems: 'flex-end', marginHorizontal: -spacing.md },
  stackedActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.md,
    marginBottom: -spacing.md,
  },
});

export default ListRow;
