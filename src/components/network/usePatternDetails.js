import { useTrackResult } from './useTrackResult.js';
import { useServices } from '../hooks/useServices.js';

/** Returns { details, error, retry }, where `details` is null or { path, stops, runs }. */
export function usePatternDetails(pattern, delayMs) {
  const { loadPatternDetails } = useServices().transitNetwork;
  const { value, error, retry } = useTrackResult(loadPatternDetails, pattern?.id, delayMs);
  return { details: value, error, retry };
}
