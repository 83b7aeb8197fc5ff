import { noop } from 'es-toolkit';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { appState } from './appState.js';

export const network = {
  subscribe(listener) {
    const reportState = ({ isConnected, isInternetReachable }) =>
      listener(Boolean(isInternetReachable ?? isConnected));
    const subscription = addNetworkStateListener(reportState);
    // Events are missed while the app is suspended, so every app state change queries again.
    const unsubscribeAppState = appState.subscribe(() => {
      getNetworkStateAsync().then(reportState, noop);
    });
    return () => {
      subscription.remove();
      unsubscribeAppState();
    };
  },
};
