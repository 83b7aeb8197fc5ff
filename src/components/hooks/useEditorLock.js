import { useEffect } from 'react';

import { useServices } from './useServices.js';

/** Defers remote changes while the calling component is mounted. */
export function useEditorLock() {
  const { routes } = useServices();
  useEffect(() => routes.acquireEditorLock(), [routes]);
}
