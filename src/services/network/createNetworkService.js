import { Mutex } from 'async-mutex';
import { isEqual, pick } from 'es-toolkit';

import { createNetworkEditor } from './createNetworkEditor.js';
import { createNetworkPinner } from './createNetworkPinner.js';
import { createStepRunner } from '../createStepRunner.js';
import { createVisitLoader } from './createVisitLoader.js';
import { createNetworkBuilder } from '../../../core/network/createNetworkBuilder.js';
import { indexSharedStopHashes } from '../../../core/timetable/sharedStopFields.js';
import { viewerAtom } from '../../state/accessAtoms.js';
import { networkAtom, networkErrorAtom, networkInputAtom } from '../../state/networkAtoms.js';
import { sharedStopHashesAtom } from '../../state/uploadAtoms.js';

/** Keeps networkAtom up to date, and offers the network's times and edits. */
export function createNetworkService(services) {
  const { store } = services;
  const mutex = new Mutex();
  const runSteps = createStepRunner(services);
  let builder = createNetworkBuilder();
  let isUpdateQueued = false;
  let unsubscribers = [];

  async function buildNetwork() {
    isUpdateQueued = false;
    const viewer = store.get(viewerAtom);
    try {
      const network = await runSteps(builder.buildNetwork(store.get(networkInputAtom)));
      const hashes = await runSteps(
        indexSharedStopHashes(network, store.get(networkAtom), store.get(sharedStopHashesAtom))
      );
      if (!isEqual(viewer, store.get(viewerAtom))) return await buildNetwork();
      store.set(networkAtom, network);
      store.set(sharedStopHashesAtom, hashes);
      store.set(networkErrorAtom, null);
      return network;
    } catch (error) {
      // An interrupted build leaves the builder's indexes incomplete.
      builder = createNetworkBuilder();
      store.set(networkErrorAtom, error);
      throw error;
    }
  }

  /** Resolves to the network of the records as they are now. */
  const getNetwork = () => mutex.runExclusive(buildNetwork);

  function queueUpdate() {
    if (isUpdateQueued) return;
    isUpdateQueued = true;
    getNetwork().catch(console.error);
  }

  /** One account's lines must not stay on the screen while another's are being built. */
  function handleViewerChange() {
    store.set(networkAtom, null);
    store.set(sharedStopHashesAtom, new Map());
    queueUpdate();
  }

  const pinner = createNetworkPinner({ ...services, getNetwork, runSteps });
  return {
    ...createVisitLoader({ ...services, getNetwork, runSteps }),
    ...createNetworkEditor({ ...services, getNetwork }, pinner),
    ...pick(pinner, ['pinSelection', 'pinIds', 'keepLineColors']),
    getNetwork,

    start() {
      unsubscribers = [
        store.sub(viewerAtom, handleViewerChange),
        store.sub(networkInputAtom, queueUpdate),
      ];
      queueUpdate();
    },

    stop: () => unsubscribers.forEach((unsubscribe) => unsubscribe()),
  };
}
