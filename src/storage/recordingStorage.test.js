import { createChunkWriter, readRecordedTrack } from './recordingStorage.js';
import { createFinishedRoute } from '../../dev/testing/createFinishedRoute.js';
import { createMemoryStore } from '../../dev/testing/createMemoryStore.js';

test('a long recording is read in several calls, between which the screen can draw', async () => {
  const { route, tracksById } = createFinishedRoute({ waypointCount: 25000 });
  const { waypoints } = tracksById[route.rawTrackId];
  const keyValueStore = createMemoryStore();
  const writer = createChunkWriter(keyValueStore, route.id, {
    segmentIndex: 0,
    getClockOffsetMs: () => 0,
    getWaypointCount: () => waypoints.length,
    getTrack: (...indexes) => ({ waypoints: waypoints.slice(...indexes), dwells: [] }),
  });
  writer.markDirty(0);
  await writer.writeChunks();

  const multiGet = jest.spyOn(keyValueStore, 'multiGet');
  const track = await readRecordedTrack(keyValueStore, route);
  const listTimes = (points) => points.map(({ recordedAt }) => recordedAt);
  expect(listTimes(track.waypoints)).toEqual(listTimes(waypoints));
  expect(multiGet).toHaveBeenCalledTimes(3);
});
