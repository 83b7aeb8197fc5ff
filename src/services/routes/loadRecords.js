import { chunk } from 'es-toolkit';

import { mergeIntoRecord } from './moveRecord.js';
import { unreadableKeysAtom } from '../../state/atoms.js';
import { readRecords, selectRecordKeys } from '../../storage/recordStorage.js';

const FIRST_PAGE_SIZE = 10;
const PAGE_SIZE = 100;

/**
 * Reads the records among `allKeys` into `index`, and lists the others in unreadableKeysAtom.
 * Calls `onFirstPage` once the newest FIRST_PAGE_SIZE routes are published.
 */
export async function loadRecords(
  { store, keyValueStore, index, transaction },
  allKeys,
  onFirstPage
) {
  function reportUnreadableKeys(newKeys) {
    if (newKeys.length > 0) store.set(unreadableKeysAtom, (keys) => [...keys, ...newKeys]);
  }

  async function loadPage(keys) {
    const { records, unreadableKeys } = await readRecords(keyValueStore, keys);
    reportUnreadableKeys(unreadableKeys);
    for (const record of records) {
      const { storageKey, ownerId } = record.local;
      // A record that was unreadable at an earlier launch may have been pulled under a second key.
      const loadedRecord = index.getRecord(ownerId, record.id);
      if (!loadedRecord) {
        index.setRecord(storageKey, record);
        continue;
      }
      await mergeIntoRecord(transaction, loadedRecord, record)
        .then(() => transaction.removeRecord(record))
        .catch(() => reportUnreadableKeys([storageKey]));
    }
  }

  const recordKeys = selectRecordKeys(allKeys).filter((key) => !index.getRecordByKey(key));
  store.set(unreadableKeysAtom, []);
  await loadPage(recordKeys.slice(0, FIRST_PAGE_SIZE));
  index.publishChanges();
  onFirstPage();
  for (const keys of chunk(recordKeys.slice(FIRST_PAGE_SIZE), PAGE_SIZE)) await loadPage(keys);
}
