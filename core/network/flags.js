import { OPPOSITE_DIRECTIONS } from '../route/returnTrip.js';

/** Returns what a user can do about a flagged run, the likeliest first. */
export function listRemedies({ flag, direction }) {
  if (flag === null) return [];
  const canReverse = flag === 'OPPOSITE' && direction in OPPOSITE_DIRECTIONS;
  return [...(canReverse ? ['REVERSE'] : []), 'BRANCH', 'EXCLUDE'];
}
