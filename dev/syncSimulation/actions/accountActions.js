import { killBetweenWrites } from './faultActions.js';
import { editStop } from './routeActions.js';
import { flushPromises } from '../../testing/createFakeClock.js';
import { listTokens } from '../createJournal.js';

/** Signs `device` in with cloud sync on. `isLinked` also links the user's timetable account. */
export function signInAs({ journal, uploadServer }, device, userId, { addsRoutes, isLinked }) {
  const isJoining = ({ local }) =>
    local.ownerId === null || journal.deletedUserIds.has(local.ownerId);
  for (const { rawTrackId } of addsRoutes ? device.listRecords().filter(isJoining) : []) {
    journal.consents.add(`${userId}/${rawTrackId}`);
  }
  const timetableAccountId = uploadServer.getTimetableAccount(userId).id;
  const choices = { addsRoutes, enablesSync: true, timetableAccountId };
  return isLinked ? device.linkAccount(userId, choices) : device.signIn(userId, choices);
}

function signIn(simulation, device) {
  const { random, userIds } = simulation;
  return signInAs(simulation, device, userIds[random.sampleBoolean(0.9) ? 0 : 1], {
    addsRoutes: random.sampleBoolean(0.7),
    isLinked: random.sampleBoolean(0.3),
  });
}

const signOut = ({ random, network }, device) =>
  network.runEventsUntil(device.signOut(random.sampleBoolean(0.6)));

async function killDuringSignOut(simulation, device) {
  killBetweenWrites(simulation, device);
  await simulation.network.runEventsUntil(device.signOut(true));
}

const removeKeptRecords = ({ network }, device) =>
  network.runEventsUntil(device.services.account.removeKeptRecords());

async function switchAccountDuringPush(simulation, device, route) {
  await editStop(simulation, device, route);
  device.isTokenDelayed = true;
  device.sync();
  await flushPromises();
  device.isTokenDelayed = false;
  const userId = simulation.userIds.find((id) => id !== device.getUserId());
  await signInAs(simulation, device, userId, { addsRoutes: false });
}

async function deleteAccount(simulation) {
  const { server, journal, userIds } = simulation;
  const [userId] = userIds;
  journal.discardTokens(simulation.listServerRecords(userId).flatMap(listTokens));
  journal.deletedUserIds.add(userId);
  userIds[0] = simulation.createAccount();
  await server.getStore(userId).deleteAccount();
}

const unlinkAccount = (_, device) => device.services.timetable.unlinkAccount();

function moveTimetableAccount({ random, uploadServer, userIds }) {
  const id = `${userIds[0]}-${random.sampleItem(['north', 'south'])}`;
  uploadServer.timetableAccounts.set(userIds[0], { id, label: id });
}

export const ACCOUNT_ACTIONS = [
  { performAction: signIn, weight: 16 },
  { performAction: signOut, weight: 3 },
  { performAction: killDuringSignOut, weight: 1 },
  { performAction: removeKeptRecords, weight: 3 },
  { performAction: switchAccountDuringPush, weight: 1, needsRoute: true },
  { performAction: deleteAccount, weight: 1, isBackground: true },
  { performAction: unlinkAccount, weight: 6 },
  { performAction: moveTimetableAccount, weight: 2, isBackground: true },
];
