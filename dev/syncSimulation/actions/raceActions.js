// Sequences on two devices that single random steps would seldom produce.
import { combineVersions, keepCopy } from './conflictActions.js';
import { editStop, openStopEditor, saveEdit, undoEdit } from './routeActions.js';

/** Returns another device that shows `routeId` and has no open form. */
const findPeer = ({ devices }, device, routeId) =>
  devices.find(
    (peer) =>
      peer !== device && !peer.submitForm && peer.listRoutes().some(({ id }) => id === routeId)
  );

async function syncDevices({ network }, devices) {
  for (const device of devices) await network.runEventsUntil(device.sync());
}

async function editUnderOpenForm(simulation, device, route) {
  const peer = findPeer(simulation, device, route.id);
  if (!peer) return;
  const target = { stopIndex: 0, field: 'notes' };
  openStopEditor(simulation, device, route, target);
  await editStop(simulation, peer, peer.getRoute(route.id), target);
  await syncDevices(simulation, [peer, device]);
}

async function crossPassingTimes(simulation, device, { id, stops: [first, second] }) {
  const peer = findPeer(simulation, device, id);
  if (!peer || !second) return;
  const retimeStop = (editingDevice, stop, { passingTime }) =>
    saveEdit(simulation, editingDevice, ({ editor }) =>
      editor.updateStop(id, stop.id, { passingTime })
    );
  await retimeStop(device, first, second);
  await retimeStop(peer, second, first);
}

async function keepWhileCombining(simulation, device) {
  const copy = device.listRoutes().find(({ conflictOfRouteId }) => conflictOfRouteId);
  const peer = copy && findPeer(simulation, device, copy.id);
  if (!peer) return;
  await combineVersions(simulation, device);
  await keepCopy(simulation, peer);
}

async function undoUnconfirmedUpload(simulation, device, route) {
  if (!device.isLinked()) return;
  await editStop(simulation, device, route);
  await simulation.network.loseUploadReplies(() => device.services.clock.advance());
  if (simulation.random.sampleBoolean(0.5)) await device.services.timetable.unlinkAccount();
  await undoEdit(simulation, device);
}

export const RACE_ACTIONS = [
  { performAction: editUnderOpenForm, weight: 2, needsRoute: true },
  { performAction: crossPassingTimes, weight: 1, needsRoute: true },
  { performAction: keepWhileCombining, weight: 8 },
  { performAction: undoUnconfirmedUpload, weight: 6, needsRoute: true },
];
