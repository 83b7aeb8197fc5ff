import { mapValues } from 'es-toolkit';

import { filterRuns } from '../../../../core/network/runningTimes.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import { joinLabels } from '../../../../core/text/typography.js';
import { MINUTE_MS } from '../../../../core/units.js';
import AppDialog from '../../common/AppDialog.js';
import DialogChoice from '../../common/DialogChoice.js';
import SegmentedChoice from '../../common/SegmentedChoice.js';
import TextButton from '../../common/TextButton.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { DAY_FILTERS, getFilterCriteria, PERIOD_FILTERS } from '../runFilters.js';

const DAY_OPTIONS = mapValues(DAY_FILTERS, ({ label }) => label);

const FilterDialog = ({ runs, filter, onChange, onClose }) => {
  const { formatShortTime } = useFormatters();
  const formatMinute = (minute) => formatShortTime(minute * MINUTE_MS, 0);

  function createOption([period, { label, startMinute, endMinute }]) {
    const runCount = filterRuns(runs, getFilterCriteria({ ...filter, period })).length;
    const description = joinLabels(
      period !== 'ALL' && `${formatMinute(startMinute)} to ${formatMinute(endMinute)}`,
      formatCount(runCount, 'run')
    );
    return { value: period, title: label, description };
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
      <DialogChoice
        label="Time of day"
        options={Object.entries(PERIOD_FILTERS).map(createOption)}
        value={filter.period}
        onChange={(period) => onChange({ ...filter, period })}
      />
    </AppDialog>
  );
};

export default FilterDialog;
