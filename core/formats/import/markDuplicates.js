import { extendTimeRange } from './createRouteEntry.js';

const getTimeKey = ({ startedAt, finishedAt }) => `${startedAt}/${finishedAt}`;

/** Sets `isDuplicate` on each draft that was exported from, or already imported as, one of `routes`. */
export function markDuplicates(drafts, routes) {
  const keys = new Set(routes.flatMap((route) => [route.id, getTimeKey(route)]));
  return drafts.map((draft) => {
    const timeKeys = [draft.route, extendTimeRange(draft.route, draft.stops)].map(getTimeKey);
    return {
      ...draft,
      isDuplicate: [draft.sourceRouteId, ...timeKeys].some((key) => keys.has(key)),
    };
  });
}
