import { useAtomValue } from 'jotai';

import { computeDurationS } from '../../../core/route/computeRouteFields.js';
import { liveRecordingAtom } from '../../state/recordingAtoms.js';
import { useCurrentTime } from '../hooks/useCurrentTime.js';
import { useServices } from '../hooks/useServices.js';

const MAX_CURRENT_FIX_AGE_MS = 5000;
const FIX_TIMEOUT_MS = 30000;
// Half of the displayed unit, so that the elapsed time never skips a second.
const TICK_INTERVAL_MS = 500;

/**
 * Returns liveRecordingAtom's fields and those that depend on the time: now, elapsedS,
 * isWaitingForGps and currentFix, which is lastFix while it is recent and belongs to the open segment.
 */
export function useLiveProgress(route) {
  const liveRecording = useAtomValue(liveRecordingAtom);
  useCurrentTime(TICK_INTERVAL_MS);
  // Unlike the phone's clock, the recorder's does not step.
  const now = useServices().recorder.getTime();
  const isRecording = route.state === 'RECORDING';
  const { startedAt } = route.segments.at(-1);
  const segmentFix = liveRecording?.lastFix?.recordedAt >= startedAt ? liveRecording.lastFix : null;
  const fixAgeMs = now - (segmentFix?.recordedAt ?? startedAt);
  return {
    distanceM: 0,
    ...liveRecording,
    now,
    elapsedS: computeDurationS(route, now),
    currentFix: isRecording && fixAgeMs <= MAX_CURRENT_FIX_AGE_MS ? segmentFix : null,
    isWaitingForGps: isRecording && fixAgeMs >= FIX_TIMEOUT_MS,
  };
}
