import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { MAX_PINNED_FONT_SCALE, radii, sizes, spacing } from '../../../styles/theme.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';

const TABS = {
  RouteList: { label: 'Routes', icon: 'format-list-bulleted' },
  Lines: { label: 'Lines', icon: 'transit-connection-variant' },
  Stops: { label: 'Stops', icon: 'bus-stop' },
};

/** The tab navigator's bar: along the bottom of a phone, or a rail on the left of a wide screen. */
const TabBar = ({ state, descriptors, navigation }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const { tabBarPosition, tabBarStyle } = descriptors[state.routes[state.index].key].options;
  const isRail = tabBarPosition === 'left';

  function renderTab({ key, name }, index) {
    const { label, icon } = TABS[name];
    const isSelected = index === state.index;
    const color = isSelected ? colors.onPrimaryContainer : colors.onSurfaceVariant;
    const handlePress = () => {
      navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
      navigation.navigate(name);
    };
    return (
      <Pressable
        key={key}
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        onPress={handlePress}
        style={[styles.tab, !isRail && styles.barTab]}>
        {({ pressed }) => (
          <>
            <View style={[styles.pill, pressed && styles.pressed, isSelected && styles.selected]}>
              <Icon source={icon} size={sizes.icon} color={color} />
            </View>
            <Text
              variant="labelMedium"
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
              style={isSelected ? styles.selectedLabel : { color }}>
              {label}
            </Text>
          </>
        )}
      </Pressable>
    );
  }

  return (
    <SafeAreaView
      role="tablist"
      edges={isRail ? ['top', 'left'] : ['bottom', 'left', 'right']}
      style={[styles.surface, isRail ? styles.rail : [styles.bar, tabBarStyle]]}>
      {state.routes.map(renderTab)}
    </SafeAreaView>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  surface: { borderColor: colors.outlineVariant, backgroundColor: colors.surface },
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  rail: { gap: spacing.xs, paddingTop: spacing.sm, borderRightWidth: StyleSheet.hairlineWidth },
  tab: {
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm - spacing.xxs,
  },
  barTab: { flex: 1 },
  pill: {
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
    overflow: 'hidden',
  },
  pressed: { backgroundColor: colors.surfaceVariant },
  selected: { backgroundColor: colors.primaryContainer },
  selectedLabel: { fontWeight: '700' },
}));

export default TabBar;
