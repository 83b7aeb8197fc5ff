import { NavigationContext } from '@react-navigation/native';
import { atom, useAtom } from 'jotai';
import { use, useEffect, useId } from 'react';

/** The { id, isModal } of each message area in view, newest first. */
const areasAtom = atom([]);

/** Registers a message area while its screen, if any, has the focus. Returns whether it is on top. */
export function useIsTopMessageArea(isModal) {
  const id = useId();
  const [areas, setAreas] = useAtom(areasAtom);
  const navigation = use(NavigationContext);
  useEffect(() => {
    const removeArea = () => setAreas((current) => current.filter((area) => area.id !== id));
    const addArea = () => setAreas((current) => [{ id, isModal }, ...current]);
    if (navigation?.isFocused() ?? true) addArea();
    const cleanups = [
      navigation?.addListener('focus', addArea),
      navigation?.addListener('blur', removeArea),
      removeArea,
    ];
    return () => cleanups.forEach((cleanUp) => cleanUp?.());
  }, [id, isModal, navigation, setAreas]);
  return (areas.find((area) => area.isModal) ?? areas[0])?.id === id;
}
