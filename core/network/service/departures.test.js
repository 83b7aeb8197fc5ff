import { attempt } from 'es-toolkit';

import { describeDepartures, formatDepartures, parseDepartures } from './departures.js';

test.each([
  ['06:00 to 20:00 every 15 min', '06:00 to 20:00 every 15 min'],
  ['From 6am – 8 PM, every 15 minutes.', '06:00 to 20:00 every 15 min'],
  ['0600-2000/15', '06:00 to 20:00 every 15 min'],
  ['6h to 20h30 every hour', '06:00 to 20:30 every 60 min'],
  ['7 to 19 every 2 hours', '07:00 to 19:00 every 120 min'],
  ['7.10; 755\n８:４０\t09:15:00 and 12 pm', '07:10, 07:55, 08:40, 09:15, 12:00'],
  ['6:00-9:00 every 10\n9:30', '06:00 to 09:00 every 10 min, 09:30'],
  ['23:30, 00:15', '23:30, 24:15'],
  ['22:00 to 1:00 every 30 min', '22:00 to 01:00 every 30 min'],
])('reads "%s" as "%s", and reads that back', (text, expectedText) => {
  const departures = parseDepartures(text);
  expect(formatDepartures(departures)).toBe(expectedText);
  expect(parseDepartures(expectedText)).toEqual(departures);
});

test('a period that passes midnight ends on the next day', () => {
  expect(describeDepartures(parseDepartures('22:00 to 01:00 every 30 min, 22:00'))).toBe(
    '7 departures, 22:00 to 25:00'
  );
});

test.each([
  [' ', 'Enter at least one departure.'],
  ['7:65', 'There is no time 7:65.'],
  ['7:10, soon', '“soon” is not a time.'],
  ['6:00 to 20:00', 'Say how often'],
  ['6:00 to 20:00 every 0 min', 'Say how often'],
  ['9 to 5 every 30 min', '5 is before 9.'],
  ['0:00 to 23:00 every 1 min', 'Enter 500 departures or fewer.'],
  ['7:10 '.repeat(5000), 'Enter 500 departures or fewer.'],
])('names what is wrong with case %#', (text, expectedReason) => {
  const [error] = attempt(() => parseDepartures(text));
  expect(error.details.reason).toContain(expectedReason);
});
