import { sortBy } from 'es-toolkit';

/**
 * Returns the runs to list under `pattern`, the flagged ones first and then the newest: its own, and
 * the uncounted ones of its direction or of a direction that has no pattern. `pattern` may be null.
 */
export function listPatternRuns({ patterns, runs }, pattern) {
  const otherDirections = patterns
    .map(({ direction }) => direction)
    .filter((direction) => direction !== pattern.direction);
  const isListed = ({ patternId, direction }) =>
    patternId ? patternId === pattern.id : !otherDirections.includes(direction);
  return sortBy(runs.filter(isListed).reverse(), [({ status }) => status !== 'FLAGGED']);
}
