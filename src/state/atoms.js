import { mapValues } from 'es-toolkit';
import { atom } from 'jotai/vanilla';

import { RECORD_TYPES } from '../../core/sync/recordTypes.js';

/** { status: 'LOADING' | 'READY' | 'FAILED', error }. */
export const launchAtom = atom({ status: 'LOADING', error: null });

/** The settings that src/storage/settingsStorage.js declares, or null until they are loaded. */
export const settingsAtom = atom(null);

export const unitsAtom = atom((get) => get(settingsAtom).units);

/** The signed-in, non-anonymous user, { userId, email, signInMethod }, or null. */
export const accountAtom = atom(null);

/** Per record type, its stored records, including tombstones and those of other accounts. */
export const storedRecordsAtoms = mapValues(RECORD_TYPES, () => atom([]));

/** The stored records of every type. */
export const recordsAtom = atom((get) =>
  Object.values(storedRecordsAtoms).flatMap((storedRecordsAtom) => get(storedRecordsAtom))
);

/** The stored records that can sync and have a change that the server has not confirmed. */
export const dirtyRecordsAtom = atom([]);

/** Maps the storage key of each record that waits to be written to what the key holds, if anything. */
export const unsavedRecordsAtom = atom(new Map());

export const storedTrackIdsAtom = atom(new Set());

/** The number of tracks that a stored record references, but that are not stored. */
export const missingTrackCountAtom = atom(0);

/** The storage keys of the records that could not be read at launch. */
export const unreadableKeysAtom = atom([]);
export const unreadableRouteCountAtom = atom((get) => get(unreadableKeysAtom).length);

export const isOnlineAtom = atom(false);
export const isForegroundAtom = atom(true);

/** The snackbar's content, { message, action: { label, onPress } | undefined }, or null. */
export const snackbarAtom = atom(null);
