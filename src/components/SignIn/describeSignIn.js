import { compact } from 'es-toolkit';

import { formatCount } from '../../../core/text/formatQuantity.js';

export function describeJoiningRoutes(routeCount) {
  if (routeCount === 0) return '';
  return `${formatCount(routeCount, 'route')} on this device will join the account.`;
}

/** Returns a sentence for each effect that signing in as `candidate` has on the device's routes. */
export function describeSignInEffects(candidate, { willSync, willLink }) {
  const { joiningCount, hiddenCount, uploadCount } = candidate;
  const transfers = compact([
    willSync && describeJoiningRoutes(joiningCount),
    willLink &&
      uploadCount > 0 &&
      `${formatCount(uploadCount, 'route')} will be sent to its timetable.`,
  ]);
  return compact([
    ...(transfers.length > 0 ? transfers : ['No routes will be sent to it now.']),
    hiddenCount > 0 &&
      `${formatCount(hiddenCount, 'route')} from another account will be hidden until that account signs in again. Nothing is deleted.`,
  ]);
}
