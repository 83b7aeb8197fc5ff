import { intersection, union } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { joinLabels } from '../../../../core/text/typography.js';
import { MAX_PINNED_FONT_SCALE, spacing } from '../../../styles/theme.js';
import TextButton from '../../common/TextButton.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';

/** A selection outlasts a search, so this also counts the selected routes that are not listed. */
const SelectionCount = ({ listedRoutes, selectedRoutes, onSelect }) => {
  const styles = useStyles();
  const listedCount = intersection(selectedRoutes, listedRoutes).length;
  const hiddenCount = selectedRoutes.length - listedCount;
  const isAllSelected = selectedRoutes.length > 0 && listedCount === listedRoutes.length;
  return (
    <View style={styles.row}>
      <Text
        variant="titleMedium"
        role="heading"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={styles.count}>
        {joinLabels(`${selectedRoutes.length} selected`, hiddenCount && `${hiddenCount} not shown`)}
      </Text>
      <TextButton
        label={isAllSelected ? 'Select none' : 'Select all'}
        onPress={() => onSelect(isAllSelected ? [] : union(selectedRoutes, listedRoutes))}
      />
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outlineVariant,
  },
  count: { flex: 1 },
}));

export default SelectionCount;
