import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles/theme.js';
import ChipRow from '../../common/ChipRow.js';
import PillChip from '../../common/PillChip.js';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout.js';
import { VIEWS } from '../createColumns.js';
import { formatFilter } from '../runFilters.js';

/** The views and the filter. On a narrow screen they scroll, so as to take only two rows. */
const TimesChips = ({ view, panes, filter, onChangeView, onToggleChart, onOpenFilter }) => {
  const viewChips = Object.values(VIEWS).map((option) => (
    <PillChip
      key={option.label}
      label={option.label}
      selected={option === view && panes !== 'CHART'}
      onPress={() => onChangeView(option)}
    />
  ));
  const otherChips = (
    <>
      {panes !== 'BOTH' && (
        <PillChip
          icon="chart-line"
          label="Chart"
          selected={panes === 'CHART'}
          onPress={onToggleChart}
        />
      )}
      <PillChip icon="chevron-down" label={formatFilter(filter)} onPress={onOpenFilter} />
    </>
  );
  return useIsNarrowLayout() ? (
    <>
      <ChipRow>{viewChips}</ChipRow>
      <View style={styles.secondRow}>
        <ChipRow>{otherChips}</ChipRow>
      </View>
    </>
  ) : (
    <ChipRow wraps>
      {viewChips}
      {otherChips}
    </ChipRow>
  );
};

const styles = StyleSheet.create({ secondRow: { marginTop: -spacing.sm } });

export default TimesChips;
