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

/** Says on which of `runCount` runs the typical total rests: only those from end to end give it. */
function describeSample(runCount, times) {
  // After an edit, the times lag behind the runs.
  if (times?.runs.length !== runCount) return `${runCount} runs`;
  const completeCount = times.completeRunCount;
  if (completeCount === 0) return `Timed from parts of ${runCount} runs`;
  return joinLabels(
    completeCount < runCount
      ? `Timed on ${completeCount} of ${runCount} runs`
      : `Typical of ${runCount} runs`,
    formatTotalRange(times)
  );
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
          : describeSample(runs.length, times)
      }
    />
  );
};

export default LineBanner;
