import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Goes back one render after `closeScreen()`, so that `isClosing` can release a leave guard. */
export function useCloseScreen() {
  const navigation = useNavigation();
  const [isClosing, setIsClosing] = useState(false);
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);
  return { isClosing, closeScreen: () => setIsClosing(true) };
}
