export const OPPOSITE_DIRECTIONS = { INBOUND: 'OUTBOUND', OUTBOUND: 'INBOUND', AM: 'PM', PM: 'AM' };

/** Returns the Recording Setup fields for the trip back along `route`. A loop stays a loop. */
export function getReturnTripFields({ name, serviceType, direction, session, resolution }) {
  return {
    name,
    serviceType,
    direction: OPPOSITE_DIRECTIONS[direction] ?? direction,
    session: OPPOSITE_DIRECTIONS[session] ?? session,
    resolution,
  };
}
