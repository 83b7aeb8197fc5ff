import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { useServices } from '../hooks/useServices.js';

/** Warms up the receiver while `isEnabled`. Returns the latest { accuracyM, receivedAt }, or null. */
export function useGpsPreview(isEnabled) {
  const { clock, location } = useServices();
  const isWatching = useIsFocused() && isEnabled;
  const [preview, setPreview] = useState(null);
  useEffect(() => {
    if (!isWatching) return;
    // A failed watch is shown as a receiver that is still searching; Start reports real failures.
    const subscription = location
      .watchFixes(({ accuracyM }) => setPreview({ accuracyM, receivedAt: clock.now() }))
      .catch(() => noop);
    return () => {
      subscription.then((unsubscribe) => unsubscribe());
    };
  }, [isWatching, clock, location]);
  return preview;
}
