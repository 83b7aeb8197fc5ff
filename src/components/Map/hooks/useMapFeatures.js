import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';

import { computeDrawRegion } from '../../../../core/map/drawRegion.js';

/** Returns the draw region of `camera`, with the same identity until its values change. */
function useDrawRegion(camera, size) {
  const { lat, lon, zoom, halfWidth, halfHeight, isPitched } = computeDrawRegion(camera, size);
  return useMemo(
    () => ({ lat, lon, zoom, halfWidth, halfHeight, isPitched }),
    [lat, lon, zoom, halfWidth, halfHeight, isPitched]
  );
}

/** Returns the { lines, markers } that `layers` draw for `camera`, with faint and wide lines below. */
export function useMapFeatures(layers, camera, size) {
  const region = useDrawRegion(camera, size);
  return useMemo(() => {
    const features = sortBy(layers, ['id']).map((layer) => layer.selectFeatures(region));
    const lines = features.flatMap((layerFeatures) => layerFeatures.lines);
    return {
      lines: sortBy(lines, [({ isFaint }) => !isFaint, ({ width }) => -width]),
      markers: features.flatMap(({ markers }) => markers),
    };
  }, [layers, region]);
}
