import NextStopChip from './NextStopChip.js';
import ChipRow from '../../common/ChipRow.js';
import PillChip from '../../common/PillChip.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout.js';
import { useSetting } from '../../hooks/useSetting.js';

const LiveChips = ({ currentFix, nextStop }) => {
  const { formatDistance } = useFormatters();
  const isNarrowLayout = useIsNarrowLayout();
  const counting = useSetting('countsPassengers');
  return (
    <ChipRow>
      {nextStop && <NextStopChip {...nextStop} />}
      {currentFix ? (
        <PillChip
          icon="crosshairs-gps"
          label={`${nextStop ? '' : 'GPS '}±${formatDistance(currentFix.accuracyM)}`}
        />
      ) : (
        <PillChip icon="crosshairs" label="Finding GPS" />
      )}
      <PillChip icon={isNarrowLayout ? null : 'cellphone-lock'} label="Records when locked" />
      <PillChip
        icon="account-multiple-outline"
        label="Count passengers"
        selected={counting.value}
        onPress={() => counting.onChange(!counting.value)}
      />
    </ChipRow>
  );
};

export default LiveChips;
