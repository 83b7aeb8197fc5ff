import { useMemo } from 'react';

import { findStopDwell } from '../../../core/recording/assignDwells.js';
import { useRouteTracks } from '../hooks/useRouteTracks.js';
import { useServices } from '../hooks/useServices.js';

/** Extends useRouteTracks to a route that is being recorded, and adds the stop's `dwell` or null. */
export function useStopTracks(route, stop) {
  const { recorder } = useServices();
  const storedResult = useRouteTracks(route);
  const liveTracks = useMemo(
    () =>
      route.state === 'FINISHED' ? null : { rawTrack: recorder.getLiveTrack(), snappedTrack: null },
    [recorder, route]
  );
  const tracks = liveTracks ?? storedResult.tracks;
  const dwell = useMemo(
    () => tracks && findStopDwell(stop, tracks.rawTrack.dwells),
    [stop, tracks]
  );
  return { ...storedResult, tracks, dwell };
}
