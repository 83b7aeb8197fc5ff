// The transferred form of a record. The objects are strict, so a field that is not declared causes
// a rejection instead of being dropped on its way to other devices.
import { mapValues, omit } from 'es-toolkit';
import * as v from 'valibot';

import { MAX_DEVICE_NAME_LENGTH } from './protocol.js';
import { RECORD_TYPES } from './recordTypes.js';
import { MAX_HISTORY_LENGTH, REVISION_ID_LENGTH } from './revisions.js';
import { MAX_MAP_KEY_LENGTH } from '../records/declareFields.js';
import { parsePath } from '../records/fieldPaths.js';
import {
  createListSchema,
  createMapSchema,
  createTextSchema,
  idSchema,
  timeSchema,
} from '../schemas.js';

const MAX_REVISION_COUNT = 50000;
const MAX_HISTORY_COUNT = 30000;
const MAX_ALTERNATIVE_COUNT = 2000;

const createNonEmptyListSchema = (itemSchema, maxLength) =>
  v.pipe(createListSchema(itemSchema, maxLength), v.nonEmpty());

// A revision id or a value hash.
const tokenSchema = v.pipe(createTextSchema(REVISION_ID_LENGTH), v.regex(/^[\w-]+$/));
const pathSchema = createTextSchema(2 * MAX_MAP_KEY_LENGTH);
const authorEntries = {
  deviceName: createTextSchema(MAX_DEVICE_NAME_LENGTH),
  updatedAt: timeSchema,
};
const historySchema = createNonEmptyListSchema(
  v.pipe(createListSchema(tokenSchema, 3), v.minLength(2)),
  MAX_HISTORY_LENGTH
);

const commonEntries = {
  id: idSchema,
  revisionIds: createNonEmptyListSchema(tokenSchema, MAX_REVISION_COUNT),
  updatedAt: timeSchema,
};

function getValueSchema({ fields, schemas, authoredGroups }, path) {
  const { field, key } = parsePath(path);
  if (key !== null) {
    return fields[field]?.kind === 'MAP' ? v.nullable(fields[field].schema) : v.never();
  }
  if (!Object.hasOwn(authoredGroups, field)) return v.never();
  const names = authoredGroups[field];
  return names.length === 1 ? schemas[names[0]] : v.pick(v.strictObject(schemas), names);
}

const createAlternativeSchema = (declaration) =>
  v.pipe(
    v.strictObject({ path: pathSchema, value: v.any(), revisionId: tokenSchema, ...authorEntries }),
    v.check(
      ({ path, value }) => v.is(getValueSchema(declaration, path), value),
      'value must be valid for path'
    )
  );

/** Maps a type to the schema of its complete, undeleted records. */
export const LIVE_RECORD_SCHEMAS = mapValues(
  RECORD_TYPES,
  ({ declaration, checks, createConflictCopy }, type) =>
    v.pipe(
      v.strictObject({
        type: v.literal(type),
        ...commonEntries,
        deletedAt: v.null(),
        ...declaration.schemas,
        updatedByDeviceName: authorEntries.deviceName,
        baseRevisionIds: createNonEmptyListSchema(tokenSchema, MAX_HISTORY_LENGTH),
        fieldHistories: createMapSchema(pathSchema, historySchema, MAX_HISTORY_COUNT),
        revisionAuthors: createMapSchema(
          tokenSchema,
          v.strictObject(authorEntries),
          MAX_REVISION_COUNT
        ),
        ...(!createConflictCopy && {
          alternatives: createListSchema(
            createAlternativeSchema(declaration),
            MAX_ALTERNATIVE_COUNT
          ),
        }),
      }),
      ...checks
    )
);

/** A finished, undeleted route without its device-local fields. */
export const liveRecordSchema = LIVE_RECORD_SCHEMAS.ROUTE;

const deletableTypes = Object.keys(RECORD_TYPES).filter(
  (type) => RECORD_TYPES[type].createConflictCopy
);
const tombstoneSchema = v.strictObject({
  type: v.picklist(deletableTypes),
  ...commonEntries,
  deletedAt: timeSchema,
});
const anyLiveRecordSchema = v.variant('type', Object.values(LIVE_RECORD_SCHEMAS));

export const recordSchema = v.lazy((record) =>
  typeof record?.deletedAt === 'number' ? tombstoneSchema : anyLiveRecordSchema
);

/** Returns a stored record as it is transferred. */
export const omitLocalFields = (record) => omit(record, ['local']);
