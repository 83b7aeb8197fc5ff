const OPPOSITE_VALUES = { INBOUND: 'OUTBOUND', OUTBOUND: 'INBOUND', AM: 'PM', PM: 'AM' };

/** Returns the Recording Setup fields for the trip back along `route`. A loop stays a loop. */
export function getReturnTripFields({ name, serviceType, direction, session, resolution }) {
  return {
    name,
    serviceType,
    direction: OPPOSITE_VALUES[direction] ?? direction,
    session: OPPOSITE_VALUES[session] ?? session,
    resolution,
  };
}
