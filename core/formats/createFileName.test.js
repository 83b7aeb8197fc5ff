import { HOUR_MS } from '../units.js';
import { createFileName } from './createFileName.js';

const START_TIME = Date.UTC(2027, 0, 7, 7, 42);

const createRoute = (fields) => ({
  id: 'a',
  name: '15 Belmont',
  direction: 'INBOUND',
  session: null,
  startedAt: START_TIME,
  utcOffsetMinutes: 0,
  ...fields,
});
const nameRouteFile = (route, allRoutes = [route]) => createFileName([route], '.gpx', allRoutes);

test('runs of one route on one day get different names that Windows accepts', () => {
  const routes = [
    { id: 'a' },
    { id: 'b' },
    { id: 'c', startedAt: START_TIME + 20000 },
    { id: 'd', startedAt: START_TIME + HOUR_MS },
  ].map((fields) => createRoute({ name: '12/12A: École?', ...fields }));
  expect(routes.map((route) => nameRouteFile(route, routes))).toEqual([
    '12-12A-École_inbound_2027-01-07_0742.gpx',
    '12-12A-École_inbound_2027-01-07_0742_2.gpx',
    '12-12A-École_inbound_2027-01-07_0742_3.gpx',
    '12-12A-École_inbound_2027-01-07_0842.gpx',
  ]);
});

test.each([
  ['../..\\CON.txt', 'CON-txt'],
  ['???', 'Route'],
  ['E\u0301cole', 'École'],
  ['बस मार्ग 7', 'बस-मार्ग-7'],
])('sanitizes the route name %s', (name, expectedStem) => {
  expect(nameRouteFile(createRoute({ name }))).toBe(`${expectedStem}_inbound_2027-01-07_0742.gpx`);
});

test('a long non-Latin name fits in 255 bytes', () => {
  const fileName = nameRouteFile(createRoute({ name: '駅'.repeat(80) }));
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

test('several routes are named by their count and dates', () => {
  const nameSelection = (fields) =>
    createFileName([createRoute(), createRoute(fields)], '.gpx', []);
  expect(nameSelection({ startedAt: START_TIME + HOUR_MS })).toBe(
    '15-Belmont_2-runs_2027-01-07_0742.gpx'
  );
  expect(nameSelection({ name: '77', startedAt: START_TIME - 48 * HOUR_MS })).toBe(
    'Stoptrace_2-routes_2027-01-05_to_2027-01-07.gpx'
  );
});
