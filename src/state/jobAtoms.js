import { atom } from 'jotai/vanilla';

/**
 * Maps getJobId(kind, routeId) to the outstanding job:
 * { id, kind, routeId, inputKey, attemptCount, nextAttemptAt, lastError: { code, details } | null }.
 * `nextAttemptAt` is null once the job has failed permanently and waits for a manual retry.
 */
export const jobsAtom = atom(new Map());

export const getJobId = (kind, routeId) => `${kind}:${routeId}`;
