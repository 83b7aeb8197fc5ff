import { handleGeocodeRequest } from '../../functions/src/geocoding/handleGeocodeRequest.js';
import { handleSnapRequest } from '../../functions/src/roads/handleSnapRequest.js';

const HANDLERS = { reverseGeocode: handleGeocodeRequest, snapRoute: handleSnapRequest };

/** Returns a callFunction adapter that runs the road functions in this process on `tileSource`. */
export const createRoadFunctions = (tileSource) => (name, body) => HANDLERS[name](body, tileSource);
