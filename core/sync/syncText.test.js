import { describeRejection, summarizeSync } from './syncText.js';

const IDLE_ACTIVITY = { isSyncing: false, lastSyncedAt: 0, error: null };
const IDLE_STATE = {
  activity: IDLE_ACTIVITY,
  isOnline: true,
  waitingCount: 0,
  rejectedCount: 0,
  now: 0,
};

test.each([
  ['Up to date · just now', { now: -5000 }],
  ['Up to date · 1 minute ago', { now: 119000 }],
  ['Up to date · 2 days ago', { now: 2 * 86400000 }],
  ['Offline · 2 changes waiting', { isOnline: false, waitingCount: 2 }],
  ['Could not sync', { activity: { ...IDLE_ACTIVITY, error: new Error() } }],
  ['1 route could not be synced', { rejectedCount: 1 }],
  ['Waiting to sync', { activity: { ...IDLE_ACTIVITY, lastSyncedAt: null } }],
])('the summary reads "%s"', (expectedText, changes) => {
  expect(summarizeSync({ ...IDLE_STATE, ...changes })).toBe(expectedText);
});

test.each([
  ['stops.0.lat', 'the position of stop 1'],
  ['stops.3', 'the passing time of stop 4'],
  ['track', 'path is damaged'],
  ['utcOffsetMinutes', 'its details'],
])('a rejected %s is described as "%s"', (field, expectedText) => {
  expect(describeRejection(field)).toContain(expectedText);
});
