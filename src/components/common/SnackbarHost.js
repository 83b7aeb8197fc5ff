import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import MessageArea from './MessageArea.js';
import { snackbarAtom } from '../../state/atoms.js';
import { sizes, spacing } from '../../styles/theme.js';
import { useServices } from '../hooks/useServices.js';

const DURATION_MS = 4000;
const ACTION_DURATION_MS = 10000;

/** Announces and times snackbarAtom. On a screen with no MessageArea, shows it under the top bar. */
const SnackbarHost = () => {
  const { dismissMessage } = useServices().snackbar;
  const snackbar = useAtomValue(snackbarAtom);

  useEffect(() => {
    if (!snackbar) return;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timer = setTimeout(dismissMessage, snackbar.action ? ACTION_DURATION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [snackbar, dismissMessage]);

  return <MessageArea scope="APP" top={useSafeAreaInsets().top + sizes.topBar + spacing.md} />;
};

export default SnackbarHost;
