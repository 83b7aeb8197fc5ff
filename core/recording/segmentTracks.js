/** Returns the track of a segment's waypoint `nodes`. */
export function convertNodes(nodes, segmentIndex) {
  const waypoints = [];
  const dwells = [];
  for (const node of nodes) {
    const { lat, lon, recordedAt, accuracyM, speedMps, altitudeM } = node;
    waypoints.push({ lat, lon, recordedAt, segmentIndex, accuracyM, speedMps, altitudeM });
    if (node.isDwellEnd) {
      dwells.push({ lat, lon, arrivalTime: node.previous.recordedAt, departureTime: recordedAt });
    }
  }
  return { waypoints, dwells };
}

/** Returns `track` with `shiftMs` added to each time, and no time before `minTime`. */
export function shiftTrack({ waypoints, dwells }, shiftMs, minTime) {
  const shiftTime = (time) => Math.max(minTime, time + shiftMs);
  return {
    waypoints: waypoints.map((point) => ({ ...point, recordedAt: shiftTime(point.recordedAt) })),
    dwells: dwells.map((dwell) => ({
      ...dwell,
      arrivalTime: shiftTime(dwell.arrivalTime),
      departureTime: shiftTime(dwell.departureTime),
    })),
  };
}

/** Concatenates `tracks`, omitting any waypoint or dwell that is not later than its predecessor. */
export function joinTracks(tracks) {
  const waypoints = [];
  const dwells = [];
  let waypointTime = -Infinity;
  let dwellTime = -Infinity;
  for (const track of tracks) {
    for (const waypoint of track.waypoints) {
      if (waypoint.recordedAt <= waypointTime) continue;
      waypoints.push(waypoint);
      waypointTime = waypoint.recordedAt;
    }
    for (const dwell of track.dwells) {
      if (dwell.arrivalTime <= dwellTime) continue;
      dwells.push(dwell);
      dwellTime = dwell.departureTime;
    }
  }
  return { waypoints, dwells };
}
