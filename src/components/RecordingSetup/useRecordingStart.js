import { useAtomValue } from 'jotai';
import { useState } from 'react';

import {
  getAccessProblem,
  requestBackgroundAccess,
  requestForegroundAccess,
} from '../../services/location/locationAccess.js';
import { settingsAtom } from '../../state/atoms.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useServices } from '../hooks/useServices.js';

/**
 * `runAction(fields, itinerary)` goes through the permission flow and starts the recorder. While it waits
 * for consent to the background request, `answerDisclosure(isAccepted)` is set.
 */
export function useRecordingStart() {
  const { device, location, notifications, recorder, settings } = useServices();
  const { optionalAccessRequested, lockScreenAccessRequested } = useAtomValue(settingsAtom);
  const [accessProblem, setAccessProblem] = useState(null);
  const [disclosure, setDisclosure] = useState(null);
  const [hasStarted, setHasStarted] = useState(false);

  // Android opens a settings page with no explanation; the iOS prompt shows our usage text.
  async function confirmBackgroundRequest() {
    if (device.platform !== 'android') return true;
    const isAccepted = await new Promise((resolve) => setDisclosure({ resolve }));
    setDisclosure(null);
    return isAccepted;
  }

  const action = useAsyncAction(async (fields, itinerary) => {
    const access = await requestForegroundAccess(location);
    const problem = getAccessProblem(access);
    if (problem) return setAccessProblem(problem);
    if (!optionalAccessRequested) {
      await requestBackgroundAccess(location, access, confirmBackgroundRequest);
      await settings.updateSettings({ optionalAccessRequested: true });
    }
    if (!lockScreenAccessRequested) {
      await notifications.requestPermission();
      await settings.updateSettings({ lockScreenAccessRequested: true });
    }
    await recorder.start(fields, itinerary);
    setHasStarted(true);
  });

  return {
    ...action,
    hasStarted,
    accessProblem,
    dismissAccessProblem: () => setAccessProblem(null),
    answerDisclosure: disclosure?.resolve,
  };
}
