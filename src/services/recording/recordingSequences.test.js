import { clamp, noop, range, sumBy } from 'es-toolkit';
import * as fc from 'fast-check';

import { AppError } from '../../../core/AppError.js';
import { suggestStops } from '../../../core/recording/suggestStops.js';
import { RESOLUTIONS } from '../../../core/route/routeFields.js';
import { getPlanarPoint, getPlanarTime } from '../../../dev/testing/createPlanarRoute.js';
import { createTestDevice, relaunchTestDevice } from '../../../dev/testing/createTestDevice.js';
import {
  createEvent,
  createFixEvent,
  finishRide,
  playRide,
} from '../../../dev/testing/rideEvents.js';
import { unsavedStopsAtom } from '../../state/recordingAtoms.js';

const createActionArbitrary = (type, fields) => fc.record({ type: fc.constant(type), ...fields });
const driveArbitrary = createActionArbitrary('drive', {
  durationS: fc.integer({ min: 1, max: 70 }),
  speedMps: fc.constantFrom(0, 0, 1.5, 10, 25),
  headingDeg: fc.nat(359),
  fault: fc.constantFrom(null, null, 'OUTAGE', 'BATCH', 'LATE', 'JUMP', 'NO_SPEED', 'CACHED'),
});
const editArbitrary = createActionArbitrary('edit', {
  stopIndex: fc.nat(20),
  field: fc.constantFrom('notes', 'passingTime', 'position', 'deletion'),
  amount: fc.integer({ min: -60, max: 60 }),
});
const actionArbitrary = fc.oneof(
  { weight: 8, arbitrary: driveArbitrary },
  { weight: 5, arbitrary: createActionArbitrary('tap') },
  { weight: 4, arbitrary: createActionArbitrary('resume') },
  { weight: 2, arbitrary: editArbitrary },
  createActionArbitrary('pause'),
  createActionArbitrary('kill'),
  createActionArbitrary('failWrites', { skipCount: fc.nat(3), failureCount: fc.nat(4) }),
  createActionArbitrary('stepReceiverClock', {
    stepMs: fc.constantFrom(-6e11, -9e4, -700, 700, 9e4),
  })
);

/** Resolves to whether `promise` fulfilled. Only an AppError may reject it. */
async function isAccepted(promise) {
  try {
    await promise;
    return true;
  } catch (error) {
    if (error instanceof AppError) return false;
    throw error;
  }
}

const ACTIONS = {
  async drive(ride, { durationS, speedMps, headingDeg, fault }) {
    const headingRad = (headingDeg * Math.PI) / 180;
    const fixes = range(durationS).map((index) => {
      ride.eastM += speedMps * Math.sin(headingRad);
      ride.northM += speedMps * Math.cos(headingRad);
      const ageS = fault === 'CACHED' && index === 0 ? 2400 : 0;
      return createFixEvent(++ride.timeS, {
        eastM: ride.eastM + (fault === 'JUMP' && index < 4 ? 3000 : 0),
        northM: ride.northM,
        fixTimestamp: getPlanarTime(ride.timeS - ageS) + ride.clockErrorMs,
        ...(fault === 'NO_SPEED' ? { speedMps: 0, headingDeg: 0 } : { speedMps, headingDeg }),
      });
    });
    if (fault === 'LATE') ride.timeS += 20;
    const isBatch = fault === 'BATCH' || fault === 'LATE';
    if (!isBatch && fault !== 'OUTAGE') await playRide(ride.device, fixes);
    ride.device.clock.setTime(getPlanarTime(ride.timeS));
    if (isBatch) await ride.device.recorder.receiveFixes([...fixes, fixes[0]].reverse());
  },

  async tap({ device, expectedStops }) {
    const stop = await device.recorder.addStop().catch(noop);
    const isSaved = device.store.get(unsavedStopsAtom).length === 0;
    if (stop && isSaved) expectedStops.set(stop.id, { passingTime: device.clock.now() });
  },

  async edit({ device: { routes, editor }, routeId, expectedStops }, { stopIndex, field, amount }) {
    const { stops } = routes.getRoute(routeId);
    const stop = stops[stopIndex % stops.length];
    if (!stop) return;
    if (field === 'deletion') {
      if (await isAccepted(editor.deleteStop(routeId, stop.id))) expectedStops.set(stop.id, null);
      return;
    }
    const changes = {
      notes: { notes: `Note ${amount}` },
      passingTime: { passingTime: stop.passingTime + 1000 * amount },
      position: getPlanarPoint(10 * amount, 7),
    }[field];
    if (await isAccepted(editor.updateStop(routeId, stop.id, changes))) {
      expectedStops.set(stop.id, { ...expectedStops.get(stop.id), ...changes });
    }
  },

  pause: ({ device }) => isAccepted(device.recorder.pause()),
  resume: ({ device }) => isAccepted(device.recorder.resume()),

  async kill(ride) {
    ride.device = await relaunchTestDevice(ride.device);
    expect(ride.device.routes.getRoute(ride.routeId).state).toBe('PAUSED');
  },

  failWrites({ device }, { skipCount, failureCount }) {
    device.keyValueStore.beforeWrite = () => {
      if (skipCount-- <= 0 && failureCount-- > 0) throw new Error('database or disk is full');
    };
  },

  stepReceiverClock(ride, { stepMs }) {
    ride.clockErrorMs += stepMs;
  },
};

function expectNonDecreasing(values) {
  expect(values).toEqual([...values].sort((first, second) => first - second));
}

function expectInvariants({ device, routeId, expectedStops }) {
  const { stops, segments, distanceM } = device.routes.getRoute(routeId);
  for (const [stopId, fields] of expectedStops) {
    const stop = stops.find(({ id }) => id === stopId) ?? null;
    expect(stop).toEqual(fields && expect.objectContaining(fields));
  }
  expect(stops.filter(({ lat }) => !Number.isFinite(lat))).toEqual([]);
  expectNonDecreasing(segments.flatMap(({ startedAt, endedAt }) => [startedAt, endedAt]));
  expectNonDecreasing(stops.map(({ passingTime }) => passingTime));
  expectNonDecreasing(stops.map(({ offsetM }) => offsetM));
  expect(sumBy(stops, ({ distFromPrevM }) => distFromPrevM)).toBeLessThanOrEqual(distanceM);
}

async function checkSequence(resolution, actions, laterEdits) {
  const device = await createTestDevice();
  const routeId = await playRide(device, [createEvent('start', 0)], resolution);
  const ride = {
    device,
    routeId,
    expectedStops: new Map(),
    timeS: 0,
    eastM: 0,
    northM: 0,
    clockErrorMs: 0,
  };
  for (const action of actions) await ACTIONS[action.type](ride, action);

  ride.device.keyValueStore.beforeWrite = null;
  await ride.device.recorder.resume();
  await ACTIONS.drive(ride, { durationS: 20, speedMps: 10, headingDeg: 90 });
  const { route, waypoints, dwells } = await finishRide(ride.device);
  const isOutsideSegment = ({ recordedAt, segmentIndex }) =>
    recordedAt < route.segments[segmentIndex].startedAt ||
    recordedAt > route.segments[segmentIndex].endedAt;
  expect(waypoints.filter(isOutsideSegment)).toEqual([]);
  expectInvariants(ride);

  await ride.device.editor.alignStops(routeId);
  for (const stop of ride.device.routes.getRoute(routeId).stops) {
    const fields = ride.expectedStops.get(stop.id);
    if (stop.positionSource !== 'DWELL' || !fields?.passingTime) continue;
    // Aligning moves the time towards the dwell, as far as the stop order allows.
    const dwellTime = clamp(fields.passingTime, stop.arrivalTime, stop.departureTime);
    const getErrorMs = ({ passingTime }) => Math.abs(passingTime - dwellTime);
    expect(getErrorMs(stop)).toBeLessThanOrEqual(getErrorMs(fields));
    fields.passingTime = stop.passingTime;
  }
  for (const suggestion of suggestStops(route, { waypoints, dwells })) {
    await ride.device.editor.acceptSuggestion(routeId, suggestion);
  }
  for (const edit of laterEdits) await ACTIONS.edit(ride, edit);
  expectInvariants({ ...ride, device: await relaunchTestDevice(ride.device) });
}

test('no sequence of fixes, taps, pauses, kills, failures and edits loses a stop or breaks order', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...RESOLUTIONS),
      fc.array(actionArbitrary, { maxLength: 60, size: 'max' }),
      fc.array(editArbitrary, { maxLength: 5 }),
      checkSequence
    ),
    { seed: 1, numRuns: 60 }
  ));
