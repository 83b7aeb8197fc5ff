import { formatDayHeading } from './formatDayHeading.js';
import { getLocalDate } from '../../../core/text/formatTime.js';

const CURRENT_DATE = getLocalDate(Date.parse('2027-02-04T12:00Z'), 0);
const createRoute = (time, utcOffsetMinutes = 0) => ({
  startedAt: Date.parse(time),
  utcOffsetMinutes,
});

test.each([
  ['2027-02-04T00:00Z', 0, 'Today'],
  ['2027-02-04T00:00Z', -480, 'Yesterday'],
  ['2027-02-01T20:45Z', 660, 'Tuesday 2 February'],
  ['2026-12-31T09:00Z', 0, 'Thursday 31 December 2026'],
])('a route started at %s with offset %d is listed under "%s"', (time, offset, expected) => {
  expect(formatDayHeading(createRoute(time, offset), undefined, CURRENT_DATE)).toBe(expected);
});

test('only the first route of a day has a heading', () => {
  const [later, earlier] = ['2027-02-04T09:00Z', '2027-02-04T07:00Z'].map((time) =>
    createRoute(time)
  );
  expect(formatDayHeading(earlier, later, CURRENT_DATE)).toBeNull();
});
