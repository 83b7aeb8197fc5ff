import { atom, useAtomValue } from 'jotai';
import { useEffect, useEffectEvent, useMemo, useReducer, useState } from 'react';

import { useServices } from './useServices.js';
import { AppError } from '../../../core/AppError.js';
import { hasTracksAtom } from '../../state/selectors.js';

const MISSING_ERROR = new AppError(
  'TRACK_MISSING',
  'The route references a track that is not stored'
);

/**
 * Returns { tracks, error, retry } for a finished `route`. `tracks` is { rawTrack, snappedTrack },
 * or null while loading and on `error`, which is TRACK_MISSING until sync has delivered them.
 */
export function useRouteTracks({ rawTrackId, snappedTrackId, stops }) {
  const { database } = useServices();
  const trackIds = useMemo(() => ({ rawTrackId, snappedTrackId }), [rawTrackId, snappedTrackId]);
  const isStored = useAtomValue(
    useMemo(() => atom((get) => get(hasTracksAtom)(trackIds)), [trackIds])
  );
  const [attemptIndex, retry] = useReducer((index) => index + 1, 0);
  const [result, setResult] = useState({});
  const loadTracks = useEffectEvent(() => database.loadIndexedTracks({ ...trackIds, stops }));

  useEffect(() => {
    if (!isStored) return;
    let isCurrent = true;
    loadTracks()
      .then(
        (tracks) => ({ tracks }),
        (error) => ({ error })
      )
      .then((outcome) => isCurrent && setResult({ ...outcome, rawTrackId: trackIds.rawTrackId }));
    return () => {
      isCurrent = false;
    };
  }, [trackIds, isStored, attemptIndex]);

  if (rawTrackId !== null && !isStored) return { tracks: null, error: MISSING_ERROR, retry };
  // The previous result stays in use while a new snapped track loads.
  const { tracks = null, error = null } = result.rawTrackId === rawTrackId ? result : {};
  return { tracks, error, retry };
}
