import { saveEdit, submitForm } from './routeActions.js';
import { compareVersions } from '../../../core/sync/compareVersions.js';
import { listFieldConflicts, resolveFieldConflict } from '../../../core/sync/fieldConflicts.js';
import { findTokens, getUserValues } from '../createJournal.js';

function sampleVersions({ random }, device) {
  const routes = device.listValidRoutes();
  const copy = random.sampleItem(routes.filter((route) => route.conflictOfRouteId !== null));
  return { copy, original: routes.find(({ id }) => id === copy?.conflictOfRouteId) };
}

const listValuesAt = (route, path) =>
  [...getUserValues(route)].filter(([otherPath]) => `${otherPath}/`.startsWith(`${path}/`));

/** Combine may remove only the values that the user saw and did not choose. */
function openCompareVersions(simulation, device) {
  const versions = sampleVersions(simulation, device);
  if (!versions.original) return;
  const choices = {};
  const seenTokens = compareVersions(versions).flatMap(({ path }) => {
    choices[path] = simulation.random.sampleItem(['original', 'copy']);
    return findTokens(
      listValuesAt(choices[path] === 'copy' ? versions.original : versions.copy, path)
    );
  });
  const save = ({ sync }) => sync.combineConflictCopy(versions.copy.id, choices, versions);
  device.submitForm = () => saveEdit(simulation, device, save, { seenTokens });
}

export function combineVersions(simulation, device) {
  openCompareVersions(simulation, device);
  return submitForm(simulation, device);
}

export function keepCopy(simulation, device) {
  const { copy } = sampleVersions(simulation, device);
  const save = () => device.services.sync.keepConflictCopy(copy.id);
  return copy && simulation.journal.recordAction(device, save, { seenTokens: [] });
}

function pickFieldValue({ random, journal }, device) {
  const isOpen = ({ alternatives, local }) =>
    alternatives?.length > 0 && local.ownerId === device.getUserId();
  const record = random.sampleItem(device.listRecords().filter(isOpen));
  if (!record) return;
  const update = (latest) =>
    resolveFieldConflict(latest, listFieldConflicts(record)[0], random.sampleBoolean(0.5));
  return journal.recordAction(device, () =>
    device.services.records.updateRecord(record.type, record.id, update)
  );
}

export const CONFLICT_ACTIONS = [
  { performAction: openCompareVersions, weight: 12 },
  { performAction: combineVersions, weight: 20 },
  { performAction: keepCopy, weight: 12 },
  { performAction: pickFieldValue, weight: 15 },
];
