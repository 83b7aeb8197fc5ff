import { difference, omit, range } from 'es-toolkit';

import { describeFileError } from '../../../core/formats/describeFileError.js';
import { describeOmissions } from '../../../core/formats/import/describeOmissions.js';
import { MAX_IMPORT_BYTES, MAX_STOP_COUNT } from '../../../core/limits.js';
import { createTestDevice } from '../../../dev/testing/createTestDevice.js';
import {
  createGpxText,
  GPX_VARIANTS,
  importGpxText,
  previewGpxText,
} from '../../../dev/testing/gpxFiles.js';
import {
  createPoint,
  createRide,
  createRideText,
  START_TIME,
} from '../../../dev/testing/gpxRides.js';

const RIDE_TEXT = createRideText([createPoint(500, 60, { name: 'Marché' })]);

let services;
beforeEach(async () => {
  services = await createTestDevice();
});
afterEach(() => services.stop());

const previewText = (text, fileName) => previewGpxText(services, text, { fileName });
const importStops = async (...markers) =>
  (await importGpxText(services, createRideText(markers)))[0].stops;

test('filters and thins another tool’s track, and gives its stops their dwells', async () => {
  const points = createRide().with(20, createPoint(3000, 20));
  const text = createRideText([createPoint(500, 60, { name: 'Marché', desc: 'Abri' })], points);
  const [route] = await importGpxText(services, text);
  const { rawTrack } = await services.database.loadTracks(route);
  expect(route).toMatchObject({
    name: 'Line 54',
    state: 'FINISHED',
    distanceM: 1000,
    durationS: 130,
  });
  expect(rawTrack.waypoints.length).toBeLessThan(60);
  expect(rawTrack.waypoints[0].accuracyM).toBe(10);
  expect(route.stops).toMatchObject([
    {
      name: 'Marché',
      notes: 'Abri',
      offsetM: 500,
      passingTime: START_TIME + 60000,
      arrivalTime: expect.closeTo(START_TIME + 50000, -4),
      departureTime: expect.closeTo(START_TIME + 80000, -4),
    },
  ]);
});

test.each([
  ...Object.entries(GPX_VARIANTS),
  ['a leading blank line', (text) => `\n${text}`],
  ['GPX 1.0', (text) => text.replace('1.1', '1.0').replace('GPX/1/1', 'GPX/1/0')],
  ['CDATA and comments', (text) => text.replace('Marché', '<![CDATA[Mar]]><!-- x -->ch&#233;')],
  ['padded values', (text) => text.replace(/<(time|name)>/g, '<$1>\n  ')],
  ['decimal commas', (text) => text.replace(/((?:lat|lon)="-?\d+)\./g, '$1,')],
  ['times without a zone', (text) => text.replace(/T(11:.{5})\.000Z/g, ' $1')],
  [
    'a declared legacy encoding',
    (text) => Buffer.from(text.replace('UTF-8', 'ISO-8859-1'), 'latin1'),
  ],
  ['UTF-16', (text) => Buffer.from(`\uFEFF${text}`, 'utf16le')],
  ['UTF-8 that is declared as UTF-16', (text) => text.replace('UTF-8', 'utf-16')],
  ['decomposed accents', (text) => text.normalize('NFD')],
  ['an ampersand in a comment', (text) => `${text}<!-- Smith & Sons -->`],
])('reads the same route from a file saved with %s', async (_, convertText) => {
  const variantText = convertText(RIDE_TEXT);
  expect(variantText).not.toBe(RIDE_TEXT);
  expect(await previewText(variantText)).toEqual(await previewText(RIDE_TEXT));
});

test.each([
  ['windows-1251', [0xd0, 0xfb, 0xed, 0xee, 0xea], 'Рынок'],
  ['Shift_JIS', [0x89, 0x77, 0x91, 0x4f], '駅前'],
])('decodes a name in %s', async (encoding, nameBytes, name) => {
  const [head, tail] = RIDE_TEXT.replace('UTF-8', encoding).split('Marché');
  const bytes = Buffer.concat([head, nameBytes, tail].map((part) => Buffer.from(part)));
  expect(await importGpxText(services, bytes)).toMatchObject([{ stops: [{ name }] }]);
});

test('offers the complete points of a file that is cut off anywhere in its last one', async () => {
  const lastPointIndex = RIDE_TEXT.lastIndexOf('<trkpt');
  for (const length of range(lastPointIndex, RIDE_TEXT.lastIndexOf('</trkpt>') + 8, 3)) {
    const padding = length % 2 === 0 ? '' : '\0'.repeat(50000);
    expect(await previewText(RIDE_TEXT.slice(0, length) + padding)).toMatchObject({
      truncatedFileNames: ['ride.gpx'],
      drafts: [{ markerCount: 1, route: { distanceM: 990, durationS: 129 } }],
    });
  }
});

test('leaves out the waypoints of a way back that is cut off', async () => {
  const text = createRideText(
    [createPoint(100, 10), createPoint(300, 100)],
    createRide([0, 500, 0])
  );
  expect(await previewText(text.slice(0, text.length / 2))).toMatchObject({
    drafts: [{ markerCount: 1 }],
    omissionCounts: { MARKER_AFTER_END: 1 },
  });
});

test('takes the UTC offset that the times state', async () => {
  const [route] = await importGpxText(services, RIDE_TEXT.replaceAll('.000Z', '-03:00'));
  expect(route).toMatchObject({
    startedAt: START_TIME + 3 * 3600000,
    utcOffsetMinutes: -180,
    timeZone: 'Etc/GMT+3',
  });
});

test('names a route after the file if the track has only a default name', async () => {
  const text = RIDE_TEXT.replace('Line 54', 'Tracked with OSMTracker for Android™');
  const { drafts } = await previewText(text, '54___Abobo_2019-10-22_11-38-43.gpx');
  expect(drafts[0].fields).toEqual({
    name: '54 Abobo',
    serviceType: 'REGULAR',
    direction: 'OUTBOUND',
    session: null,
  });
});

describe('markers', () => {
  test('taps at one position within seconds are one stop, named by the most specific label', async () => {
    const stops = await importStops(
      createPoint(100, 10, { name: 'Full' }),
      createPoint(140, 14, { name: 'Forum' }),
      createPoint(500, 52, { name: 'Marché' }),
      createPoint(500, 78, { name: 'Full' }),
      createPoint(700, 100, { name: 'Full' })
    );
    expect(stops).toMatchObject([
      { name: 'Forum', notes: 'Full', passingTime: START_TIME + 10000 },
      { name: 'Marché', notes: 'Full' },
      { name: 'Stop 3', nameSource: 'FALLBACK', notes: 'Full' },
    ]);
  });

  test('one without a time, or made on another day, takes its time from the track', async () => {
    const stops = await importStops(createPoint(900, null), createPoint(200, -86400));
    expect(stops.map(({ passingTime }) => Math.round((passingTime - START_TIME) / 1000))).toEqual([
      20, 120,
    ]);
  });

  test('one made just before the first point keeps its time', async () => {
    const [route] = await importGpxText(services, createRideText([createPoint(0, -40)]));
    expect(route).toMatchObject({
      startedAt: START_TIME - 40000,
      stops: [{ passingTime: START_TIME - 40000 }],
    });
  });

  test('each goes to the run that passed it at its time', async () => {
    const text = createGpxText({
      tracks: [{ segments: [createRide()] }, { segments: [createRide(undefined, 200)] }],
      markers: [createPoint(900, 320, { name: 'Second' }), createPoint(100, 10, { name: 'First' })],
    });
    expect(await importGpxText(services, text)).toMatchObject([
      { stops: [{ name: 'First' }] },
      { stops: [{ name: 'Second' }] },
    ]);
  });

  test('a name that is too long is kept in the notes', async () => {
    const name = `N${'🚌'.repeat(60)}`;
    expect(await importStops(createPoint(100, 10, { name }))).toMatchObject([
      { name: name.slice(0, 99), notes: name },
    ]);
  });

  test('only the selected ones become stops, up to the stop limit', async () => {
    const points = range(MAX_STOP_COUNT + 2).map((index) => createPoint(index * 100, index * 10));
    const { drafts, labels, omissionCounts } = await previewText(createRideText(points, points));
    const importSelection = (stopIds) => {
      const excludedStopIds = difference(range(points.length), stopIds);
      return services.importer.importDrafts({
        drafts: [{ ...drafts[0], excludedStopIds }],
        labels,
      });
    };
    expect(drafts[0].excludedStopIds).toEqual([400, 401]);
    expect(omissionCounts).toEqual({ STOP_OVER_LIMIT: 2 });
    expect(await importSelection([401, 3])).toMatchObject([
      { stops: [{ offsetM: 300 }, { offsetM: 40100 }] },
    ]);
    await expect(importSelection(range(points.length))).rejects.toMatchObject({
      code: 'TOO_MANY_STOPS',
    });
  });
});

test('counts everything that it leaves out', async () => {
  const points = createRide()
    .with(5, createPoint(50, null))
    .with(6, createPoint(60, -1024 * 7 * 86400))
    .with(10, createPoint(100, 10, { lat: 91 }))
    .with(20, createPoint(3000, 20));
  const text = createGpxText({
    tracks: [
      { segments: [points, []] },
      { segments: [[createPoint(0, null), createPoint(90, null)]] },
    ],
    markers: [
      createPoint(9000, 10),
      { lat: 'north', lon: 1 },
      createPoint(0, 0, { desc: 'x'.repeat(501) }),
    ],
  }).replace('<trk>', '<rte/><trk>');
  expect(describeOmissions((await previewText(text)).omissionCounts)).toEqual([
    '1 track with no times',
    '1 planned route with no recorded track',
    '1 point with no valid position',
    '1 point with no valid time',
    '2 points with poor accuracy, a wrong time or an impossible jump',
    '1 waypoint with no valid position',
    '1 waypoint far from the path',
    '1 note cut to 500 characters',
  ]);
});

test('counts the letters that a legacy encoding made unreadable', async () => {
  const { omissionCounts } = await previewText(Buffer.from(RIDE_TEXT, 'latin1'));
  expect(describeOmissions(omissionCounts)).toEqual([expect.stringMatching(/^1 letter .*UTF-8/)]);
});

test.each([
  ['is empty', ' \n'],
  ['not a GPX file', 'lat,lon\n1,2'],
  ['not a GPX file', '<kml></kml>'],
  ['Save it as UTF-8', Buffer.from(RIDE_TEXT, 'utf16le')],
  ['its end is missing', RIDE_TEXT.slice(0, 300)],
  ['Line 3 has an “&”', RIDE_TEXT.replace('Marché', 'King & Queen')],
  [
    'Line 3 has an “&”',
    RIDE_TEXT.replace('Marché', 'M&S').replace('</trk>', '<desc>a; b</desc></trk>'),
  ],
  ['Line 2 has an “&”', RIDE_TEXT.replace('Test logger', 'https://example.com/?a=1&b=2')],
  ['damaged at line 3', RIDE_TEXT.replace('Marché', 'March&eacute;')],
  ['damaged at line 3', RIDE_TEXT.replace('Marché', '<![CDATA[Marché')],
  [
    'cannot be read. One is “22/10/2019 11:00:00.000Z”',
    RIDE_TEXT.replaceAll('2019-10-22T', '22/10/2019 '),
  ],
  ['damaged at line 4', `\n${RIDE_TEXT.replace('</wpt>', '</trk>')}`],
  ['no track, only 1 waypoint', createGpxText({ markers: [createPoint(0, 0)] })],
  ['too few points', createRideText([], [createPoint(0, 0)])],
  ['at different times', createRideText([], [createPoint(0, 0), createPoint(50, 0)])],
  [
    'no times',
    createRideText(
      [],
      createRide().map((point) => omit(point, ['recordedAt']))
    ),
  ],
  ['no valid positions', RIDE_TEXT.replaceAll('lat=', 'y=')],
  [
    'too few accurate points',
    RIDE_TEXT.replaceAll('</trkpt>', '<extensions><hAcc>80</hAcc></extensions></trkpt>'),
  ],
  ['nested too deeply', `<gpx>${'<a>'.repeat(100000)}`],
  ['XML entities', '<!DOCTYPE gpx [<!ENTITY a "aa"><!ENTITY b "&a;&a;">]><gpx>&b;</gpx>'],
])('refuses a file with the cause "%s"', async (cause, text) => {
  expect(await previewText(text).catch(describeFileError)).toContain(cause);
});

test.each([
  ['over 25 MB', MAX_IMPORT_BYTES + 1, '<!-- -->', 1],
  ['empty segments', MAX_IMPORT_BYTES, '<trkseg/>', 3],
])(
  'refuses a file with the cause "%s" from its start',
  async (cause, sizeBytes, xml, maxChunkCount) => {
    let chunkCount = 0;
    function* readChunks() {
      for (;;) yield Buffer.from((chunkCount++ === 0 ? '<gpx><trk>' : '') + xml.repeat(5000));
    }
    const file = {
      name: 'large.gpx',
      sizeBytes,
      readChunks() {
        chunkCount = 0;
        return readChunks();
      },
    };
    const { failures } = await services.importer.previewFiles([file]);
    expect(describeFileError(failures[0].error)).toContain(cause);
    expect(chunkCount).toBeLessThanOrEqual(maxChunkCount);
  }
);
