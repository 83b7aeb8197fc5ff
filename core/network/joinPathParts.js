import { getRoutePath } from '../route/routePath.js';
import { getOffsetsM } from '../track/waypoints.js';

/** Returns the path of a pattern from its `pathParts` and the tracks of each part's route. */
export function joinPathParts(pathParts, trackPairs, options) {
  const routePaths = pathParts.map(({ route }, index) =>
    getRoutePath(route, trackPairs[index], options)
  );
  if (pathParts.length === 1) return routePaths[0];
  let segmentIndex = 0;
  return pathParts.flatMap(({ startOffsetM, endOffsetM }, partIndex) => {
    const offsetsM = getOffsetsM(routePaths[partIndex]);
    return routePaths[partIndex]
      .filter((_, index) => offsetsM[index] >= startOffsetM && offsetsM[index] <= endOffsetM)
      .map((waypoint, index, waypoints) => {
        if (index > 0 && waypoint.segmentIndex !== waypoints[index - 1].segmentIndex) {
          segmentIndex++;
        }
        return { ...waypoint, segmentIndex };
      });
  });
}
