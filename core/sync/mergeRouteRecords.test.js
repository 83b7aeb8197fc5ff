import * as fc from 'fast-check';
import * as v from 'valibot';

import { computeContentHash } from './computeContentHash.js';
import { mergeRouteRecords } from './mergeRouteRecords.js';
import { recordSchema } from './recordSchema.js';
import { createPush, createTombstone, reviseRecord } from '../../dev/testing/syncRequests.js';

const { record: base } = createPush();
const older = reviseRecord(base, { name: 'Older', updatedAt: 1 });
const newer = reviseRecord(base, { name: 'Newer', updatedAt: 2 });
const tombstone = createTombstone(base);
const changeFirstStop = (record, changes) => ({
  ...record,
  stops: record.stops.with(0, { ...record.stops[0], ...changes }),
});

test.each([
  ['an ancestor', older, base, 'stored', undefined],
  ['a descendant with an earlier clock', base, older, 'incoming', undefined],
  ['an equal concurrent edit', older, reviseRecord(base, { name: 'Older' }), 'stored', undefined],
  ['a newer concurrent edit', older, newer, 'incoming', 'Older (conflict copy)'],
  ['an older concurrent edit', newer, older, 'stored', 'Older (conflict copy)'],
  ['a simultaneous edit', older, { ...newer, updatedAt: 1 }, 'stored', 'Newer (conflict copy)'],
  [
    'a concurrent deletion',
    newer,
    { ...tombstone, updatedAt: 0 },
    'incoming',
    'Newer (conflict copy)',
  ],
  ['a second deletion', tombstone, createTombstone(older), 'stored', undefined],
  [
    'a descendant of a deletion',
    tombstone,
    reviseRecord({ ...newer, revisionIds: tombstone.revisionIds }),
    'stored',
    'Newer (conflict copy)',
  ],
])('merging %s', (_, stored, incoming, winnerName, copyName) => {
  const winner = { stored, incoming }[winnerName];
  const { record, conflictCopy } = mergeRouteRecords(stored, incoming);
  expect({ ...record, revisionIds: record.revisionIds[0] }).toEqual({
    ...winner,
    revisionIds: winner.revisionIds[0],
  });
  expect(new Set(record.revisionIds)).toEqual(
    new Set([...stored.revisionIds, ...incoming.revisionIds])
  );
  expect(conflictCopy?.name).toBe(copyName);
  expect(mergeRouteRecords(record, incoming)).toEqual({ record, conflictCopy: null });
});

test('derived fields prefer the server, whichever edit wins', () => {
  const stored = changeFirstStop({ ...older, snappedTrackId: 'first' }, { geocodedName: 'First' });
  const incoming = changeFirstStop(
    { ...newer, snappedTrackId: 'second', remoteId: 'remote' },
    { geocodedName: 'Second' }
  );
  expect(mergeRouteRecords(stored, incoming).record).toMatchObject({
    name: 'Newer',
    snappedTrackId: 'first',
    remoteId: 'remote',
    stops: [{ geocodedName: 'First' }, {}, {}],
  });
});

test('two recordings of one route id are both kept, and share no snapped track', () => {
  const stored = { ...older, snappedTrackId: 'snapped' };
  expect(
    mergeRouteRecords(stored, { ...newer, name: older.name, rawTrackId: 'other' })
  ).toMatchObject({
    record: { rawTrackId: 'other', snappedTrackId: null },
    conflictCopy: { rawTrackId: base.rawTrackId, snappedTrackId: 'snapped' },
  });
});

test('the conflict copy of any valid name is a valid record with whole characters', () => {
  const names = fc
    .string({ unit: 'binary', maxLength: 50, size: 'max' })
    .filter((name) => v.is(recordSchema, { ...older, name }));
  const property = fc.property(names, (name) => {
    const { conflictCopy } = mergeRouteRecords(newer, { ...older, name });
    return v.is(recordSchema, conflictCopy) && conflictCopy.name.isWellFormed();
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('the content hash changes with what an upload sends, and with nothing else', () => {
  const hasEqualHash = (record) => computeContentHash(record) === computeContentHash(base);
  const changed = [
    older,
    { ...base, snappedTrackId: 'snapped' },
    changeFirstStop(base, { notes: 'Shelter' }),
    changeFirstStop(base, { geocodedName: 'Mill Road' }),
  ];
  const unchanged = [
    reviseRecord(base, { remoteId: 'remote' }),
    changeFirstStop(base, { updatedAt: 0 }),
    Object.fromEntries(Object.entries(base).reverse()),
  ];
  expect(changed.filter(hasEqualHash)).toEqual([]);
  expect(unchanged.filter(hasEqualHash)).toEqual(unchanged);
});
