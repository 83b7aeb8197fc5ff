import { DAY_MS, MINUTE_MS } from '../../../units.js';

export const OPPOSITE_DIRECTIONS = { INBOUND: 'OUTBOUND', OUTBOUND: 'INBOUND', LOOP: 'LOOP' };

/** Returns the fields of `route` as a run of `line`. A school run's session follows its start. */
export function createLineFields(
  { name, serviceType },
  direction,
  { startedAt, utcOffsetMinutes }
) {
  if (serviceType === 'REGULAR') return { name, serviceType, direction, session: null };
  const isMorning = (startedAt + utcOffsetMinutes * MINUTE_MS) % DAY_MS < DAY_MS / 2;
  return { name, serviceType, direction: null, session: isMorning ? 'AM' : 'PM' };
}

/**
 * Returns the `drafts` of one line, with `fields` given to the first. The others take its name and
 * service, and are reversed if it was.
 */
export function applyLineFields(drafts, fields) {
  const previousDirection = drafts[0].fields.direction;
  function convertDirection(direction) {
    if (direction === previousDirection) return fields.direction;
    const isOpposite = direction === OPPOSITE_DIRECTIONS[previousDirection];
    return isOpposite ? OPPOSITE_DIRECTIONS[fields.direction] : direction;
  }
  const convertFields = (draft) =>
    fields.serviceType === 'SCHOOL' && draft.fields.session
      ? { ...draft.fields, name: fields.name }
      : createLineFields(fields, convertDirection(draft.fields.direction), draft.route);
  return drafts.map((draft, index) => ({
    ...draft,
    fields: index === 0 ? fields : convertFields(draft),
  }));
}
