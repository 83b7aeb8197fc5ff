import { delay } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';

import { useAsyncAction } from './useAsyncAction.js';
import { AppError } from '../../../core/AppError.js';

const YIELD_INTERVAL_MS = 50;

/**
 * useAsyncAction for a long `action(onProgress, ...parameters)`. Awaiting `onProgress(fraction)`
 * updates `progress`, lets the screen render, and cancels the action once the screen is closed.
 */
export function useProgressAction(action) {
  const [progress, setProgress] = useState(0);
  const isMountedRef = useRef(true);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const state = useAsyncAction((...parameters) => {
    let yieldTime = -Infinity;
    async function reportProgress(fraction) {
      if (performance.now() - yieldTime < YIELD_INTERVAL_MS) return;
      setProgress(fraction);
      await delay(0);
      if (!isMountedRef.current) throw new AppError('CANCELLED', 'The screen was unmounted');
      yieldTime = performance.now();
    }
    setProgress(0);
    return action(reportProgress, ...parameters);
  });

  return { ...state, progress };
}
