import { attempt } from 'es-toolkit';

import { snapWaypoints } from './snapWaypoints.js';
import { decodeTrack, encodeTrack } from '../../../core/track/trackCodec.js';
import { HttpError } from '../http/HttpError.js';

function parseWaypoints(encodedTrack) {
  const [, track] = attempt(() => decodeTrack(encodedTrack));
  if (track?.waypoints.length >= 2) return track.waypoints;
  const message = 'track must encode at least 2 valid waypoints, in time and segment order';
  throw new HttpError(400, 'INVALID_REQUEST', message, { field: 'track' });
}

/** Resolves to { track }: the encoded snapped track, or null if the ride has no road data. */
export async function handleSnapRequest({ track }, tileSource) {
  const waypoints = await snapWaypoints(parseWaypoints(track), tileSource);
  return { track: waypoints && encodeTrack({ waypoints, dwells: [] }) };
}
