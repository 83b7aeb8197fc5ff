import { sumBy } from 'es-toolkit';
import * as fc from 'fast-check';
import * as v from 'valibot';

import { suggestStops } from '../../../core/recording/suggestStops.js';
import { findPassesNear } from '../../../core/route/findPasses.js';
import { getAuthoredFields } from '../../../core/route/routeRecord.js';
import { liveRecordSchema, omitLocalFields } from '../../../core/sync/recordSchema.js';
import {
  createPlanarRoute,
  getPlanarPoint,
  getPlanarTime,
} from '../../../dev/testing/createPlanarRoute.js';
import { createTestDevice } from '../../../dev/testing/createTestDevice.js';

const REFUSAL_CODES = ['PASSING_TIME_ORDER', 'STOP_NOT_FOUND', 'TRIM_RANGE_EMPTY'];

// A figure of eight with a spur, a pause and three dwells.
// prettier-ignore
const ride = createPlanarRoute({
  corners: [
    [-500, 0, { waitS: 30 }], [500, 0, { waitS: 20 }], [900, 0], [500, 8], [500, 508, { waitS: 20 }],
    [0, 508, { gap: 'PAUSE' }], [0, -500], [-500, -500], [-500, 0],
  ],
  stops: [
    [0, 4, 80], [560, 0, 156, { arrivalTime: getPlanarTime(130), departureTime: getPlanarTime(150) }],
    [600, 6, 220], [600, 6, 220], [0, 0, 401],
  ],
  dwells: [[-500, 0, 0, 30], [500, 0, 130, 150], [500, 508, 280, 300]],
  spacingM: 50,
});
const { id: routeId } = ride.route;
const { rawTrack } = ride.tracks;

const OPERATIONS = {
  rename: (editor, { stopId, index }) =>
    editor.updateStop(routeId, stopId, { manualName: `Gate ${index}` }),
  move: (editor, { stopId, point }) => editor.updateStop(routeId, stopId, point),
  retime: (editor, { stopId, passingTime }) => editor.updateStop(routeId, stopId, { passingTime }),
  remove: (editor, { stopId }) => editor.deleteStop(routeId, stopId),
  insert: (editor, { point }) =>
    editor.insertStop(routeId, findPassesNear(rawTrack.waypoints, point, Infinity).at(-1)),
  align: (editor) => editor.alignStops(routeId),
  accept: (editor, { suggestion }) => suggestion && editor.acceptSuggestion(routeId, suggestion),
  dismiss: (editor, { suggestion }) =>
    suggestion && editor.dismissSuggestions(routeId, [suggestion]),
  trimStart: (editor, { index }) => editor.setTrim(routeId, 'START', index > 1),
  trimEnd: (editor, { index }) => editor.setTrim(routeId, 'END', index > 1),
};

const coordinateM = fc.integer({ min: -600, max: 1000 });
const stepArbitrary = fc.record({
  operationName: fc.constantFrom(...Object.keys(OPERATIONS)),
  index: fc.nat(9),
  point: fc.tuple(coordinateM, coordinateM).map((position) => getPlanarPoint(...position)),
  passingTime: fc.integer({ min: -60, max: 600 }).map(getPlanarTime),
});

function expectValidRoute(route) {
  expect(v.safeParse(liveRecordSchema, omitLocalFields(route)).issues).toBeUndefined();
  expect(route.stops.filter(({ distFromPrevM }) => distFromPrevM < 0)).toEqual([]);
  expect(sumBy(route.stops, (stop) => stop.distFromPrevM)).toBeLessThanOrEqual(route.distanceM);
  expect(route.distanceM).toBeGreaterThan(0);
}

test('any sequence of edits keeps the route valid, and undoing it restores the original', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 20, size: 'max' }),
    async (steps) => {
      const { editor, routes } = await createTestDevice();
      const [original] = await routes.addRoutes([ride]);
      const edits = [];
      for (const { operationName, ...step } of steps) {
        const route = routes.getRoute(routeId);
        const stopId = route.stops[step.index % route.stops.length]?.id;
        const [suggestion] = suggestStops(route, rawTrack);
        try {
          edits.push(await OPERATIONS[operationName](editor, { ...step, stopId, suggestion }));
        } catch (error) {
          if (!REFUSAL_CODES.includes(error.code)) throw error;
        }
        expectValidRoute(routes.getRoute(routeId));
      }
      for (const edit of edits.filter(Boolean).reverse()) await editor.undoEdit(edit);
      expect(getAuthoredFields(routes.getRoute(routeId))).toEqual(getAuthoredFields(original));
    }
  );
  await fc.assert(property, { seed: 1, numRuns: 150 });
});
