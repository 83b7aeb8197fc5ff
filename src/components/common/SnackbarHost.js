import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { snackbarAtom } from '../../state/atoms.js';
import { useServices } from '../hooks/useServices.js';

const DURATION_MS = 4000;
const ACTION_DURATION_MS = 10000;

/** Announces and times snackbarAtom, which outlives the MessageArea that shows it. */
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

  return null;
};

export default SnackbarHost;
