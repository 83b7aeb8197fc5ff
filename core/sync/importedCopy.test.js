import * as v from 'valibot';

import { createImportRevision, deriveImportedStopIds } from './importedCopy.js';
import { mergeRecords } from './mergeRecords.js';
import { recordSchema } from './recordSchema.js';
import { reviseRecord } from './reviseRecord.js';
import { includesRevisions, startHistory } from './revisions.js';
import { createFinishedRoute } from '../../dev/testing/createFinishedRoute.js';
import { getAuthoredFields } from '../route/routeRecord.js';

const { route } = createFinishedRoute({ stopCount: 4 });
let revisionCount = 0;
const createRevision = () => ({
  id: `r${++revisionCount}`,
  deviceName: 'Phone',
  updatedAt: route.finishedAt + revisionCount,
});
const editRoute = (record, changes) =>
  reviseRecord(record, { ...record, ...changes }, createRevision());
const editStop = (record, index, changes) =>
  editRoute(record, { stops: record.stops.with(index, { ...record.stops[index], ...changes }) });

function createCopy(rawTrackId = 'imported-track') {
  const stops = deriveImportedStopIds(route).map((id, index) => ({ ...route.stops[index], id }));
  return startHistory(
    { ...route, rawTrackId, stops },
    createImportRevision(createRevision(), route)
  );
}

const ORIGINAL = startHistory(route, createRevision());

describe.each([
  ['pushed', (original, copy) => mergeRecords(original, copy)],
  ['stored', (original, copy) => mergeRecords(copy, original)],
])('a %s copy', (_, mergeCopy) => {
  test('yields to its original, however that has changed', () => {
    const original = editRoute(ORIGINAL, { name: 'Renamed', stops: ORIGINAL.stops.slice(1) });
    const copy = createCopy();
    const { record, conflictCopy } = mergeCopy(original, copy);
    v.assert(recordSchema, record);
    expect(conflictCopy).toBeNull();
    expect(record.rawTrackId).toBe(route.rawTrackId);
    expect(getAuthoredFields(record)).toEqual(getAuthoredFields(original));
    expect(includesRevisions(record, copy) && includesRevisions(record, original)).toBe(true);
  });

  test('gives the original its edited, added and deleted stops', () => {
    const editedCopy = editStop(createCopy(), 0, { notes: 'Shelter' });
    const addedStop = { ...route.stops[3], id: 'added', passingTime: route.finishedAt };
    const copy = editRoute(editedCopy, { stops: [...editedCopy.stops.toSpliced(1, 1), addedStop] });
    const { record, conflictCopy } = mergeCopy(editStop(ORIGINAL, 0, { manualName: 'Quay' }), copy);
    v.assert(recordSchema, record);
    expect(conflictCopy).toBeNull();
    expect(record.stops).toMatchObject([
      { id: route.stops[0].id, manualName: 'Quay', notes: 'Shelter' },
      { id: route.stops[2].id },
      { id: route.stops[3].id },
      { id: 'added' },
    ]);
  });

  test('conflicts in a field that both edited', () => {
    expect(
      mergeCopy(editRoute(ORIGINAL, { name: 'A' }), editRoute(createCopy(), { name: 'B' }))
    ).toMatchObject({
      record: { name: 'B', rawTrackId: route.rawTrackId },
      conflictCopy: { conflictName: 'A', conflictPaths: ['name'], rawTrackId: route.rawTrackId },
    });
  });
});

test('a copy that is pushed again after a further edit doubles no stop', () => {
  const copy = editStop(createCopy(), 1, { passingTime: route.stops[1].passingTime + 1000 });
  const { record } = mergeRecords(ORIGINAL, copy);
  expect(mergeRecords(record, editStop(copy, 1, { notes: 'Shelter' }))).toMatchObject({
    record: { stops: [{}, { id: route.stops[1].id, notes: 'Shelter' }, {}, {}] },
    conflictCopy: null,
  });
});

test('two copies become one, which still yields to the original', () => {
  const { record } = mergeRecords(
    createCopy('first'),
    editStop(createCopy('second'), 2, { notes: 'Pole' })
  );
  expect(record.rawTrackId).toBe('first');
  expect(mergeRecords(record, ORIGINAL)).toMatchObject({
    record: { rawTrackId: route.rawTrackId, stops: [{}, {}, { notes: 'Pole' }, {}] },
    conflictCopy: null,
  });
});
