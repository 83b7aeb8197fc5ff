import { useNavigation } from '@react-navigation/native';

import { useServices } from './useServices.js';
import { createItinerary } from '../../../core/network/createItinerary.js';

/** Returns a function that opens Recording Setup to ride { patternId } or { routeId } again. */
export function useRideAgain() {
  const navigation = useNavigation();
  const { snackbar, transitNetwork } = useServices();
  return (source) =>
    snackbar.runWithRetry(async () => {
      const itinerary = createItinerary(await transitNetwork.getNetwork(), source);
      navigation.navigate('RecordingSetup', { initialFields: itinerary.fields, itinerary });
    });
}
