import ChipRow from './ChipRow.js';
import PillChip from './PillChip.js';
import { SERVICE_TYPE_LABELS } from '../../../core/text/routeLabels.js';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout.js';

const OPTIONS = [
  { value: null, label: 'All' },
  { value: 'REGULAR', label: SERVICE_TYPE_LABELS.REGULAR, icon: 'bus' },
  { value: 'SCHOOL', label: SERVICE_TYPE_LABELS.SCHOOL, icon: 'bus-school' },
];

/** Chooses the service type of a `search` (useSearch). `attentionLabel` adds its needsAttention chip. */
const ServiceChips = ({ search: { filter, updateFilter }, attentionLabel }) => {
  const hasIcons = !useIsNarrowLayout() && !attentionLabel;
  return (
    <ChipRow>
      {OPTIONS.map(({ value, label, icon }) => (
        <PillChip
          key={label}
          label={label}
          icon={hasIcons ? icon : null}
          selected={value === filter.serviceType}
          onPress={() => updateFilter({ serviceType: value })}
        />
      ))}
      {attentionLabel ? (
        <PillChip
          icon="alert-outline"
          label={attentionLabel}
          selected={filter.needsAttention}
          onPress={() => updateFilter({ needsAttention: !filter.needsAttention })}
        />
      ) : null}
    </ChipRow>
  );
};

export default ServiceChips;
