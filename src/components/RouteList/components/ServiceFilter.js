import { StyleSheet, View } from 'react-native';

import { SERVICE_TYPE_LABELS } from '../../../../core/text/routeLabels.js';
import { spacing } from '../../../styles/theme.js';
import ChipRow from '../../common/ChipRow.js';
import IconAction from '../../common/IconAction.js';
import PillChip from '../../common/PillChip.js';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout.js';

const OPTIONS = [
  { value: null, label: 'All' },
  { value: 'REGULAR', label: SERVICE_TYPE_LABELS.REGULAR, icon: 'bus' },
  { value: 'SCHOOL', label: SERVICE_TYPE_LABELS.SCHOOL, icon: 'bus-school' },
];

const ServiceFilter = ({ serviceType, onChange, onStartSelection }) => {
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <View style={styles.row}>
      <View style={styles.chips}>
        <ChipRow>
          {OPTIONS.map(({ value, label, icon }) => (
            <PillChip
              key={label}
              label={label}
              icon={isNarrowLayout ? null : icon}
              selected={value === serviceType}
              onPress={() => onChange(value)}
            />
          ))}
        </ChipRow>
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
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  chips: { flex: 1 },
  action: { marginRight: spacing.lg + spacing.xs },
});

export default ServiceFilter;
