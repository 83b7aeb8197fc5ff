import { StyleSheet, View } from 'react-native';

import RadioRow from './RadioRow.js';
import { spacing } from '../../styles/theme.js';

/** Radio rows in a dialog. Each of `options` is { value, title, description }. */
const DialogChoice = ({ label, options, value: selectedValue, onChange }) => (
  <View role="radiogroup" aria-label={label} style={styles.options}>
    {options.map(({ value, ...rowProps }) => (
      <RadioRow
        key={rowProps.title}
        selected={value === selectedValue}
        onPress={() => onChange(value)}
        {...rowProps}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({ options: { marginHorizontal: -spacing.lg } });

export default DialogChoice;
