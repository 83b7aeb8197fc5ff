// What an upload takes from the network. It can change while the route does not.
import { difference, memoize } from 'es-toolkit';
import murmurhash from 'murmurhash';

import { applySharedNames, findSharedStop } from '../network/queries.js';

const hashSharedStop = memoize(
  ({ id, name, nameSource }) => murmurhash.v3(`${id} ${nameSource} ${name}`),
  { cache: new WeakMap() }
);

/** Returns { name, sharedStopId, sharedStopName } for each stop; `name` is the one that it shows. */
export function listSharedStopFields(network, route) {
  return applySharedNames(network, route).stops.map(({ id, name, sharedStopId }) => {
    const sharedStop = findSharedStop(network, route.id, id);
    const isNamed = sharedStop !== null && sharedStop.nameSource !== 'FALLBACK';
    return { name, sharedStopId, sharedStopName: isNamed ? sharedStop.name : null };
  });
}

/** Returns a hash of what listSharedStopFields reads from `network`. */
export function computeSharedStopHash(network, route) {
  let hash = 0;
  for (const { id } of route.stops) {
    const sharedStop = findSharedStop(network, route.id, id);
    hash = (Math.imul(hash, 31) + (sharedStop ? hashSharedStop(sharedStop) : 0)) >>> 0;
  }
  return hash;
}

function listChangedRouteIds(previousNetwork, network) {
  if (!previousNetwork) return [...network.runsByRouteId.keys()];
  if (previousNetwork === network) return [];
  const routeIds = new Set();
  if (previousNetwork.runsByRouteId !== network.runsByRouteId) {
    network.runsByRouteId.forEach(({ route }, routeId) => {
      if (previousNetwork.runsByRouteId.get(routeId)?.route !== route) routeIds.add(routeId);
    });
  }
  network.stopsById.forEach((stop, stopId) => {
    const previousStop = previousNetwork.stopsById.get(stopId);
    if (previousStop === stop) return;
    const hasSameHash = previousStop && hashSharedStop(previousStop) === hashSharedStop(stop);
    const changedVisits = difference(stop.visits, hasSameHash ? previousStop.visits : []);
    for (const { routeId } of changedVisits) routeIds.add(routeId);
  });
  return [...routeIds];
}

/**
 * A generator of the Map from the id of each run to its computeSharedStopHash. `previousHashes` is
 * that of `previousNetwork`, which may be null, and is returned again if no hash changed.
 */
export function* indexSharedStopHashes(network, previousNetwork, previousHashes) {
  const changedEntries = [];
  for (const routeId of listChangedRouteIds(previousNetwork, network)) {
    const hash = computeSharedStopHash(network, network.runsByRouteId.get(routeId).route);
    if (hash !== previousHashes.get(routeId)) changedEntries.push([routeId, hash]);
    yield;
  }
  if (changedEntries.length === 0) return previousHashes;
  return new Map([...previousHashes, ...changedEntries]);
}
