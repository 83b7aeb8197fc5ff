import * as fc from 'fast-check';
import * as v from 'valibot';

import { combineVersions } from './combineVersions.js';
import { createPush } from '../../dev/testing/syncRequests.js';
import { getAuthoredFields, STOP_FIELDS } from '../route/routeRecord.js';
import { compareVersions } from '../sync/compareVersions.js';
import { createConflictCopy } from '../sync/conflictCopy.js';
import { recordSchema } from '../sync/recordSchema.js';
import { decodeTrack } from '../track/trackCodec.js';

const { record: base, tracks } = createPush({ waypointCount: 100, stopCount: 4 });
const routeTracks = { rawTrack: decodeTrack(tracks[0].data), snappedTrack: null };
const [first, second, third, fourth] = base.stops;

/** Returns versions as format version 1 left them: without conflictPaths or field histories. */
const createVersions = (originalChanges, copyChanges) => ({
  original: { ...base, ...originalChanges },
  copy: { ...createConflictCopy({ ...base, ...copyChanges }, 'copy', null), fieldHistories: {} },
});
const chooseAll = (versions, choice) =>
  Object.fromEntries(compareVersions(versions).map(({ path }) => [path, choice]));

test('the suffix and truncation of a copy name are not differences', () => {
  const changes = { name: 'x'.repeat(80) };
  expect(compareVersions(createVersions(changes, changes))).toEqual([]);
});

test.each(Object.values(STOP_FIELDS.authoredGroups).flat())(
  'a difference in the stop field %s is listed',
  (field) => {
    const versions = createVersions({ stops: [first] }, { stops: [{ ...first, [field]: 1 }] });
    expect(compareVersions(versions)).not.toEqual([]);
  }
);

test('the defaults keep every stop, and prefer a value to a blank', () => {
  const versions = createVersions(
    { stops: [first, { ...second, manualName: 'Library' }, third] },
    { stops: [{ ...first, notes: 'Shelter' }, second, fourth], dismissedDwellTimes: [5] }
  );
  expect(compareVersions(versions).map(({ group }) => group)).toEqual([
    'notes',
    'manualName',
    'presence',
    'presence',
  ]);
  expect(combineVersions(versions, {}, routeTracks)).toMatchObject({
    stops: [{ notes: 'Shelter' }, { manualName: 'Library' }, third, fourth],
    dismissedDwellTimes: [5],
  });
});

test('choosing the copy everywhere gives its content, and a position brings its name', () => {
  const changes = {
    name: 'School run',
    serviceType: 'SCHOOL',
    direction: null,
    session: 'AM',
    stops: [{ ...first, lat: 52.31, geocodedName: 'Mill Road' }, fourth],
  };
  const versions = createVersions({}, changes);
  const route = combineVersions(versions, chooseAll(versions, 'copy'), routeTracks);
  expect(getAuthoredFields(route)).toEqual(getAuthoredFields({ ...base, ...changes }));
  expect(route.stops[0].geocodedName).toBe('Mill Road');
});

test('a trim moves to the last stop of the combined route', () => {
  const versions = createVersions({ stops: [first, second], trimEndTime: second.passingTime }, {});
  expect(combineVersions(versions, {}, routeTracks).trimEndTime).toBe(fourth.passingTime);
});

test('the copy of a route whose deletion has not arrived is not combined into it', () => {
  const versions = { original: base, copy: createConflictCopy(base, 'copy', null) };
  expect(() => combineVersions(versions, {}, routeTracks)).toThrow(
    expect.objectContaining({ code: 'ORIGINAL_NOT_SYNCED' })
  );
});

test('a combination of more than 400 stops is refused', () => {
  const createStops = () => ({ stops: createPush({ stopCount: 201 }).record.stops });
  expect(() =>
    combineVersions(createVersions(createStops(), createStops()), {}, routeTracks)
  ).toThrow('402 exceeds 400');
});

test('any choice between any passing times gives a valid route in time order', () => {
  const stops = fc
    .array(fc.nat(1000), { minLength: 4, maxLength: 4 })
    .chain((times) =>
      fc.subarray(
        times
          .sort((left, right) => left - right)
          .map((passingTime, index) => ({ ...base.stops[index], passingTime }))
      )
    );
  const choices = fc.infiniteStream(fc.constantFrom('original', 'copy'));
  const property = fc.property(stops, stops, choices, (originalStops, copyStops, choiceStream) => {
    const versions = createVersions({ stops: originalStops }, { stops: copyStops });
    const entries = compareVersions(versions).map(({ path }) => [path, choiceStream.next().value]);
    return v.is(recordSchema, combineVersions(versions, Object.fromEntries(entries), routeTracks));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
