// Keeps the shared stops up to date as slots and SHARED_STOP records, the nodes, come and go. Linked
// nodes form a component. Components are independent, so only those that changed are grouped again.
import { partition } from 'es-toolkit';

import { measureAnchorDistanceM } from './anchors.js';
import { createCluster, MAX_JOIN_DISTANCE_M, measureJoinCost } from './clusters.js';
import { createSharedStops } from './createSharedStops.js';
import { createPointGrid } from '../../geo/createPointGrid.js';
import { computeDistanceM } from '../../geo/sphere.js';
import { memoizeWeakly } from '../../memoizeWeakly.js';
import { compareVisits } from '../lines/summarizeRun.js';

/** The largest radius that the index of shared stops can search. */
export const MAX_SEARCH_RADIUS_M = 500;

const isSlot = (node) => node.visits !== undefined;

const getSlotCluster = memoizeWeakly((slot) =>
  createCluster({ slot, visits: slot.visits, records: [] })
);

/** Nodes that share one of these keys are linked, however far apart they are. */
function listLinkKeys(node) {
  if (isSlot(node)) return node.visits.map(({ key }) => key);
  const { id, mergedIntoId, originVisitKey, forcedVisits } = node;
  return [...new Set([id, mergedIntoId ?? id, originVisitKey ?? id, ...Object.keys(forcedVisits)])];
}

/** The result is the same, to the last bit, for either order of the arguments. */
function areLinkedByPosition(first, second) {
  if (!isSlot(first)) return isSlot(second) && areLinkedByPosition(second, first);
  if (!isSlot(second)) {
    return (
      computeDistanceM(first, second) < MAX_JOIN_DISTANCE_M &&
      first.visits.some((visit) => measureAnchorDistanceM(second, visit) < Infinity)
    );
  }
  return compareVisits(first.visits[0], second.visits[0]) < 0
    ? measureJoinCost(getSlotCluster(first), getSlotCluster(second)) < 1
    : measureJoinCost(getSlotCluster(second), getSlotCluster(first)) < 1;
}

export function createStopGrouper() {
  const grid = createPointGrid(MAX_JOIN_DISTANCE_M);
  const nodesByLinkKey = new Map();
  const componentsByNode = new Map();
  const stopsById = new Map();
  const stopGrid = createPointGrid(MAX_SEARCH_RADIUS_M);
  // Maps a slot to its { stopId, visits }: one, unless a user has split it.
  const assignmentsBySlot = new WeakMap();
  // The nodes that are in no component.
  const pendingNodes = new Set();

  function invalidateComponent(node) {
    const component = componentsByNode.get(node);
    if (!component) return;
    for (const stop of component.stops) {
      if (stopsById.get(stop.id) === stop) stopsById.delete(stop.id);
      stopGrid.removePoint(stop);
    }
    for (const member of component.nodes) {
      componentsByNode.delete(member);
      pendingNodes.add(member);
    }
  }

  function addNode(node) {
    grid.addPoint(node);
    pendingNodes.add(node);
    for (const key of listLinkKeys(node)) {
      nodesByLinkKey.set(key, nodesByLinkKey.get(key)?.concat(node) ?? [node]);
    }
  }

  function removeNode(node) {
    invalidateComponent(node);
    grid.removePoint(node);
    pendingNodes.delete(node);
    for (const key of listLinkKeys(node)) {
      const nodes = nodesByLinkKey.get(key).filter((other) => other !== node);
      if (nodes.length > 0) nodesByLinkKey.set(key, nodes);
      else nodesByLinkKey.delete(key);
    }
  }

  function* findComponentNodes(firstNode) {
    const nodes = new Set([firstNode]);
    for (const node of nodes) {
      invalidateComponent(node);
      for (const key of listLinkKeys(node)) {
        for (const other of nodesByLinkKey.get(key)) nodes.add(other);
      }
      for (const other of grid.listNear(node)) {
        if (!nodes.has(other) && areLinkedByPosition(node, other)) nodes.add(other);
      }
      yield;
    }
    return [...nodes];
  }

  function storeComponent(nodes, stops) {
    const component = { nodes, stops };
    for (const node of nodes) {
      componentsByNode.set(node, component);
      pendingNodes.delete(node);
      assignmentsBySlot.set(node, []);
    }
    for (const stop of stops) {
      stopsById.set(stop.id, stop);
      stopGrid.addPoint(stop);
      for (const { slot, visits } of stop.parts) {
        assignmentsBySlot.get(slot).push({ stopId: stop.id, visits });
      }
    }
  }

  /** Returns the id of the stop that has all visits of `slot`, or null. */
  function getWholeStopId(slot) {
    const assignments = assignmentsBySlot.get(slot);
    return assignments?.length === 1 ? assignments[0].stopId : null;
  }

  /** Groups what has changed, and returns the keys of the lines whose stop ids may have. */
  function* regroupNodes() {
    const lineKeys = new Set();
    for (const firstNode of pendingNodes) {
      const nodes = yield* findComponentNodes(firstNode);
      const [slots, records] = partition(nodes, isSlot);
      const stops = yield* createSharedStops(slots, records);
      const previousStopIds = slots.map(getWholeStopId);
      storeComponent(nodes, stops);
      slots.forEach((slot, index) => {
        const stopId = getWholeStopId(slot);
        if (stopId === null || stopId !== previousStopIds[index]) lineKeys.add(slot.lineKey);
      });
    }
    return lineKeys;
  }

  return { addNode, removeNode, regroupNodes, stopsById, stopGrid, assignmentsBySlot };
}
