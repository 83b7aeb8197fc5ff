import { atom } from 'jotai/vanilla';

/** { status: 'LOADING' | 'READY' | 'FAILED', error }. */
export const launchAtom = atom({ status: 'LOADING', error: null });

/**
 * { defaultResolution, snapEnabled, cloudSync, units, safetyAccepted }, and once they are set,
 * { feedDetails, usesDecimalComma, optionalAccessRequested }.
 */
export const settingsAtom = atom(null);

/** The signed-in, non-anonymous user, { userId, email, signInMethod }, or null. */
export const accountAtom = atom(null);

/** Every stored route record, including tombstones and other accounts' routes. */
export const recordsAtom = atom([]);
export const unreadableRouteCountAtom = atom(0);

export const isOnlineAtom = atom(false);
export const isForegroundAtom = atom(true);

/** Sync applies no remote change while this is above zero. */
export const openEditorCountAtom = atom(0);

/** The snackbar's content, { message, action: { label, onPress } | undefined }, or null. */
export const snackbarAtom = atom(null);
