import { noop } from 'es-toolkit';
import { createContext, useContext } from 'react';

export const TapGuardContext = createContext(noop);

/** Returns `blockSecondTap()`, which makes TapGuard ignore a quick repeat of the latest touch. */
export const useTapGuard = () => useContext(TapGuardContext);

/** Returns a press handler that blocks the second tap of a double tap, then calls `onPress()`. */
export function useGuardedPress(onPress) {
  const blockSecondTap = useTapGuard();
  return () => {
    blockSecondTap();
    onPress();
  };
}
