import { sortBy } from 'es-toolkit';

import { playEvents } from '../../../dev/replay/playEvents.js';
import { getPlanarTime } from '../../../dev/testing/createPlanarRoute.js';
import { createTestDevice } from '../../../dev/testing/createTestDevice.js';
import {
  createEvent,
  createFixEvents,
  createHaltingMotion,
  finishRide,
} from '../../../dev/testing/rideEvents.js';

const TAP_TIMES_S = [110, 201.5, 260, 410, 550];
const TAP_OFFSETS_M = [1000, 1810, 2400, 3800, 5100];
const FIXES = createFixEvents(
  0,
  600,
  createHaltingMotion([
    [100, 120],
    [400, 420],
  ])
);
const BATCHED_FIXES = FIXES.map((fix, timeS) => ({
  ...fix,
  receivedAt: getPlanarTime(30 * Math.ceil(timeS / 30)),
}));

/** Records `fixes` on a phone whose clock is `errorS` ahead from `startS` to `endS`. */
async function recordWithClockError({
  errorS,
  startS = 200,
  endS = Infinity,
  fixes = FIXES,
  affectsFixes = false,
}) {
  const addError = (time) =>
    time >= getPlanarTime(startS) && time < getPlanarTime(endS) ? time + 1000 * errorS : time;
  const taps = TAP_TIMES_S.map((timeS) => createEvent('addStop', timeS));
  const events = sortBy([createEvent('start', 0), ...fixes, ...taps], ['receivedAt']).map(
    (event) => ({
      ...event,
      receivedAt: addError(event.receivedAt),
      fixTimestamp: affectsFixes ? addError(event.fixTimestamp) : event.fixTimestamp,
    })
  );
  const device = await createTestDevice();
  await playEvents(device, { name: '15', resolution: 'MEDIUM', events });
  return (await finishRide(device)).route;
}

test.each([
  ['steps forward 10 s', { errorS: 10 }],
  ['steps forward 50 s', { errorS: 50 }],
  ['steps forward an hour', { errorS: 3600 }],
  [
    'steps forward during a GPS outage',
    { errorS: 40, startS: 310, fixes: FIXES.toSpliced(300, 25) },
  ],
  [
    'steps forward while fixes arrive in batches',
    { errorS: 20, startS: 130, fixes: BATCHED_FIXES },
  ],
  ['is set back 20 s', { errorS: -20 }],
  ['is set back an hour', { errorS: -3600 }],
  [
    'is set back an hour while fixes arrive in batches',
    { errorS: -3600, startS: 130, fixes: BATCHED_FIXES },
  ],
  ['is an hour ahead for 2 s', { errorS: 3600, endS: 202 }],
  [
    'is an hour ahead for 2 s, and so are its fixes',
    { errorS: 3600, endS: 202, affectsFixes: true, maxErrorM: 20 },
  ],
  ['is an hour ahead for 100 s', { errorS: 3600, endS: 300 }],
  ['is an hour behind for 2 s', { errorS: -3600, endS: 202 }],
  [
    'is right, but fixes start to arrive in late batches',
    {
      errorS: 0,
      fixes: FIXES.map((fix, timeS) =>
        timeS > 150 && timeS <= 570
          ? { ...fix, receivedAt: BATCHED_FIXES[timeS].receivedAt + 15000 }
          : fix
      ),
    },
  ],
  [
    'is right, but fixes are 20 s late for a while',
    {
      errorS: 0,
      fixes: FIXES.map((fix, timeS) =>
        timeS > 150 && timeS < 300
          ? { ...fix, receivedAt: getPlanarTime(Math.min(300, timeS + 20)) }
          : fix
      ),
    },
  ],
])('no stop moves if the phone clock %s', async (_, { maxErrorM = 5, ...options }) => {
  const { stops, durationS, distanceM } = await recordWithClockError(options);
  expect({ durationS, distanceM }).toEqual({ durationS: 600, distanceM: 5600 });
  TAP_TIMES_S.forEach((timeS, index) => {
    expect(stops[index].passingTime).toBeCloseTo(getPlanarTime(timeS), -3);
    expect(Math.abs(stops[index].offsetM - TAP_OFFSETS_M[index])).toBeLessThanOrEqual(maxErrorM);
  });
  expect(stops[3].arrivalTime).toBe(getPlanarTime(400));
});
