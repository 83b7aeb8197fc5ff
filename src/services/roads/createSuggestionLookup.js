import { chunk } from 'es-toolkit';

import { MAX_STOP_COUNT } from '../../../core/limits.js';
import { getLookupPoint } from '../../../core/network/rateSuggestions.js';

/** Asks the server what is mapped at suggested stops. The answers are not stored. */
export function createSuggestionLookup({ callFunction }) {
  return {
    /** Resolves to a Map from the arrivalTime of each of `suggestions` to its reverseGeocode result. */
    async lookUpSuggestions(suggestions, tracks) {
      const lookups = new Map();
      for (const batch of chunk(suggestions, MAX_STOP_COUNT)) {
        const points = batch.map((suggestion) => getLookupPoint(suggestion, tracks));
        const { results } = await callFunction('reverseGeocode', { points });
        batch.forEach(({ arrivalTime }, index) => lookups.set(arrivalTime, results[index]));
      }
      return lookups;
    },
  };
}
