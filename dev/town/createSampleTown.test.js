import { windowed } from 'es-toolkit';

import { createSampleTown } from './createSampleTown.js';
import { createTownElements } from './createTownElements.js';
import { getCoordinates } from './geoJson.js';

const { lines, basemap } = createSampleTown();

test('the first line is about 4 km long, with a stop every 300 to 400 m', () => {
  const { lengthM, stops } = lines[0].properties;
  expect(Math.abs(lengthM - 4000)).toBeLessThan(200);
  expect([stops[0].offsetM, stops.at(-1).offsetM]).toEqual([0, lengthM]);
  for (const [from, to] of windowed(stops, 2)) {
    expect(Math.abs(to.offsetM - from.offsetM - 350)).toBeLessThanOrEqual(50);
  }
});

test('one line is a loop', () => {
  const { coordinates } = lines.find((line) => line.properties.isLoop).geometry;
  expect(coordinates.at(-1)).toEqual(coordinates[0]);
});

test('every line follows the mapped roads and obeys one-way streets', () => {
  const elements = createTownElements();
  const nodes = elements.filter(({ type }) => type === 'node');
  const coordinatesById = new Map(nodes.map((node) => [node.id, getCoordinates(node)]));
  const permittedEdges = new Set();
  for (const { refs, tags } of elements.filter(({ type }) => type === 'way')) {
    const coordinates = refs.map((id) => coordinatesById.get(id));
    for (const [from, to] of windowed(coordinates, 2)) {
      permittedEdges.add(String([from, to]));
      if (!tags.oneway) permittedEdges.add(String([to, from]));
    }
  }
  const drivenEdges = lines.flatMap((line) => windowed(line.geometry.coordinates, 2).map(String));
  expect(drivenEdges.filter((edge) => !permittedEdges.has(edge))).toEqual([]);
});

test('the basemap has every kind of feature that the map draws', () => {
  expect(new Set(basemap.features.map(({ properties }) => properties.kind))).toEqual(
    new Set(['road', 'busStop', 'building', 'park', 'parkLabel', 'water', 'waterLabel'])
  );
});
