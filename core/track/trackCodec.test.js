import { attempt, range } from 'es-toolkit';
import * as fc from 'fast-check';

import { decodeTrack, encodeTrack } from './trackCodec.js';
import { simulateRide } from '../../dev/simulation/simulateRide.js';
import { createSampleTown } from '../../dev/town/createSampleTown.js';
import { MAX_WAYPOINT_COUNT } from '../limits.js';
import { buildTrack } from '../recording/buildTrack.js';
import { RESOLUTIONS } from '../route/routeFields.js';

const createWaypoint = (index, fields) => ({
  lat: -33.865143,
  lon: index % 2 === 0 ? 179.999999 : -179.999999,
  recordedAt: 1799336520123 + 1001 * index,
  segmentIndex: index < 3 ? 0 : 2,
  accuracyM: 4.5,
  speedMps: index % 2 === 0 ? null : 0,
  altitudeM: -12.5 * (index + 1),
  ...fields,
});
const waypoints = range(6).map((index) => createWaypoint(index));
const { lat, lon, recordedAt } = waypoints[1];
const dwells = [
  { lat, lon, arrivalTime: recordedAt, departureTime: waypoints[2].recordedAt },
  { lat: 1.5, lon: 2.5, arrivalTime: recordedAt + 2500, departureTime: recordedAt + 9000 },
];
const encodedTrack = encodeTrack({ waypoints, dwells });
const encodeWithLastWaypoint = (fields) =>
  encodeTrack({ waypoints: [...waypoints, createWaypoint(6, fields)], dwells });

test('restores waypoints, nulls, segments and dwells', () => {
  expect(decodeTrack(encodedTrack)).toEqual({ waypoints, dwells });
  const emptyTrack = { waypoints: [], dwells: [] };
  expect(decodeTrack(encodeTrack(emptyTrack))).toEqual(emptyTrack);
});

test('stores an invalid measurement as null', () => {
  const text = encodeWithLastWaypoint({ accuracyM: undefined, speedMps: NaN, altitudeM: 1e30 });
  expect(decodeTrack(text).waypoints[6]).toMatchObject({
    accuracyM: null,
    speedMps: null,
    altitudeM: null,
  });
});

test.each(RESOLUTIONS)('takes under 13 characters per waypoint at %s', async (resolution) => {
  const track = await buildTrack([simulateRide(createSampleTown().lines[0]).fixes], resolution);
  expect(encodeTrack(track).length / track.waypoints.length).toBeLessThan(13);
});

test.each([
  ['no text', undefined],
  ['empty text', ''],
  ['text that is not base64', '<gpx>'],
  ['a later version', `C${encodedTrack.slice(1)}`],
  ['trailing bytes', btoa(`${atob(encodedTrack)}\0`)],
  ['a latitude out of range', encodeWithLastWaypoint({ lat: 90.1 })],
  ['a longitude out of range', encodeWithLastWaypoint({ lon: -181 })],
  ['a decreasing time', encodeWithLastWaypoint({ recordedAt })],
  ['a decreasing segmentIndex', encodeWithLastWaypoint({ segmentIndex: 1 })],
  ['unordered dwells', encodeTrack({ waypoints, dwells: [...dwells].reverse() })],
  [
    'too many waypoints',
    encodeTrack({ waypoints: Array(MAX_WAYPOINT_COUNT + 1).fill(waypoints[0]), dwells: [] }),
  ],
])('rejects %s', (_, text) => {
  expect(attempt(() => decodeTrack(text))[0]).toMatchObject({ code: 'TRACK_CORRUPT' });
});

test('rejects every truncation', () => {
  const bytes = atob(encodedTrack);
  for (const length of range(bytes.length)) {
    expect(() => decodeTrack(btoa(bytes.slice(0, length)))).toThrow('encodedTrack is invalid');
  }
});

test('either rejects mutated bytes or returns a track that survives another round trip', () => {
  const mutationsArbitrary = fc.array(
    fc.tuple(fc.nat(), fc.nat(2), fc.uint8Array({ maxLength: 3 })),
    { minLength: 1, maxLength: 3 }
  );
  fc.assert(
    fc.property(mutationsArbitrary, (mutations) => {
      const bytes = [...Buffer.from(encodedTrack, 'base64')];
      for (const [index, count, values] of mutations) {
        bytes.splice(index % bytes.length, count, ...values);
      }
      const [error, track] = attempt(() => decodeTrack(Buffer.from(bytes).toString('base64')));
      if (error) expect(error.code).toBe('TRACK_CORRUPT');
      else expect(decodeTrack(encodeTrack(track))).toEqual(track);
    }),
    { seed: 1, numRuns: 2000 }
  );
});
