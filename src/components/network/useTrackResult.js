import { useIsFocused } from '@react-navigation/native';
import { Mutex } from 'async-mutex';
import { useEffect, useReducer, useState } from 'react';

import { memoizeWeakly } from '../../../core/memoizeWeakly.js';
import { storedTrackIdsAtom } from '../../state/atoms.js';
import { networkAtom } from '../../state/networkAtoms.js';
import { useTabAtomValue } from '../hooks/useTabAtomValue.js';

// Delayed loads start one at a time, so that a screen that opens waits for at most one of them.
const getDelayedLoadMutex = memoizeWeakly(() => new Mutex());

/**
 * Returns { value, error, retry } of `loadResult(id)`, a network query that reads tracks. While the
 * screen has the focus, it loads again `delayMs` after the network or the stored tracks change, and
 * keeps the previous value meanwhile. A null `id` loads nothing.
 */
export function useTrackResult(loadResult, id, delayMs = 0) {
  const network = useTabAtomValue(networkAtom);
  const trackIds = useTabAtomValue(storedTrackIdsAtom);
  const isFocused = useIsFocused();
  const [attemptIndex, retry] = useReducer((index) => index + 1, 0);
  const [result, setResult] = useState({});

  useEffect(() => {
    if (!id || !isFocused) return;
    let isCurrent = true;
    const publishResult = (outcome) => isCurrent && setResult({ id, ...outcome });
    const loadIfCurrent = () =>
      isCurrent &&
      loadResult(id).then(
        (value) => publishResult({ value }),
        (error) => publishResult({ error })
      );
    const timer = setTimeout(
      () =>
        delayMs > 0 ? getDelayedLoadMutex(loadResult).runExclusive(loadIfCurrent) : loadIfCurrent(),
      delayMs
    );
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [loadResult, id, delayMs, isFocused, network, trackIds, attemptIndex]);

  const { value = null, error = null } = result.id === id ? result : {};
  return { value, error, retry };
}
