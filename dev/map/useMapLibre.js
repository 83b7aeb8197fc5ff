import maplibregl from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

import { MAX_ZOOM, MIN_ZOOM } from '../../core/map/camera.js';

// MapLibre's tiles are 512 points wide, so its zoom levels are one lower than the app's.
const ZOOM_OFFSET = 1;
const EASE_DURATION_MS = 300;

export const convertLngLat = (lngLat) => ({ lat: lngLat.lat, lon: lngLat.wrap().lng });

const convertCamera = ({ lat, lon, zoom, headingDeg, pitchDeg }) => ({
  center: [lon, lat],
  zoom: zoom - ZOOM_OFFSET,
  bearing: headingDeg,
  pitch: pitchDeg,
});

const readCamera = (map) => ({
  ...convertLngLat(map.getCenter()),
  zoom: map.getZoom() + ZOOM_OFFSET,
  headingDeg: (map.getBearing() + 360) % 360,
  pitchDeg: map.getPitch(),
});

/**
 * Creates a map in `containerRef` with `style` and `camera`. Returns null until it has loaded.
 * For browser tests, the container's `data-camera` holds the camera that is really shown.
 */
export function useMapLibre(containerRef, style, viewProps) {
  const { ref, camera, transition, onCameraChange, onPress } = viewProps;
  const [map, setMap] = useState(null);
  const appliedStyleRef = useRef(style);
  const getCameraOptions = useEffectEvent(() => convertCamera(camera));
  const handleClick = useEffectEvent(({ lngLat }) => onPress(convertLngLat(lngLat)));
  const handleMove = useEffectEvent(({ target, originalEvent }) => {
    target.getContainer().setAttribute('data-camera', JSON.stringify(readCamera(target)));
    if (originalEvent || target.scrollZoom.isZooming()) onCameraChange(readCamera(target));
  });

  useEffect(() => {
    // Keeps MapLibre's worker alive between screens.
    maplibregl.prewarm();
    const newMap = new maplibregl.Map({
      ...getCameraOptions(),
      style: appliedStyleRef.current,
      container: containerRef.current,
      minZoom: MIN_ZOOM - ZOOM_OFFSET,
      maxZoom: MAX_ZOOM - ZOOM_OFFSET,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      fadeDuration: 0,
    });
    newMap.touchZoomRotate.disableRotation();
    newMap.keyboard.disableRotation();
    newMap.on('click', (event) => handleClick(event));
    newMap.on('move', (event) => handleMove(event));
    // A resize, such as when the screen is hidden and shown again, displaces a running ease.
    newMap.on('resize', () => newMap.jumpTo(getCameraOptions()));
    newMap.once('style.load', () => setMap(newMap));
    handleMove({ target: newMap });
    return () => newMap.remove();
  }, [containerRef]);

  useEffect(() => {
    if (!map || style === appliedStyleRef.current) return;
    appliedStyleRef.current = style;
    map.setStyle({ ...style, sources: map.getStyle().sources }, { validate: false });
  }, [map, style]);

  const { lat, lon, zoom, headingDeg, pitchDeg } = camera;
  useLayoutEffect(() => {
    if (!map || transition === 'NONE') return;
    const options = convertCamera({ lat, lon, zoom, headingDeg, pitchDeg });
    // A gesture can interrupt an ease, which must not leave the map pitched.
    if (transition === 'JUMP' || map.getPitch() > 0) map.jumpTo(options);
    else map.easeTo({ ...options, duration: EASE_DURATION_MS });
  }, [map, transition, lat, lon, zoom, headingDeg, pitchDeg]);

  useImperativeHandle(ref, () => ({
    showCamera: (frameCamera) => map?.jumpTo(convertCamera(frameCamera)),
  }));

  return map;
}
