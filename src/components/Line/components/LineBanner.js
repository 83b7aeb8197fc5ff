import { formatCount } from '../../../../core/text/formatQuantity.js';
import { formatRoundedDuration } from '../../../../core/text/formatTime.js';
import { joinLabels } from '../../../../core/text/typography.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useStartFormatter } from '../../hooks/useStartFormatter.js';
import SheetBanner from '../../layout/SheetBanner.js';

/** Returns "16 to 22 min", or null if the whole runs take the same time. */
function formatTotalRange({ minTotalS, maxTotalS }) {
  const [minText, maxText] = [minTotalS, maxTotalS].map(formatRoundedDuration);
  if (minText === maxText) return null;
  return `${minText} to ${maxText}`.replace(/^(\d+) min(?= to \d+ min)/, '$1');
}

const LineBanner = ({ pattern, times }) => {
  const { formatDistance } = useFormatters();
  const formatStart = useStartFormatter();
  if (!pattern) {
    return <SheetBanner title="Every run is left out" subtitle="Include one to see its stops" />;
  }
  const { distanceM, stops, runs } = pattern;
  return (
    <SheetBanner
      testID="line-summary"
      title={joinLabels(
        formatDistance(distanceM),
        times?.typicalTotalS && formatRoundedDuration(times.typicalTotalS),
        formatCount(stops.length, 'stop')
      )}
      subtitle={
        runs.length === 1
          ? joinLabels('1 run', formatStart(runs[0].route))
          : joinLabels(`Typical of ${runs.length} runs`, times && formatTotalRange(times))
      }
    />
  );
};

export default LineBanner;
