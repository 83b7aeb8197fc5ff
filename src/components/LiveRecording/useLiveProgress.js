import { useAtomValue } from 'jotai';

import { computeDurationS } from '../../../core/route/computeRouteFields.js';
import { liveRecordingAtom } from '../../state/recordingAtoms.js';
import { useCurrentTime } from '../hooks/useCurrentTime.js';

const FIX_TIMEOUT_MS = 30000;
// Half of the displayed unit, so that the elapsed time never skips a second.
const TICK_INTERVAL_MS = 500;

/**
 * Returns liveRecordingAtom's fields and those that depend on the time: elapsedS, isWaitingForGps
 * and currentFix, which is lastFix while it is recent and belongs to the open segment.
 */
export function useLiveProgress(route) {
  const liveRecording = useAtomValue(liveRecordingAtom);
  const now = useCurrentTime(TICK_INTERVAL_MS);
  const isRecording = route.state === 'RECORDING';
  const { startedAt } = route.segments.at(-1);
  const segmentFix = liveRecording?.lastFix?.recordedAt >= startedAt ? liveRecording.lastFix : null;
  const hasTimedOut = now - (segmentFix?.recordedAt ?? startedAt) >= FIX_TIMEOUT_MS;
  return {
    distanceM: 0,
    ...liveRecording,
    elapsedS: computeDurationS(route, now),
    currentFix: isRecording && !hasTimedOut ? segmentFix : null,
    isWaitingForGps: isRecording && hasTimedOut,
  };
}
