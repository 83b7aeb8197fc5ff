import { COORDINATE_SCALE, scaleCoordinate } from './tileCodec.js';

const MISSING_COORDINATE = 2 ** 31 - 1;

/** Sorts `ids` in place and returns a view of its distinct values. */
function sortDistinct(ids) {
  let count = 0;
  for (const id of ids.sort()) {
    if (count === 0 || id !== ids[count - 1]) ids[count++] = id;
  }
  return ids.subarray(0, count);
}

/**
 * Creates a table for the coordinates of the nodes in the Float64Array `nodeIds`. It takes 16
 * bytes a node; a Map takes several times that, and holds at most 2^24 entries.
 */
export function createNodeTable(nodeIds) {
  const ids = sortDistinct(nodeIds);
  const lats = new Int32Array(ids.length).fill(MISSING_COORDINATE);
  const lons = new Int32Array(ids.length);

  function findIndex(id) {
    let low = 0;
    let high = ids.length - 1;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (ids[middle] < id) low = middle + 1;
      else high = middle;
    }
    return ids[low] === id ? low : -1;
  }

  return {
    /** Stores the node's coordinates, unless its id is not in the table. */
    setNode({ id, lat, lon }) {
      const index = findIndex(id);
      if (index < 0) return;
      lats[index] = scaleCoordinate(lat);
      lons[index] = scaleCoordinate(lon);
    },

    /** Returns { id, lat, lon }, or null if the coordinates of `id` were never set. */
    getNode(id) {
      const index = findIndex(id);
      if (lats[index] === MISSING_COORDINATE) return null;
      return { id, lat: lats[index] / COORDINATE_SCALE, lon: lons[index] / COORDINATE_SCALE };
    },
  };
}
