import { createFeature, getCoordinates } from './geoJson.js';

const ROAD_CLASSES = {
  motorway: 'motorway',
  trunk: 'motorway',
  primary: 'major',
  secondary: 'major',
  tertiary: 'medium',
  busway: 'medium',
  residential: 'minor',
  unclassified: 'minor',
  living_street: 'minor',
  pedestrian: 'service',
  service: 'service',
};

/** Returns the basemap features for the roads and bus stops among OSM `elements`. */
export function createRoadFeatures(elements) {
  const coordinatesById = new Map();
  const features = [];
  for (const element of elements) {
    const { highway, name, oneway } = element.tags ?? {};
    const roadClass = ROAD_CLASSES[highway?.replace('_link', '')];
    if (element.type === 'node') {
      const coordinates = getCoordinates(element);
      coordinatesById.set(element.id, coordinates);
      if (highway === 'bus_stop') {
        features.push(createFeature('Point', coordinates, { kind: 'busStop', name }));
      }
    } else if (element.type === 'way' && roadClass) {
      const coordinates = element.refs.map((id) => coordinatesById.get(id)).filter(Boolean);
      const properties = { kind: 'road', roadClass, name, isOneWay: oneway === 'yes' };
      features.push(createFeature('LineString', coordinates, properties));
    }
  }
  return features;
}
