import { rateSuggestions } from './rateSuggestions.js';
import { createPlanarRoute } from '../../dev/testing/createPlanarRoute.js';
import { createTestDevice } from '../../dev/testing/createTestDevice.js';
import { suggestStops } from '../recording/suggestStops.js';

/** Returns an eastbound ride that waits `waitS` at each of `haltOffsetsM`. */
const createRide = (haltOffsetsM, { waitS = 20, ...fields } = {}) =>
  createPlanarRoute({
    corners: [[0, 0], ...haltOffsetsM.map((offsetM) => [offsetM, 0, { waitS }]), [3000, 0]],
    dwells: haltOffsetsM.map((offsetM, index) => {
      const arrivalS = offsetM / 10 + index * waitS;
      return [offsetM, 0, arrivalS, arrivalS + waitS];
    }),
    ...fields,
  });

async function rateRide(entry, { otherEntries = [], lookup = null } = {}) {
  const device = await createTestDevice();
  device.stop();
  const [route] = await device.routes.addRoutes([entry, ...otherEntries]);
  const { tracks } = entry;
  const network = await device.transitNetwork.getNetwork();
  const context = { route, tracks, network, getLookup: () => lookup };
  return rateSuggestions(suggestStops(route, tracks.rawTrack), context);
}

const createTappedRide = (name) => createRide([1000], { name, stops: [[1000, 0, 110]] });

test('a halt at a stop of other runs, of any line, is likely', async () => {
  const otherEntries = ['15 Belmont', '7 Harbour'].map(createTappedRide);
  expect(await rateRide(createRide([1010, 2000]), { otherEntries })).toMatchObject([
    { otherRunCount: 2, isLikely: true },
    { otherRunCount: 0, isLikely: false },
  ]);
});

test('the stop across the road is no evidence', async () => {
  const stops = [2500, 1000, 500].map((eastM) => [eastM, 8, (3000 - eastM) / 10]);
  const otherEntries = [
    createPlanarRoute({
      corners: [
        [3000, 8],
        [0, 8],
      ],
      stops,
      direction: 'OUTBOUND',
    }),
  ];
  expect(await rateRide(createRide([1000]), { otherEntries })).toMatchObject([{ isLikely: false }]);
});

test('of two halts beside one stop, only the nearer is likely', async () => {
  const ratings = await rateRide(createRide([975, 1005]), {
    otherEntries: [createTappedRide('7')],
  });
  expect(ratings).toMatchObject([{ isLikely: false }, { isLikely: true }]);
});

test.each([
  ['a mapped stop', 12, null, true],
  ['a mapped stop before signals', 12, 20, true],
  ['signals much nearer than a mapped stop', 28, 8, false],
  ['a mapped stop 45 m away', 45, null, false],
])('rates a halt at %s', async (_, busStopDistanceM, trafficSignalsDistanceM, isLikely) => {
  const lookup = { name: 'Mill Road', busStopDistanceM, trafficSignalsDistanceM };
  expect(await rateRide(createRide([1000]), { lookup })).toMatchObject([
    { name: 'Mill Road', isLikely },
  ]);
});

test.each([
  ['too brief for boarding', { waitS: 4 }, null],
  ['that a tap 45 s later may mean', { stops: [[1450, 0, 165]] }, 1],
])('a halt at a mapped stop is not likely if it is one %s', async (_, fields, duplicatedSeq) => {
  const ratings = await rateRide(createRide([1000], fields), { lookup: { busStopDistanceM: 5 } });
  expect(ratings).toMatchObject([{ duplicatedSeq, isLikely: false }]);
});
