import { countBy, range, uniqBy } from 'es-toolkit';

import { STREETS } from './townPlan.js';

export const NODE_SPACING = 0.25;
const BEND_NODE_COUNT = 10;

/** Parses "2,10 2,4" as [[2, 10], [2, 4]]. */
export const parsePositions = (text) => text.split(' ').map((pair) => pair.split(',').map(Number));

const computeLength = (from, to) => Math.hypot(to[0] - from[0], to[1] - from[1]);

const moveTowards = (from, to, distance) =>
  from.map((value, axis) => value + ((to[axis] - value) / computeLength(from, to)) * distance);

/** Returns positions NODE_SPACING apart, including `from` and excluding `to`. */
const sampleStraight = (from, to) =>
  range(Math.ceil(computeLength(from, to) / NODE_SPACING)).map((index) =>
    moveTowards(from, to, index * NODE_SPACING)
  );

/** Returns positions on a quadratic Bézier curve, including `from` and excluding `to`. */
const sampleBend = (from, corner, to) =>
  range(BEND_NODE_COUNT).map((index) => {
    const fraction = index / BEND_NODE_COUNT;
    return corner.map(
      (value, axis) =>
        value + (from[axis] - value) * (1 - fraction) ** 2 + (to[axis] - value) * fraction ** 2
    );
  });

/** Returns the positions along `corners`, with each inner corner rounded by `bendRadius`. */
export function sampleCorners(corners, bendRadius) {
  const positions = [];
  let start = corners[0];
  for (let index = 1; index < corners.length - 1; index++) {
    const corner = corners[index];
    const bendStart = moveTowards(corner, corners[index - 1], bendRadius);
    const bendEnd = moveTowards(corner, corners[index + 1], bendRadius);
    positions.push(...sampleStraight(start, bendStart), ...sampleBend(bendStart, corner, bendEnd));
    start = bendEnd;
  }
  return uniqBy([...positions, ...sampleStraight(start, corners.at(-1)), corners.at(-1)], String);
}

/** Returns { tags, positions } for each street. Streets meet where they share a position. */
export const createStreets = () =>
  Object.entries(STREETS).flatMap(([highway, streets]) =>
    streets.map(([name, corners, extraTags]) => ({
      tags: { highway, name, ...extraTags },
      positions: sampleCorners(parsePositions(corners), 1),
    }))
  );

/** Returns isJunction(position) for `streets`. */
export function createJunctionTest(streets) {
  const streetCounts = countBy(
    streets.flatMap(({ positions }) => positions),
    String
  );
  return (position) => streetCounts[position] > 1;
}
