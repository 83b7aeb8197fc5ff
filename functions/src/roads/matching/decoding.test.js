import { Decoder } from './decoding.js';
import { createObservations } from './observations.js';
import { createMemoryTileSource } from '../../../../dev/roads/createMemoryTileSource.js';
import { createGridRoads, createRoadElements } from '../../../../dev/roads/planarRoads.js';
import { createPlanarRoute } from '../../../../dev/testing/createPlanarRoute.js';
import { RoadNetwork } from '../RoadNetwork.js';
import { addTileIds } from '../tiles/tileGrid.js';

async function countEvaluations(lengthM, maxEvaluationCount) {
  const roads = createGridRoads(lengthM, 200, 100);
  const { waypoints } = createPlanarRoute({ corners: roads[1].positions }).tracks.rawTrack;
  const tileSource = await createMemoryTileSource(createRoadElements(roads));
  const tiles = await tileSource.loadTiles(
    addTileIds(new Set(), waypoints[0], waypoints.at(-1), 200)
  );
  const decoder = new Decoder(new RoadNetwork(tiles), maxEvaluationCount);
  decoder.decodeObservations(createObservations(waypoints).observations);
  return decoder.evaluationCount;
}

test('the work grows no faster than the ride', async () => {
  expect(await countEvaluations(20000)).toBeLessThan(11 * (await countEvaluations(2000)));
});

test('a track that exceeds the work limit is refused', async () => {
  await expect(countEvaluations(2000, 100)).rejects.toMatchObject({ code: 'TRACK_TOO_COMPLEX' });
});
