import { noop, pull } from 'es-toolkit';

import { AppError } from '../../core/AppError.js';
import { flushPromises } from '../testing/createFakeClock.js';

const LOSS_PROBABILITY = 0.12;
const DUPLICATE_PROBABILITY = 0.1;
const SERVER_PAUSE_PROBABILITY = 0.15;
const MAX_REQUEST_COUNT = 500;

/**
 * Turns each request, response and pause between two store calls into a pending event, so that the
 * schedule chooses their order. While `isFaulty`, messages are also lost and duplicated.
 */
export function createFaultyNetwork(random, log) {
  const events = [];
  const duplicates = [];
  let isLosingUploadReplies = false;

  const sampleFault = (probability) => network.isFaulty && random.sampleBoolean(probability);
  const waitForEvent = () => network.isFaulty && new Promise((resolve) => events.push(resolve));

  async function transmitMessage(description, errorCodes = ['NETWORK_UNAVAILABLE', 'TIMEOUT']) {
    await waitForEvent();
    const isLost = sampleFault(LOSS_PROBABILITY);
    log(`${description} ${isLost ? 'is lost' : 'arrives'}`);
    if (isLost) {
      throw new AppError(random.sampleItem(errorCodes), description);
    }
  }

  /** Returns whether there was an item to run. */
  function runRandomItem(callbacks) {
    const callback = random.sampleItem(callbacks);
    pull(callbacks, [callback]);
    callback?.();
    return Boolean(callback);
  }

  const network = {
    isFaulty: false,
    isOverloaded: false,
    runEvent: () => runRandomItem(events),
    deliverDuplicate: () => runRandomItem(duplicates),
    deliverDuplicates: () => duplicates.splice(0).forEach((deliverRequest) => deliverRequest()),
    dropDuplicates: () => duplicates.splice(0),

    /** Awaits `action`, a promise that waits for the server, and runs events until it settles. */
    async runEventsUntil(action) {
      let isSettled = false;
      Promise.allSettled([action]).then(() => (isSettled = true));
      await flushPromises();
      while (!isSettled) {
        network.runEvent();
        await flushPromises();
      }
      return action;
    },

    /** During `action`, new messages arrive at once, except the scheduling service's replies. */
    async loseUploadReplies(action) {
      [network.isFaulty, isLosingUploadReplies] = [false, true];
      await action();
      [network.isFaulty, isLosingUploadReplies] = [true, false];
    },

    connectDevice(device) {
      device.intercept = async (deliverRequest, _request, name) => {
        // An endless loop of calls would otherwise never yield to the schedule.
        network.isOverloaded ||= device.requests.length > MAX_REQUEST_COUNT;
        if (network.isOverloaded) return new Promise(noop);
        // The token is read after the request is built, so the account may change in between.
        if (device.isTokenDelayed || sampleFault(LOSS_PROBABILITY)) await waitForEvent();
        const tokenUserId = device.services.auth.getUserId();
        if (sampleFault(DUPLICATE_PROBABILITY)) {
          duplicates.push(() => deliverRequest(tokenUserId).catch(noop));
        }
        await transmitMessage(`A ${name} request of ${device.name}`);
        return deliverRequest(tokenUserId).finally(() =>
          transmitMessage(`A ${name} response to ${device.name}`)
        );
      };
    },

    connectScheduler(uploadServer) {
      uploadServer.scheduler = {
        async putRoute(...parameters) {
          const deliverRequest = () => uploadServer.timetable.putRoute(...parameters);
          if (sampleFault(DUPLICATE_PROBABILITY)) duplicates.push(deliverRequest);
          await transmitMessage('A request to the scheduling service', ['SCHEDULER_UNAVAILABLE']);
          const remoteId = deliverRequest();
          if (isLosingUploadReplies) {
            throw new AppError('SCHEDULER_UNAVAILABLE', 'The reply is lost');
          }
          await transmitMessage('Its response', ['SCHEDULER_UNAVAILABLE']);
          return remoteId;
        },
      };
    },

    /** Returns a promise for the server to await between two store calls, or false. */
    pauseServer: () => sampleFault(SERVER_PAUSE_PROBABILITY) && waitForEvent(),

    /** Ends the faults and runs every pending event. */
    recover() {
      network.isFaulty = false;
      for (const callback of events.splice(0)) callback();
    },
  };
  return network;
}
