// A declaration lists the fields of a record type, or of a list's items. Defaults, schema,
// comparison, merge and undo follow from it. docs/sync.md describes the classes and kinds.
import { groupBy, mapValues, pickBy } from 'es-toolkit';
import * as v from 'valibot';

import { createListSchema, createMapSchema, createTextSchema, uniqueIdsCheck } from '../schemas.js';

export const MAX_MAP_KEY_LENGTH = 300;

const SCHEMA_FACTORIES = {
  VALUE: ({ schema }) => schema,
  SET: ({ schema, maxLength }) => createListSchema(schema, maxLength),
  MAP: ({ schema, maxLength }) =>
    createMapSchema(createTextSchema(MAX_MAP_KEY_LENGTH), schema, maxLength),
  LIST: ({ itemFields, maxLength, sortField }) =>
    v.pipe(
      createListSchema(v.strictObject(itemFields.schemas), maxLength),
      uniqueIdsCheck,
      v.checkItems(
        (item, index, items) => index === 0 || items[index - 1][sortField] <= item[sortField],
        `${sortField} must not decrease`
      )
    ),
};
const KIND_DEFAULTS = { SET: [], MAP: {}, LIST: [] };

const listNames = (fields) => fields.map(({ name }) => name);

/** Returns the options of a field that is null by default. */
export const declareNullable = (schema, group) => ({
  schema: v.nullable(schema),
  default: null,
  group,
});

/**
 * `fieldsByClass` maps constant, authored, derived and computed to { [fieldName]: options }:
 * - schema: of the value; for a SET or a MAP, of one element or value.
 * - default: omitted if every caller supplies the field.
 * - group: names the authored fields that are valid only together, and so merge as one.
 * - isComputed(object): whether this authored field currently holds a computed value.
 * - isAutomatic: the app writes this authored field, so a conflict in it is never offered.
 * - selectValue(first, second): picks one of two concurrent non-null values, without a conflict.
 * - kind: VALUE, or for an authored collection, which also needs maxLength:
 *   - SET: an array of numbers or strings.
 *   - MAP: an object without null values. remapKey(key, mapRouteId) rewrites route ids in a key.
 *   - LIST: an array of objects with an id, declared by itemFields and ordered by sortField.
 */
export function declareFields(fieldsByClass) {
  const fieldList = Object.entries(fieldsByClass).flatMap(([fieldClass, fields]) =>
    Object.entries(fields).map(([name, { kind = 'VALUE', group = name, ...options }]) => ({
      name,
      fieldClass,
      kind,
      group,
      default: KIND_DEFAULTS[kind],
      ...options,
    }))
  );
  const fields = Object.fromEntries(fieldList.map((field) => [field.name, field]));
  const selectValues = (fieldClass) =>
    fieldList.filter((field) => field.fieldClass === fieldClass && field.kind === 'VALUE');
  return {
    fields,
    schemas: mapValues(fields, (field) => SCHEMA_FACTORIES[field.kind](field)),
    defaults: pickBy(
      mapValues(fields, (field) => field.default),
      (value) => value !== undefined
    ),
    constantFields: listNames(selectValues('constant')),
    derivedFields: listNames(selectValues('derived')),
    /** Maps a group's name to its field names. A field without a group is its own. */
    authoredGroups: mapValues(
      groupBy(selectValues('authored'), ({ group }) => group),
      listNames
    ),
    collections: fieldList.filter(({ kind }) => kind !== 'VALUE'),
  };
}
