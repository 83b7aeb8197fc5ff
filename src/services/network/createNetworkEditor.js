import { Mutex } from 'async-mutex';
import { chunk, compact, partition } from 'es-toolkit';

import { AppError } from '../../../core/AppError.js';
import * as lineEdits from '../../../core/network/lineEdits.js';
import {
  getLine,
  getPattern,
  getSharedStop,
  listSourceRecords,
} from '../../../core/network/queries.js';
import { eraseRecord } from '../../../core/network/recordGroups.js';
import {
  getLineColor,
  hasStoredColor,
  listColorPins,
} from '../../../core/network/service/lineColors.js';
import * as stopEdits from '../../../core/network/stopEdits.js';
import { canEditAtom } from '../../state/accessAtoms.js';
import { networkAtom, unusedRecordsAtom } from '../../state/networkAtoms.js';
import { sharedStopRecordsAtom } from '../../state/selectors.js';

const BATCH_SIZE = 50;
const MAX_PIN_ROUND_COUNT = 3;

const isLine = (item) => 'patterns' in item;
const hasNoOwner = (record) => record.local.ownerId === null;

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
export function createNetworkEditor(services) {
  const { store, records, routeRefresher, history, clock, getNetwork, runSteps } = services;
  const mutex = new Mutex();

  // Until a migrated route has its headings, the stops on both sides of a road are grouped as one.
  const runExclusive = (operation) =>
    mutex.runExclusive(async () => {
      await routeRefresher.waitForRefresh();
      return operation();
    });

  const canEditItem = (network, item) =>
    listSourceRecords(network, item).every(store.get(canEditAtom));

  /** A line or stop joins the account only with one of the account's runs. */
  const isUnownedItem = (network, item) => listSourceRecords(network, item).every(hasNoOwner);

  function* listPinEdits(network, items) {
    const edits = [];
    for (const item of items.filter((candidate) => canEditItem(network, candidate))) {
      const now = clock.now();
      const pinEdits = isLine(item)
        ? lineEdits.pinLine(item, now)
        : stopEdits.pinStop(network, item, now);
      const keepsOwner = isUnownedItem(network, item);
      if (!keepsOwner) edits.push(...item.records.filter(hasNoOwner).map((record) => ({ record })));
      edits.push(...pinEdits.map((edit) => ({ ...edit, keepsOwner })));
      yield;
    }
    return edits;
  }

  /** Pinning is no part of an edit, so that an undo leaves the ids as they are. */
  async function pinItems(network, items, onBatch) {
    for (const batch of chunk(items, BATCH_SIZE)) {
      const edits = await runSteps(listPinEdits(network, batch));
      // Forced, because a user with full storage exports routes in order to delete them.
      if (edits.length > 0) await records.updateRecords(edits, { isForced: true });
      await onBatch?.();
    }
  }

  /** Stores [line, color] `pins` like an undo, so that they yield to a colour that a user chooses. */
  async function pinColors(network, pins) {
    const editablePins = pins.filter(([line]) => canEditItem(network, line));
    if (editablePins.length === 0) return;
    await pinItems(
      network,
      editablePins.map(([line]) => line)
    );
    const edits = editablePins.map(([{ id }, color]) => ({
      type: 'LINE',
      id,
      keepsOwner: true,
      update: (record) => ({ ...record, color: record.color ?? color }),
    }));
    await records.updateRecords(edits, { isForced: true, isUndo: true });
  }

  /** Resolves as `operation()` does. Afterwards, stores the default colours that it has changed. */
  async function keepLineColors(operation) {
    const previousNetwork = store.get(networkAtom);
    const result = await operation();
    if (!previousNetwork) return result;
    runExclusive(async () => {
      const network = await getNetwork();
      await pinColors(network, listColorPins(previousNetwork, network));
    }).catch(console.error);
    return result;
  }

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

  /**
   * Stores the records that keep the ids and colours of `selectItems(network)` stable, except a
   * signed-out account's, and resolves to the network with them. Awaits `onBatch()` between
   * writes.
   */
  const pinSelection = (selectItems, onBatch) =>
    runExclusive(async () => {
      let network = await getNetwork();
      // Beside a user's corrections, new records can regroup a neighbour into a new stop.
      for (let round = 0; round < MAX_PIN_ROUND_COUNT; round++) {
        const previousNetwork = network;
        const items = selectItems(network).filter(
          (item) => round === 0 || item.records.length === 0
        );
        await pinItems(network, items, onBatch);
        network = await getNetwork();
        if (network === previousNetwork) break;
      }
      const lines = selectItems(network).filter((item) => isLine(item) && !hasStoredColor(item));
      if (lines.length === 0) return network;
      await pinColors(
        network,
        lines.map((line) => [line, getLineColor(network, line)])
      );
      return getNetwork();
    });

  return {
    pinSelection,
    keepLineColors,

    /** Like pinSelection, for the lines and stops that have these ids. */
    pinIds: ({ stopIds = [], lineIds = [] }) =>
      pinSelection((network) =>
        compact([
          ...new Set(stopIds.map((id) => getSharedStop(network, id))),
          ...new Set(lineIds.map((id) => getLine(network, id))),
        ])
      ),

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
