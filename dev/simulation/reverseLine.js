import { getOffsetsM } from '../../core/track/waypoints.js';

/** Returns a line feature, as simulateRide takes it, for the opposite direction. */
export function reverseLine({ geometry, properties }) {
  const lengthM = getOffsetsM(geometry.coordinates.map(([lon, lat]) => ({ lat, lon }))).at(-1);
  const reverseOffsetM = (offsetM) => Math.max(0, lengthM - offsetM);
  return {
    geometry: { type: 'LineString', coordinates: geometry.coordinates.toReversed() },
    properties: {
      stops: properties.stops
        .map((stop) => ({ ...stop, offsetM: reverseOffsetM(stop.offsetM) }))
        .reverse(),
      junctionOffsetsM: properties.junctionOffsetsM?.map(reverseOffsetM),
    },
  };
}
