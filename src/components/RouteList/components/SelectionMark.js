import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { sizes, spacing } from '../../../styles/theme.js';

/** Takes the place of the route disc in selection mode. */
const SelectionMark = ({ isSelected }) => {
  const { colors } = useTheme();
  return (
    <View style={styles.mark}>
      <Icon
        source={isSelected ? 'check-circle' : 'circle-outline'}
        size={sizes.routeDisc - spacing.sm}
        color={isSelected ? colors.primary : colors.outline}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  mark: {
    width: sizes.routeDisc,
    height: sizes.routeDisc,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default SelectionMark;
