// The steps of a schedule. `performAction` takes (simulation, device, route), where `route` is one
// that the device shows if `needsRoute` is set. An open form excludes all actions but
// `isBackground` ones.
import { ACCOUNT_ACTIONS } from './accountActions.js';
import { CONFLICT_ACTIONS } from './conflictActions.js';
import { FAULT_ACTIONS } from './faultActions.js';
import { NETWORK_ACTIONS } from './networkActions.js';
import { RACE_ACTIONS } from './raceActions.js';
import { ROUTE_ACTIONS } from './routeActions.js';

/** Holds each action as many times as its weight, for uniform sampling. */
export const WEIGHTED_ACTIONS = [
  ...ROUTE_ACTIONS,
  ...CONFLICT_ACTIONS,
  ...NETWORK_ACTIONS,
  ...RACE_ACTIONS,
  ...ACCOUNT_ACTIONS,
  ...FAULT_ACTIONS,
].flatMap((action) => Array(action.weight).fill(action));
