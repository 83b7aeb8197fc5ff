import { invert, round, windowed } from 'es-toolkit';

import { createJunctionTest, parsePositions } from './createStreets.js';
import { createFeature, getCoordinates } from './geoJson.js';
import { convertPosition, LINES, STOPS } from './townPlan.js';
import { computeBearingDeg, RADIANS_PER_DEGREE, translatePoint } from '../../core/geo/sphere.js';
import { getOffsetsM } from '../../core/track/waypoints.js';

const KERB_DISTANCE_M = 5;
const STOP_NAMES_BY_POSITION = invert(STOPS);

/** Returns the positions after `from`, up to `to`, on a street that permits that direction. */
function followStreet(streets, from, to) {
  for (const { tags, positions } of streets) {
    const keys = positions.map(String);
    const [fromIndex, toIndex] = [from, to].map((position) => keys.indexOf(String(position)));
    if (fromIndex < 0 || toIndex < 0) continue;
    if (fromIndex < toIndex) return positions.slice(fromIndex + 1, toIndex + 1);
    if (!tags.oneway) return positions.slice(toIndex, fromIndex).reverse();
  }
  throw new Error(`No street leads from position ${from} to position ${to}`);
}

/** Returns the point on the left kerb beside `points[index]`. */
function computeKerbPoint(points, index) {
  const point = points[index];
  const headingDeg = computeBearingDeg(points[index - 1] ?? point, points[index + 1] ?? point);
  const leftRad = (headingDeg - 90) * RADIANS_PER_DEGREE;
  const [eastM, northM] = [Math.sin, Math.cos].map((project) => KERB_DISTANCE_M * project(leftRad));
  const { lat, lon } = translatePoint(point, eastM, northM);
  return { lat: round(lat, 7), lon: round(lon, 7) };
}

/** Returns the bus lines over `streets` as GeoJSON LineString features. */
export function createLines(streets) {
  const isJunction = createJunctionTest(streets);
  return LINES.map(([ref, name, turnText]) => {
    const turns = parsePositions(turnText);
    const positions = [
      turns[0],
      ...windowed(turns, 2).flatMap(([from, to]) => followStreet(streets, from, to)),
    ];
    const points = positions.map(convertPosition);
    const offsetsM = Array.from(getOffsetsM(points), (offsetM) => round(offsetM, 1));
    const stops = positions.flatMap((position, index) => {
      const stopName = STOP_NAMES_BY_POSITION[position];
      if (!stopName) return [];
      return { name: stopName, ...computeKerbPoint(points, index), offsetM: offsetsM[index] };
    });
    return createFeature('LineString', points.map(getCoordinates), {
      name: `${ref} ${name}`,
      ref,
      lengthM: offsetsM.at(-1),
      isLoop: String(turns[0]) === String(turns.at(-1)),
      stops,
      junctionOffsetsM: offsetsM.filter((_, index) => isJunction(positions[index])),
    });
  });
}
