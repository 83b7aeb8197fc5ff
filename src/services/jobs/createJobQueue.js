import { minBy, noop, union } from 'es-toolkit';

import { isForegroundAtom, isOnlineAtom } from '../../state/atoms.js';
import { getJobId, jobsAtom } from '../../state/jobAtoms.js';
import { routesAtom, routesByIdAtom } from '../../state/selectors.js';
import { readJobs, removeJob, writeJob } from '../../storage/jobStorage.js';

const UNREACHABLE_RETRY_DELAY_MS = 15000;
const RATE_LIMIT_DELAY_MS = 60000;
const INITIAL_HISTORY = { attempts: 0, nextAttemptAt: 0, lastError: null };

/**
 * Runs network jobs for routes, one at a time per kind. Jobs are derived from the stored routes,
 * so no kill can fall between a change and its job; only attempt history is stored.
 *
 * Each of `jobKinds` is:
 * - kind: its name.
 * - dependencyAtoms: the atoms, other than the route, that getInputKey reads.
 * - getInputKey(route): null if there is no work, else a string; a new string resets attempts.
 * - run(route): does the work, after which getInputKey must return another value.
 * - getRetryDelayMs(error, attempts): the backoff, or null to wait for retryJob.
 */
export function createJobQueue({ store, keyValueStore, clock, jobKinds }) {
  const lanes = jobKinds.map((jobKind) => ({
    jobKind,
    isRunning: false,
    resumeTime: 0,
    cancelTimer: noop,
  }));
  let unsubscribers = [];
  let reconciledRoutes = new Map();
  let isStarted = false;

  const getJobs = () => store.get(jobsAtom);
  const listRouteIds = () =>
    store
      .get(routesAtom)
      .map((route) => route.id)
      .reverse();

  // A failed history write is ignored: it only makes the next launch retry the job sooner.
  function updateJob(job, changes) {
    if (!isStarted || getJobs().get(job.id)?.inputKey !== job.inputKey) return;
    const updatedJob = { ...job, ...changes };
    store.set(jobsAtom, new Map(getJobs()).set(job.id, updatedJob));
    (updatedJob.lastError ? writeJob : removeJob)(keyValueStore, updatedJob).catch(noop);
  }

  async function runJob(lane, job) {
    const { run, getRetryDelayMs } = lane.jobKind;
    try {
      await run(store.get(routesByIdAtom).get(job.routeId));
    } catch (error) {
      // The limit would refuse every other job of this kind too, and is no failure of this one.
      if (error.code === 'RATE_LIMITED') {
        lane.resumeTime = clock.now() + RATE_LIMIT_DELAY_MS;
        return;
      }
      const isUnreachable = error.code === 'NETWORK_UNAVAILABLE' || !store.get(isOnlineAtom);
      const attempts = isUnreachable ? job.attempts : job.attempts + 1;
      const delayMs = isUnreachable ? UNREACHABLE_RETRY_DELAY_MS : getRetryDelayMs(error, attempts);
      const code = isUnreachable ? 'NETWORK_UNAVAILABLE' : (error.code ?? 'UNKNOWN');
      updateJob(job, {
        attempts,
        nextAttemptAt: delayMs === null ? null : clock.now() + delayMs,
        lastError: { code, details: error.details ?? {} },
      });
    }
  }

  function scheduleLane(lane) {
    lane.cancelTimer();
    if (!isStarted || lane.isRunning || !store.get(isOnlineAtom)) return;
    const waitingJobs = [...getJobs().values()].filter(
      ({ kind, nextAttemptAt }) => kind === lane.jobKind.kind && nextAttemptAt !== null
    );
    // Among jobs that are equally due the newest runs first, so a backlog delays no recording.
    const job = minBy(waitingJobs.reverse(), ({ nextAttemptAt }) => nextAttemptAt);
    if (!job) return;
    const delayMs = Math.max(0, Math.max(job.nextAttemptAt, lane.resumeTime) - clock.now());
    lane.cancelTimer = clock.schedule(async () => {
      lane.isRunning = true;
      await runJob(lane, job);
      lane.isRunning = false;
      scheduleLane(lane);
    }, delayMs);
  }

  const scheduleLanes = () => lanes.forEach(scheduleLane);

  /** Creates, replaces or ends the jobs of `routeIds` so that they match the routes. */
  function reconcileJobs(routeIds, reconciledKinds) {
    const routesById = store.get(routesByIdAtom);
    const previousJobs = getJobs();
    let jobs = null;
    for (const { kind, getInputKey } of reconciledKinds) {
      for (const routeId of routeIds) {
        const route = routesById.get(routeId);
        const inputKey = route ? getInputKey(route) : null;
        const id = getJobId(kind, routeId);
        const previousJob = previousJobs.get(id);
        if (inputKey === (previousJob?.inputKey ?? null)) continue;
        if (previousJob?.lastError) removeJob(keyValueStore, previousJob).catch(noop);
        jobs ??= new Map(previousJobs);
        if (inputKey === null) jobs.delete(id);
        else jobs.set(id, { id, kind, routeId, inputKey, ...INITIAL_HISTORY });
      }
    }
    if (!jobs) return;
    store.set(jobsAtom, jobs);
    scheduleLanes();
  }

  function handleRoutesChange() {
    const routesById = store.get(routesByIdAtom);
    const changedIds = [];
    routesById.forEach((route, id) => reconciledRoutes.get(id) !== route && changedIds.push(id));
    reconciledRoutes.forEach((_route, id) => !routesById.has(id) && changedIds.push(id));
    reconciledRoutes = routesById;
    reconcileJobs(changedIds, jobKinds);
  }

  function handleConnectivityChange() {
    for (const job of getJobs().values()) {
      if (job.lastError?.code === 'NETWORK_UNAVAILABLE') updateJob(job, { nextAttemptAt: 0 });
    }
    scheduleLanes();
  }

  const subscribeToDependencies = (jobKind) =>
    jobKind.dependencyAtoms.map((dependencyAtom) =>
      store.sub(dependencyAtom, () => reconcileJobs(listRouteIds(), [jobKind]))
    );

  return {
    async start() {
      const storedJobs = await readJobs(keyValueStore);
      store.set(jobsAtom, new Map(storedJobs.map((job) => [job.id, job])));
      isStarted = true;
      unsubscribers = [
        store.sub(routesByIdAtom, handleRoutesChange),
        store.sub(isOnlineAtom, handleConnectivityChange),
        // Timers do not advance while the app is suspended.
        store.sub(isForegroundAtom, scheduleLanes),
        ...jobKinds.flatMap(subscribeToDependencies),
      ];
      reconciledRoutes = store.get(routesByIdAtom);
      reconcileJobs(
        union(
          listRouteIds(),
          storedJobs.map((job) => job.routeId)
        ),
        jobKinds
      );
      scheduleLanes();
    },

    stop() {
      isStarted = false;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      scheduleLanes();
    },

    /** Resets the attempts of the route's job of `kind`, and runs it as soon as possible. */
    retryJob(kind, routeId) {
      const job = getJobs().get(getJobId(kind, routeId));
      if (job) updateJob(job, INITIAL_HISTORY);
      scheduleLanes();
    },
  };
}
