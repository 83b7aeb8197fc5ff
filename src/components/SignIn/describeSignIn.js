import { compact } from 'es-toolkit';

import { formatCount } from '../../../core/text/formatQuantity.js';

/** Returns a sentence for each effect that signing in as `candidate` has on the device's routes. */
export function describeSignInEffects(candidate, { willLink, addsRoutes }) {
  const { hiddenCount, joiningUploadCount } = candidate;
  const uploadCount = candidate.uploadCount + (addsRoutes ? joiningUploadCount : 0);
  return compact([
    willLink &&
      `${uploadCount > 0 ? formatCount(uploadCount, 'route') : 'No routes'} will be sent to its timetable now.`,
    hiddenCount > 0 &&
      `${formatCount(hiddenCount, 'route')} from another account will be hidden until that account signs in again. Nothing is deleted.`,
  ]);
}
