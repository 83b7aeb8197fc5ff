import { formatCount } from '../text/formatQuantity.js';
import { formatRoundedDuration } from '../text/formatTime.js';

const CAUSES = {
  START: (duration) => `No GPS for the first ${duration}`,
  END: (duration) => `No GPS for the last ${duration}`,
  PAUSE: (duration) => `No GPS for ${duration} next to a pause`,
  INTERRUPTION: (duration) => `Recording was interrupted for ${duration}`,
};

/** Returns the user's text for a result of findPathGaps. */
export function describePathGap({ kind, startTime, endTime, stopCount }) {
  const cause = CAUSES[kind](formatRoundedDuration((endTime - startTime) / 1000));
  const text = `${cause}, so the path and distance leave that part out.`;
  if (stopCount === 0) return text;
  return `${text} ${formatCount(stopCount, 'stop')} there ${stopCount === 1 ? 'needs' : 'need'} placing by hand.`;
}
