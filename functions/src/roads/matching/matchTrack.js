import { collapseWander } from './collapseWander.js';
import { Decoder } from './decoding.js';
import { limitWaypoints } from './limitWaypoints.js';
import { createObservations } from './observations.js';
import { appendSegmentPath } from './pathBuilding.js';
import { markUnmappedRoads } from './unmappedRoads.js';
import { MAX_WAYPOINT_COUNT } from '../../../../core/limits.js';
import { splitSegments } from '../../../../core/track/waypoints.js';

/** Returns `waypoints` matched to a RoadNetwork, segment by segment, or null if none matches. */
export function matchTrack(waypoints, network) {
  const decoder = new Decoder(network, waypoints.length);
  let isMatched = false;
  const path = [];
  for (const segment of splitSegments(waypoints).map(collapseWander)) {
    const measurements = createObservations(segment);
    const sequence = decoder.decodeObservations(measurements.observations);
    markUnmappedRoads(sequence, measurements.observations);
    isMatched ||= sequence.some((candidate) => candidate.step);
    appendSegmentPath(path, segment, measurements, sequence);
  }
  return isMatched ? limitWaypoints(path, MAX_WAYPOINT_COUNT) : null;
}
