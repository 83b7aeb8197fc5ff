import { useState } from 'react';

import {
  anchorCamera,
  clampZoom,
  fitCamera,
  getVisibleCenter,
  projectToScreen,
  zoomCamera,
} from '../../../../core/map/camera.js';
import { DISC_SIZE } from '../../../../core/map/markers.js';
import { spacing } from '../../../styles/theme.js';
import { BUTTON_COLUMN_WIDTH } from '../components/MapButtons.js';

const FOLLOW_ZOOM = 15.5;
const SELECTION_ZOOM = 16;
const CLOSE_UP_ZOOM = 17.5;
const FIT_MARGIN = DISC_SIZE / 2 + spacing.md;

/** Returns `viewport` with room for a stop's disc at each edge and for the buttons on the right. */
const addFitMargins = (viewport) => ({
  ...viewport,
  top: viewport.top + FIT_MARGIN,
  right: viewport.right + FIT_MARGIN + BUTTON_COLUMN_WIDTH,
  bottom: viewport.bottom + FIT_MARGIN,
  left: viewport.left + FIT_MARGIN + spacing.xs,
});

function isPointVisible(camera, point, { width, height, top, right, bottom, left }) {
  const { x, y } = projectToScreen(camera, point);
  return (
    x > left - width / 2 && x < width / 2 - right && y > top - height / 2 && y < height / 2 - bottom
  );
}

/**
 * Chooses the camera. It follows `followPoint`, else centres `focusPoint`, else fits `bounds`, until the
 * user moves it; it is null while there is nothing to show. `transition` tells the view how to reach
 * it: EASE, JUMP, or NONE if the view is there already.
 */
export function useMapCamera({
  viewport,
  bounds,
  followPoint,
  focusPoint,
  focusId,
  maxFitZoom,
  onClearFocus,
}) {
  const [manualMove, setManualMove] = useState(null);
  const [chosenZoom, setChosenZoom] = useState(focusPoint ? CLOSE_UP_ZOOM : null);
  const target = followPoint ?? focusPoint;
  const targetZoom = chosenZoom ?? (followPoint ? FOLLOW_ZOOM : SELECTION_ZOOM);

  // A new focus takes the camera back from the user, as does a focus that moves out of view.
  const [focus, setFocus] = useState({ id: focusId, lat: focusPoint?.lat, lon: focusPoint?.lon });
  if (focus.id !== focusId || focus.lat !== focusPoint?.lat || focus.lon !== focusPoint?.lon) {
    setFocus({ id: focusId, lat: focusPoint?.lat, lon: focusPoint?.lon });
    const keepsManualMove =
      !manualMove ||
      !focusPoint ||
      (focus.id === focusId && isPointVisible(manualMove.camera, focusPoint, viewport));
    if (!keepsManualMove) {
      setChosenZoom(Math.max(manualMove.camera.zoom, SELECTION_ZOOM));
      setManualMove(null);
    }
  }

  function computeAutomaticCamera() {
    if (viewport.width === 0 || viewport.height === 0) return null;
    if (target) return anchorCamera(target, targetZoom, getVisibleCenter(viewport));
    return bounds.length > 0 ? fitCamera(bounds, addFitMargins(viewport), maxFitZoom) : null;
  }
  const camera = manualMove?.camera ?? computeAutomaticCamera();

  function zoomBy(zoomDelta) {
    if (target && !manualMove) {
      setChosenZoom(clampZoom(targetZoom + zoomDelta));
    } else {
      const zoomedCamera = zoomCamera(camera, zoomDelta, getVisibleCenter(viewport));
      setManualMove({ camera: zoomedCamera, transition: 'EASE' });
    }
  }

  const returnsToTarget = Boolean(target) && !onClearFocus;
  function resetCamera() {
    setChosenZoom(returnsToTarget ? clampZoom(camera.zoom) : null);
    setManualMove(null);
    onClearFocus?.();
  }

  return {
    camera,
    transition: manualMove?.transition ?? (followPoint ? 'JUMP' : 'EASE'),
    canReset: Boolean(manualMove || (focusPoint && onClearFocus)),
    returnsToTarget,
    zoomBy,
    holdCamera: (heldCamera) => setManualMove({ camera: heldCamera, transition: 'NONE' }),
    resetCamera,
  };
}
