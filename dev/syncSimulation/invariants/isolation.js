import { compact, uniq } from 'es-toolkit';
import assert from 'node:assert';

import { listTokens } from '../createJournal.js';

/** Checks that the `records` of account `userId` hold only what its users made or agreed to add. */
export function checkAccountContents({ consents, tokenOwnerIds, deletedUserIds }, userId, records) {
  for (const record of records) {
    const hasConsent = !record.rawTrackId || consents.has(`${userId}/${record.rawTrackId}`);
    assert(hasConsent, `Isolation: nobody added route ${record.id} to ${userId}`);
    for (const token of listTokens(record)) {
      const ownerId = tokenOwnerIds.get(token) ?? userId;
      const isAllowed = ownerId === userId || deletedUserIds.has(ownerId);
      assert(isAllowed, `Isolation: ${token} of ${ownerId} reached ${userId}`);
    }
  }
}

export function checkVisibleRoutes(device) {
  const ownerIds = device.listRoutes().map(({ local }) => local.ownerId);
  const accountCount = uniq(compact([device.getUserId(), ...ownerIds])).length;
  assert(accountCount <= 1, `Isolation: ${device.name} shows another account's routes`);
}
