import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from './sphere.js';

/** `cells` maps a key to an array of points, which is replaced and never changed. */
function createGrid(cellSizeDeg, cells) {
  const maxColumnCount = Math.ceil(360 / cellSizeDeg);

  function getColumnCount(row) {
    const lonScale = Math.cos((Math.abs(row) + 2) * cellSizeDeg * RADIANS_PER_DEGREE);
    return Math.max(3, Math.floor((360 * lonScale) / cellSizeDeg));
  }

  function updateCell(point, updatePoints) {
    const row = Math.floor(point.lat / cellSizeDeg);
    const columnCount = getColumnCount(row);
    const column = Math.floor((point.lon / 360 + 1) * columnCount);
    const key = row * maxColumnCount + (column % columnCount);
    cells.set(key, updatePoints(cells.get(key) ?? []));
  }

  return {
    addPoint: (point) => updateCell(point, (points) => [...points, point]),
    removePoint: (point) =>
      updateCell(point, (points) => points.filter((other) => other !== point)),
    copyGrid: () => createGrid(cellSizeDeg, new Map(cells)),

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

/**
 * A spatial index of points that can be added and removed one by one. `listNear(point)` returns
 * every point within `radiusM` of it, and some that are farther.
 */
export function createPointGrid(radiusM, initialPoints = []) {
  const grid = createGrid(radiusM / METERS_PER_DEGREE, new Map());
  for (const point of initialPoints) grid.addPoint(point);
  return grid;
}
