// Each fixture is a store as a release wrote it. Add one per format version, and never edit it.
import { readFileSync } from 'node:fs';

import { createMemoryStore } from '../../dev/testing/createMemoryStore.js';
import { createTestDevice } from '../../dev/testing/createTestDevice.js';
import { recordsAtom, settingsAtom } from '../state/atoms.js';
import { routesAtom } from '../state/selectors.js';

const readFixture = (version) =>
  new Map(
    Object.entries(JSON.parse(readFileSync(`src/storage/fixtures/formatVersion${version}.json`)))
  );

test('a version 1 store opens with its settings, route, tombstone and interrupted recording', async () => {
  const { store, database, recorder, routes } = await createTestDevice({
    keyValueStore: createMemoryStore(readFixture(1)),
  });
  expect(store.get(settingsAtom)).toMatchObject({ units: 'MI', safetyAccepted: true });
  expect(store.get(recordsAtom).filter((record) => record.deletedAt !== null)).toHaveLength(1);

  const [interruptedRoute, finishedRoute] = store.get(routesAtom);
  expect(finishedRoute).toMatchObject({
    distanceM: 1000,
    stops: [
      { name: 'École', notes: 'Gate 2' },
      { name: 'Stop 2', distFromPrevM: 500 },
    ],
  });
  const { waypoints, dwells } = (await database.loadTracks(finishedRoute)).rawTrack;
  expect(waypoints.at(-1).recordedAt - waypoints[0].recordedAt).toBe(120000);
  expect(dwells).toMatchObject([{ arrivalTime: finishedRoute.stops[0].arrivalTime }]);

  expect(interruptedRoute.state).toBe('PAUSED');
  const { distanceM, stops } = routes.getRoute(await recorder.finish());
  expect(distanceM).toBe(800);
  expect(stops.map((stop) => stop.distFromPrevM)).toEqual([0, 100, 100, 100, 100, 100, 200]);
});

test('a store of a later version is refused and left unchanged', async () => {
  const entries = readFixture(1).set('formatVersion', '3');
  const keyValueStore = createMemoryStore(new Map(entries));
  await expect(createTestDevice({ keyValueStore })).rejects.toMatchObject({
    code: 'STORAGE_TOO_NEW',
  });
  expect(keyValueStore.entries).toEqual(entries);
});
