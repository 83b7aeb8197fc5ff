import * as fc from 'fast-check';

import { computeSharedStopHash, indexSharedStopHashes } from './sharedStopFields.js';
import { completeSteps } from '../completeSteps.js';
import { translatePoint } from '../geo/sphere.js';
import { createNetworkBuilder } from '../network/createNetworkBuilder.js';
import { createRoute, createStop } from '../route/routeRecord.js';

const changeArbitrary = fc.record({
  routeIndex: fc.nat(4),
  stopIndex: fc.nat(2),
  shiftM: fc.nat(200),
  manualName: fc.constantFrom(null, 'Mill', 'Park'),
});

/** Returns `route`, or a new uploaded route, with one stop added or replaced. */
function applyChange(route, { routeIndex, stopIndex, shiftM, manualName }) {
  const offsetM = 250 * stopIndex + shiftM;
  const position = translatePoint({ lat: 0, lon: 0 }, offsetM, 0);
  const stop = createStop({
    id: `stop-${stopIndex}`,
    passingTime: stopIndex,
    ...position,
    offsetM,
    manualName,
    positionSource: 'FIX',
  });
  const otherStops = route?.stops.filter(({ id }) => id !== stop.id) ?? [];
  return createRoute({
    id: `route-${routeIndex}`,
    name: `Line ${routeIndex % 2}`,
    state: 'FINISHED',
    startedAt: routeIndex,
    uploadedContentHash: 'hash',
    stops: [...otherStops, stop].sort((first, second) => first.passingTime - second.passingTime),
  });
}

test('the hashes that are updated after each change equal those computed anew', () => {
  const property = fc.property(fc.array(changeArbitrary, { minLength: 20 }), (changes) => {
    const { buildNetwork } = createNetworkBuilder();
    const input = { routesById: new Map(), lineRecordsById: new Map(), stopRecordsById: new Map() };
    let [previousNetwork, hashes] = [null, new Map()];
    for (const change of changes) {
      const route = applyChange(input.routesById.get(`route-${change.routeIndex}`), change);
      input.routesById = new Map(input.routesById).set(route.id, route);
      const network = completeSteps(buildNetwork(input));
      hashes = completeSteps(indexSharedStopHashes(network, previousNetwork, hashes));
      previousNetwork = network;
      const expectedEntries = [...input.routesById].map(([id, other]) => [
        id,
        computeSharedStopHash(network, other),
      ]);
      expect(hashes).toEqual(new Map(expectedEntries));
    }
  });
  fc.assert(property, { seed: 1, numRuns: 30 });
});
