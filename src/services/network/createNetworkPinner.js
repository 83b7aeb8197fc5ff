import { Mutex } from 'async-mutex';
import { chunk, compact } from 'es-toolkit';

import { pinLine } from '../../../core/network/lineEdits.js';
import { getLine, getSharedStop, listSourceRecords } from '../../../core/network/queries.js';
import {
  getLineColor,
  hasStoredColor,
  listColorPins,
} from '../../../core/network/service/lineColors.js';
import { pinStop } from '../../../core/network/stopEdits.js';
import { canEditAtom } from '../../state/accessAtoms.js';
import { networkAtom } from '../../state/networkAtoms.js';

export const BATCH_SIZE = 50;
const MAX_PIN_ROUND_COUNT = 3;

export const isLine = (item) => 'patterns' in item;
const hasNoOwner = (record) => record.local.ownerId === null;

/** A line or stop joins the account only with one of the account's runs. */
export const isUnownedItem = (network, item) => listSourceRecords(network, item).every(hasNoOwner);

/** Stores the records that keep the derived ids and colours of lines and stops from changing. */
export function createNetworkPinner(services) {
  const { store, records, routeRefresher, clock, getNetwork, runSteps } = services;
  const mutex = new Mutex();

  // Until a migrated route has its headings, the stops on both sides of a road are grouped as one.
  const runExclusive = (operation) =>
    mutex.runExclusive(async () => {
      await routeRefresher.waitForRefresh();
      return operation();
    });

  const canEditItem = (network, item) =>
    listSourceRecords(network, item).every(store.get(canEditAtom));

  function* listPinEdits(network, items) {
    const edits = [];
    for (const item of items.filter((candidate) => canEditItem(network, candidate))) {
      const now = clock.now();
      const pinEdits = isLine(item) ? pinLine(item, now) : pinStop(network, item, now);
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
    runExclusive,
    canEditItem,
    pinItems,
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
  };
}
