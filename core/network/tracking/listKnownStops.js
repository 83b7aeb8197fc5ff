import { memoizeWeakly } from '../../memoizeWeakly.js';

/**
 * Returns the `stops` of an itinerary and then its `otherStops`, each with its index in that list,
 * isTerminus and isOnPattern.
 */
export const listKnownStops = memoizeWeakly(({ stops, otherStops = [] }) =>
  [...stops, ...otherStops].map((stop, index) => ({
    ...stop,
    index,
    isTerminus: index < stops.length && (index === 0 || index === stops.length - 1),
    isOnPattern: index < stops.length,
  }))
);
