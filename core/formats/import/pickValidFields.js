import { pickBy } from 'es-toolkit';
import * as v from 'valibot';

import { liveRecordSchema } from '../../sync/recordSchema.js';

const createPicker = (objectSchema) => (fields) =>
  pickBy(fields, (value, key) => value != null && v.is(objectSchema.entries[key], value));

// Each returns the non-null values of its argument that sync accepts for those fields.
export const pickValidRouteFields = createPicker(liveRecordSchema);
export const pickValidStopFields = createPicker(liveRecordSchema.entries.stops.item);
