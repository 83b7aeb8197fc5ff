import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';

import { getRouteColor } from '../hooks/useRouteColor.js';

/** Returns the Paths of all patterns of `lines`. Every line's first precedes any line's second. */
export function usePatternPaths(lines) {
  const { colors } = useTheme();
  return useMemo(() => {
    const paths = lines.flatMap((line) =>
      line.patterns.map(({ id, outline }, patternIndex) => ({
        id,
        lineId: line.id,
        patternIndex,
        color: getRouteColor(line.name, colors),
        waypoints: outline,
      }))
    );
    return sortBy(paths, ['patternIndex']);
  }, [lines, colors]);
}
