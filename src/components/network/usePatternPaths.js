import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';

import { useRouteColors } from '../hooks/useRouteColor.js';

/** Returns the Paths of all patterns of `lines`. Every line's first precedes any line's second. */
export function usePatternPaths(lines) {
  const getColor = useRouteColors();
  return useMemo(() => {
    const paths = lines.flatMap((line) =>
      line.patterns.map(({ id, outline }, patternIndex) => ({
        id,
        lineId: line.id,
        patternIndex,
        color: getColor(line),
        waypoints: outline,
      }))
    );
    return sortBy(paths, ['patternIndex']);
  }, [lines, getColor]);
}
