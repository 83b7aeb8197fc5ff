import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { getRouteNumber } from '../../../core/text/routeLabels.js';
import { radii, sizes, spacing } from '../../styles/theme.js';
import SecondaryText from '../common/SecondaryText.js';
import { useRouteColors } from '../hooks/useRouteColor.js';

const MAX_TAG_COUNT = 6;

/** The numbers, or else names, of `lines` in their colours, followed by `text`. */
const LineTags = ({ lines, text }) => {
  const { colors } = useTheme();
  const getColor = useRouteColors();
  const hiddenCount = lines.length - MAX_TAG_COUNT;
  return (
    <View style={styles.tags}>
      {lines.slice(0, MAX_TAG_COUNT).map((line, index) => (
        <View key={index} style={[styles.tag, { backgroundColor: getColor(line) }]}>
          <Text variant="labelSmall" numberOfLines={1} style={{ color: colors.onRoute }}>
            {getRouteNumber(line.name) ?? line.name}
          </Text>
        </View>
      ))}
      {hiddenCount > 0 && <SecondaryText variant="labelSmall">+{hiddenCount}</SecondaryText>}
      {text ? <SecondaryText style={styles.text}>{text}</SecondaryText> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  tag: {
    minWidth: sizes.icon,
    maxWidth: '60%',
    alignItems: 'center',
    paddingHorizontal: spacing.sm - spacing.xxs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
  },
  text: { flexShrink: 1 },
});

export default LineTags;
