/** Returns the track of a segment's waypoint `nodes`, with `clockOffsetMs` added to each time. */
export function convertNodes(nodes, segmentIndex, clockOffsetMs = 0) {
  const waypoints = [];
  const dwells = [];
  for (const node of nodes) {
    const { lat, lon, accuracyM, speedMps, altitudeM } = node;
    const recordedAt = node.recordedAt + clockOffsetMs;
    waypoints.push({ lat, lon, recordedAt, segmentIndex, accuracyM, speedMps, altitudeM });
    if (node.isDwellEnd) {
      const arrivalTime = node.previous.recordedAt + clockOffsetMs;
      dwells.push({ lat, lon, arrivalTime, departureTime: recordedAt });
    }
  }
  return { waypoints, dwells };
}

/** Returns `track` with `shiftMs` added to each time. */
export function shiftTrack({ waypoints, dwells }, shiftMs) {
  return {
    waypoints: waypoints.map((point) => ({ ...point, recordedAt: point.recordedAt + shiftMs })),
    dwells: dwells.map((dwell) => ({
      ...dwell,
      arrivalTime: dwell.arrivalTime + shiftMs,
      departureTime: dwell.departureTime + shiftMs,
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
