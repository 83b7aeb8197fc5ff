// Applies the users' decisions, the SHARED_STOP records, before slots are joined by their evidence.
import { minBy } from 'es-toolkit';

import { haveOverlappingAnchors, measureAnchorDistanceM } from './anchors.js';
import { createCluster, joinClusters } from './clusters.js';
import { computeDistanceM } from '../../geo/sphere.js';
import { estimatePosition } from '../estimatePosition.js';
import { compareVisits } from '../lines/summarizeRun.js';
import { compareRecords } from '../recordGroups.js';

/** Maps each record to the one that it was merged into. Two devices can merge in a cycle. */
function mapRootRecords(records) {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  function findRoot(record, chain = []) {
    if (chain.includes(record)) return chain.slice(chain.indexOf(record)).sort(compareRecords)[0];
    const parent = recordsById.get(record.mergedIntoId);
    return parent ? findRoot(parent, [...chain, record]) : record;
  }
  return new Map(records.map((record) => [record, findRoot(record)]));
}

/** Maps a visit to the records that claim it: by a user's choice, or as nearest to their anchor. */
function claimVisits(visits, records) {
  const recordsByVisit = new Map();
  for (const visit of visits) {
    const record = records.findLast(({ forcedVisits }) => forcedVisits[visit.key]);
    if (record) recordsByVisit.set(visit, [record]);
  }
  const freeVisits = visits.filter((visit) => !recordsByVisit.has(visit));
  const forcingRecords = new Set([...recordsByVisit.values()].flat());
  for (const record of records.filter((candidate) => !forcingRecords.has(candidate))) {
    const otherRecords = records.filter((other) => !haveOverlappingAnchors(record, other));
    const isClaimable = (visit) => {
      const distanceM = measureAnchorDistanceM(record, visit);
      return (
        distanceM < Infinity &&
        otherRecords.every((other) => measureAnchorDistanceM(other, visit) >= distanceM)
      );
    };
    const visit = minBy(freeVisits.filter(isClaimable), (other) => computeDistanceM(record, other));
    if (visit) recordsByVisit.set(visit, [...(recordsByVisit.get(visit) ?? []), record]);
  }
  return recordsByVisit;
}

/** Divides `slot` among the different stops that claim its visits; the rest go to the nearest. */
function splitSlot(slot, recordsByVisit, areDifferentStops) {
  const parts = [];
  for (const visit of slot.visits.filter((candidate) => recordsByVisit.has(candidate))) {
    const newPart = { slot, visits: [visit], records: [...recordsByVisit.get(visit)] };
    const part = parts.find((other) => !areDifferentStops(other, newPart));
    part?.visits.push(visit);
    part?.records.push(...newPart.records.filter((record) => !part.records.includes(record)));
    if (!part) parts.push(newPart);
  }
  if (parts.length <= 1) return [{ slot, visits: slot.visits, records: parts[0]?.records ?? [] }];

  const positions = new Map(parts.map((part) => [part, estimatePosition(part.visits)]));
  for (const visit of slot.visits.filter((candidate) => !recordsByVisit.has(candidate))) {
    minBy(parts, (part) => computeDistanceM(positions.get(part), visit)).visits.push(visit);
  }
  for (const part of parts) part.visits.sort(compareVisits);
  return parts;
}

/**
 * Returns the initial `clusters`, in which the slots that one record claims are joined.
 * areDifferentStops tells two clusters that must stay apart, and joinMergedStops joins those whose
 * records a user has merged.
 */
export function seedClusters(slots, records) {
  const rootRecords = mapRootRecords(records);
  const haveOneRoot = (first, second) => rootRecords.get(first) === rootRecords.get(second);
  const hasRecordPair = (first, second, isMatch) =>
    first.records.some((record) => second.records.some((other) => isMatch(record, other)));
  const areDifferentStops = (first, second) =>
    first.records.length > 0 &&
    second.records.length > 0 &&
    !hasRecordPair(first, second, haveOneRoot) &&
    !hasRecordPair(first, second, haveOverlappingAnchors);

  const visits = records.length > 0 ? slots.flatMap((slot) => slot.visits) : [];
  const recordsByVisit = claimVisits(visits, records);
  function joinMatches(clusters, isMatch) {
    let joinedClusters = [];
    for (const cluster of clusters) {
      if (cluster.records.length > 0) {
        const matches = joinedClusters.filter((other) => hasRecordPair(other, cluster, isMatch));
        joinedClusters = joinedClusters.filter((other) => !matches.includes(other));
        matches.reduce(joinClusters, cluster);
      }
      joinedClusters.push(cluster);
    }
    return joinedClusters;
  }

  const parts = slots.flatMap((slot) => splitSlot(slot, recordsByVisit, areDifferentStops));
  return {
    clusters: joinMatches(parts.map(createCluster), Object.is),
    joinMergedStops: (clusters) => joinMatches(clusters, haveOneRoot),
    areDifferentStops,
    rootRecords,
    recordsByVisit,
  };
}
