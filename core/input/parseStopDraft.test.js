import { mapValues } from 'es-toolkit';

import { describeInputError } from './describeInputError.js';
import { parseStopDraft } from './parseStopDraft.js';
import { createFinishedRoute } from '../../dev/testing/createFinishedRoute.js';

const { route } = createFinishedRoute();
const context = { route, stop: route.stops[1], dwell: { lat: 52.3000004, lon: -1.5 }, now: 0 };

test.each([
  [{ name: '  Mill \n Road ' }, { manualName: 'Mill Road' }],
  [{ name: ' ' }, { manualName: null }],
  [
    { boardingCount: ' ３ ', alightingCount: '' },
    { boardingCount: 3, alightingCount: null },
  ],
  [{ position: '52.31, -1.5' }, { lat: 52.31, lon: -1.5 }],
  [{ position: '52.300000, -1.500000' }, { ...context.dwell, positionSource: 'DWELL' }],
])('%j changes only %j', (draft, changes) => {
  expect(parseStopDraft(draft, context)).toEqual({ changes, errors: {} });
});

test('each invalid field has its own message', () => {
  const draft = {
    name: 'x'.repeat(101),
    notes: 'x'.repeat(501),
    boardingCount: '2.5',
    alightingCount: '1000',
  };
  expect(
    mapValues(parseStopDraft(draft, context).errors, (error) => describeInputError(error))
  ).toEqual({
    name: 'Use 100 characters or fewer.',
    notes: 'Use 500 characters or fewer.',
    boardingCount: 'Enter a whole number from 0 to 999.',
    alightingCount: 'Enter a whole number from 0 to 999.',
  });
});
