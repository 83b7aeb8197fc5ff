import { isSuperseded, summarizeRevision } from './uploadOrder.js';

const createSummary = (revisionIds, updatedAt, fields) =>
  summarizeRevision({ revisionIds, updatedAt, stops: [], snappedTrackId: 'snapped', ...fields });

test.each([
  ['a retry', false, createSummary(['b', 'a'], 20)],
  [
    'the same revision with a late name',
    false,
    createSummary(['b', 'a'], 20, { stops: [{ nameSource: 'GEOCODED' }] }),
  ],
  [
    'the same revision before it was snapped',
    true,
    createSummary(['b', 'a'], 20, { snappedTrackId: null }),
  ],
  ['an ancestor from a fast clock', true, createSummary(['a'], 99)],
  ['a descendant from a slow clock', false, createSummary(['c', 'b', 'a'], 1)],
  ['an earlier concurrent edit', true, createSummary(['x', 'a'], 19)],
  ['a later concurrent edit', false, createSummary(['x', 'a'], 21)],
])('isSuperseded for %s is %s', (_description, expected, incoming) => {
  expect(isSuperseded(incoming, createSummary(['b', 'a'], 20))).toBe(expected);
});
