import * as v from 'valibot';

import { snapWaypoints } from './snapWaypoints.js';
import { decodeTrack, encodeTrack } from '../../../core/track/trackCodec.js';
import { HttpError } from '../http/HttpError.js';

const createRangeSchema = (min, max) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));

const isOrdered = (waypoint, index, waypoints) =>
  index === 0 ||
  (waypoint.recordedAt >= waypoints[index - 1].recordedAt &&
    waypoint.segmentIndex >= waypoints[index - 1].segmentIndex);

const waypointsSchema = v.pipe(
  v.array(
    v.looseObject({
      lat: createRangeSchema(-90, 90),
      lon: createRangeSchema(-180, 180),
      recordedAt: v.pipe(v.number(), v.safeInteger()),
      segmentIndex: v.number(),
    })
  ),
  v.minLength(2),
  v.everyItem(isOrdered)
);

function parseWaypoints(track) {
  try {
    return v.parse(waypointsSchema, decodeTrack(track).waypoints, { abortEarly: true });
  } catch {
    const message = 'track must encode at least 2 valid waypoints, in time and segment order';
    throw new HttpError(400, 'INVALID_REQUEST', message, { field: 'track' });
  }
}

/** Resolves to { track }: the encoded snapped track, or null if the ride has no road data. */
export async function handleSnapRequest({ track }, tileSource) {
  const waypoints = await snapWaypoints(parseWaypoints(track), tileSource);
  return { track: waypoints && encodeTrack({ waypoints, dwells: [] }) };
}
