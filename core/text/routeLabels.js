export const SERVICE_TYPE_LABELS = { REGULAR: 'Regular', SCHOOL: 'School' };
export const DIRECTION_LABELS = { INBOUND: 'Inbound', OUTBOUND: 'Outbound', LOOP: 'Loop' };
export const SESSION_LABELS = { AM: 'AM', PM: 'PM' };
export const RESOLUTION_LABELS = { LOW: 'Low', MEDIUM: 'Medium', HIGH: 'High' };

const ROUTE_NUMBER_PATTERN = /(?:^|[\s#])([a-z]{0,2}\d{1,3}[a-z]?)(?=$|[\s/:,.–-])/i;
const TIME_PATTERN = /\b(?:(?:[01]?\d|2[0-4])[:.h][0-5]\d(?!\d)|(?:0?[1-9]|1[0-2]) ?[ap]\.?m\b)/gi;

/** Returns "Inbound" or "AM" for a route, or for a run or pattern, whose direction may be a session. */
export const formatDirection = ({ direction, session }) =>
  DIRECTION_LABELS[direction] ?? SESSION_LABELS[direction ?? session];

/** Returns "Regular · Inbound" or "School · AM". */
export const formatService = (route) =>
  `${SERVICE_TYPE_LABELS[route.serviceType]} · ${formatDirection(route)}`;

/** Returns the line number in a route `name`, such as "15" or "X4", or null. A time is none. */
export function getRouteNumber(name) {
  return ROUTE_NUMBER_PATTERN.exec(name.replace(TIME_PATTERN, ''))?.[1].toUpperCase() ?? null;
}

/** Returns a route `name` as a title. A number alone would only repeat the disc beside it. */
export const formatRouteTitle = (name) =>
  getRouteNumber(name) === name.toUpperCase() ? `Line ${name}` : name;
