import { range } from 'es-toolkit';

import { METERS_PER_FOOT, METERS_PER_MILE } from '../units.js';
import { computeMetersPerPoint, projectToScreen } from './camera.js';

const MIN_CELL_SIZE = 48;
const MULTIPLES = range(5).flatMap((exponent) => [1, 2, 5].map((digit) => digit * 10 ** exponent));

const listScales = (unit, metersPerUnit, maxMultiple = Infinity) =>
  MULTIPLES.filter((multiple) => multiple <= maxMultiple).map((multiple) => ({
    label: `${multiple} ${unit}`,
    lengthM: multiple * metersPerUnit,
  }));

const SCALES = {
  KM: [...listScales('m', 1, 500), ...listScales('km', 1000)],
  MI: [...listScales('ft', METERS_PER_FOOT, 2000), ...listScales('mi', METERS_PER_MILE)],
};

/** Returns { label, cellSize }: a round distance in `units`, and its length on screen. */
export function chooseGridScale(camera, units) {
  const metersPerPoint = computeMetersPerPoint(camera);
  const { label, lengthM } = SCALES[units].find(
    (scale) => scale.lengthM >= MIN_CELL_SIZE * metersPerPoint
  );
  return { label, cellSize: lengthM / metersPerPoint };
}

/** Returns the { x, y } of `point` from the top left corner of a view of `size`. */
export function projectToView(camera, size, point) {
  const { x, y } = projectToScreen(camera, point);
  return { x: x + size.width / 2, y: y + size.height / 2 };
}

/** Returns SVG path data for square cells of `cellSize` with a corner at the view offset `origin`. */
export function formatGridPath({ width, height }, origin, cellSize) {
  const listOffsets = (originOffset, extent) =>
    range(Math.ceil(extent / cellSize) + 1).map((index) =>
      ((originOffset % cellSize) + index * cellSize).toFixed(1)
    );
  return [
    ...listOffsets(origin.x, width).map((x) => `M${x} 0V${height}`),
    ...listOffsets(origin.y, height).map((y) => `M0 ${y}H${width}`),
  ].join('');
}

/** Returns SVG path data with one subpath per line. */
export function formatLinesPath(camera, size, lines) {
  const formatPoint = (point) => {
    const { x, y } = projectToView(camera, size, point);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  return lines.map(({ points }) => `M${points.map(formatPoint).join('L')}`).join('');
}
