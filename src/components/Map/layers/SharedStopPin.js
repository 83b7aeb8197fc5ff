import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';

import { createMarker } from '../../../../core/map/markers.js';
import { useMapLayer } from '../hooks/useMapLayer.js';

/** The ring that marks one shared stop. `onDrag` makes it draggable. */
const SharedStopPin = ({ position: { lat, lon }, onDrag }) => {
  const color = useTheme().colors.primary;
  const isDraggable = Boolean(onDrag);
  const source = useMemo(() => {
    const marker = createMarker('SHARED_STOP', 'pin', { lat, lon }, { color, isDraggable });
    return { selectFeatures: () => ({ markers: [marker] }) };
  }, [lat, lon, color, isDraggable]);
  useMapLayer(source, { onDragMarker: onDrag });
  return null;
};

export default SharedStopPin;
