export const SERVICE_TYPE_LABELS = { REGULAR: 'Regular', SCHOOL: 'School' };
export const DIRECTION_LABELS = { INBOUND: 'Inbound', OUTBOUND: 'Outbound', LOOP: 'Loop' };
export const SESSION_LABELS = { AM: 'AM', PM: 'PM' };
export const RESOLUTION_LABELS = { LOW: 'Low', MEDIUM: 'Medium', HIGH: 'High' };

const ROUTE_NUMBER_PATTERN = /(?:^|[\s#])([a-z]{0,2}\d{1,3}[a-z]?)(?=$|[\s/:,.–-])/i;

/** Returns "Inbound" or "AM" for a route, or for a run or pattern, whose direction may be a session. */
export const formatDirection = ({ direction, session }) =>
  DIRECTION_LABELS[direction] ?? SESSION_LABELS[direction ?? session];

/** Returns "Regular · Inbound" or "School · AM". */
export const formatService = (route) =>
  `${SERVICE_TYPE_LABELS[route.serviceType]} · ${formatDirection(route)}`;

/** Returns the line number in a route `name`, such as "15" or "X4", or null. */
export function getRouteNumber(name) {
  return ROUTE_NUMBER_PATTERN.exec(name)?.[1].toUpperCase() ?? null;
}
