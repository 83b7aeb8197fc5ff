import ChipRow from './ChipRow.js';
import PillChip from './PillChip.js';
import { SERVICE_TYPE_LABELS } from '../../../core/text/routeLabels.js';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout.js';

const OPTIONS = [
  { value: null, label: 'All' },
  { value: 'REGULAR', label: SERVICE_TYPE_LABELS.REGULAR, icon: 'bus' },
  { value: 'SCHOOL', label: SERVICE_TYPE_LABELS.SCHOOL, icon: 'bus-school' },
];

/** Chooses the service type of a `search` (useSearch). */
const ServiceChips = ({ search: { filter, updateFilter } }) => {
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <ChipRow>
      {OPTIONS.map(({ value, label, icon }) => (
        <PillChip
          key={label}
          label={label}
          icon={isNarrowLayout ? null : icon}
          selected={value === filter.serviceType}
          onPress={() => updateFilter({ serviceType: value })}
        />
      ))}
    </ChipRow>
  );
};

export default ServiceChips;
