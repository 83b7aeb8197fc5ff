// How other tools' waypoints and their labels become stops.
import { range } from 'es-toolkit';

import { createTestDevice, relaunchTestDevice } from '../../../dev/testing/createTestDevice.js';
import { createPickedFile, importGpxText } from '../../../dev/testing/gpxFiles.js';
import {
  createMarkers,
  createPoint,
  createRide,
  createRideText,
  shiftTimes,
} from '../../../dev/testing/gpxRides.js';

let services;
beforeEach(async () => {
  services = await createTestDevice();
});
afterEach(() => services.stop());

const importStops = async (markers, points) =>
  (await importGpxText(services, createRideText(markers, points)))[0].stops;
const listNames = (stops) => stops.map(({ manualName }) => manualName);
const createUntimedMarkers = (positionsByName) =>
  Object.entries(positionsByName).map(([name, position]) => createPoint(position, null, { name }));

describe('positions', () => {
  test('untimed waypoints on an out-and-back ride take their passes in document order', async () => {
    const markers = createUntimedMarkers({
      Start: 0,
      'Mill out': 300,
      Turn: 900,
      'Mill back': 300,
      End: 0,
    });
    const stops = await importStops(markers, createRide([0, 900, 0]));
    expect(stops.map(({ name, offsetM }) => [name, offsetM])).toEqual([
      ['Start', 0],
      ['Mill out', 300],
      ['Turn', 900],
      ['Mill back', 1500],
      ['End', 1800],
    ]);
  });

  test('untimed waypoints in another order take their nearest passes', async () => {
    const markers = createUntimedMarkers({
      A: [200, 30],
      B: [700, 0],
      C: [500, 0],
      D: [700, 30],
      E: [200, 0],
    });
    const stops = await importStops(markers, createRide([0, 900, [900, 30], [0, 30]]));
    expect(listNames(stops)).toEqual(['E', 'C', 'B', 'D', 'A']);
  });

  test('named track points are stops, unless the logger numbers them all', async () => {
    const namePoints = (getName) =>
      createRide().map((point, index) => ({ ...point, name: getName(index) }));
    const names = { 10: 'Quay', 60: 'Market' };
    expect(
      listNames(
        await importStops(
          [],
          namePoints((index) => names[index])
        )
      )
    ).toEqual(['Quay', 'Market']);
    expect(
      await importStops(
        [],
        namePoints((index) => `TP${index}`)
      )
    ).toEqual([]);
  });

  test('taps in one long wait are one stop', async () => {
    const points = shiftTimes(createRide(), 700, 65);
    const markers = createMarkers(points, { 0: 'Quay', 55: 'Market', 78: 'doors closed' });
    expect(await importStops(markers, points)).toMatchObject([
      { name: 'Quay' },
      { name: 'Market', notes: 'doors closed', timeFromPrevS: 55 },
    ]);
  });

  test('a long wait at the origin is no part of the first leg', async () => {
    const points = shiftTimes(createRide(), 700, 65).slice(50);
    const stops = await importStops(
      createMarkers(points, { 2: 'Quay', 28: 'Leaving', 80: 'School' }),
      points
    );
    expect(stops).toMatchObject([{ name: 'Quay' }, { name: 'School', timeFromPrevS: 52 }]);
  });

  test('two visits to one position are two stops', async () => {
    const points = createRide([0, 200, 0]);
    expect(
      await importStops(createMarkers(points, { 0: 'Quay', 70: 'Quay' }), points)
    ).toHaveLength(2);
  });

  test('an accuracy after a name is the stop’s accuracy', async () => {
    const names = { 10: 'Quay (4.0m)', 60: 'Market (12 m)', 120: 'Summit (1200 m)' };
    expect(await importStops(createMarkers(createRide(), names))).toMatchObject([
      { name: 'Quay', accuracyM: 4 },
      { name: 'Market', accuracyM: 12 },
      { name: 'Summit (1200 m)' },
    ]);
  });
});

describe('labels', () => {
  /** Returns a ride on a road of its own, which halts from second 50 to 80 of each 80 s. */
  function createSurveyFile(rideIndex, namesByIndex) {
    const points = createRide(
      range(0, 3501, 500).map((eastM) => [eastM, 2000 * rideIndex]),
      3600 * rideIndex
    );
    return createPickedFile(
      createRideText(createMarkers(points, namesByIndex), points, `${rideIndex + 1}`)
    );
  }
  const SURVEY_FILES = ['Nord', 'Ost', 'Süd'].map((district, rideIndex) =>
    createSurveyFile(rideIndex, {
      55: `Bahnhof ${district}`,
      70: `Tarif ${rideIndex + 2} €`,
      100: 'Hydrant',
      135: 'voll',
      140: `Schule ${district}`,
      215: 'voll',
      220: 'Haltestelle',
      295: 'Voll',
      300: 'Sparkasse',
      375: 'voll',
      380: 'Haltestelle',
      455: 'voll',
    })
  );
  const mapMeanings = ({ labels }) =>
    Object.fromEntries(labels.map(({ text, meaning }) => [text, meaning]));
  const chooseMeaning = (preview, text, meaning) => ({
    ...preview,
    labels: preview.labels.map((label) =>
      label.text === text ? { ...label, meaning, isChosen: true } : label
    ),
  });

  test('each recurring label gets a meaning from its use alone', async () => {
    const preview = await services.importer.previewFiles(SURVEY_FILES);
    expect(mapMeanings(preview)).toEqual({
      voll: 'NOTE',
      Haltestelle: 'STOP',
      Hydrant: 'NOT_STOP',
      'Tarif…': 'NOTE',
      Sparkasse: 'STOP',
    });
    expect((await services.importer.importDrafts(preview))[0].stops).toMatchObject([
      { manualName: 'Bahnhof Nord', notes: 'Tarif 2 €' },
      { manualName: 'Schule Nord', notes: 'voll' },
      { manualName: null, notes: 'voll; Haltestelle' },
      { manualName: null, notes: 'Voll; Sparkasse' },
      { manualName: null, notes: 'voll; Haltestelle' },
      { manualName: null, notes: 'voll' },
    ]);
  });

  test('a label that recurs at one position is a name', async () => {
    const files = range(5).map((index) => {
      const points = createRide(undefined, 3600 * index);
      return createPickedFile(createRideText(createMarkers(points, { 60: 'markt' }), points));
    });
    const preview = await services.importer.previewFiles(files);
    expect(preview.labels).toEqual([]);
    expect(listNames((await services.importer.importDrafts(preview))[4].stops)).toEqual(['markt']);
  });

  test('a note away from any stop goes to the nearest one', async () => {
    const preview = chooseMeaning(
      await services.importer.previewFiles(SURVEY_FILES),
      'Hydrant',
      'NOTE'
    );
    const [{ stops }] = await services.importer.importDrafts(preview);
    expect(stops).toHaveLength(6);
    expect(stops[0].notes).toBe('Tarif 2 €; Hydrant');
  });

  test('a choice overrules later proposals, and accepted meanings apply to a single use', async () => {
    const preview = await services.importer.previewFiles(SURVEY_FILES);
    await services.importer.importDrafts(chooseMeaning(preview, 'Sparkasse', 'NAME'));
    services = await relaunchTestDevice(services);
    expect(mapMeanings(await services.importer.previewFiles(SURVEY_FILES)).Sparkasse).toBe('NAME');

    const file = createSurveyFile(9, { 55: 'Tarif 9 €', 60: 'Hafen', 100: 'Hydrant', 135: 'Voll' });
    const [{ stops }] = await services.importer.importDrafts(
      await services.importer.previewFiles([file])
    );
    expect(listNames(stops)).toEqual(['Hafen', null]);
  });

  test.each(['__proto__', 'constructor'])('the label %s is only text', async (name) => {
    const stops = await importStops(createMarkers(createRide(), { 10: name, 60: name, 120: name }));
    expect(stops.map(({ notes }) => notes)).toEqual([name, name, name]);
  });
});
