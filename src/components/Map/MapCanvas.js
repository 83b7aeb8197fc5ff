import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import { use, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { MapInsetsContext } from './MapInsetsContext.js';
import FlyOverControls from './components/FlyOverControls.js';
import FlyOverVehicle from './components/FlyOverVehicle.js';
import GridMapView from './components/GridMapView.js';
import MapButtons from './components/MapButtons.js';
import MapContent from './components/MapContent.js';
import MapPlaceholder from './components/MapPlaceholder.js';
import { useFlyOver } from './hooks/useFlyOver.js';
import { useMapCamera } from './hooks/useMapCamera.js';
import { AddLayerContext, useLayerRegistry } from './hooks/useMapLayer.js';
import { useViewport } from './hooks/useViewport.js';
import {
  anchorCamera,
  computeBounds,
  getVisibleCenter,
  hasPosition,
  MAX_ZOOM,
} from '../../../core/map/camera.js';
import { computeFlyOverCamera } from '../../../core/map/flyOver.js';
import { isForegroundAtom, isOnlineAtom } from '../../state/atoms.js';
import { createStylesHook } from '../hooks/createStylesHook.js';
import { useIsWideLayout } from '../hooks/useIsWideLayout.js';
import { useServices } from '../hooks/useServices.js';

/**
 * A map that fills its parent and draws the components of layers/ among its `children`.
 * - It follows `followPoint`, else centres `focusPoint`, else shows `fitPoints` as close up as it can,
 *   else fits its layers. A new `focusId` takes the camera back from the user. `onClearFocus` lets
 *   the button `fitLabel` leave the focus.
 * - `insets` is { top, bottom }: the margins that the screen covers. It defaults to the layout's.
 * - `flyOver` is { color, waypoints, stops, onClose } while a fly-over is open.
 * - `onPressMap(point, { metersPerPoint })` receives the presses that no layer takes.
 */
const MapCanvas = ({
  insets: ownInsets,
  isSatellite,
  followPoint,
  focusPoint,
  focusId,
  fitLabel = 'Show whole route',
  fitPoints,
  flyOver,
  onClearFocus,
  onPressMap,
  children,
}) => {
  const styles = useStyles();
  const insets = ownInsets ?? use(MapInsetsContext);
  const { MapView } = useServices().maps;
  const viewRef = useRef(null);
  const { layers, addLayer } = useLayerRegistry();
  const [prefersGrid, setPrefersGrid] = useState(false);
  const isOnline = useAtomValue(isOnlineAtom);
  const isForeground = useAtomValue(isForegroundAtom);
  const isActive = useIsFocused() && isForeground;
  const isGrid = !MapView || (prefersGrid && !isOnline);
  const isStatusBarOverImagery = !useIsWideLayout() && isActive && isSatellite && !isGrid;
  const hasGridButton = Boolean(MapView) && !isOnline;

  const isFlyingOver = Boolean(flyOver);
  const { viewport, onLayout } = useViewport(insets, { isFlyingOver, hasGridButton });
  const cameraControl = useMapCamera({
    viewport,
    bounds: useMemo(
      () => computeBounds(fitPoints ?? layers.flatMap(({ bounds = [] }) => bounds)),
      [fitPoints, layers]
    ),
    followPoint,
    focusPoint: hasPosition(focusPoint) ? focusPoint : null,
    focusId,
    maxFitZoom: fitPoints && MAX_ZOOM,
    onClearFocus,
  });
  const computeFrameCamera = (frame) =>
    isGrid
      ? anchorCamera(frame, frame.zoom - 1, getVisibleCenter(viewport))
      : computeFlyOverCamera(frame, viewport);
  const playback = useFlyOver(flyOver?.waypoints, isActive, (frame) =>
    viewRef.current?.showCamera(computeFrameCamera(frame))
  );
  const playbackProps = playback && {
    camera: computeFrameCamera(playback.frame),
    transition: playback.isPlaying ? 'NONE' : 'JUMP',
    isFlyingOver,
  };

  return (
    <View testID="route-map" style={styles.map} onLayout={onLayout}>
      <AddLayerContext value={addLayer}>{children}</AddLayerContext>
      {cameraControl.camera ? (
        <>
          {isStatusBarOverImagery && <StatusBar style="light" />}
          <MapContent
            ref={viewRef}
            MapView={isGrid ? GridMapView : MapView}
            layers={layers}
            viewport={viewport}
            camera={cameraControl.camera}
            transition={cameraControl.transition}
            isActive={isActive}
            isSatellite={isSatellite}
            onCameraChange={cameraControl.holdCamera}
            onPressMap={onPressMap}
            {...playbackProps}
          />
          {playback && <FlyOverVehicle color={flyOver.color} viewport={viewport} />}
          <View style={[styles.controls, insets]}>
            {playback ? (
              <FlyOverControls flyOver={playback} stops={flyOver.stops} onClose={flyOver.onClose} />
            ) : (
              <MapButtons
                viewport={viewport}
                cameraControl={cameraControl}
                fitLabel={fitLabel}
                isGrid={isGrid}
                onToggleGrid={hasGridButton ? () => setPrefersGrid(!isGrid) : null}
              />
            )}
          </View>
        </>
      ) : (
        <MapPlaceholder size={viewport} />
      )}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  map: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: colors.mapGround },
  controls: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
}));

export default MapCanvas;
