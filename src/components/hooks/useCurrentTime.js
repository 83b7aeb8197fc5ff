import { useEffect, useReducer } from 'react';

import { useServices } from './useServices.js';

/** Returns clock.now(), and renders the calling component again every `intervalMs`. */
export function useCurrentTime(intervalMs) {
  const { clock } = useServices();
  const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(forceRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return clock.now();
}
