import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import IconAction from './IconAction.js';
import RouteDisc from './RouteDisc.js';
import { MAX_PINNED_FONT_SCALE, radii, sizes, spacing } from '../../styles/theme.js';
import { createStylesHook } from '../hooks/createStylesHook.js';

/**
 * The floating pill bar. `left` defaults to a Back button, and `children` replace the title. The disc
 * of `line` precedes the title.
 */
const TopBar = ({ title, line, left, right, children }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      {left ?? <IconAction icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />}
      {line && <RouteDisc name={line.name} serviceType={line.serviceType} style={styles.disc} />}
      {children ?? (
        <Text
          variant="bodyLarge"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          style={styles.title}>
          {title}
        </Text>
      )}
      {right}
    </View>
  );
};

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  bar: {
    minHeight: sizes.topBar,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  disc: { marginRight: spacing.sm },
  title: { flex: 1, marginHorizontal: spacing.xs },
}));

export default TopBar;
