import { attempt, difference, differenceBy, isSubset } from 'es-toolkit';

import { getRecordTrackIds } from '../../../core/sync/recordTypes.js';
import { DAY_MS, MINUTE_MS } from '../../../core/units.js';
import { selectRecordKeys } from '../../../src/storage/recordStorage.js';
import { KEY_PREFIXES } from '../../../src/storage/storageKeys.js';
import { flushPromises } from '../../testing/createFakeClock.js';
import { listTokens } from '../createJournal.js';

// A failed batch is read again key by key.
const FAILED_READ_COUNT = 2;

const getEntries = (device) => device.services.keyValueStore.entries;
const listRecordKeys = (device) => selectRecordKeys([...getEntries(device).keys()]);

function readUsableRecords(device) {
  const trackIds = device.listTrackIds();
  return listRecordKeys(device)
    .map((key) => attempt(() => JSON.parse(getEntries(device).get(key)))[1])
    .filter((record) => record && isSubset(trackIds, getRecordTrackIds(record)));
}

/** Runs `destroy`, and discards each token that no version of its record holds afterwards. */
async function destroyData(simulation, destroy) {
  const { devices, userIds, journal, listServerRecords } = simulation;
  const listEntries = () =>
    [...userIds.flatMap(listServerRecords), ...devices.flatMap(readUsableRecords)].flatMap(
      (record) => listTokens(record).map((token) => ({ key: `${record.id}/${token}`, token }))
    );
  const entries = listEntries();
  await destroy();
  const lostEntries = differenceBy(entries, listEntries(), ({ key }) => key);
  journal.discardTokens(lostEntries.map(({ token }) => token));
  simulation.hasLostData = true;
}

async function deliverMessages({ random, network }) {
  for (
    let eventCount = 1 + random.sampleIndex(10);
    eventCount > 0 && network.runEvent();
    eventCount--
  ) {
    await flushPromises();
  }
}

const deliverDuplicate = ({ network }) => network.deliverDuplicate();

function requestSync(_, device) {
  device.sync();
}

async function advanceClocks({ random, devices }) {
  const durationMs = random.sampleItem([0, 500, 5000, MINUTE_MS]);
  for (const { services } of devices) await services.clock.advance(durationMs);
}

export function skewClock({ random }, { services: { clock } }) {
  clock.skewMs = Math.round(random.sampleRange([-DAY_MS, DAY_MS]));
}

const toggleNetwork = ({ random }, { services }) =>
  services.network.setValue(random.sampleBoolean(0.7));
const toggleForeground = ({ random }, { services }) =>
  services.appState.setValue(random.sampleBoolean(0.7));

export const killBetweenWrites = ({ random }, device) =>
  device.failWritesAfter(random.sampleIndex(5));

/** Restarts the app, whose first attempts to read one record or track then fail. */
async function failRead({ random }, device) {
  const trackKeys = [...getEntries(device).keys()].filter((key) =>
    key.startsWith(KEY_PREFIXES.track)
  );
  const key = random.sampleItem([...listRecordKeys(device), ...trackKeys]);
  let failureCount = 0;
  await device.restartApp((keyValueStore) => {
    const { multiGet } = keyValueStore;
    keyValueStore.multiGet = (keys) =>
      keys.includes(key) && failureCount++ < FAILED_READ_COUNT
        ? Promise.reject(new Error(`Reading ${key} failed`))
        : multiGet(keys);
  });
  device.hasFailedRead = true;
}

/** Another device may still hold such a token, but only in a version that is about to be replaced. */
function discardUnsentTokens({ journal, listServerRecords }, record) {
  const sentRecords = listServerRecords(record.local.ownerId).filter(({ id }) => id === record.id);
  journal.discardTokens(difference(listTokens(record), sentRecords.flatMap(listTokens)));
}

async function truncateRecord(simulation, device) {
  const key = simulation.random.sampleItem(listRecordKeys(device));
  if (!key) return;
  const record = device.listRecords().find(({ local }) => local.storageKey === key);
  if (record?.local.isDirty) discardUnsentTokens(simulation, record);
  await destroyData(simulation, () =>
    getEntries(device).set(key, getEntries(device).get(key).slice(0, 100))
  );
  await device.restartApp();
}

export function backUpServer(simulation) {
  const { server, uploadServer, userIds } = simulation;
  simulation.backup = {
    stores: userIds.map((userId) => [
      server.getStore(userId),
      server.getStore(userId).createBackup(),
    ]),
    uploads: new Map(uploadServer.documents),
  };
}

const restoreServer = (simulation) =>
  destroyData(simulation, async () => {
    const { backup, network, uploadServer } = simulation;
    // A restore takes longer than a network delays a request.
    network.dropDuplicates();
    uploadServer.documents = new Map(backup.uploads);
    for (const [store, content] of backup.stores) {
      if (!store.isDeleted) await store.restoreBackup(content);
    }
  });

export const FAULT_ACTIONS = [
  { performAction: deliverMessages, weight: 190 },
  { performAction: advanceClocks, weight: 90 },
  { performAction: requestSync, weight: 25 },
  { performAction: deliverDuplicate, weight: 12 },
  { performAction: skewClock, weight: 6 },
  { performAction: toggleNetwork, weight: 8 },
  { performAction: toggleForeground, weight: 5 },
  { performAction: killBetweenWrites, weight: 10 },
  { performAction: failRead, weight: 4 },
  { performAction: truncateRecord, weight: 2 },
  { performAction: backUpServer, weight: 4 },
  { performAction: restoreServer, weight: 2 },
].map((action) => ({ ...action, isBackground: true }));
