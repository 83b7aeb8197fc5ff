import { useMemo } from 'react';

import { findPossibleDwells } from '../../../core/route/assignDwells.js';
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
    () => tracks && findPossibleDwells(route.stops, tracks.rawTrack)[route.stops.indexOf(stop)],
    [route.stops, stop, tracks]
  );
  return { ...storedResult, tracks, dwell };
}
