import maplibregl from 'maplibre-gl';
import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import { convertLngLat } from './useMapLibre.js';

const createMapLibreMarker = () =>
  new maplibregl.Marker({
    element: document.createElement('div'),
    subpixelPositioning: true,
  }).setLngLat([0, 0]);

const BrowserMarker = ({ map, marker, onDrag, children }) => {
  const { lat, lon, zIndex, isDraggable } = marker;
  const [mapMarker] = useState(createMapLibreMarker);
  const handleDragEnd = useEffectEvent(() => {
    const point = convertLngLat(mapMarker.getLngLat());
    // The marker moves only if the screen accepts the new position.
    mapMarker.setLngLat([lon, lat]);
    onDrag(point);
  });

  useLayoutEffect(() => {
    const subscription = mapMarker.addTo(map).on('dragend', () => handleDragEnd());
    // MapLibre labels every marker as a button; `children` carry their own role and label.
    ['role', 'aria-label'].forEach((name) => mapMarker.getElement().removeAttribute(name));
    return () => {
      subscription.unsubscribe();
      mapMarker.remove();
    };
  }, [map, mapMarker]);

  useLayoutEffect(() => {
    mapMarker.setLngLat([lon, lat]).setDraggable(isDraggable);
    mapMarker.getElement().style.setProperty('z-index', zIndex);
  }, [mapMarker, lat, lon, zIndex, isDraggable]);

  return createPortal(children, mapMarker.getElement());
};

export default BrowserMarker;
