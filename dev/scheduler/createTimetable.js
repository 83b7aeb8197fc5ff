import * as v from 'valibot';

import { routeSchema } from './routeSchema.js';

/** The routes that a scheduling service holds, kept by the rules of docs/scheduling-contract.md. */
export function createTimetable() {
  const routesByKey = new Map();
  return {
    /** Returns the route's remoteId. Throws a ValiError if `body` breaks the contract. */
    putRoute(accountId, routeId, body) {
      const route = v.parse(routeSchema, body);
      const key = JSON.stringify([accountId, routeId]);
      const storedRoute = routesByKey.get(key);
      const remoteId = storedRoute?.remoteId ?? `TT-${1001 + routesByKey.size}`;
      if (!storedRoute || route.version > storedRoute.version) {
        routesByKey.set(key, { ...route, accountId, routeId, remoteId });
      }
      return remoteId;
    },

    /** Returns the routes of `accountId`, or without it those of every account. */
    listRoutes: (accountId) =>
      [...routesByKey.values()].filter((route) => !accountId || route.accountId === accountId),
  };
}
