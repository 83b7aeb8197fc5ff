import { range } from 'es-toolkit';

import { createBusLine, createRoadElements } from './planarRoads.js';
import { createRandom } from '../simulation/createRandom.js';

const JUNCTIONS_PER_SIDE = 5;
const JUNCTION_SPACING_M = 2500;
const NODES_PER_ROAD = 40;
const LINE_COUNT = 6;
const STOP_SPACING_M = 1500;

function createWindingPositions(from, to, random) {
  const [eastM, northM] = [to[0] - from[0], to[1] - from[1]];
  const waves = [1, 3, 8, 15].map((frequency) => [
    frequency,
    (0.07 * random.sampleNormal()) / frequency,
  ]);
  const positions = range(1, NODES_PER_ROAD).map((index) => {
    const along = (index + random.sampleRange([-0.35, 0.35])) / NODES_PER_ROAD;
    let across = 0;
    for (const [frequency, amplitude] of waves) {
      across += amplitude * Math.sin(Math.PI * frequency * along);
    }
    return [from[0] + eastM * along - northM * across, from[1] + northM * along + eastM * across];
  });
  return [from, ...positions, to];
}

/** Returns { positions, spur, roads }: a country road with a dead end, a lay-by and farm tracks. */
function createCountryRoad(from, to, random) {
  const positions = createWindingPositions(from, to, random);
  function getSidePosition(index, distanceM) {
    const [before, current, after] = positions.slice(index - 1, index + 2);
    const angle = Math.atan2(after[1] - before[1], after[0] - before[0]);
    return [current[0] - distanceM * Math.sin(angle), current[1] + distanceM * Math.cos(angle)];
  }
  const spur = [positions[20], getSidePosition(20, 120), getSidePosition(20, 350)];
  const layBy = [positions[8], getSidePosition(9, 18), getSidePosition(10, 18), positions[11]];
  const track = [
    positions[26],
    ...range(27, 34).map((index) => getSidePosition(index, -15)),
    positions[34],
  ];
  const roads = [
    { positions, tags: { highway: random.sampleBoolean(0.5) ? 'tertiary' : 'unclassified' } },
    { positions: spur, tags: { highway: 'unclassified' } },
    { positions: layBy, tags: { highway: 'service' } },
    { positions: track, tags: { highway: 'track' } },
  ];
  return { positions, spur, roads };
}

/** Returns { elements, lines } of generated countryside. A line serves some of its dead ends. */
export function createRuralArea(seed) {
  const random = createRandom(seed);
  const junctions = range(JUNCTIONS_PER_SIDE ** 2).map((index) =>
    [index % JUNCTIONS_PER_SIDE, Math.floor(index / JUNCTIONS_PER_SIDE)].map(
      (cell) => (cell + random.sampleRange([-0.25, 0.25])) * JUNCTION_SPACING_M
    )
  );
  const linksByJunction = junctions.map((junction, index) =>
    [(index + 1) % JUNCTIONS_PER_SIDE === 0 ? Infinity : index + 1, index + JUNCTIONS_PER_SIDE]
      .filter((toIndex) => toIndex < junctions.length)
      .map((toIndex) => ({ toIndex, ...createCountryRoad(junction, junctions[toIndex], random) }))
  );
  const lines = range(LINE_COUNT).map(() => {
    const path = [junctions[0]];
    for (let links = linksByJunction[0]; links.length > 0;) {
      const { toIndex, positions, spur } = random.sampleItem(links);
      const detour = random.sampleBoolean(0.2) ? [...spur, spur[1], spur[0]] : [spur[0]];
      path.push(
        ...positions.slice(1).flatMap((position) => (position === spur[0] ? detour : [position]))
      );
      links = linksByJunction[toIndex];
    }
    return createBusLine(path, STOP_SPACING_M);
  });
  return {
    elements: createRoadElements(linksByJunction.flat().flatMap((link) => link.roads)),
    lines,
  };
}
