import { listStopPatterns } from '../../../core/network/queries.js';

const STEP_LABELS = { '-1': 'Previous stop', 1: 'Next stop' };

/** Returns how `candidate` relates to `stop` on their lines, or null if that says nothing. */
export function describeRelation(network, stop, candidate) {
  const candidateCalls = listStopPatterns(network, candidate);
  if (candidateCalls.length === 0) return 'On no line';
  const pairs = listStopPatterns(network, stop).flatMap((call) =>
    candidateCalls.filter(({ line }) => line === call.line).map((other) => [call, other])
  );
  if (pairs.length === 0) return null;
  if (pairs.every(([call, other]) => call.pattern.direction !== other.pattern.direction)) {
    return 'Other direction';
  }
  const labels = pairs.map(
    ([call, other]) => call.pattern === other.pattern && STEP_LABELS[other.seq - call.seq]
  );
  return labels.find(Boolean) ?? null;
}
