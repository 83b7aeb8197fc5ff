import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';

import SecondaryText from './SecondaryText.js';
import { sizes, spacing } from '../../styles/theme.js';

/** A row in a Card. With `onPress` it is a button, and `right` defaults to a chevron. */
const ListRow = ({ icon, title, description, right, color, onPress, ...touchableProps }) => {
  const { colors } = useTheme();
  const chevron = onPress && <Icon source="chevron-right" size={sizes.icon} />;
  const content = (
    <View style={styles.row}>
      {icon && <Icon source={icon} size={sizes.icon} color={color ?? colors.primary} />}
      <View style={styles.text}>
        <Text variant="titleMedium" style={color && { color }}>
          {title}
        </Text>
        {description ? <SecondaryText>{description}</SecondaryText> : null}
      </View>
      {right === undefined ? chevron : right}
    </View>
  );
  if (!onPress) return content;
  return (
    <TouchableRipple role="button" onPress={() => onPress()} {...touchableProps}>
      {content}
    </TouchableRipple>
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
});

export default ListRow;
