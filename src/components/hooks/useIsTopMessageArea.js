import { NavigationContext } from '@react-navigation/native';
import { maxBy } from 'es-toolkit';
import { atom, useAtom } from 'jotai';
import { use, useEffect, useId } from 'react';

const SCOPE_PRIORITIES = { APP: 0, SCREEN: 1, DIALOG: 2 };

/** The { id, scope } of each message area in view, newest first. */
const areasAtom = atom([]);

/** Registers a message area while its screen, if any, has the focus. Returns whether it is on top. */
export function useIsTopMessageArea(scope) {
  const id = useId();
  const [areas, setAreas] = useAtom(areasAtom);
  const navigation = use(NavigationContext);
  useEffect(() => {
    const removeArea = () => setAreas((current) => current.filter((area) => area.id !== id));
    const addArea = () => setAreas((current) => [{ id, scope }, ...current]);
    if (navigation?.isFocused() ?? true) addArea();
    const cleanups = [
      navigation?.addListener('focus', addArea),
      navigation?.addListener('blur', removeArea),
      removeArea,
    ];
    return () => cleanups.forEach((cleanUp) => cleanUp?.());
  }, [id, scope, navigation, setAreas]);
  return maxBy(areas, (area) => SCOPE_PRIORITIES[area.scope])?.id === id;
}
