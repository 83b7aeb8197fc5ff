import * as fc from 'fast-check';

import { describeInputError } from './describeInputError.js';
import { parsePassingTime } from './parsePassingTime.js';
import { formatLocalTime } from '../text/formatTime.js';

const HOUR_MS = 3600000;
const getTime = (clockTime, day = '02') => Date.parse(`2027-02-${day}T${clockTime}+11:00`);
const formatTime = (time) => formatLocalTime(time, 660, 'HH:mm:ss');

function parseBetween(text, minTime = getTime('06:00'), maxTime = getTime('08:00')) {
  const range = { minTime, maxTime, previousSeq: 6, nextSeq: 8 };
  try {
    return parsePassingTime(text, { range, referenceTime: minTime, utcOffsetMinutes: 660 });
  } catch (error) {
    return describeInputError(error, formatTime);
  }
}

test.each([
  ['07:05', ['7:05', '07:05', '0705', '705', '7.05', '7,05', '7h05', ' 7 05 ', '7 : 05']],
  ['07:05', ['7:05 am', '7:05AM', '7.05 a.m.', '705a', '７：０５', '٠٧:٠٥', '7:05\u202fAM']],
  ['07:05:30', ['07.05.30', '7:05:30', '070530', '70530', '7h05m30s', '7 h 05 min 30 s']],
  ['07:05', ['7:05 Uhr', '7.05h', '0705 hrs', '7h05m', '7;05', '07:05:', '7:05.']],
  ['07:00', ['7am', '7:00']],
])('%s is read from %j', (clockTime, texts) => {
  expect(texts.map((text) => parseBetween(text))).toEqual(texts.map(() => getTime(clockTime)));
});

test.each(['7:05 pm', '7:05', '19:05', '1905', '19:05 pm'])('%s fits an evening ride', (text) => {
  expect(parseBetween(text, getTime('19:00'), getTime('19:10'))).toBe(getTime('19:05'));
});

test.each(['00:03', '24:03', '12:03 am', '12:03'])('%s after 23:58 is on the next day', (text) => {
  expect(parseBetween(text, getTime('23:58'), getTime('00:06', '03'))).toBe(getTime('00:03', '03'));
});

test('the displayed time of the previous stop is accepted', () => {
  expect(parseBetween('07:47:09', getTime('07:47:09.600'))).toBe(getTime('07:47:09.600'));
});

test.each([
  ['', 'Enter a time'],
  ['soon', 'Enter a time'],
  ['7', 'two digits'],
  ['7:5', 'two digits'],
  ['25:00', 'Hours go up to 23'],
  ['7:60', 'go up to 59'],
  ['19:05 am', 'Remove am or pm'],
  ['7:05 pm', 'Choose a time between 06:00:00 (stop 6) and 08:00:00 (stop 8).'],
])('%j is refused with "%s"', (text, expectedMessage) => {
  expect(parseBetween(text)).toContain(expectedMessage);
});

test('a time that fits both morning and evening is refused', () => {
  expect(parseBetween('7:05', getTime('06:00'), getTime('20:00'))).toContain('Add am or pm');
});

test('a displayed time parses to itself in every time zone', () => {
  const property = fc.property(
    fc.integer({ min: 1e9, max: 2e9 }).map((timeS) => timeS * 1000),
    fc.integer({ min: -720, max: 840 }),
    fc.constantFrom('HH:mm:ss', 'h:mm:ss aaa'),
    (time, utcOffsetMinutes, pattern) => {
      const range = { minTime: time - 5 * HOUR_MS, maxTime: time + 5 * HOUR_MS };
      const options = { range, referenceTime: range.maxTime, utcOffsetMinutes };
      expect(parsePassingTime(formatLocalTime(time, utcOffsetMinutes, pattern), options)).toBe(
        time
      );
    }
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('any text gives a time in range or a specific message', () => {
  const unit = fc.constantFrom(...'0567:. hapm-', '7:', '05');
  const property = fc.property(
    fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit })),
    (text) => {
      const result = parseBetween(text);
      if (typeof result === 'string') expect(result).not.toContain('Something went wrong');
      else expect(Math.abs(result - getTime('07:00'))).toBeLessThanOrEqual(HOUR_MS);
    }
  );
  fc.assert(property, { seed: 1, numRuns: 3000 });
});
