import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { spacing } from '../../../styles/theme.js';
import SegmentedChoice from '../../common/SegmentedChoice.js';

const ChoiceRow = ({ label, ...choiceProps }) => (
  <View style={styles.row}>
    <Text variant="titleMedium">{label}</Text>
    <SegmentedChoice label={label} {...choiceProps} />
  </View>
);

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.xs },
});

export default ChoiceRow;
