export const SERVICE_TYPE_LABELS = { REGULAR: 'Regular', SCHOOL: 'School' };
export const DIRECTION_LABELS = { INBOUND: 'Inbound', OUTBOUND: 'Outbound', LOOP: 'Loop' };
export const SESSION_LABELS = { AM: 'AM', PM: 'PM' };
export const RESOLUTION_LABELS = { LOW: 'Low', MEDIUM: 'Medium', HIGH: 'High' };

const ROUTE_NUMBER_PATTERN = /(?:^|[\s#])([a-z]{0,2}\d{1,3}[a-z]?)(?=$|[\s/:,.–-])/i;

/** Returns "Regular · Inbound" or "School · AM". */
export function formatService({ serviceType, direction, session }) {
  return `${SERVICE_TYPE_LABELS[serviceType]} · ${DIRECTION_LABELS[direction] ?? SESSION_LABELS[session]}`;
}

/** Returns the line number in a route `name`, such as "15" or "X4", or null. */
export function getRouteNumber(name) {
  return ROUTE_NUMBER_PATTERN.exec(name)?.[1].toUpperCase() ?? null;
}
