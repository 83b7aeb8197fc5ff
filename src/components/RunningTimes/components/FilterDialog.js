import { mapValues } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { filterRuns } from '../../../../core/network/runningTimes.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import { joinLabels } from '../../../../core/text/typography.js';
import { MINUTE_MS } from '../../../../core/units.js';
import { spacing } from '../../../styles/theme.js';
import AppDialog from '../../common/AppDialog.js';
import RadioRow from '../../common/RadioRow.js';
import SegmentedChoice from '../../common/SegmentedChoice.js';
import TextButton from '../../common/TextButton.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { DAY_FILTERS, getFilterCriteria, PERIOD_FILTERS } from '../runFilters.js';

const DAY_OPTIONS = mapValues(DAY_FILTERS, ({ label }) => label);

const FilterDialog = ({ runs, filter, onChange, onClose }) => {
  const { formatShortTime } = useFormatters();
  const formatMinute = (minute) => formatShortTime(minute * MINUTE_MS, 0);

  function renderPeriod([period, { label, startMinute, endMinute }]) {
    const runCount = filterRuns(runs, getFilterCriteria({ ...filter, period })).length;
    return (
      <RadioRow
        key={period}
        title={label}
        description={joinLabels(
          period !== 'ALL' && `${formatMinute(startMinute)} to ${formatMinute(endMinute)}`,
          formatCount(runCount, 'run')
        )}
        selected={period === filter.period}
        onPress={() => onChange({ ...filter, period })}
      />
    );
  }

  return (
    <AppDialog
      title="Runs that start"
      onDismiss={onClose}
      actions={<TextButton label="Done" onPress={onClose} />}>
      <SegmentedChoice
        label="Days"
        options={DAY_OPTIONS}
        columnCount={2}
        value={filter.days}
        onChange={(days) => onChange({ ...filter, days })}
      />
      <View role="radiogroup" aria-label="Time of day" style={styles.periods}>
        {Object.entries(PERIOD_FILTERS).map(renderPeriod)}
      </View>
    </AppDialog>
  );
};

const styles = StyleSheet.create({ periods: { marginHorizontal: -spacing.lg } });

export default FilterDialog;
