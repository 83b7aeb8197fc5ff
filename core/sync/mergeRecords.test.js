import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import * as v from 'valibot';

import { isUnchangedByMerge, mergeRecords } from './mergeRecords.js';
import { recordSchema } from './recordSchema.js';
import { getFieldAuthor, startHistory } from './revisions.js';
import { createPush, createTombstone, reviseRecord } from '../../dev/testing/syncRequests.js';
import { MAX_STOP_COUNT } from '../limits.js';
import { deriveStopId } from '../route/deriveStopId.js';
import { createStop } from '../route/routeRecord.js';
import { insertStop } from '../route/stopEdits.js';

const { record: base } = createPush();
const [firstStop, secondStop, thirdStop] = base.stops;

const assignStop = (record, index, changes) => ({
  stops: record.stops.with(index, { ...record.stops[index], ...changes }),
});
const editStop = (record, index, changes, revisionFields) =>
  reviseRecord(record, assignStop(record, index, changes), revisionFields);
const deleteStop = (record, index) =>
  reviseRecord(record, { stops: record.stops.toSpliced(index, 1) });
const addStop = (record, passingTime, id = deriveStopId(record, passingTime)) =>
  reviseRecord(record, {
    stops: insertStop(record, createStop({ ...firstStop, id, passingTime })).stops,
  });
const undoEdit = (record, changes) => reviseRecord(record, changes, { isUndo: true });
const advanceUpdateTime = (record) => ({ ...record, updatedAt: record.updatedAt + 60000 });

/** Expects the merge to match `expected`, to be valid and to be final, whichever is pushed first. */
function expectMerge(first, second, expected) {
  for (const [stored, pushed] of [
    [first, second],
    [second, first],
  ]) {
    const { record, conflictCopy } = mergeRecords(stored, pushed);
    expect({ record, conflictCopy }).toMatchObject({ conflictCopy: null, ...expected });
    for (const result of [record, conflictCopy ?? record]) v.parse(recordSchema, result);
    for (const repeated of [stored, pushed]) {
      const repeatedMerge = mergeRecords(record, repeated);
      expect(repeatedMerge.conflictCopy).toBeNull();
      expect(isUnchangedByMerge(record, repeatedMerge.record)).toBe(true);
    }
  }
}

describe('edits of different fields', () => {
  test('a new name, a deleted stop and a note are all kept', () => {
    expectMerge(
      deleteStop(reviseRecord(base, { name: 'Renamed' }), 2),
      editStop(base, 1, { notes: 'Shelter' }),
      { record: { name: 'Renamed', stops: [{ notes: '' }, { notes: 'Shelter' }] } }
    );
  });

  test('two fields of one stop, and two dismissed suggestions, are all kept', () => {
    expectMerge(
      reviseRecord(editStop(base, 0, { notes: 'Shelter' }), { dismissedDwellTimes: [1] }),
      reviseRecord(editStop(base, 0, { boardingCount: 4 }), { dismissedDwellTimes: [2] }),
      {
        record: {
          dismissedDwellTimes: expect.arrayContaining([1, 2]),
          stops: [{ notes: 'Shelter', boardingCount: 4 }, {}, {}],
        },
      }
    );
  });

  test('a descendant of the stored head keeps an edit that it has not seen', () => {
    const renamed = reviseRecord(base, { name: 'First' });
    const { record } = mergeRecords(editStop(base, 0, { notes: 'Shelter' }), renamed);
    expectMerge(record, reviseRecord(renamed, { name: 'Second' }), {
      record: { name: 'Second', stops: [{ notes: 'Shelter' }, {}, {}] },
    });
  });

  test('a stop added on both sides is one stop, with the later edits of each', () => {
    const [first, second] = range(2).map(() => addStop(base, secondStop.passingTime - 1000));
    expectMerge(
      editStop(first, 1, { notes: 'Pole' }),
      editStop(second, 1, { manualName: 'Mill' }),
      {
        record: { stops: [{}, { notes: 'Pole', manualName: 'Mill' }, {}, {}] },
      }
    );
  });

  test('two times of one trim give the wider range', () => {
    const [early, late] = [firstStop, secondStop].map(({ passingTime }) =>
      reviseRecord(base, { trimStartTime: passingTime })
    );
    expectMerge(early, late, { record: { trimStartTime: firstStop.passingTime } });
  });

  test('stops with equal times keep their order', () => {
    const tied = editStop(base, 1, { passingTime: firstStop.passingTime });
    const deleted = deleteStop(tied, 0);
    expectMerge(undoEdit(deleted, { stops: tied.stops }), reviseRecord(deleted, { name: 'B' }), {
      record: { stops: base.stops.map(({ id }) => ({ id })) },
    });
  });
});

describe('a conflict', () => {
  test('the newer record wins the field, and both versions hold the other edits', () => {
    const older = editStop(
      reviseRecord(base, { name: 'A' }),
      0,
      { notes: 'Old' },
      { deviceName: 'Tablet' }
    );
    const newer = advanceUpdateTime(editStop(deleteStop(base, 2), 0, { notes: 'New' }));
    const path = `stops/${firstStop.id}/notes`;
    expectMerge(older, newer, {
      record: { name: 'A', stops: [{ notes: 'New' }, {}] },
      conflictCopy: {
        id: mergeRecords(older, newer).conflictCopy.id,
        name: 'A (conflict copy)',
        conflictName: 'A',
        conflictOfRouteId: base.id,
        conflictPaths: [path],
        stops: [{ notes: 'Old' }, {}],
      },
    });
    const authors = Object.values(mergeRecords(older, newer)).map((record) =>
      getFieldAuthor(record, path)
    );
    expect(authors).toMatchObject([{ deviceName: 'Phone' }, { deviceName: 'Tablet' }]);
  });

  test('a group is never mixed', () => {
    const school = { serviceType: 'SCHOOL', direction: null, session: 'AM' };
    expectMerge(
      advanceUpdateTime(reviseRecord(base, school)),
      reviseRecord(base, { direction: 'LOOP' }),
      {
        record: school,
        conflictCopy: { serviceType: 'REGULAR', direction: 'LOOP', session: null },
      }
    );
  });

  test('between deleting and editing a stop, the winner supplies the whole stop', () => {
    const [deleted, edited] = [deleteStop(base, 2), editStop(base, 2, { notes: 'Shelter' })];
    const [without, withNote] = [deleted, edited].map(({ stops }) => ({ stops }));
    expectMerge(advanceUpdateTime(deleted), edited, { record: without, conflictCopy: withNote });
    expectMerge(deleted, advanceUpdateTime(edited), { record: withNote, conflictCopy: without });
  });

  test('passing times that would cross are a conflict', () => {
    const first = editStop(base, 1, { passingTime: thirdStop.passingTime - 1 });
    const second = editStop(base, 2, { passingTime: secondStop.passingTime + 1 });
    expectMerge(advanceUpdateTime(first), reviseRecord(second, { name: 'B' }), {
      record: { name: 'B', stops: first.stops },
      conflictCopy: { stops: second.stops },
    });
  });

  test('trims that would leave no path are a conflict', () => {
    const first = { trimStartTime: thirdStop.passingTime, trimEndTime: null };
    const second = { trimStartTime: null, trimEndTime: firstStop.passingTime };
    expectMerge(advanceUpdateTime(reviseRecord(base, first)), reviseRecord(base, second), {
      record: first,
      conflictCopy: second,
    });
  });

  test('added stops that would exceed the limit are a conflict', () => {
    const { record } = createPush({ stopCount: MAX_STOP_COUNT - 1 });
    const [first, second] = [1, 2].map((offsetMs) => addStop(record, record.startedAt + offsetMs));
    expectMerge(advanceUpdateTime(first), second, {
      record: { stops: first.stops },
      conflictCopy: { stops: second.stops },
    });
  });

  test('a deletion wins over a later edit, which is kept as a copy', () => {
    expectMerge(createTombstone(base), advanceUpdateTime(reviseRecord(base, { name: 'A' })), {
      record: { deletedAt: expect.any(Number) },
      conflictCopy: { name: 'A (conflict copy)', conflictPaths: null },
    });
  });

  test('two recordings of one route id are both kept, and share no snapped track', () => {
    const revision = { id: 'other', deviceName: 'Clone', updatedAt: base.updatedAt + 1 };
    expectMerge(
      { ...base, snappedTrackId: 'snapped' },
      startHistory({ ...base, rawTrackId: 'other' }, revision),
      {
        record: { rawTrackId: 'other', snappedTrackId: null },
        conflictCopy: { rawTrackId: base.rawTrackId, snappedTrackId: 'snapped' },
      }
    );
  });

  test('the copy of any valid name is a valid record with whole characters', () => {
    const newer = advanceUpdateTime(reviseRecord(base, { name: 'Newer' }));
    const names = fc
      .string({ unit: 'binary', maxLength: 50, size: 'max' })
      .filter((name) => v.is(recordSchema, { ...base, name }));
    const property = fc.property(names, (name) => {
      const { conflictCopy } = mergeRecords(newer, reviseRecord(base, { name }));
      return v.is(recordSchema, conflictCopy) && conflictCopy.name.isWellFormed();
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('an undone edit', () => {
  const renamed = reviseRecord(base, { name: 'Mistake' });
  const undone = advanceUpdateTime(undoEdit(renamed, { name: base.name }));

  test.each([
    ['has not seen', base],
    ['has seen', renamed],
  ])('yields to an edit or a deletion by a device that %s it', (_, otherBase) => {
    expectMerge(undone, reviseRecord(otherBase, { name: 'B' }), { record: { name: 'B' } });
    expectMerge(undone, createTombstone(otherBase), { record: { deletedAt: expect.any(Number) } });
  });

  test('replaces the edit where that had arrived, even after another edit was undone there', () => {
    const otherUndone = undoEdit(reviseRecord(renamed, { name: 'B' }), { name: renamed.name });
    expectMerge(undone, renamed, { record: { name: base.name } });
    expectMerge(undone, otherUndone, { record: { name: base.name } });
  });

  test('includes typing the old value again before anyone saw the new one', () => {
    const retyped = advanceUpdateTime(reviseRecord(renamed, { name: base.name }));
    expectMerge(retyped, reviseRecord(base, { name: 'B' }), { record: { name: 'B' } });
    expectMerge(retyped, reviseRecord(renamed, { name: 'B' }), {
      conflictCopy: { conflictName: 'B' },
    });
  });

  test('yields also after an edit back to the old value was undone', () => {
    const retyped = reviseRecord(renamed, { name: base.name });
    const reverted = undoEdit(undoEdit(retyped, { name: renamed.name }), { name: base.name });
    expectMerge(reverted, reviseRecord(renamed, { name: 'B' }), { record: { name: 'B' } });
  });

  test('yields with the trim that followed it to a new time', () => {
    const trimmed = reviseRecord(base, { trimStartTime: secondStop.passingTime });
    const followed = undoEdit(trimmed, { trimStartTime: firstStop.passingTime });
    expectMerge(followed, createTombstone(trimmed), { record: { deletedAt: expect.any(Number) } });
  });

  test('leaves the edit before it in conflict', () => {
    const reverted = undoEdit(reviseRecord(renamed, { name: 'Second' }), { name: renamed.name });
    expectMerge(reverted, advanceUpdateTime(reviseRecord(base, { name: 'B' })), {
      conflictCopy: { conflictName: 'Mistake' },
    });
  });

  test('that deleted or added a stop yields too', () => {
    const restored = undoEdit(deleteStop(base, 2), { stops: base.stops });
    const edited = editStop(base, 2, { notes: 'Shelter' });
    expectMerge(advanceUpdateTime(restored), edited, { record: { stops: edited.stops } });
    const added = editStop(addStop(base, base.startedAt), 0, { notes: 'Pole' });
    expectMerge(undoEdit(added, { stops: base.stops }), createTombstone(base), {});
  });
});

describe('derived fields', () => {
  test('prefer the server, whichever edit is newer', () => {
    const stored = {
      ...base,
      ...assignStop(base, 0, { geocodedName: 'First' }),
      snappedTrackId: 'a',
    };
    const pushed = reviseRecord(base, {
      ...assignStop(base, 0, { geocodedName: 'Second' }),
      snappedTrackId: 'b',
      name: 'Newer',
    });
    expect(mergeRecords(stored, pushed).record).toMatchObject({
      name: 'Newer',
      snappedTrackId: 'a',
      stops: [{ geocodedName: 'First' }, {}, {}],
    });
  });

  test('an estimated stop takes the position and the names that the device found for it', () => {
    const createVersion = (lat, geocodedName) => ({
      ...base,
      ...assignStop(base, 0, {
        positionSource: 'ESTIMATED',
        lat,
        geocodedName,
        geocodedPosition: { lat, lon: firstStop.lon },
      }),
    });
    const pushed = { ...createVersion(52.31, 'Mill Road'), snappedTrackId: 'snapped' };
    expect(mergeRecords(createVersion(52.3, 'Field'), pushed)).toEqual({
      record: pushed,
      conflictCopy: null,
    });
  });
});
