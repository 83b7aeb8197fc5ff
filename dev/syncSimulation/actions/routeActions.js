import { pull } from 'es-toolkit';

import { suggestStops } from '../../../core/recording/suggestStops.js';
import { getPassingTimeRange } from '../../../core/route/stopEdits.js';
import { createPlanarRoute } from '../../testing/createPlanarRoute.js';
import { findTokens } from '../createJournal.js';

/** Runs `save(services)`, which resolves to an edit or null, and offers that edit for Undo. */
export async function saveEdit({ journal }, device, save, options) {
  const { result: edit, writes } = await journal.recordAction(
    device,
    () => save(device.services),
    options
  );
  if (edit) device.undoableEdits.push({ edit, writes });
}

/** Every route has the same three stops and one untapped dwell, so that routes share their stops. */
export async function addRoute({ random, journal, createId }, device) {
  const positionSource = random.sampleItem(['FIX', 'ESTIMATED']);
  const entry = createPlanarRoute({
    corners: [
      [0, 0],
      [600, 0, { waitS: 30 }],
      [1200, 0],
    ],
    stops: [
      [150, 0, 15],
      [400, 0, 40, { positionSource }],
      [1000, 0, 130],
    ],
    dwells: [[600, 0, 60, 90]],
    spacingM: 200,
    createId,
  });
  journal.consents.add(`${device.getUserId()}/${entry.route.rawTrackId}`);
  await device.services.routes.addRoutes([entry]);
}

/** `target`, { stopIndex, field }, is random by default. */
export function openStopEditor(simulation, device, route, target = {}) {
  const { random, journal } = simulation;
  const {
    stopIndex = random.sampleIndex(route.stops.length),
    field = random.sampleItem(['notes', 'notes', 'manualName']),
  } = target;
  const stop = route.stops[stopIndex];
  if (!stop) return;
  const changes = { [field]: journal.createToken() };
  const save = ({ editor }) => editor.updateStop(route.id, stop.id, changes, route);
  device.submitForm = () =>
    saveEdit(simulation, device, save, { seenTokens: findTokens(stop[field]) });
}

export function submitForm(_, device) {
  const submit = device.submitForm;
  device.submitForm = null;
  return submit?.();
}

export function editStop(simulation, device, route, target) {
  openStopEditor(simulation, device, route, target);
  return submitForm(simulation, device);
}

function editRandomStop(simulation, device, route, edit) {
  const stop = simulation.random.sampleItem(route.stops);
  return stop && saveEdit(simulation, device, ({ editor }) => edit(editor, stop));
}

const moveStop = (simulation, device, route) =>
  editRandomStop(simulation, device, route, (editor, { id, lat, lon }) =>
    editor.updateStop(route.id, id, {
      lat,
      lon: lon + simulation.random.sampleRange([-2e-4, 2e-4]),
    })
  );

const retimeStop = (simulation, device, route) =>
  editRandomStop(simulation, device, route, (editor, { id }) => {
    const { minTime, maxTime } = getPassingTimeRange(route, id, route.finishedAt);
    const range = [Math.max(minTime, route.startedAt), Math.min(maxTime, route.finishedAt)];
    return editor.updateStop(route.id, id, {
      passingTime: Math.round(simulation.random.sampleRange(range)),
    });
  });

const deleteStop = (simulation, device, route) =>
  editRandomStop(simulation, device, route, (editor, { id }) => editor.deleteStop(route.id, id));

const answerSuggestion = (simulation, device, route) =>
  saveEdit(simulation, device, async ({ database, editor }) => {
    const suggestions = suggestStops(route, (await database.requireTracks(route)).rawTrack);
    if (suggestions.length === 0) return editor.restoreSuggestions(route.id);
    const answer = simulation.random.sampleBoolean(0.7)
      ? editor.acceptSuggestions
      : editor.dismissSuggestions;
    return answer(route.id, suggestions);
  });

function toggleTrim(simulation, device, route) {
  const [boundary, time] = simulation.random.sampleItem([
    ['START', route.trimStartTime],
    ['END', route.trimEndTime],
  ]);
  return saveEdit(simulation, device, ({ editor }) =>
    editor.setTrim(route.id, boundary, time === null)
  );
}

function editDetails(simulation, device, route) {
  const changes = simulation.random.sampleItem([
    { name: simulation.journal.createToken() },
    { name: simulation.journal.createToken() },
    { serviceType: 'REGULAR', direction: 'LOOP', session: null },
    { serviceType: 'SCHOOL', direction: null, session: 'AM' },
  ]);
  return saveEdit(simulation, device, ({ editor }) => editor.updateRouteFields(route.id, changes));
}

/** An undo may remove only what its edit wrote. */
export async function undoEdit({ random, journal }, device) {
  const entry = random.sampleItem(device.undoableEdits.slice(-2));
  if (!entry) return;
  pull(device.undoableEdits, [entry]);
  const { writes } = await journal.recordAction(
    device,
    () => device.services.editor.undoEdit(entry.edit),
    {
      isUndo: true,
      seenTokens: [],
    }
  );
  journal.discardTokens(findTokens(entry.writes));
  for (const write of entry.writes) {
    write.undoRevisionIds = writes.map(({ revisionId }) => revisionId);
  }
}

const deleteRoute = ({ journal }, device, route) =>
  journal.recordAction(device, () => device.deleteRoute(route.id));

export const ROUTE_ACTIONS = [
  { performAction: addRoute, weight: 6 },
  { performAction: editStop, weight: 35, needsRoute: true },
  { performAction: openStopEditor, weight: 8, needsRoute: true },
  { performAction: submitForm, weight: 40, isBackground: true },
  { performAction: moveStop, weight: 8, needsRoute: true },
  { performAction: retimeStop, weight: 12, needsRoute: true },
  { performAction: deleteStop, weight: 8, needsRoute: true },
  { performAction: answerSuggestion, weight: 8, needsRoute: true },
  { performAction: toggleTrim, weight: 10, needsRoute: true },
  { performAction: editDetails, weight: 12, needsRoute: true },
  { performAction: undoEdit, weight: 35 },
  { performAction: deleteRoute, weight: 4, needsRoute: true },
];
