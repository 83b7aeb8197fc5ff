import { delay } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';

import { useAsyncAction } from './useAsyncAction.js';
import { AppError } from '../../../core/AppError.js';

const YIELD_INTERVAL_MS = 50;

/**
 * useAsyncAction for a long `action(onProgress, ...parameters)`. Awaiting `onProgress(fraction)`
 * updates `progress` and lets the screen render. It rejects, which sets no `error`, after
 * `cancelAction()` or once the screen is closed.
 */
export function useProgressAction(action) {
  const [progress, setProgress] = useState(0);
  const isMountedRef = useRef(true);
  const isCancelledRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const state = useAsyncAction(async (...parameters) => {
    let yieldTime = -Infinity;
    async function reportProgress(fraction) {
      if (performance.now() - yieldTime >= YIELD_INTERVAL_MS) {
        setProgress(fraction);
        await delay(0);
        yieldTime = performance.now();
      }
      if (isCancelledRef.current || !isMountedRef.current) {
        throw new AppError('CANCELLED', 'cancelAction was called, or the screen was unmounted');
      }
    }
    isCancelledRef.current = false;
    setProgress(0);
    try {
      await action(reportProgress, ...parameters);
    } catch (error) {
      if (error.code !== 'CANCELLED') throw error;
    }
  });

  function cancelAction() {
    isCancelledRef.current = true;
  }
  return { ...state, progress, cancelAction };
}
