import { convertSpeed, formatCount, formatDistance } from './formatQuantity.js';
import { formatDuration, formatLocalTime, formatRoundedDuration } from './formatTime.js';
import { formatRouteTitle, getRouteNumber } from './routeLabels.js';

test.each([
  [999.4, 'KM', '999 m'],
  [999.6, 'KM', '1.0 km'],
  [140, 'MI', '459 ft'],
  [800, 'MI', '0.50 mi'],
  [5100, 'MI', '3.2 mi'],
])('%d m in %s reads %s', (distanceM, units, expected) => {
  expect(formatDistance(distanceM, units)).toBe(expected);
});

test('speeds and counts use their unit and number', () => {
  expect([convertSpeed(10, 'KM'), convertSpeed(10, 'MI')]).toEqual([36, 22]);
  expect([formatCount(1, 'stop'), formatCount(0, 'stop')]).toEqual(['1 stop', '0 stops']);
});

test('durations switch format at one minute and one hour', () => {
  expect([41, 1247, 3909].map(formatDuration)).toEqual(['0:41', '20:47', '1:05:09']);
  expect([22, 3590, 3909].map(formatRoundedDuration)).toEqual(['22 s', '1 h', '1 h 5 min']);
});

test('local time follows the given offset, not the process time zone', () => {
  expect(formatLocalTime(Date.UTC(2027, 1, 1, 20, 45), 660, 'd MMM HH:mm')).toBe('2 Feb 07:45');
});

test.each([
  ['15 Belmont', '15'],
  ['Route x4 to town', 'X4'],
  ['12A/12B: École', '12A'],
  ['Lincoln High', null],
  ['NW 23rd Avenue', null],
])('the route number of %s is %s', (name, expected) => {
  expect(getRouteNumber(name)).toBe(expected);
});

test.each([
  ['54', 'Line 54'],
  ['x4', 'Line x4'],
  ['15 Belmont', '15 Belmont'],
  ['Lincoln High', 'Lincoln High'],
])('the title of route %s is %s', (name, expected) => {
  expect(formatRouteTitle(name)).toBe(expected);
});
