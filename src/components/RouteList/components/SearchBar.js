import { useNavigation } from '@react-navigation/native';
import { TextInput, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { MAX_ROUTE_NAME_LENGTH } from '../../../../core/limits.js';
import { MAX_PINNED_FONT_SCALE, sizes, spacing } from '../../../styles/theme.js';
import IconAction from '../../common/IconAction.js';
import TopBar from '../../common/TopBar.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout.js';

const SearchBar = ({ query, onChange }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <TopBar
      left={
        <View style={styles.icon}>
          <Icon source="magnify" size={sizes.icon} />
        </View>
      }
      right={
        <IconAction icon="cog" label="Settings" onPress={() => navigation.navigate('Settings')} />
      }>
      <TextInput
        role="searchbox"
        aria-label="Search routes"
        placeholder={useIsNarrowLayout() ? 'Search' : 'Search routes'}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_ROUTE_NAME_LENGTH}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        value={query}
        onChangeText={onChange}
        style={styles.input}
      />
      {query ? (
        <IconAction icon="close" label="Clear search" onPress={() => onChange('')} />
      ) : (
        <IconAction
          icon="tray-arrow-down"
          label="Import GPX"
          onPress={() => navigation.navigate('Import')}
        />
      )}
    </TopBar>
  );
};

const useStyles = createStylesHook(({ colors, fonts }) => ({
  icon: { paddingHorizontal: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    fontSize: fonts.bodyLarge.fontSize,
    color: colors.onSurface,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));

export default SearchBar;
