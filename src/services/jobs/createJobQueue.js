import { union } from 'es-toolkit';

import { createJobWorker } from './createJobWorker.js';
import { isForegroundAtom, isOnlineAtom } from '../../state/atoms.js';
import { jobsAtom } from '../../state/jobAtoms.js';
import { routesAtom, routesByIdAtom } from '../../state/selectors.js';
import { readJobs } from '../../storage/jobStorage.js';
import { createStepRunner } from '../createStepRunner.js';

/**
 * Runs network jobs for routes, one at a time per kind. Jobs are derived from the stored routes,
 * so no kill can fall between a change and its job; only attempt history is stored.
 *
 * Each of `jobKinds` is:
 * - kind: its name.
 * - dependencyAtoms: the atoms, other than the route, that getInputKey reads.
 * - getInputKey(route): null if there is no work, else a string; a new string resets the history.
 * - runJob(route, saveResult): does the work, and is called again while getInputKey is unchanged.
 *   saveResult(update, tracksById) is routes.updateRoute for this route, batched with other results.
 * - getRetryDelayMs({ code, details }, attemptCount): the backoff, or null to wait for retryJob.
 * - isRevivable({ code, details }), optional: whether a job that waits for retryJob after this error
 *   starts again once another job of its kind succeeds.
 */
export function createJobQueue({ jobKinds, ...services }) {
  const { store, keyValueStore } = services;
  const workersByKind = new Map();
  let unsubscribers = [];
  let reconciledRoutes = new Map();

  const listWorkers = () => [...workersByKind.values()];
  const listRouteIds = () =>
    store
      .get(routesAtom)
      .map((route) => route.id)
      .reverse();

  /** A kind may memoize its keys; computing them for a whole library would block the screen. */
  function* cacheInputKeys() {
    for (const route of store.get(routesAtom)) {
      yield jobKinds.map((jobKind) => jobKind.getInputKey(route));
    }
  }

  function publishJobs() {
    const jobs = listWorkers().flatMap((worker) => worker.listJobs());
    store.set(jobsAtom, new Map(jobs.map((job) => [job.id, job])));
  }

  function scheduleJobs() {
    publishJobs();
    workersByKind.forEach((worker) => worker.scheduleJob());
  }

  function reconcileJobs(workers, routeIds) {
    if (workers.map((worker) => worker.reconcileJobs(routeIds)).includes(true)) scheduleJobs();
  }

  function handleRoutesChange() {
    const routesById = store.get(routesByIdAtom);
    const changedIds = [];
    routesById.forEach((route, id) => reconciledRoutes.get(id) !== route && changedIds.push(id));
    reconciledRoutes.forEach((_route, id) => !routesById.has(id) && changedIds.push(id));
    reconciledRoutes = routesById;
    reconcileJobs(listWorkers(), changedIds);
  }

  function handleConnectivityChange() {
    workersByKind.forEach((worker) => worker.resumeUnreachableJobs());
    scheduleJobs();
  }

  const subscribeToDependencies = ({ kind, dependencyAtoms }) =>
    dependencyAtoms.map((dependencyAtom) =>
      store.sub(dependencyAtom, () => reconcileJobs([workersByKind.get(kind)], listRouteIds()))
    );

  /** Resets the history of the routes' jobs of `kind`, and runs them as soon as possible. */
  function retryJobs(kind, routeIds) {
    workersByKind.get(kind)?.resetJobs(routeIds);
    scheduleJobs();
  }

  return {
    async start() {
      await createStepRunner(services)(cacheInputKeys());
      const storedJobs = await readJobs(keyValueStore);
      for (const jobKind of jobKinds) {
        workersByKind.set(jobKind.kind, createJobWorker(services, jobKind, publishJobs));
      }
      for (const job of storedJobs) workersByKind.get(job.kind)?.restoreJob(job);
      unsubscribers = [
        store.sub(routesByIdAtom, handleRoutesChange),
        store.sub(isOnlineAtom, handleConnectivityChange),
        // Timers do not advance while the app is suspended.
        store.sub(isForegroundAtom, scheduleJobs),
        ...jobKinds.flatMap(subscribeToDependencies),
      ];
      reconciledRoutes = store.get(routesByIdAtom);
      const routeIds = union(
        listRouteIds(),
        storedJobs.map((job) => job.routeId)
      );
      workersByKind.forEach((worker) => worker.reconcileJobs(routeIds));
      scheduleJobs();
    },

    stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      workersByKind.forEach((worker) => worker.stop());
    },

    retryJobs,
    retryJob: (kind, routeId) => retryJobs(kind, [routeId]),
  };
}
