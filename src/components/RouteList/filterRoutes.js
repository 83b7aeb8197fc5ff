import { deburr, memoize } from 'es-toolkit';

// deburr decomposes only Latin letters. Upper case unifies the Greek sigmas and the dotless i.
const foldText = (text) => deburr(text.normalize('NFKD')).toUpperCase();

const getFoldedName = memoize((route) => foldText(route.name), { cache: new WeakMap() });

/**
 * Returns the `routes` whose name holds every word of `query`, ignoring case, accents
 * and the style of apostrophes. A null `serviceType` matches both types.
 */
export function filterRoutes(routes, { query, serviceType }) {
  const terms = foldText(query).split(/[\s'’]+/);
  return routes.filter(
    (route) =>
      (serviceType === null || route.serviceType === serviceType) &&
      terms.every((term) => term === '' || getFoldedName(route).includes(term))
  );
}
