import { atom, useAtomValue, useStore } from 'jotai';
import { createContext, use, useMemo } from 'react';

export const IsTabHiddenContext = createContext(false);

/** Like useAtomValue, but a hidden tab keeps its value, so that edits elsewhere do not render it. */
export function useTabAtomValue(sourceAtom) {
  const store = useStore();
  const isHidden = use(IsTabHiddenContext);
  return useAtomValue(
    useMemo(
      () => (isHidden ? atom(store.get(sourceAtom)) : sourceAtom),
      [store, sourceAtom, isHidden]
    )
  );
}
