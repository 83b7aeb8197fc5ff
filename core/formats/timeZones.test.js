import { getUtcOffsetMinutes } from './timeZones.js';

test.each([
  ['UTC', '2027-01-07T00:10:59Z', 0],
  ['Europe/Dublin', '2027-03-28T00:59:59Z', 0],
  ['Europe/Dublin', '2027-03-28T01:00:00Z', 60],
  ['America/Los_Angeles', '2027-01-01T07:59:00Z', -480],
  ['America/St_Johns', '2027-01-07T03:45:00Z', -210],
  ['Asia/Kathmandu', '2027-01-07T12:00:00Z', 345],
  ['Pacific/Kiritimati', '2026-12-31T10:00:00Z', 840],
])('%s at %s is %d minutes from UTC', (timeZone, timeText, expectedMinutes) => {
  expect(getUtcOffsetMinutes(timeZone, Date.parse(timeText))).toBe(expectedMinutes);
});
