import { useMemo } from 'react';

import { createMarker } from '../../../../core/map/markers.js';
import { useMapLayer } from '../hooks/useMapLayer.js';

/** The bus, at `fix`. */
const Vehicle = ({ color, fix }) => {
  const source = useMemo(() => {
    const marker = createMarker('VEHICLE', 'vehicle', fix, { color, headingDeg: fix.headingDeg });
    return { selectFeatures: () => ({ markers: [marker] }) };
  }, [color, fix]);
  useMapLayer(source);
  return null;
};

export default Vehicle;
