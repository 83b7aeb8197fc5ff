// Each edit returns record edits, { type, id, update }. None of them changes a route.
import { minBy, omit, partition, pick } from 'es-toolkit';
import * as v from 'valibot';

import { estimatePosition } from './estimatePosition.js';
import { createAnchor, measureAnchorDistanceM } from './grouping/anchors.js';
import { deriveSharedStopId } from './grouping/createSharedStops.js';
import { MAX_SEARCH_RADIUS_M } from './grouping/createStopGrouper.js';
import { findStopsNear } from './queries.js';
import { setCombinedFields } from './recordGroups.js';
import { computeDistanceM } from '../geo/sphere.js';
import { MAX_STOP_CODE_LENGTH } from '../records/networkRecords.js';
import { createTypedTextSchema, parseStopChanges, stopChangesSchema } from '../route/stopFields.js';
import { latSchema, lonSchema } from '../schemas.js';

export const MAX_MERGE_DISTANCE_M = MAX_SEARCH_RADIUS_M;
const NEIGHBOR_RADIUS_M = 300;

export const sharedStopChangesSchema = v.partial(
  v.strictObject({
    ...pick(stopChangesSchema.entries, ['manualName', 'notes']),
    manualPosition: v.nullable(v.object({ lat: latSchema, lon: lonSchema })),
    code: createTypedTextSchema(MAX_STOP_CODE_LENGTH),
  })
);

const createEdit = (id, update) => ({ type: 'SHARED_STOP', id, update });
const forceVisits = (visits) => Object.fromEntries(visits.map(({ key }) => [key, true]));

const listNeighborVisits = (network, stop) =>
  findStopsNear(network, stop, NEIGHBOR_RADIUS_M).flatMap(({ id, visits }) =>
    id === stop.id ? [] : visits
  );

/** Gives `stop` a record, so that it keeps its id, or moves an anchor that its stop has left. */
export function pinStop(network, stop, now) {
  const isAnchored = (record) =>
    stop.visits.some((visit) => measureAnchorDistanceM(record, visit) < Infinity);
  if (stop.records.some(isAnchored)) return [];
  const anchor = createAnchor(stop, listNeighborVisits(network, stop));
  const origin = stop.records.length === 0 && {
    createdAt: now,
    originVisitKey: stop.visits[0].key,
  };
  // An anchor cannot tell its stop from another that has a visit at the same position.
  const claims = anchor.clearanceM === 0 && { forcedVisits: forceVisits(stop.visits) };
  return [createEdit(stop.id, (record) => ({ ...record, ...anchor, ...origin, ...claims }))];
}

/** `changes` holds any of manualName, manualPosition, code and notes. `stop` must be pinned. */
export const updateSharedStop = (stop, changes) =>
  setCombinedFields(stop.records, parseStopChanges(changes, sharedStopChangesSchema));

/** Returns the user's text for why two stops cannot be merged, or null. */
export function findMergeError(keptStop, mergedStop) {
  if (keptStop.id === mergedStop.id) return 'These are already one stop.';
  const isDistant = computeDistanceM(keptStop, mergedStop) > MAX_MERGE_DISTANCE_M;
  return isDistant ? 'These stops are too far apart to be one stop.' : null;
}

/** Both stops must be pinned. `keptStop` gives the id, and each field that both have. */
export const mergeStops = (keptStop, mergedStop) => [
  createEdit(keptStop.id, (record) => ({ ...record, mergedIntoId: null })),
  ...mergedStop.records.map(({ id }) =>
    createEdit(id, (record) => ({ ...record, mergedIntoId: keptStop.id }))
  ),
];

/** Returns the user's text for why the visits `visitKeys` cannot leave `stop`, or null. */
export function findSplitError(stop, visitKeys) {
  const movedCount = stop.visits.filter(({ key }) => visitKeys.includes(key)).length;
  if (stop.visits.length < 2) return 'This stop was recorded only once, so it cannot be split.';
  if (movedCount === 0) return 'Choose the runs that were at another stop.';
  return movedCount === stop.visits.length ? 'Leave at least one run at this stop.' : null;
}

/**
 * Moves the visits `visitKeys` of the pinned `stop` to a stop of their own. If they came from a
 * merged stop, that stop returns with its id and fields. `isIdTaken(id)` tells the stored records.
 */
export function splitStop(network, stop, visitKeys, { now, isIdTaken }) {
  const [movedVisits, keptVisits] = partition(stop.visits, ({ key }) => visitKeys.includes(key));
  const neighborVisits = listNeighborVisits(network, stop);
  const createPartAnchor = (visits, otherVisits) =>
    createAnchor({ ...stop, ...estimatePosition(visits), visits }, [
      ...neighborVisits,
      ...otherVisits,
    ]);
  const isMoved = (record) =>
    record.id !== stop.id &&
    movedVisits.includes(minBy(stop.visits, (visit) => computeDistanceM(record, visit)));
  const [movedRecords, keptRecords] = partition(stop.records, isMoved);
  const newId = movedRecords[0]?.id ?? deriveSharedStopId(movedVisits[0], isIdTaken);
  const origin = movedRecords.length === 0 && {
    createdAt: now,
    originVisitKey: movedVisits[0].key,
  };

  const allKeys = stop.visits.map(({ key }) => key);
  const listPartEdits = ([id, ...otherIds], visits, fields) => [
    createEdit(id, (record) => ({
      ...record,
      ...fields,
      mergedIntoId: null,
      forcedVisits: { ...omit(record.forcedVisits, allKeys), ...forceVisits(visits) },
    })),
    ...otherIds.map((otherId) =>
      createEdit(otherId, (record) => ({
        ...record,
        mergedIntoId: id,
        forcedVisits: omit(record.forcedVisits, allKeys),
      }))
    ),
  ];
  const listIds = (records) => records.map(({ id }) => id);
  return [
    ...listPartEdits(listIds(keptRecords), keptVisits, createPartAnchor(keptVisits, movedVisits)),
    ...listPartEdits([newId, ...listIds(movedRecords.slice(1))], movedVisits, {
      ...createPartAnchor(movedVisits, keptVisits),
      ...origin,
    }),
  ];
}
