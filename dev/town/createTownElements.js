import { uniqBy } from 'es-toolkit';

import { createLines } from './createLines.js';
import { createJunctionTest, createStreets } from './createStreets.js';
import { convertPosition } from './townPlan.js';
import { computeDistanceM } from '../../core/geo/sphere.js';
import { MIN_HALT_SPACING_M } from '../simulation/simulateMotion.js';

/** Returns the sample town as osm-pbf-parser-node would yield it: nodes, then ways. */
export function createTownElements() {
  const streets = createStreets();
  const positions = uniqBy(
    streets.flatMap((street) => street.positions),
    String
  );
  const nodeIds = new Map(positions.map((position, index) => [String(position), index + 1]));
  const stops = uniqBy(
    createLines(streets).flatMap((line) => line.properties.stops),
    ({ lat, lon }) => `${lat.toFixed(5)},${lon.toFixed(5)}`
  );
  // A simulated bus can meet a red light at any junction that is not beside a stop.
  const isJunction = createJunctionTest(streets);
  const hasSignals = (position) =>
    isJunction(position) &&
    stops.every((stop) => computeDistanceM(stop, convertPosition(position)) > MIN_HALT_SPACING_M);
  const nodes = [
    ...positions.map((position) => ({
      ...convertPosition(position),
      ...(hasSignals(position) && { tags: { highway: 'traffic_signals' } }),
    })),
    ...stops.map(({ name, lat, lon }) => ({ lat, lon, tags: { highway: 'bus_stop', name } })),
  ];
  return [
    ...nodes.map((node, index) => ({ type: 'node', id: index + 1, ...node })),
    ...streets.map((street, index) => ({
      type: 'way',
      id: index + 1,
      refs: street.positions.map((position) => nodeIds.get(String(position))),
      tags: street.tags,
    })),
  ];
}
