import { useRef, useState } from 'react';

import { AppError } from '../../../core/AppError.js';

/** Tracks an async `action` for a form. `runAction` ignores calls made while one is in flight. */
export function useAsyncAction(action) {
  const [state, setState] = useState({ isRunning: false, error: null });
  const isRunningRef = useRef(false);

  async function runAction(...parameters) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isRunning: true, error: null });
    try {
      await action(...parameters);
      setState({ isRunning: false, error: null });
    } catch (error) {
      if (!(error instanceof AppError)) console.error(error);
      setState({ isRunning: false, error });
    }
    isRunningRef.current = false;
  }

  return { ...state, runAction };
}
