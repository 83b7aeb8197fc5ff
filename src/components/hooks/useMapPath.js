import { useRouteColor } from './useRouteColor.js';
import { getRoutePath } from '../../../core/route/routePath.js';
import { getOutages } from '../../../core/track/waypoints.js';

const EMPTY_LIST = [];

/** Returns RouteMap's { color, waypoints, outages }, with stable identities. `tracks` may be null. */
export function useMapPath(route, tracks, { isRaw } = {}) {
  return {
    color: useRouteColor(route),
    waypoints: tracks ? getRoutePath(route, tracks, { isRaw }) : EMPTY_LIST,
    outages: tracks ? getOutages(tracks.rawTrack.waypoints) : EMPTY_LIST,
  };
}
