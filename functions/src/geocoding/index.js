import * as v from 'valibot';

import { handleGeocodeRequest } from './handleGeocodeRequest.js';
import { MAX_STOP_COUNT } from '../../../core/limits.js';
import { createEndpoint } from '../http/createEndpoint.js';
import { getFirestoreTileSource } from '../roads/tiles/firestoreTiles.js';

const pointSchema = v.object({
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lon: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
  headingDeg: v.nullish(v.pipe(v.number(), v.minValue(0), v.maxValue(360)), null),
});

export const reverseGeocode = createEndpoint({
  access: 'ANY',
  schema: v.object({ points: v.pipe(v.array(pointSchema), v.maxLength(MAX_STOP_COUNT)) }),
  requestsPerMinute: 120,
  options: { memory: '1GiB' },
  handle: ({ body, firestore }) => handleGeocodeRequest(body, getFirestoreTileSource(firestore)),
});
