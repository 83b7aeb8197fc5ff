import { sortBy } from 'es-toolkit';
import * as fc from 'fast-check';

import { createNetworkBuilder } from './createNetworkBuilder.js';
import { listPatternStops } from './queries.js';
import { completeSteps } from '../completeSteps.js';
import { encodeOutline } from '../route/outline.js';
import { createRoute, createStop } from '../route/routeRecord.js';

const pointArbitrary = fc.record({
  lat: fc.constantFrom(0, 0.0004, 0.01, 89.9999, 90, -90),
  lon: fc.constantFrom(0, 0.0004, 0.01, 179.9999, 180, -180),
  offsetM: fc.constantFrom(0, 0, 40, 1100, 2e7),
});

const stopArbitrary = fc.record({
  point: pointArbitrary,
  headingDeg: fc.constantFrom(null, 0, 90, 180),
  positionSource: fc.constantFrom('FIX', 'ESTIMATED', 'DWELL', 'MANUAL', 'NETWORK'),
  accuracyM: fc.constantFrom(null, 0, 5000),
  manualName: fc.constantFrom(null, '\u0301', '__proto__'),
});

const routeArbitrary = fc.record({
  name: fc.constantFrom('1', 'constructor'),
  direction: fc.constantFrom('INBOUND', 'OUTBOUND', 'LOOP'),
  points: fc.array(pointArbitrary, { maxLength: 5 }),
  stops: fc.array(stopArbitrary, { maxLength: 5 }),
  trimStartTime: fc.constantFrom(null, null, 2),
});

function createRecord({ points, stops, ...fields }, index) {
  const outline = sortBy(points, ['offsetM']);
  return createRoute({
    ...fields,
    id: `route-${index}`,
    state: 'FINISHED',
    serviceType: 'REGULAR',
    startedAt: 0,
    outline: encodeOutline(outline),
    stops: stops.map(({ point, ...stop }, passingTime) =>
      createStop({ ...stop, ...point, id: `stop-${passingTime}`, passingTime })
    ),
  });
}

// Exports and imports wait for the network, so no record that passes its schema may fail the build.
test('degenerate paths and stops, also at the poles, give a network with finite positions', () => {
  const property = fc.property(fc.array(routeArbitrary, { maxLength: 6 }), (descriptions) => {
    const routes = descriptions.map(createRecord);
    const network = completeSteps(
      createNetworkBuilder().buildNetwork({
        routesById: new Map(routes.map((route) => [route.id, route])),
        lineRecordsById: new Map(),
        stopRecordsById: new Map(),
      })
    );
    expect(network.runsByRouteId.size).toBe(routes.length);
    const values = [...network.runsByRouteId.values()]
      .flatMap(({ itinerary }) => listPatternStops(network, itinerary))
      .flatMap(({ lat, lon, offsetM, spreadM }) => [lat, lon, offsetM, spreadM]);
    expect(values.filter((value) => !Number.isFinite(value))).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
