// The route fields that a user enters, with one schema for forms and functions.
import * as v from 'valibot';

import { AppError } from '../AppError.js';
import { MAX_ROUTE_NAME_LENGTH } from '../limits.js';
import { validateFields } from '../validateFields.js';

const SERVICE_TYPES = ['REGULAR', 'SCHOOL'];
const DIRECTIONS = ['INBOUND', 'OUTBOUND', 'LOOP'];
const SESSIONS = ['AM', 'PM'];
export const RESOLUTIONS = ['LOW', 'MEDIUM', 'HIGH'];

export const routeFieldsSchema = v.pipe(
  v.object({
    name: v.pipe(
      v.string(),
      v.trim(),
      v.nonEmpty('Enter a route name.'),
      v.maxLength(MAX_ROUTE_NAME_LENGTH, `Use ${MAX_ROUTE_NAME_LENGTH} characters or fewer.`)
    ),
    serviceType: v.picklist(SERVICE_TYPES),
    direction: v.nullable(v.picklist(DIRECTIONS)),
    session: v.nullable(v.picklist(SESSIONS)),
  }),
  v.forward(
    v.check(
      ({ serviceType, direction }) => (serviceType === 'REGULAR') === (direction !== null),
      'Choose a direction.'
    ),
    ['direction']
  ),
  v.forward(
    v.check(
      ({ serviceType, session }) => (serviceType === 'SCHOOL') === (session !== null),
      'Choose AM or PM.'
    ),
    ['session']
  )
);

/** Returns { values, errors }: the normalized fields (null if invalid) and a message per field. */
export const validateRouteFields = (fields) => validateFields(routeFieldsSchema, fields);

/** Returns `route` with `changes`. Throws AppError ROUTE_FIELDS_INVALID with a message per field. */
export function updateRouteFields(route, changes) {
  const { values, errors } = validateRouteFields({ ...route, ...changes });
  if (!values) {
    throw new AppError('ROUTE_FIELDS_INVALID', `Invalid fields: ${Object.keys(errors)}`, errors);
  }
  return { ...route, ...values };
}
