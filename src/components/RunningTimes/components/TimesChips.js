import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles/theme.js';
import ChipRow from '../../common/ChipRow.js';
import PillChip from '../../common/PillChip.js';
import { VIEWS } from '../createColumns.js';
import { formatFilter } from '../runFilters.js';

const TimesChips = ({ view, panes, filter, onChangeView, onToggleChart, onOpenFilter }) => (
  <View style={styles.rows}>
    <View style={styles.row}>
      <ChipRow>
        {Object.values(VIEWS).map((option) => (
          <PillChip
            key={option.label}
            label={option.label}
            selected={option === view && panes !== 'CHART'}
            onPress={() => onChangeView(option)}
          />
        ))}
      </ChipRow>
    </View>
    <View style={styles.row}>
      <ChipRow>
        {panes !== 'BOTH' && (
          <PillChip
            icon="chart-line"
            label="Chart"
            selected={panes === 'CHART'}
            onPress={onToggleChart}
          />
        )}
        <PillChip icon="chevron-down" label={formatFilter(filter)} onPress={onOpenFilter} />
      </ChipRow>
    </View>
  </View>
);

const styles = StyleSheet.create({
  rows: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: spacing.xs },
  row: { maxWidth: '100%', marginVertical: -spacing.xs },
});

export default TimesChips;
