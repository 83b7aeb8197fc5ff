import { getRecordAccess } from './recordAccess.js';

test.each([
  ['EDIT', 'an unowned record, signed out', null, { userId: null, lastUserId: 'x' }],
  ['EDIT', 'an unowned record, signed in', null, { userId: 'y', lastUserId: 'x' }],
  ['EDIT', "the signed-in account's record", 'x', { userId: 'x', lastUserId: 'y' }],
  ['VIEW', "the last account's record", 'x', { userId: null, lastUserId: 'x' }],
  ['VIEW', 'a record kept by format version 1', 'x', { userId: null, lastUserId: null }],
  ['NONE', "another account's record", 'x', { userId: 'y', lastUserId: 'x' }],
  ['NONE', "an earlier account's record", 'x', { userId: null, lastUserId: 'y' }],
])('gives %s for %s', (expectedAccess, _description, ownerId, viewer) => {
  expect(getRecordAccess({ local: { ownerId } }, viewer)).toBe(expectedAccess);
});

test.each(['RECORDING', 'PAUSED'])('a %s route stays editable when its sign-in ends', (state) => {
  const viewer = { userId: null, lastUserId: 'x' };
  expect(getRecordAccess({ state, local: { ownerId: 'x' } }, viewer)).toBe('EDIT');
});
