import { createItinerary } from './createItinerary.js';
import { createVisitTracker } from './createVisitTracker.js';
import { createPlanarRun, haltAt, startSurvey, tapAt } from '../../dev/testing/planarRuns.js';

/** Resolves to the indexes of the stops of `lineCorners` that a bus along `busCorners` visits. */
async function listVisitedIndexes(lineCorners, busCorners, { accuracyM = 5, speedMps } = {}) {
  const survey = await startSurvey();
  const { id: routeId } = await survey.addRun(lineCorners);
  const itinerary = createItinerary(await survey.transitNetwork.getNetwork(), { routeId });
  const [track] = Object.values(createPlanarRun(busCorners, { speedMps }).tracksById);
  const waypoints = track.waypoints.map((waypoint) => ({ ...waypoint, accuracyM }));
  const tracker = createVisitTracker(itinerary);
  const visits = [...tracker.readTrack({ ...track, waypoints }), ...tracker.finishTrack()];
  return visits.map(({ index }) => index);
}

describe('a last stop 32 m up a side road', () => {
  const line = [tapAt(0), tapAt(500), [1000, 0], tapAt(1000, 32)];

  test('is not visited by a bus that halts on the main road and drives on', async () => {
    expect(await listVisitedIndexes(line, [haltAt(0), haltAt(1030), [1500, 0]])).toEqual([0, 1]);
  });

  test.each([
    ['the recording ends', [haltAt(1030)], 10],
    ['the bus lays over', [haltAt(1030, 0, 120), [1500, 0]], 10],
    ['the surveyor walks away', [haltAt(1030), [1500, 0]], 1.4],
  ])('is visited from another bay, where %s', async (_, lastCorners, speedMps) => {
    const indexes = await listVisitedIndexes(line, [haltAt(0), ...lastCorners], { speedMps });
    expect(indexes).toEqual([0, 1, 2]);
  });
});

test('a stop just round a corner is not visited by a bus that goes straight on', async () => {
  const line = [tapAt(0), [500, 0], tapAt(500, 18), tapAt(500, 600)];
  expect(await listVisitedIndexes(line, [haltAt(0), [1000, 0]])).toEqual([0]);
});

test.each([
  [5, [0, 1]],
  [25, [0]],
])(
  'a bus that turns off 15 m before a stop, to within %d m, visits %j',
  async (accuracyM, indexes) => {
    const line = [tapAt(0), tapAt(500), tapAt(1000)];
    const bus = [haltAt(0), [485, 0], [485, 500]];
    expect(await listVisitedIndexes(line, bus, { accuracyM })).toEqual(indexes);
  }
);

test('a stop after a junction is visited by a bus that joins from the opposite road', async () => {
  const line = [tapAt(0), [500, 0], tapAt(500, 95), tapAt(500, 600)];
  expect(await listVisitedIndexes(line, [haltAt(1000), [500, 0], haltAt(500, 600)])).toEqual([
    1, 2,
  ]);
});

test('a bus that takes a hairpin the other way visits nothing, also with poor accuracy', async () => {
  const line = [tapAt(0), tapAt(700), [1000, 0], [1000, 70], tapAt(0, 70), tapAt(-500, 70)];
  const bus = [haltAt(-500, 70), [1000, 70], [1000, 0], [400, 0]];
  expect(await listVisitedIndexes(line, bus, { accuracyM: 40 })).toEqual([]);
});

test('a stop inside an interchange is visited by a bus that winds through it', async () => {
  const createCorners = (stopCorner, exitNorthM) => [
    tapAt(30, -900),
    [30, 50],
    [0, 50],
    stopCorner,
    [0, exitNorthM],
    [-55, exitNorthM],
    tapAt(-55, 900),
  ];
  const indexes = await listVisitedIndexes(
    createCorners(tapAt(0), -90),
    createCorners(haltAt(0), -30)
  );
  expect(indexes).toEqual([0, 1, 2]);
});
