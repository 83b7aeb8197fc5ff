import { RoadNetwork } from './RoadNetwork.js';
import { matchTrack } from './matching/matchTrack.js';
import { assertTileCount } from './tiles/createTileSource.js';
import { addTileIds } from './tiles/tileGrid.js';
import { computeDistanceM } from '../../../core/geo/sphere.js';
import { MAX_ROAD_TILE_COUNT } from '../../../core/limits.js';

const CORRIDOR_STEP_M = 100;
const CORRIDOR_MARGIN_M = 250;
const MAX_GAP_M = 30000;
const MAX_GAP_MARGIN_M = 2000;
// A small request may not read many tiles.
const BASE_TILE_COUNT = 300;
const TILES_PER_WAYPOINT = 2;

/** Returns the tiles along `waypoints`. The corridor widens across an outage. */
function listCorridorTileIds(waypoints) {
  const maxTileCount = Math.min(
    BASE_TILE_COUNT + TILES_PER_WAYPOINT * waypoints.length,
    MAX_ROAD_TILE_COUNT
  );
  const tileIds = new Set();
  let previous = null;
  for (const waypoint of waypoints) {
    const isSameSegment = waypoint.segmentIndex === previous?.segmentIndex;
    const distanceM = isSameSegment ? computeDistanceM(previous, waypoint) : Infinity;
    if (distanceM < CORRIDOR_STEP_M) continue;
    if (distanceM > MAX_GAP_M) {
      addTileIds(tileIds, waypoint, waypoint, CORRIDOR_MARGIN_M);
    } else {
      const marginM = Math.max(CORRIDOR_MARGIN_M, Math.min(distanceM / 2, MAX_GAP_MARGIN_M));
      addTileIds(tileIds, previous, waypoint, marginM);
    }
    assertTileCount(tileIds, maxTileCount);
    previous = waypoint;
  }
  return tileIds;
}

/** Resolves to the snapped waypoints, or to null if no part of the ride is on a known road. */
export async function snapWaypoints(waypoints, tileSource) {
  const tiles = await tileSource.loadTiles(listCorridorTileIds(waypoints));
  return tiles.size > 0 ? matchTrack(waypoints, new RoadNetwork(tiles)) : null;
}
