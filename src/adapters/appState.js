import { AppState } from 'react-native';

export const appState = {
  // iOS is "inactive" under a system prompt or the app switcher, where the app keeps running.
  subscribe(listener) {
    const reportState = (state) => listener(state !== 'background');
    const subscription = AppState.addEventListener('change', reportState);
    reportState(AppState.currentState);
    return () => subscription.remove();
  },
};
