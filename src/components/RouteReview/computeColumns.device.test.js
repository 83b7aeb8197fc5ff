import { computeColumns } from './computeColumns.js';

const createColumns = (tableWidth, fontScale) =>
  computeColumns({ tableWidth, fontScale, uses24HourClock: true });

test('figures move under the name on a small phone and with large text', () => {
  const variants = [createColumns(390, 1), createColumns(320, 1), createColumns(390, 2)];
  expect(variants.map(({ isStacked }) => isStacked)).toEqual([false, true, true]);
});
