import { createContext, use, useCallback, useId, useLayoutEffect, useRef, useState } from 'react';

import { memoizeWeakly } from '../../../../core/memoizeWeakly.js';

export const AddLayerContext = createContext(null);

/**
 * Returns a map's `layers`, and `addLayer(layer)`, which returns the function that removes it.
 * Layers describe their features instead of rendering them, because the children of Android's map
 * must be one append-only list.
 */
export function useLayerRegistry() {
  const [layers, setLayers] = useState([]);
  const addLayer = useCallback((layer) => {
    setLayers((current) => [...current, layer]);
    return () => setLayers((current) => current.filter((other) => other !== layer));
  }, []);
  return { layers, addLayer };
}

/**
 * Adds a layer to the enclosing MapCanvas. `source` is a memoised { bounds, selectFeatures }: the
 * camera fits the points in `bounds`, and `selectFeatures(region)` returns the { lines, markers } of
 * a draw region. The `handlers` are optional: onPress(feature), isPressable(feature), which limits
 * it to some features, and onDragMarker(point).
 */
export function useMapLayer(source, handlers = {}) {
  const addLayer = use(AddLayerContext);
  const layerId = useId();
  const handlersRef = useRef(handlers);
  useLayoutEffect(() => {
    handlersRef.current = handlers;
  });

  useLayoutEffect(() => {
    const scopeFeature = (feature) => ({ ...feature, layerId, id: `${layerId} ${feature.id}` });
    function selectFeatures(region) {
      const { lines = [], markers = [] } = source.selectFeatures(region);
      return { lines: lines.map(scopeFeature), markers: markers.map(scopeFeature) };
    }
    return addLayer({
      id: layerId,
      bounds: source.bounds,
      selectFeatures: memoizeWeakly(selectFeatures),
      getHandlers: () => handlersRef.current,
    });
  }, [addLayer, layerId, source]);
}
