// Every key of the key-value store. docs/storage.md describes the values.

export const STORAGE_KEYS = {
  formatVersion: 'formatVersion',
  settings: 'settings',
  account: 'account',
  timetableLink: 'timetableLink',
  deviceId: 'sync:deviceId',
};

/** The beginnings of the keys that end in an id. */
export const KEY_PREFIXES = {
  route: 'route:',
  record: 'record:',
  track: 'track:',
  recording: 'recording:',
  job: 'job:',
  checkpoint: 'sync:user:',
};

/** The keys that only format version 1 used. */
export const OBSOLETE_KEYS = ['unconfirmedUploads'];
