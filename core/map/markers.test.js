import { range } from 'es-toolkit';
import * as fc from 'fast-check';

import { createCamera, projectToScreen } from './camera.js';
import { computeDrawRegion } from './drawRegion.js';
import { createStopMarkers, DISC_SIZE, findPressedMarker, layOutMarkers } from './markers.js';
import { translatePoint } from '../geo/sphere.js';

const ORIGIN = { lat: 52.3, lon: -1.5 };

const createStops = (offsets) =>
  offsets.map(([eastM, northM], index) => ({
    ...translatePoint(ORIGIN, eastM, northM),
    id: `stop-${index + 1}`,
    seq: index + 1,
    positionSource: 'FIX',
  }));

const createStopRow = (count, spacingM) =>
  createStops(range(count).map((index) => [index * spacingM, 0]));

const drawMarkers = (content, zoom, center = ORIGIN) =>
  layOutMarkers(
    createStopMarkers({ suggestions: [], isDraggable: false, ...content }),
    computeDrawRegion(createCamera(center, zoom), { width: 390, height: 500 })
  );

const getKindsBySeq = (markers) => Object.fromEntries(markers.map(({ seq, kind }) => [seq, kind]));

test('stop numbers never overlap', () => {
  const offsetM = fc.integer({ min: -600, max: 600 });
  const offsetLists = fc.array(fc.tuple(offsetM, offsetM), { minLength: 40 });
  fc.assert(
    fc.property(offsetLists, fc.integer({ min: 110, max: 180 }), (offsets, zoomTenths) => {
      const zoom = zoomTenths / 10;
      const markers = drawMarkers({ stops: createStops(offsets) }, zoom);
      const discs = markers.filter(({ kind }) => kind === 'STOP');
      const distances = discs.flatMap((disc, index) =>
        discs
          .slice(index + 1)
          .map((other) => projectToScreen({ ...disc, zoom }, other))
          .map(({ x, y }) => Math.hypot(x, y))
      );
      expect(Math.min(...distances)).toBeGreaterThan(DISC_SIZE);
    }),
    { seed: 1 }
  );
});

test('crowded stops become dots, except the first, the last and the selected one', () => {
  const content = { stops: createStopRow(5, 50), selectedStopId: 'stop-3' };
  expect(Object.values(getKindsBySeq(drawMarkers(content, 15)))).toEqual([
    'STOP',
    'STOP_DOT',
    'SELECTED_STOP',
    'STOP_DOT',
    'STOP',
  ]);
  expect(drawMarkers(content, 16.5).map(({ kind }) => kind)).not.toContain('STOP_DOT');
});

test('only stops near the view are drawn, and panning changes the kind of none', () => {
  const stops = createStopRow(400, 60);
  const [firstKinds, secondKinds] = [stops[200], stops[211]].map((center) =>
    getKindsBySeq(drawMarkers({ stops }, 15, center))
  );
  expect(Object.keys(firstKinds).length).toBeLessThan(45);
  expect(secondKinds).not.toEqual(firstKinds);
  expect({ ...firstKinds, ...secondKinds }).toEqual({ ...secondKinds, ...firstKinds });
});

test('a stop without a position has no marker, and an estimated one is flagged', () => {
  const [first, second] = createStopRow(2, 200);
  const stops = [
    { ...first, lat: null, lon: null },
    { ...second, positionSource: 'ESTIMATED' },
  ];
  expect(drawMarkers({ stops, selectedStopId: first.id }, 15)).toMatchObject([
    { seq: 2, kind: 'STOP', isEstimated: true },
  ]);
});

test('a suggestion beside a stop is a dot until it has the focus', () => {
  const content = { stops: createStopRow(1, 0), suggestions: [translatePoint(ORIGIN, 60, 0)] };
  const listKinds = (focusPoint) =>
    drawMarkers({ ...content, focusPoint }, 15).map(({ kind }) => kind);
  expect(listKinds(null)).toEqual(['STOP', 'SUGGESTION_DOT']);
  expect(listKinds(content.suggestions[0])).toEqual(['SELECTED_SUGGESTION', 'STOP_DOT']);
});

test('only the selected stop is draggable', () => {
  const content = { stops: createStopRow(3, 200), selectedStopId: 'stop-2', isDraggable: true };
  const markers = drawMarkers(content, 15);
  expect(markers.filter(({ isDraggable }) => isDraggable)).toMatchObject([{ seq: 2 }]);
});

test('a press selects the nearest marker within the press radius', () => {
  const suggestions = [translatePoint(ORIGIN, 0, 300)];
  const markers = drawMarkers({ stops: createStopRow(3, 70), suggestions }, 15);
  const pressAt = (...offset) => findPressedMarker(markers, translatePoint(ORIGIN, ...offset), 15);
  expect(pressAt(38, 0)).toMatchObject({ stopId: 'stop-1' });
  expect(pressAt(70, 20)).toMatchObject({ stopId: 'stop-2', kind: 'STOP_DOT' });
  expect(pressAt(60, 300)).toMatchObject({ suggestionIndex: 0 });
  expect(pressAt(0, 150)).toBeUndefined();
});
