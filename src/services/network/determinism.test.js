import { cloneDeep, difference, mapValues, noop, pick, sortBy } from 'es-toolkit';
import * as fc from 'fast-check';

import { createNetworkBuilder } from '../../../core/network/createNetworkBuilder.js';
import { getPlanarPoint } from '../../../dev/testing/createPlanarRoute.js';
import { relaunchTestDevice } from '../../../dev/testing/createTestDevice.js';
import { startSurvey, tapAlong } from '../../../dev/testing/planarRuns.js';
import { networkInputAtom } from '../../state/networkAtoms.js';
import { routesAtom } from '../../state/selectors.js';

function summarizeNetwork({ stopsById, linesById }) {
  const stops = [...stopsById.values()].map((stop) => ({
    ...pick(stop, ['id', 'name', 'lat', 'lon', 'code']),
    visitKeys: stop.visits.map(({ key }) => key),
  }));
  const lines = [...linesById.values()].map(({ id, name, patterns, runs }) => ({
    id,
    name,
    patterns: patterns.map((pattern) => [pattern.id, pattern.stops.map(({ stopId }) => stopId)]),
    runs: runs.map(({ route, status, patternId }) => [route.id, status, patternId]),
  }));
  return { stops: sortBy(stops, ['id']), lines: sortBy(lines, ['id']) };
}

/** The input is cloned, so that nothing is taken from a cache. */
function buildReversedNetwork(input) {
  const reversedInput = mapValues(input, (map) => new Map(cloneDeep([...map]).reverse()));
  const generator = createNetworkBuilder().buildNetwork(reversedInput);
  for (;;) {
    const { done, value } = generator.next();
    if (done) return value;
  }
}

const selectItem = (items, index) => items[index % items.length];

async function applyAction(survey, { kind, index, eastsM }) {
  const { transitNetwork } = survey;
  const route = selectItem(survey.store.get(routesAtom), index);
  if (kind === 'ADD' || !route) {
    const corners = tapAlong(...(index % 5 ? eastsM : eastsM.toReversed()));
    return survey.addRun(corners, { name: `Line ${index % 3}` });
  }
  const stops = sortBy(await survey.listStops(), ['lon', 'headingDeg']);
  const stop = selectItem(stops, index);
  const { lineId } = await survey.getRun(route);
  const routeStop = selectItem(route.stops, index);
  const updateRouteStop = (changes) => survey.editor.updateStop(route.id, routeStop.id, changes);
  const actions = {
    NAME_TAP: () => updateRouteStop({ manualName: `Name ${index % 2}` }),
    MOVE_TAP: () => updateRouteStop(getPlanarPoint(eastsM[0], 0)),
    DELETE: () => survey.routes.deleteRoute(route.id),
    EXCLUDE: () => transitNetwork.setRunOverride(route.id, index % 2 ? 'EXCLUDED' : 'BRANCH'),
    RENAME: () => transitNetwork.renameLine(lineId, `Line ${index % 4}`),
    PIN: () => transitNetwork.pinIds({ stopIds: stops.map(({ id }) => id) }),
    EDIT: () => transitNetwork.updateStop(stop.id, { code: String(index) }),
    MERGE: () => transitNetwork.mergeStops(stop.id, selectItem(stops, index + 1).id),
    SPLIT: () => transitNetwork.splitStop(stop.id, [selectItem(stop.visits, index).key]),
  };
  return actions[kind]().catch((error) =>
    error.code === 'NETWORK_EDIT_REFUSED' ? noop() : Promise.reject(error)
  );
}

const actionArbitrary = fc.record({
  kind: fc.constantFrom(
    ...'ADD ADD ADD ADD ADD NAME_TAP MOVE_TAP DELETE EXCLUDE RENAME PIN EDIT MERGE SPLIT'.split(' ')
  ),
  index: fc.nat(60),
  eastsM: fc
    .uniqueArray(fc.nat(80), { minLength: 2, maxLength: 7 })
    .map((steps) => steps.map((step) => 20 * step).sort((first, second) => first - second)),
});

test('the network depends on the records only, and pinning or editing a stop loses no id', async () => {
  const property = fc.asyncProperty(
    fc.array(actionArbitrary, { minLength: 15, maxLength: 30 }),
    async (actions) => {
      const survey = await startSurvey();
      const listIds = ({ stops }) => stops.map(({ id }) => id);
      let previousSummary = null;
      for (const action of actions) {
        await applyAction(survey, action);
        const summary = summarizeNetwork(await survey.transitNetwork.getNetwork());
        expect(summary).toEqual(
          summarizeNetwork(buildReversedNetwork(survey.store.get(networkInputAtom)))
        );
        const routeStops = survey.store.get(routesAtom).flatMap(({ stops }) => stops);
        expect(summary.stops.flatMap(({ visitKeys }) => visitKeys)).toHaveLength(routeStops.length);
        if (['PIN', 'EDIT'].includes(action.kind) && previousSummary?.stops.length) {
          expect(listIds(summary)).toEqual(expect.arrayContaining(listIds(previousSummary)));
        }
        previousSummary = summary;
      }
    }
  );
  await fc.assert(property, { seed: 1, numRuns: 20, endOnFailure: true });
});

test('editing a stop of a run regroups only the shared stop that it visits', async () => {
  const survey = await startSurvey();
  const route = await survey.addRun(tapAlong(0, 500, 1000, 1500));
  await survey.addRun(tapAlong(5, 510, 990, 1500, 2000));
  await survey.addRun(tapAlong(0, 490, 1500));
  const previousStops = await survey.listStops();
  await survey.editor.updateStop(route.id, route.stops[1].id, { manualName: 'Bank' });
  const newStops = difference(await survey.listStops(), previousStops);
  expect(newStops).toMatchObject([{ name: 'Bank', positionCount: 3 }]);
});

test('building the network reads no track', async () => {
  const survey = await startSurvey();
  await survey.addRun(tapAlong(0, 500, 1000));
  await survey.addRun(tapAlong(1000, 0));
  const multiGet = jest.spyOn(survey.keyValueStore, 'multiGet');
  const { transitNetwork } = await relaunchTestDevice(survey, pick(survey, ['keyValueStore']));
  const { runsByRouteId } = await transitNetwork.getNetwork();
  expect([...runsByRouteId.values()].map(({ flag }) => flag)).toEqual([null, 'OPPOSITE']);
  const keyKinds = multiGet.mock.calls.flat(2).map((key) => key.split(':')[0]);
  expect(keyKinds).toContain('route');
  expect(keyKinds).not.toContain('track');
});
