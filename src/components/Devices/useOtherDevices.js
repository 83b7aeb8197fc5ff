import { useAtomValue } from 'jotai';
import { useEffect, useReducer, useState } from 'react';

import { accountAtom, isOnlineAtom } from '../../state/atoms.js';
import { useServices } from '../hooks/useServices.js';

const INITIAL_STATE = { devices: null, error: null };

/** Returns { devices, error, retry }. `devices` is null while loading or offline. */
export function useOtherDevices() {
  const { devices } = useServices().account;
  const account = useAtomValue(accountAtom);
  const isOnline = useAtomValue(isOnlineAtom);
  const [attemptCount, retry] = useReducer((count) => count + 1, 0);
  const [state, setState] = useState(INITIAL_STATE);
  useEffect(() => {
    if (!account || !isOnline) return undefined;
    const unsubscribe = devices.watchOtherDevices(account.userId, setState);
    return () => {
      unsubscribe();
      setState(INITIAL_STATE);
    };
  }, [devices, account, isOnline, attemptCount]);
  return { ...state, retry };
}
