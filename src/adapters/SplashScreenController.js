import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';

import { launchAtom } from '../state/atoms.js';

SplashScreen.preventAutoHideAsync();

/** Hides the splash screen once the first screen can be drawn with its icons. */
const SplashScreenController = ({ store }) => {
  const { status } = useAtomValue(launchAtom, { store });
  const [isFontLoaded, fontError] = useFonts(MaterialCommunityIcons.font);
  const isReady = status !== 'LOADING' && (isFontLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return null;
};

export default SplashScreenController;
