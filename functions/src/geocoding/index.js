import * as v from 'valibot';

import { handleGeocodeRequest } from './handleGeocodeRequest.js';
import { MAX_STOP_COUNT } from '../../../core/limits.js';
import { createRangeSchema, latSchema, lonSchema } from '../../../core/schemas.js';
import { createEndpoint } from '../http/createEndpoint.js';
import { getFirestoreTileSource } from '../roads/tiles/firestoreTiles.js';

const pointSchema = v.object({
  lat: latSchema,
  lon: lonSchema,
  headingDeg: v.nullish(createRangeSchema(0, 360), null),
});

export const reverseGeocode = createEndpoint({
  access: 'ANY',
  schema: v.object({ points: v.pipe(v.array(pointSchema), v.maxLength(MAX_STOP_COUNT)) }),
  requestsPerMinute: 120,
  options: { memory: '1GiB' },
  handle: ({ body, firestore }) => handleGeocodeRequest(body, getFirestoreTileSource(firestore)),
});
