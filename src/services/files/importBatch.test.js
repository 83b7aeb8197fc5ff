import { mapValues, range } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';

import { AppError } from '../../../core/AppError.js';
import { describeFileError } from '../../../core/formats/describeFileError.js';
import { applyLineFields } from '../../../core/formats/import/lines/lineFields.js';
import { createMemoryStore } from '../../../dev/testing/createMemoryStore.js';
import { createTestDevice } from '../../../dev/testing/createTestDevice.js';
import { createPickedFile, previewGpxText } from '../../../dev/testing/gpxFiles.js';
import {
  createMarkers,
  createRide,
  createRideText,
  START_TIME,
} from '../../../dev/testing/gpxRides.js';
import { routesAtom } from '../../state/selectors.js';

const EAST = [0, 1000, 3000];
const WEST = [3000, 1000, 0];
const NORTH = [0, 1000, [1000, 2500]];

let services;
beforeEach(async () => {
  services = await createTestDevice();
});
afterEach(() => services.stop());

function createText(positions, hour, [firstName, lastName] = ['Quay', 'School']) {
  const points = createRide(positions, 3600 * hour);
  return createRideText(
    createMarkers(points, { 0: firstName, [points.length - 1]: lastName }),
    points,
    ''
  );
}

/** Returns one file per entry of `positionsByName`, with rides an hour apart. */
const createFiles = (positionsByName, firstHour = 0) =>
  Object.entries(positionsByName).map(([name, positions], index) =>
    createPickedFile(createText(positions, firstHour + index), `${name}.gpx`)
  );
const createZip = (textsByPath) =>
  createPickedFile(zipSync(mapValues(textsByPath, (text) => strToU8(text))), 'survey.zip');
const previewFiles = (files, options) => services.importer.previewFiles(files, options);
const importFiles = async (files) => services.importer.importDrafts(await previewFiles(files));
const listLines = (drafts) =>
  drafts.map(({ fields }) => `${fields.name} ${fields.direction ?? fields.session}`);
const proposeLines = async (...parameters) =>
  listLines((await previewFiles(createFiles(...parameters))).drafts);
const listFailures = ({ failures }) =>
  failures.map(({ fileName, error }) => `${fileName}: ${describeFileError(error)}`);

describe('files', () => {
  test('reads loose and zipped files, and names each bad one', async () => {
    const unreadableFile = {
      name: 'cloud.gpx',
      readChunks() {
        throw new Error('EACCES');
      },
    };
    const preview = await previewFiles([
      createZip({
        'day 1/Côte.GPX': createText(EAST, 1),
        'day 1/photo.jpg': 'JFIF',
        'day 1/empty.gpx': '',
        '__MACOSX/day 1/._Côte.GPX': 'attributes',
      }),
      unreadableFile,
      ...createFiles({ loose: NORTH }),
    ]);
    expect(preview.drafts.map(({ fileName }) => fileName)).toEqual(['loose.gpx', 'Côte.GPX']);
    expect(listFailures(preview)).toEqual([
      expect.stringContaining('empty.gpx: This file is empty'),
      expect.stringContaining('cloud.gpx: Could not read'),
    ]);
  });

  test.each([
    ['holds no .gpx files', () => createZip({ 'stops.txt': 'stop_id' })],
    ['damaged', () => createPickedFile('PK\x03\x04 and no more', 'survey.zip')],
    ['can hold 100 MB', () => ({ ...createZip({ 'a.gpx': '' }), sizeBytes: 2 ** 30 })],
    ['can hold 25 MB', () => createZip({ 'a.gpx': ' '.repeat(26 * 2 ** 20) })],
    ['Back up and restore', () => createPickedFile('', 'Stoptrace backup.stoptrace')],
  ])('refuses a file with the cause "%s"', async (cause, createFile) => {
    expect(listFailures(await previewFiles([createFile()]))).toEqual([
      expect.stringContaining(cause),
    ]);
  });
});

describe('interruptions', () => {
  const FILES = createFiles({ first: EAST, second: WEST, third: EAST });
  const cancelAt = (cancelFraction) => ({
    onProgress(fraction) {
      if (fraction >= cancelFraction) throw new AppError('CANCELLED', 'Cancelled by the test');
    },
  });

  test('progress never decreases, and a cancel stops the reading', async () => {
    const fractions = [];
    await previewFiles(FILES, { onProgress: (fraction) => fractions.push(fraction.toFixed(6)) });
    expect(fractions).toEqual([...fractions].sort());
    await expect(previewFiles(FILES, cancelAt(0.1))).rejects.toMatchObject({ code: 'CANCELLED' });
  });

  test.each(['CANCELLED', 'STORAGE_WRITE_FAILED'])('after %s nothing is stored', async (code) => {
    const preview = await previewFiles(FILES);
    const initialKeys = await services.keyValueStore.getAllKeys();
    let routeWriteCount = 0;
    services.keyValueStore.beforeWrite = (entries) => {
      routeWriteCount += entries.filter(([key, value]) => value && key.startsWith('route:')).length;
      if (routeWriteCount === 3 && entries.some(([, value]) => value)) throw new Error('ENOSPC');
    };
    const options = cancelAt(code === 'CANCELLED' ? 0.5 : Infinity);
    await expect(services.importer.importDrafts(preview, options)).rejects.toMatchObject({ code });
    expect(services.store.get(routesAtom)).toEqual([]);
    expect(await services.keyValueStore.getAllKeys()).toEqual(initialKeys);
  });

  test('after a kill at any write, importing the preselected rides completes the batch', async () => {
    const snapshots = [];
    services.keyValueStore.beforeWrite = () =>
      snapshots.push(new Map(services.keyValueStore.entries));
    const summarizeRoutes = ({ store }) =>
      store
        .get(routesAtom)
        .map(({ name, direction, distanceM, stops }) => [name, direction, distanceM, stops.length]);
    await importFiles(FILES);
    expect(snapshots.length).toBeGreaterThan(3);
    for (const entries of snapshots) {
      const device = await createTestDevice({ keyValueStore: createMemoryStore(entries) });
      const { drafts, labels } = await device.importer.previewFiles(FILES);
      await device.importer.importDrafts({
        drafts: drafts.filter((draft) => draft.isSelected),
        labels,
      });
      expect(summarizeRoutes(device)).toEqual(summarizeRoutes(services));
      device.stop();
    }
  });
});

describe('duplicates', () => {
  const listDuplicates = async (files) =>
    (await previewFiles(files)).drafts.map((draft) => draft.duplicateOf);

  test('of two files of one ride, the longer is selected', async () => {
    const text = createText(EAST, 0);
    const files = [text.slice(0, text.length / 2), text].map((content) =>
      createPickedFile(content)
    );
    expect(await listDuplicates(files)).toEqual(['BATCH', null]);
  });

  test('a stored ride is known at any resolution, and another ride at its time is not', async () => {
    await importFiles(createFiles({ first: EAST }));
    await services.settings.updateSettings({ defaultResolution: 'LOW' });
    expect(await listDuplicates(createFiles({ renamed: EAST }))).toEqual(['STORED']);
    expect(await listDuplicates(createFiles({ first: WEST }))).toEqual([null]);
  });

  test('an export from before a trim is known to a device that has the trimmed ride', async () => {
    const [{ id }] = await importFiles([createPickedFile(createRideText([], createRide(EAST)))]);
    const exportGpx = async () =>
      (await services.exporter.createFile([id], { format: 'GPX' })).content;
    const untrimmedText = await exportGpx();
    await services.routes.updateRoute(id, (route) => ({
      ...route,
      trimEndTime: START_TIME + 140000,
    }));
    const target = await createTestDevice();
    const trimmedText = (await exportGpx()).replaceAll(id, 'another-id');
    await target.importer.importDrafts(await previewGpxText(target, trimmedText));
    expect((await previewGpxText(target, untrimmedText)).drafts).toMatchObject([
      { duplicateOf: 'STORED', isSelected: false },
    ]);
    target.stop();
  });
});

describe('lines', () => {
  test('rides of one path share the words that their names share', async () => {
    expect(
      await proposeLines({
        '54_A_Abobo_2019-10-22_11-00-00': EAST,
        '54___B___peak_Abobo': WEST,
        'Abobo 54 again': [500, 3000],
        '7_A': NORTH,
        'Ring 3': [0, [-1000, 0], [-1000, 1000], 0],
      })
    ).toEqual([
      '54 Abobo OUTBOUND',
      '54 Abobo INBOUND',
      '54 Abobo OUTBOUND',
      '7 A OUTBOUND',
      'Ring 3 LOOP',
    ]);
  });

  test('rides named by a timestamp are grouped by path, and named after their termini', async () => {
    const fileNames = range(3).map((hour) => `2019-10-22_1${hour}-00-00.gpx`);
    const texts = [
      createText(EAST, 0),
      createText(NORTH, 1, ['Quay', 'Hill']),
      createText(WEST, 2, ['School', 'Quay']),
    ];
    const { drafts } = await previewFiles(
      texts.map((text, index) => createPickedFile(text, fileNames[index]))
    );
    expect(listLines(drafts)).toEqual([
      'Quay – School OUTBOUND',
      'Quay – Hill OUTBOUND',
      'Quay – School INBOUND',
    ]);
  });

  test('serial numbers do not separate one path, but recurring line numbers do', async () => {
    expect(await proposeLines({ 'Coast 1': EAST, 'Coast 2': WEST })).toEqual([
      'Coast OUTBOUND',
      'Coast INBOUND',
    ]);
    expect(
      await proposeLines({ '8 out': EAST, '9 out': EAST, '8 back': WEST, '9 back': WEST })
    ).toEqual(['8 OUTBOUND', '9 OUTBOUND', '8 INBOUND', '9 INBOUND']);
  });

  test('a line keeps a number that only some of its rides have', async () => {
    expect(await proposeLines({ copy: EAST, '54 back': WEST })).toEqual([
      '54 OUTBOUND',
      '54 INBOUND',
    ]);
  });

  test('a way back on other roads is the opposite of a direction that a name states', async () => {
    expect(await proposeLines({ '5_inbound': EAST, '5_back': [3000, [1500, 900], 0] })).toEqual([
      '5 INBOUND',
      '5 OUTBOUND',
    ]);
  });

  test('a ride joins a known line, also after that was renamed and reversed', async () => {
    const { drafts, labels } = await previewFiles(createFiles({ out: EAST, back: WEST }));
    const fields = { ...drafts[0].fields, name: 'Coast Line', direction: 'INBOUND' };
    const editedDrafts = applyLineFields(drafts, fields);
    expect(listLines(editedDrafts)).toEqual(['Coast Line INBOUND', 'Coast Line OUTBOUND']);
    await services.importer.importDrafts({ drafts: editedDrafts.slice(0, 1), labels });
    expect(await proposeLines({ monday: WEST, tuesday: NORTH }, 24)).toEqual([
      'Coast Line OUTBOUND',
      'tuesday OUTBOUND',
    ]);
  });

  test('the sessions of a school line follow the time of day', async () => {
    const { drafts, labels } = await previewFiles(createFiles({ morning: EAST }));
    const fields = { name: 'Hill School', serviceType: 'SCHOOL', direction: null, session: 'AM' };
    await services.importer.importDrafts({ drafts: applyLineFields(drafts, fields), labels });
    expect(await proposeLines({ afternoon: WEST }, 5)).toEqual(['Hill School PM']);
  });
});
