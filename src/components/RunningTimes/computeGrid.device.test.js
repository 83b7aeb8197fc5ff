import { range } from 'es-toolkit';

import { computeGrid } from './computeGrid.js';

const computePhoneGrid = (runCount) =>
  computeGrid({
    width: 304,
    height: 400,
    fontScale: 1,
    panes: 'TABLE',
    columns: range(runCount).map(() => ({ kind: 'RUN', total: '4:54', cells: [{ text: '1:44' }] })),
  });

test('the stop names take the width that the figures leave', () => {
  const grid = computePhoneGrid(1);
  expect(grid.figuresWidth).toBe(grid.contentWidth);
  expect(grid.stopWidth).toBeGreaterThan(computePhoneGrid(5).stopWidth);
});
