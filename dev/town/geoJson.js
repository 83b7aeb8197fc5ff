export const getCoordinates = ({ lat, lon }) => [lon, lat];

export const createFeature = (type, coordinates, properties) => ({
  type: 'Feature',
  properties,
  geometry: { type, coordinates },
});

export const createFeatureCollection = (features) => ({ type: 'FeatureCollection', features });
