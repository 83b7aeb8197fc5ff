import { useNavigation } from '@react-navigation/native';
import { TextInput, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import IconAction from './IconAction.js';
import TopBar from './TopBar.js';
import { MAX_ROUTE_NAME_LENGTH } from '../../../core/limits.js';
import { MAX_PINNED_FONT_SCALE, sizes, spacing } from '../../styles/theme.js';
import { createStylesHook } from '../hooks/createStylesHook.js';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout.js';

/**
 * A tab's top bar, which edits the query of `search` (useSearch). `children` are actions beside
 * Settings, which gives way to a query. A `left` action, which leaves a mode, replaces them all.
 */
const SearchBar = ({ label, search, left, children, ...inputProps }) => {
  const { query } = search.filter;
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <TopBar
      left={
        left ?? (
          <View style={styles.icon}>
            <Icon source="magnify" size={sizes.icon} />
          </View>
        )
      }
      right={
        !left && (
          <>
            {children}
            {!query && (
              <IconAction
                icon="cog"
                label="Settings"
                onPress={() => navigation.navigate('Settings')}
              />
            )}
          </>
        )
      }>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={useIsNarrowLayout() ? 'Search' : label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_ROUTE_NAME_LENGTH}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        value={query}
        onChangeText={(text) => search.updateFilter({ query: text })}
        style={styles.input}
        {...inputProps}
      />
      {query ? (
        <IconAction
          icon="close"
          label="Clear search"
          onPress={() => search.updateFilter({ query: '' })}
        />
      ) : null}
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
