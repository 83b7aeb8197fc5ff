import { chunk, partition } from 'es-toolkit';

import { BATCH_SIZE, isLine, isUnownedItem } from './createNetworkPinner.js';
import { AppError } from '../../../core/AppError.js';
import * as lineEdits from '../../../core/network/lineEdits.js';
import { getLine, getPattern, getSharedStop } from '../../../core/network/queries.js';
import { eraseRecord } from '../../../core/network/recordGroups.js';
import * as stopEdits from '../../../core/network/stopEdits.js';
import { unusedRecordsAtom } from '../../state/networkAtoms.js';
import { sharedStopRecordsAtom } from '../../state/selectors.js';

function requireItem(item, code, id) {
  if (item) return item;
  throw new AppError(code, `The network holds nothing with id ${id}`);
}

const requireStop = (network, id) =>
  requireItem(getSharedStop(network, id), 'SHARED_STOP_NOT_FOUND', id);
const requireLine = (network, id) => requireItem(getLine(network, id), 'LINE_NOT_FOUND', id);
const requirePattern = (network, id) => requireItem(getPattern(network, id), 'LINE_NOT_FOUND', id);
const requireRun = (network, id) =>
  requireItem(network.runsByRouteId.get(id), 'ROUTE_NOT_FOUND', id);

function throwIfInvalid(reason) {
  if (reason) throw new AppError('NETWORK_EDIT_REFUSED', `Edit refused: ${reason}`, { reason });
}

/** Stores a user's corrections of the network. Each edit resolves as history.applyEdit does. */
export function createNetworkEditor({ store, records, history, clock, getNetwork }, pinner) {
  const { runExclusive, canEditItem, pinItems, keepLineColors } = pinner;

  /** Pins the lines and stops of `selectItems(network)`, then stores `createEdits(...items, network)`. */
  const applyEdit = (type, selectItems, createEdits) =>
    runExclusive(async () => {
      const unpinnedNetwork = await getNetwork();
      const items = selectItems(unpinnedNetwork);
      if (!items.every((item) => canEditItem(unpinnedNetwork, item))) {
        throw new AppError('SIGN_IN_REQUIRED', `${type} changes records of a signed-out account`);
      }
      await pinItems(unpinnedNetwork, items);
      const network = await getNetwork();
      const pinnedItems = selectItems(network);
      const [[line], [stop]] = partition(pinnedItems, isLine);
      const details = { type, lineId: line?.id, stopId: stop?.id };
      const keepsOwner = pinnedItems.some((item) => isUnownedItem(network, item));
      const updates = createEdits(...pinnedItems, network).map((update) => ({
        ...update,
        keepsOwner,
      }));
      const edit = await history.applyEdit(details, updates);
      await getNetwork();
      return edit;
    });

  return {
    /** Erases the records of unusedRecordsAtom. There is no undo. */
    eraseUnusedRecords: () =>
      runExclusive(async () => {
        await getNetwork();
        for (const batch of chunk(store.get(unusedRecordsAtom), BATCH_SIZE)) {
          await records.updateRecords(batch.map(eraseRecord));
        }
      }),

    updateStop: (stopId, changes) =>
      applyEdit(
        'UPDATE_SHARED_STOP',
        (network) => [requireStop(network, stopId)],
        (stop) => stopEdits.updateSharedStop(stop, changes)
      ),

    mergeStops: (keptStopId, mergedStopId) =>
      applyEdit(
        'MERGE_STOPS',
        (network) => [keptStopId, mergedStopId].map((id) => requireStop(network, id)),
        (keptStop, mergedStop) => {
          throwIfInvalid(stopEdits.findMergeError(keptStop, mergedStop));
          return stopEdits.mergeStops(keptStop, mergedStop);
        }
      ),

    splitStop: (stopId, visitKeys) =>
      applyEdit(
        'SPLIT_STOP',
        (network) => [requireStop(network, stopId)],
        (stop, network) => {
          throwIfInvalid(stopEdits.findSplitError(stop, visitKeys));
          const isIdTaken = (id) => store.get(sharedStopRecordsAtom).has(id);
          return stopEdits.splitStop(network, stop, visitKeys, { now: clock.now(), isIdTaken });
        }
      ),

    renameLine: (lineId, name) =>
      keepLineColors(() =>
        applyEdit(
          'RENAME_LINE',
          (network) => [requireLine(network, lineId)],
          (line, network) => lineEdits.renameLine(network, line, name)
        )
      ),

    updateService: (patternId, changes) =>
      keepLineColors(() =>
        applyEdit(
          'UPDATE_SERVICE',
          (network) => [requireLine(network, requirePattern(network, patternId).lineId)],
          (line, network) => lineEdits.updateService(line, getPattern(network, patternId), changes)
        )
      ),

    /** `override` is EXCLUDED, BRANCH or null. */
    setRunOverride: (routeId, override) =>
      applyEdit(
        { EXCLUDED: 'EXCLUDE_RUN', BRANCH: 'BRANCH_RUN' }[override] ?? 'INCLUDE_RUN',
        (network) => [requireLine(network, requireRun(network, routeId).lineId)],
        (line) => lineEdits.setRunOverride(line, routeId, override)
      ),

    reverseRun: (routeId) =>
      applyEdit(
        'REVERSE_RUN',
        (network) => [requireLine(network, requireRun(network, routeId).lineId)],
        (_line, network) => lineEdits.reverseRun(requireRun(network, routeId))
      ),

    setStopRemoved: (patternId, stopId, isRemoved) =>
      applyEdit(
        isRemoved ? 'REMOVE_LINE_STOP' : 'RESTORE_LINE_STOP',
        (network) => [
          requireLine(network, requirePattern(network, patternId).lineId),
          requireStop(network, stopId),
        ],
        (line, stop, network) =>
          lineEdits.setStopRemoved(line, getPattern(network, patternId).direction, stop, isRemoved)
      ),
  };
}
