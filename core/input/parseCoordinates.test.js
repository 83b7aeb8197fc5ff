import * as fc from 'fast-check';

import { describeInputError } from './describeInputError.js';
import { parseCoordinates } from './parseCoordinates.js';

function parseOrDescribe(text) {
  try {
    return parseCoordinates(text);
  } catch (error) {
    return describeInputError(error);
  }
}

test.each([
  '45.532, -122.699',
  '45.532,-122.699',
  '45.532\t-122.699\n',
  '45,532; -122,699',
  '45,532, -122,699',
  '45,532,-122,699',
  '45,532 -122,699',
  '(45.532, −122.699)',
  'geo:45.532,-122.699',
  'geo:45.532,-122.699?z=17',
  'lat: 45.532, lng: -122.699',
  'Latitude 45,532\nLongitude -122,699',
  '+45.532 / –122.699',
  '45.532° N, 122.699° W',
  '45.532N122.699W',
  'N45.532 W122.699',
  '122.699 W 45.532 N',
  "N 45° 31.92' W 122° 41.94'",
  '45 31 55.2 N 122 41 56.4 W',
  '４５．５３２，－１２２．６９９',
])('%j is read as 45.532, -122.699', (text) => {
  expect(parseOrDescribe(text)).toEqual({ lat: 45.532, lon: -122.699 });
});

test.each([
  `45°31'55"N 122°41'56"W`,
  '45°31’55”N, 122°41’56”W',
  '45º 31′ 55″ N 122º 41′ 56″ W',
  "45°31'55'' -122°41'56''",
])('%s is read as degrees, minutes and seconds', (text) => {
  expect(parseOrDescribe(text)).toEqual({ lat: 45.5319444, lon: -122.6988889 });
});

test('a sign applies to an angle of less than one degree', () => {
  expect(parseCoordinates("51°30' -0°30'")).toEqual({ lat: 51.5, lon: -0.5 });
  expect(parseCoordinates('51.5, -.5')).toEqual({ lat: 51.5, lon: -0.5 });
});

test.each([
  ['', 'Enter a latitude and a longitude'],
  ['High Street', 'Enter a latitude and a longitude'],
  ['45.5, -122.6, 30', 'Enter a latitude and a longitude'],
  ['1e5', 'Enter a latitude and a longitude'],
  ['45.532', 'one number'],
  ['45,53', 'one number'],
  ['45,5,7', 'unclear where the latitude ends'],
  ['-122.699, 45.532', 'look swapped'],
  ['95, 120', 'Latitude must be'],
  ['45.5, -190', 'Longitude must be'],
  [`45°61'N 122°41'W`, 'go up to 59'],
  ['45 N 122 S', 'E or W for the longitude'],
  ['45 N -122 W', 'not both'],
])('%j is refused with "%s"', (text, expectedMessage) => {
  expect(parseOrDescribe(text)).toContain(expectedMessage);
});

test('oversized text is refused', () => {
  expect(parseOrDescribe('1, '.repeat(1e6))).toContain('Enter a latitude and a longitude');
});

test('every decimal mark and separator gives the same position', () => {
  const createAngle = (maxDeg) =>
    fc.integer({ min: -maxDeg * 1e6, max: maxDeg * 1e6 }).map((angle) => angle / 1e6);
  const property = fc.property(
    createAngle(90),
    createAngle(180),
    fc.constantFrom('.', ','),
    fc.constantFrom(',', ', ', ' ', '; ', '\t'),
    (lat, lon, decimalMark, separator) => {
      const text = [lat, lon]
        .map((angle) => angle.toFixed(6).replace('.', decimalMark))
        .join(separator);
      expect(parseOrDescribe(text)).toEqual({ lat, lon });
    }
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('any text gives a valid position or a specific message', () => {
  const unit = fc.constantFrom(...`0459.,; -°'"NSEW`, '45', '122');
  const property = fc.property(
    fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit })),
    (text) => {
      const result = parseOrDescribe(text);
      if (typeof result === 'string') expect(result).not.toContain('Something went wrong');
      else expect(Math.abs(result.lat) <= 90 && Math.abs(result.lon) <= 180).toBe(true);
    }
  );
  fc.assert(property, { seed: 1, numRuns: 3000 });
});
