import { useRouteColor } from './useRouteColor.js';
import { getOutages } from '../../../core/route/computeLegs.js';
import { getRoutePath } from '../../../core/route/routePath.js';

const EMPTY_LIST = [];

/** Returns RouteMap's { color, waypoints, outages }, with stable identities. `tracks` may be null. */
export function useMapPath(route, tracks, { isRaw } = {}) {
  return {
    color: useRouteColor(route.name),
    waypoints: tracks ? getRoutePath(route, tracks, { isRaw }) : EMPTY_LIST,
    outages: tracks ? getOutages(tracks.rawTrack.waypoints) : EMPTY_LIST,
  };
}
