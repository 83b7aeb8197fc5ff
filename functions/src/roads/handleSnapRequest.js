import * as v from 'valibot';

import { snapWaypoints } from './snapWaypoints.js';
import { decodeTrack, encodeTrack } from '../../../core/track/trackCodec.js';
import { HttpError } from '../http/HttpError.js';

export const snapRequestSchema = v.object({ track: v.string() });

const createRefusal = (reason) => new HttpError(400, 'INVALID_REQUEST', `track ${reason}`);

function parseWaypoints(track) {
  try {
    return decodeTrack(track).waypoints;
  } catch {
    throw createRefusal('is not an encoded track');
  }
}

/** Resolves to { track }: the encoded snapped track, or null if the ride has no road data. */
export async function handleSnapRequest({ track }, tileSource) {
  const waypoints = await snapWaypoints(parseWaypoints(track), tileSource);
  return { track: waypoints && encodeTrack({ waypoints, dwells: [] }) };
}
