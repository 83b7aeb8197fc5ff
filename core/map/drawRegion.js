import { createCamera, projectToScreen, unprojectFromScreen } from './camera.js';

const ZOOM_STEP = 0.25;
const CENTER_STEP = 192;
// A pitched camera sees this many view sizes ahead, in any direction.
const PITCHED_RANGE = 2;

const roundToStep = (value) => Math.round(value / CENTER_STEP) * CENTER_STEP;

/**
 * Returns { lat, lon, zoom, halfWidth, halfHeight, isPitched }: the area in which lines and markers
 * are drawn. It contains the view and is quantized, so most camera movements leave it unchanged.
 */
export function computeDrawRegion(camera, { width, height }) {
  const zoom = Math.floor(camera.zoom / ZOOM_STEP) * ZOOM_STEP;
  const originCamera = createCamera({ lat: 0, lon: 0 }, zoom);
  const { x, y } = projectToScreen(originCamera, camera);
  const isPitched = camera.pitchDeg > 0;
  const pitchedRange = isPitched ? PITCHED_RANGE * Math.max(width, height) : 0;
  return {
    ...unprojectFromScreen(originCamera, { x: roundToStep(x), y: roundToStep(y) }),
    zoom,
    halfWidth: Math.max(width / 2, pitchedRange) + CENTER_STEP,
    halfHeight: Math.max(height / 2, pitchedRange) + CENTER_STEP,
    isPitched,
  };
}
