import { pick, range } from 'es-toolkit';

import { parseStopDraft } from '../../../core/input/parseStopDraft.js';
import { MAX_STOP_COUNT } from '../../../core/limits.js';
import { suggestStops } from '../../../core/recording/suggestStops.js';
import { findPassesNear } from '../../../core/route/findPasses.js';
import { getRoutePath } from '../../../core/route/routePath.js';
import { getOffsetsM } from '../../../core/track/waypoints.js';
import {
  createPlanarRoute,
  getPlanarPoint,
  getPlanarTime,
} from '../../../dev/testing/createPlanarRoute.js';
import { createTestDevice, relaunchTestDevice } from '../../../dev/testing/createTestDevice.js';
import { PLANAR_RIDES } from '../../../dev/testing/planarRides.js';

async function openRide(ride) {
  const device = await createTestDevice();
  const entry = createPlanarRoute(ride);
  const [original] = await device.routes.addRoutes([entry]);
  const getRoute = () => device.routes.getRoute(original.id);
  return {
    device,
    editor: device.editor,
    tracks: entry.tracks,
    id: original.id,
    original,
    getRoute,
  };
}

describe('editing a stop', () => {
  test('renaming it later leaves its position and times unchanged, also after a relaunch', async () => {
    const { device, editor, id, original } = await openRide(PLANAR_RIDES.straight);
    await device.clock.advance(900000);
    await editor.updateStop(id, 'stop2', { manualName: 'Library' });
    expect((await relaunchTestDevice(device)).routes.getRoute(id).stops[1]).toEqual({
      ...original.stops[1],
      manualName: 'Library',
      name: 'Library',
      nameSource: 'MANUAL',
      updatedAt: device.clock.now(),
    });
  });

  test('a time after midnight is stored on the second day', async () => {
    const stops = [0, 60, 480].map((timeS) => [timeS, 0, timeS]);
    // At this offset the ride starts at 23:58.
    const { editor, id, original, getRoute } = await openRide({
      ...PLANAR_RIDES.straight,
      stops,
      utcOffsetMinutes: -464,
    });
    const { changes } = parseStopDraft(
      { passingTime: '00:03' },
      { route: original, stop: original.stops[1] }
    );
    await editor.updateStop(id, 'stop2', changes);
    expect(getRoute().stops.map(({ timeFromPrevS }) => timeFromPrevS)).toEqual([0, 300, 180]);
  });

  test('a time that breaks the order is refused, and nothing is stored', async () => {
    const { editor, id, original, getRoute } = await openRide(PLANAR_RIDES.straight);
    await expect(
      editor.updateStop(id, 'stop2', { passingTime: getPlanarTime(201), notes: 'Shelter' })
    ).rejects.toMatchObject({
      code: 'PASSING_TIME_ORDER',
      details: { previousSeq: 1, nextSeq: 3 },
    });
    expect(getRoute()).toBe(original);
  });

  test('moving it recomputes both legs and keeps its automatic names; undo restores it', async () => {
    const names = { geocodedName: 'Mill Road', mappedStopName: 'The Mill' };
    const stops = PLANAR_RIDES.straight.stops.with(1, [1000, 0, 100, names]);
    const { editor, id, original, getRoute } = await openRide({ ...PLANAR_RIDES.straight, stops });
    const edit = await editor.updateStop(id, 'stop2', getPlanarPoint(1200, 8));
    expect(getRoute().stops.slice(1)).toMatchObject([
      { ...names, positionSource: 'MANUAL', distFromPrevM: 700 },
      { distFromPrevM: 800, timeFromPrevS: 100 },
    ]);
    await editor.undoEdit(edit);
    expect(getRoute().stops[1]).toEqual({
      ...original.stops[1],
      geocodedPosition: pick(original.stops[1], ['lat', 'lon']),
      updatedAt: expect.any(Number),
    });
  });

  test('saving unchanged values creates no revision', async () => {
    const { editor, id, original, getRoute } = await openRide(PLANAR_RIDES.straight);
    expect(
      await editor.updateStop(id, 'stop1', pick(original.stops[0], ['lat', 'lon', 'notes']))
    ).toBeNull();
    expect(getRoute()).toBe(original);
  });
});

describe('undo', () => {
  test('is a new revision that keeps later changes to other fields', async () => {
    const { editor, id, getRoute } = await openRide(PLANAR_RIDES.straight);
    const edit = await editor.updateStop(id, 'stop2', { manualName: 'Library' });
    await editor.updateStop(id, 'stop2', { notes: 'Shelter' });
    await editor.updateRouteFields(id, { name: '16 Front' });
    await editor.undoEdit(edit);
    expect(getRoute().stops[1]).toMatchObject({ name: 'Stop 2', notes: 'Shelter' });
    expect(getRoute().name).toBe('16 Front');
    expect(getRoute().revisionIds).toHaveLength(5);
  });

  test('is refused once another field of the group has changed', async () => {
    const { editor, id, getRoute } = await openRide(PLANAR_RIDES.straight);
    const edit = await editor.updateRouteFields(id, { direction: 'LOOP' });
    await editor.updateRouteFields(id, { serviceType: 'SCHOOL', direction: null, session: 'AM' });
    await expect(editor.undoEdit(edit)).rejects.toMatchObject({ code: 'UNDO_CONFLICT' });
    expect(getRoute()).toMatchObject({ serviceType: 'SCHOOL', direction: null, session: 'AM' });
  });

  test('is refused if the old time no longer fits the order', async () => {
    const { editor, id } = await openRide(PLANAR_RIDES.straight);
    const edit = await editor.updateStop(id, 'stop2', { passingTime: getPlanarTime(150) });
    await editor.updateStop(id, 'stop1', { passingTime: getPlanarTime(120) });
    await expect(editor.undoEdit(edit)).rejects.toMatchObject({ code: 'UNDO_CONFLICT' });
  });

  test('can be retried after a failed write, and applies once', async () => {
    const { device, editor, id, getRoute } = await openRide(PLANAR_RIDES.straight);
    const edit = await editor.deleteStop(id, 'stop2');
    device.keyValueStore.beforeWrite = () => Promise.reject(new Error('The disk is full'));
    await expect(editor.undoEdit(edit)).rejects.toMatchObject({ code: 'STORAGE_WRITE_FAILED' });
    device.keyValueStore.beforeWrite = null;
    await Promise.all([editor.undoEdit(edit), editor.undoEdit(edit)]);
    expect(getRoute().stops.map((stop) => stop.id)).toEqual(['stop1', 'stop2', 'stop3']);
  });
});

describe('while recording', () => {
  async function openRecording() {
    const device = await createTestDevice();
    const fields = { name: '15', serviceType: 'REGULAR', direction: 'LOOP', session: null };
    const id = await device.recorder.start({ ...fields, resolution: 'MEDIUM' });
    return { ...device, id, stop: await device.recorder.addStop() };
  }

  test('a time in the future is refused, so that the next tap stays in order', async () => {
    const { editor, clock, id, stop } = await openRecording();
    await expect(
      editor.updateStop(id, stop.id, { passingTime: clock.now() + 1000 })
    ).rejects.toMatchObject({ code: 'PASSING_TIME_ORDER' });
  });

  test('undo after Finish cannot take a stop back to having no position', async () => {
    const { editor, recorder, routes, clock, id, stop } = await openRecording();
    const edit = await editor.updateStop(id, stop.id, getPlanarPoint(0, 5));
    for (const timeS of range(1, 20)) {
      clock.setTime(getPlanarTime(timeS));
      const motion = { accuracyM: 5, speedMps: 10, headingDeg: 90, altitudeM: null };
      await recorder.receiveFixes([
        { ...getPlanarPoint(10 * timeS, 0), ...motion, fixTimestamp: clock.now() },
      ]);
    }
    await recorder.finish();
    await expect(editor.undoEdit(edit)).rejects.toMatchObject({ code: 'UNDO_CONFLICT' });
    expect(routes.getRoute(id).stops).toMatchObject([getPlanarPoint(0, 5)]);
  });
});

describe('dwells', () => {
  test('the accepted origin has its departure time, so the first leg excludes the wait', async () => {
    const { editor, id, tracks, getRoute } = await openRide(PLANAR_RIDES.terminus);
    const [origin] = suggestStops(getRoute(), tracks.rawTrack);
    await Promise.all([editor.acceptSuggestion(id, origin), editor.acceptSuggestion(id, origin)]);
    expect(getRoute().stops).toMatchObject([
      { passingTime: getPlanarTime(360), positionSource: 'DWELL' },
      { timeFromPrevS: 120, distFromPrevM: 1200 },
    ]);
    expect(suggestStops(getRoute(), tracks.rawTrack)).toEqual([]);
    await editor.setTrim(id, 'START', true);
    expect(getRoute().durationS).toBe(300);
  });

  test('a dismissed suggestion can be brought back', async () => {
    const { editor, id, tracks, getRoute } = await openRide(PLANAR_RIDES.terminus);
    const listSuggestions = () => suggestStops(getRoute(), tracks.rawTrack);
    await editor.dismissSuggestions(id, listSuggestions());
    expect(listSuggestions()).toHaveLength(0);
    await editor.restoreSuggestions(id);
    expect(listSuggestions()).toHaveLength(1);
  });

  test('aligning moves a late tap to its dwell, in position and time', async () => {
    const { editor, id, getRoute } = await openRide(PLANAR_RIDES.lateTap);
    await editor.setTrim(id, 'START', true);
    await editor.alignStops(id);
    expect(getRoute().stops).toMatchObject([
      { positionSource: 'DWELL', passingTime: getPlanarTime(70) },
      { positionSource: 'FIX', distFromPrevM: 1000 },
    ]);
  });

  test('aligning skips a stop that the user has positioned', async () => {
    const { editor, id } = await openRide(PLANAR_RIDES.lateTap);
    await editor.updateStop(id, 'stop1', getPlanarPoint(510, 5));
    expect(await editor.alignStops(id)).toBeNull();
  });
});

describe('inserting a stop', () => {
  test.each([
    [0, [500, 800, 1810], 50],
    [1, [800, 1510, 1810], 151],
  ])(
    'on pass %d of a spur takes its order and time from the track',
    async (passIndex, expectedOffsetsM, expectedTimeS) => {
      const { editor, id, tracks, getRoute } = await openRide(PLANAR_RIDES.spur);
      const passes = findPassesNear(tracks.rawTrack.waypoints, getPlanarPoint(500, -20), 50);
      await editor.insertStop(id, passes[passIndex]);
      expect(getRoute().stops.map(({ offsetM }) => offsetM)).toEqual(expectedOffsetsM);
      expect(getRoute().stops[passIndex].passingTime).toBe(getPlanarTime(expectedTimeS));
    }
  );

  test('is refused at the stop limit', async () => {
    const stops = range(MAX_STOP_COUNT).map((index) => [index, 0, index / 10]);
    const { editor, id, tracks } = await openRide({ ...PLANAR_RIDES.straight, stops });
    const [pass] = findPassesNear(tracks.rawTrack.waypoints, getPlanarPoint(900, 0), 50);
    await expect(editor.insertStop(id, pass)).rejects.toMatchObject({ code: 'STOP_LIMIT_REACHED' });
  });
});

describe('trimming', () => {
  test('ending at the last stop omits the run to the depot, reversibly', async () => {
    const { editor, id, tracks, original, getRoute } = await openRide(PLANAR_RIDES.depot);
    const edit = await editor.setTrim(id, 'END', true);
    expect(getRoute()).toMatchObject({ distanceM: 12000, durationS: 1200 });
    expect(getOffsetsM(getRoutePath(getRoute(), tracks)).at(-1)).toBeCloseTo(12000, 0);
    await editor.undoEdit(edit);
    expect(getRoute()).toMatchObject({ distanceM: 17000, thumbnail: original.thumbnail });
  });

  test('the end follows the last stop when it is moved or deleted', async () => {
    const { editor, id, getRoute } = await openRide(PLANAR_RIDES.depot);
    await editor.setTrim(id, 'END', true);
    await editor.updateStop(id, 'stop3', getPlanarPoint(12000, 300));
    expect([getRoute().distanceM, getRoute().stops[2].distFromPrevM]).toEqual([12300, 6300]);
    const edit = await editor.deleteStop(id, 'stop3');
    expect(getRoute().distanceM).toBe(6000);
    await editor.undoEdit(edit);
    expect(getRoute().distanceM).toBe(12300);
  });

  test('a route cannot start and end at its only stop', async () => {
    const { editor, id } = await openRide(PLANAR_RIDES.terminus);
    await editor.setTrim(id, 'START', true);
    await expect(editor.setTrim(id, 'END', true)).rejects.toMatchObject({
      code: 'TRIM_RANGE_EMPTY',
    });
  });
});
