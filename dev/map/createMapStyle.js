import { DARK_PALETTE, LIGHT_PALETTE, SATELLITE_PALETTE } from './mapPalettes.js';
import { createFeatureCollection } from '../town/geoJson.js';

// Zoom levels in this file are MapLibre's. Road widths in pixels are given at each of ROAD_ZOOMS.
const ROAD_ZOOMS = [11, 14.5, 18];
const ROAD_WIDTHS = {
  service: [0, 1.5, 16],
  minor: [0.5, 5, 34],
  medium: [1, 7, 44],
  major: [1.6, 9, 54],
  motorway: [1.6, 7, 54],
};
const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' };

const matchRoadClass = (values, fallback) => [
  'match',
  ['get', 'roadClass'],
  ...Object.entries(values).flat(),
  fallback,
];

const interpolateRoadWidth = (casingWidth) => [
  'interpolate',
  ['exponential', 1.6],
  ['zoom'],
  ...ROAD_ZOOMS.flatMap((zoom, index) => {
    const widths = Object.entries(ROAD_WIDTHS).map(([roadClass, classWidths]) => [
      roadClass,
      classWidths[index] + casingWidth,
    ]);
    return [zoom, matchRoadClass(Object.fromEntries(widths), 0)];
  }),
];

const createLayer = (id, type, kind, { condition = true, ...options }) => ({
  id,
  type,
  source: 'basemap',
  filter: ['all', ['==', ['get', 'kind'], kind], condition],
  ...options,
});

const createFillLayer = (kind, palette, minzoom = 0) =>
  createLayer(kind, 'fill', kind, { minzoom, paint: { 'fill-color': palette[kind] } });

const createRoadLayers = (palette) => [
  createLayer('road-casing', 'line', 'road', {
    minzoom: 13.5,
    layout: ROUND_LINE,
    paint: { 'line-color': palette.roadCasing, 'line-width': interpolateRoadWidth(1.6) },
  }),
  createLayer('road', 'line', 'road', {
    condition: ['any', ['>=', ['zoom'], 14], ['!=', ['get', 'roadClass'], 'service']],
    layout: { ...ROUND_LINE, 'line-sort-key': matchRoadClass({ motorway: 0, major: 2 }, 1) },
    paint: {
      'line-color': matchRoadClass(
        { motorway: palette.motorway, major: palette.majorRoad },
        palette.road
      ),
      'line-width': interpolateRoadWidth(0),
    },
  }),
];

function createLabelLayers(palette) {
  const createLabelLayer = (id, kind, color, { layout, haloWidth = 1.2, ...options }) =>
    createLayer(id, 'symbol', kind, {
      layout: {
        'text-field': ['get', 'name'],
        'text-font': ['Roboto', 'Helvetica Neue', 'Arial'],
        'text-size': ['interpolate', ['linear'], ['zoom'], 13, 10.5, 18, 14],
        ...layout,
      },
      paint: {
        'text-color': color,
        'text-halo-color': palette.labelHalo,
        'text-halo-width': haloWidth,
      },
      ...options,
    });
  const alongLine = { 'symbol-placement': 'line', 'text-pitch-alignment': 'viewport' };
  return [
    createLabelLayer('one-way', 'road', palette.symbol, {
      minzoom: 15.5,
      condition: ['get', 'isOneWay'],
      haloWidth: 0,
      layout: { 'symbol-placement': 'line', 'text-field': '→', 'text-keep-upright': false },
    }),
    createLabelLayer('road-label', 'road', palette.label, {
      minzoom: 12,
      condition: ['>=', ['zoom'], matchRoadClass({ major: 12, motorway: 12, medium: 13 }, 14)],
      // Beside the centre line, where the route does not cover it.
      layout: { ...alongLine, 'text-offset': [0, -0.95] },
    }),
    createLabelLayer('water-label', 'waterLabel', palette.waterLabel, {
      minzoom: 13,
      haloWidth: 0,
      layout: { ...alongLine, 'text-letter-spacing': 0.15 },
    }),
    createLabelLayer('park-label', 'parkLabel', palette.parkLabel, {
      minzoom: 13,
      haloWidth: 0,
      layout: { 'text-max-width': 6 },
    }),
  ];
}

function createRouteLayers() {
  const layer = { type: 'line', source: 'route' };
  const paint = { 'line-color': ['get', 'color'], 'line-width': ['get', 'width'] };
  const isDashed = ['get', 'isDashed'];
  return [
    { ...layer, id: 'route', filter: ['!', isDashed], layout: ROUND_LINE, paint },
    { ...layer, id: 'outages', filter: isDashed, paint: { ...paint, 'line-dasharray': [2, 1] } },
  ];
}

/** Returns a MapLibre style with an empty `route` source. Without `glyphs` it uses local fonts. */
export function createMapStyle({ basemapUrl, isDark, isSatellite, isFlyingOver }) {
  const streetPalette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const palette = isSatellite ? SATELLITE_PALETTE : streetPalette;
  return {
    version: 8,
    transition: { duration: 0 },
    light: { anchor: 'map', intensity: 0.25 },
    sources: {
      basemap: { type: 'geojson', data: basemapUrl, maxzoom: 16 },
      route: { type: 'geojson', data: createFeatureCollection([]), tolerance: 0 },
    },
    layers: [
      { id: 'ground', type: 'background', paint: { 'background-color': palette.ground } },
      createFillLayer('park', palette),
      createFillLayer('water', palette),
      createFillLayer('building', palette, 13.5),
      ...createRoadLayers(palette),
      createLayer('bus-stop', 'circle', 'busStop', {
        minzoom: 16,
        paint: {
          'circle-radius': 3.5,
          'circle-color': palette.waterLabel,
          'circle-stroke-width': 1.5,
          'circle-stroke-color': palette.labelHalo,
        },
      }),
      createLayer('extruded-building', 'fill-extrusion', 'building', {
        minzoom: 13.5,
        layout: { visibility: isFlyingOver ? 'visible' : 'none' },
        paint: {
          'fill-extrusion-color': palette.extrudedBuilding,
          'fill-extrusion-height': ['get', 'heightM'],
        },
      }),
      ...createLabelLayers(palette),
      ...createRouteLayers(),
    ],
  };
}
