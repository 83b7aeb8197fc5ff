import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from './sphere.js';

/**
 * A spatial index of points that can be added and removed one by one. `listNear(point)` returns
 * every point within `radiusM` of it, and some that are farther.
 */
export function createPointGrid(radiusM, initialPoints = []) {
  const cellSizeDeg = radiusM / METERS_PER_DEGREE;
  const maxColumnCount = Math.ceil(360 / cellSizeDeg);
  const cells = new Map();

  function getColumnCount(row) {
    const lonScale = Math.cos((Math.abs(row) + 2) * cellSizeDeg * RADIANS_PER_DEGREE);
    return Math.max(3, Math.floor((360 * lonScale) / cellSizeDeg));
  }

  function getCell(point) {
    const row = Math.floor(point.lat / cellSizeDeg);
    const columnCount = getColumnCount(row);
    const column = Math.floor((point.lon / 360 + 1) * columnCount);
    const key = row * maxColumnCount + (column % columnCount);
    if (!cells.has(key)) cells.set(key, []);
    return cells.get(key);
  }

  const addPoint = (point) => getCell(point).push(point);
  for (const point of initialPoints) addPoint(point);

  return {
    addPoint,

    removePoint(point) {
      const cell = getCell(point);
      cell.splice(cell.indexOf(point), 1);
    },

    listNear({ lat, lon }) {
      const nearCells = [];
      const centerRow = Math.floor(lat / cellSizeDeg);
      for (let row = centerRow - 1; row <= centerRow + 1; row++) {
        const columnCount = getColumnCount(row);
        const centerColumn = Math.floor((lon / 360 + 1) * columnCount);
        for (let column = centerColumn - 1; column <= centerColumn + 1; column++) {
          const cell = cells.get(row * maxColumnCount + (column % columnCount));
          if (cell) nearCells.push(cell);
        }
      }
      return [].concat(...nearCells);
    },
  };
}
