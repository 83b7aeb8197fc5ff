import { buildTrack } from './buildTrack.js';
import { suggestStops } from './suggestStops.js';
import { getPlanarTime } from '../../dev/testing/createPlanarRoute.js';
import { createFixEvents, createHaltingMotion } from '../../dev/testing/rideEvents.js';
import { createRoute, createStop } from '../route/routeRecord.js';

// The bus waits at the origin, creeps 14 m at a time through a queue, then halts once more.
const getMotion = createHaltingMotion([
  [0, 30],
  [200, 205],
  [215, 245],
  [255, 265],
  [400, 420],
]);
const fixes = createFixEvents(0, 450, (timeS) => {
  const { eastM, speedMps } = getMotion(timeS);
  return { eastM: 0.14 * eastM, speedMps: 0.14 * speedMps };
});

test.each([
  ['merges a queue into its longest dwell', {}, [30, 215, 400]],
  [
    'omits a queue that has a stop',
    { stops: [createStop({ passingTime: getPlanarTime(260) })] },
    [30, 400],
  ],
  ['omits a dismissed queue', { dismissedDwellTimes: [getPlanarTime(215)] }, [30, 400]],
  [
    'omits what is trimmed',
    { trimStartTime: getPlanarTime(100), trimEndTime: getPlanarTime(300) },
    [215],
  ],
])('%s', async (_, routeFields, expectedTimesS) => {
  const track = await buildTrack([fixes], 'MEDIUM');
  expect(track.dwells).toHaveLength(5);
  const suggestions = suggestStops(createRoute(routeFields), track);
  expect(suggestions.map(({ passingTime }) => passingTime)).toEqual(
    expectedTimesS.map(getPlanarTime)
  );
});
