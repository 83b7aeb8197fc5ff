import { assignDwells, findStopDwells } from './assignDwells.js';
import { createStop } from './routeRecord.js';

const dwells = [
  { arrivalTime: 100000, departureTime: 120000 },
  { arrivalTime: 135000, departureTime: 150000 },
];

test.each([
  ['a tap inside a dwell', [110], [0]],
  ['an early tap', [92], [0]],
  ['a late tap', [165], [1]],
  ['taps far from any dwell', [80, 170], [-1, -1]],
  ['two taps inside one dwell', [105, 115], [0, 0]],
  ['a tap between two free dwells', [131], [1]],
  ['a tap whose nearest dwell is taken', [110, 125], [0, 1]],
  ['a tap between two taken dwells', [110, 127, 140], [0, -1, 1]],
])('matches %s', (_, tapTimesS, expectedDwellIndexes) => {
  const stops = tapTimesS.map((timeS) => createStop({ passingTime: 1000 * timeS }));
  const dwellIndexes = findStopDwells(assignDwells(stops, { dwells }), { dwells }).map((dwell) =>
    dwells.indexOf(dwell)
  );
  expect(dwellIndexes).toEqual(expectedDwellIndexes);
});
