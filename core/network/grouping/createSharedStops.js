import { partition } from 'es-toolkit';

import { mergeClusters } from './mergeClusters.js';
import { seedClusters } from './seedClusters.js';
import { roundCoordinate } from '../../geo/roundCoordinate.js';
import { SHARED_STOP_FIELDS } from '../../records/networkRecords.js';
import { estimatePosition } from '../estimatePosition.js';
import { findMostFrequent } from '../findMostFrequent.js';
import { getNameKey } from '../lineKey.js';
import { compareVisits } from '../lines/summarizeRun.js';
import { combineRecords, compareRecords, deriveFreeId, isCorrection } from '../recordGroups.js';

export const deriveSharedStopId = (visit, isTaken) => deriveFreeId('S', visit.key, isTaken);

function selectNames(visits, manualName) {
  const listValues = (field) => visits.map(({ stop }) => stop[field]);
  const typedName = findMostFrequent(listValues('manualName'), getNameKey);
  const streetName = findMostFrequent(listValues('geocodedName'));
  const [nameSource, name] = Object.entries({
    RECORD: manualName,
    MANUAL: typedName,
    GEOCODED: streetName,
    FALLBACK: 'Unnamed stop',
  }).find((entry) => entry[1] !== null);
  const mappedStopName = findMostFrequent(listValues('mappedStopName'));
  return { name, nameSource, manualName, automaticName: typedName ?? streetName, mappedStopName };
}

function createSharedStop(id, { visits, records, parts, headingDeg, isTerminus }) {
  const { manualName, manualPosition, code, notes } = combineRecords(SHARED_STOP_FIELDS, records);
  const [{ slot }] = parts;
  const wholeSlot = parts.length === 1 && slot.visits.length === visits.length ? slot : null;
  const position = manualPosition
    ? { ...manualPosition, spreadM: 0, positionCount: 0 }
    : (wholeSlot ?? estimatePosition(visits));
  const roundMean = (degrees) => (position.positionCount > 1 ? roundCoordinate(degrees) : degrees);
  return {
    ...selectNames(visits, manualName),
    id,
    manualPosition,
    code,
    notes,
    lat: roundMean(position.lat),
    lon: roundMean(position.lon),
    spreadM: Math.round(position.spreadM),
    positionCount: position.positionCount,
    headingDeg,
    isTerminus,
    visits,
    records,
    parts,
  };
}

/**
 * Returns the clusters that the evidence alone gives, or null if they contradict `records`. This
 * is tried first, so that giving stops their records does not regroup them.
 */
function* groupByEvidence(slots, records, { recordsByVisit, areDifferentStops }) {
  if (records.length === 0 || records.some(isCorrection)) return null;
  const clusters = yield* mergeClusters(seedClusters(slots, []).clusters, () => false);
  for (const cluster of clusters) {
    cluster.records = cluster.visits.flatMap((visit) => recordsByVisit.get(visit) ?? []);
    const [first, ...others] = cluster.records.map((record) => ({ records: [record] }));
    if (others.some((other) => areDifferentStops(first, other))) return null;
  }
  return clusters;
}

/** A merge applies after each of its stops has gathered its slots, which their mean could miss. */
function* groupByRecords({ clusters, areDifferentStops, joinMergedStops }) {
  const unmergedClusters = yield* mergeClusters(clusters, areDifferentStops);
  const mergedClusters = joinMergedStops(unmergedClusters);
  if (mergedClusters.length === unmergedClusters.length) return mergedClusters;
  return yield* mergeClusters(mergedClusters, areDifferentStops);
}

/** Returns the shared stops of `slots` and `records`, which have no link to any other of either. */
export function* createSharedStops(slots, records) {
  slots.sort((first, second) => compareVisits(first.visits[0], second.visits[0]));
  records.sort(compareRecords);
  const seeding = seedClusters(slots, records);
  const { rootRecords } = seeding;
  const clusters =
    (yield* groupByEvidence(slots, records, seeding)) ?? (yield* groupByRecords(seeding));

  const isAttached = (cluster, record) =>
    cluster.records.some((other) => rootRecords.get(other) === rootRecords.get(record));
  // A record whose stop has moved beyond its anchor follows the visit that it was created for.
  const unattachedRecords = records.filter((record) =>
    clusters.every((cluster) => !isAttached(cluster, record))
  );
  const listMovedRecords = ({ visits }) =>
    unattachedRecords.filter((record) => visits.some(({ key }) => key === record.originVisitKey));
  const isTaken = (id) => records.some((record) => record.id === id);

  const stops = [];
  for (const cluster of clusters) {
    const ownRecords = records.filter((record) => isAttached(cluster, record));
    cluster.visits.sort(compareVisits);
    cluster.records = partition(
      ownRecords.length > 0 ? ownRecords : listMovedRecords(cluster),
      (record) => rootRecords.get(record) === record
    ).flat();
    const id = cluster.records[0]?.id ?? deriveSharedStopId(cluster.visits[0], isTaken);
    stops.push(createSharedStop(id, cluster));
    yield;
  }
  return stops;
}
