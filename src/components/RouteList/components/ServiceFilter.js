import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles/theme.js';
import IconAction from '../../common/IconAction.js';
import ServiceChips from '../../common/ServiceChips.js';

const ServiceFilter = ({ search, onStartSelection }) => (
  <View style={styles.row}>
    <View style={styles.chips}>
      <ServiceChips search={search} />
    </View>
    {onStartSelection && (
      <IconAction
        icon="checkbox-multiple-marked-outline"
        label="Select routes"
        onPress={onStartSelection}
        style={styles.action}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  chips: { flex: 1 },
  action: { marginRight: spacing.lg + spacing.xs },
});

export default ServiceFilter;
