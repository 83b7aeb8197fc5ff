import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import FlyOverControls from './components/FlyOverControls.js';
import GridMapView from './components/GridMapView.js';
import MapButtons from './components/MapButtons.js';
import MapContent from './components/MapContent.js';
import MapPlaceholder from './components/MapPlaceholder.js';
import { useFlyOver } from './hooks/useFlyOver.js';
import { useMapCamera } from './hooks/useMapCamera.js';
import { useViewport } from './hooks/useViewport.js';
import {
  anchorCamera,
  computeBounds,
  getVisibleCenter,
  hasPosition,
} from '../../../core/map/camera.js';
import { computeFlyOverCamera } from '../../../core/map/flyOver.js';
import { isForegroundAtom, isOnlineAtom } from '../../state/atoms.js';
import { createStylesHook } from '../hooks/createStylesHook.js';
import { useIsWideLayout } from '../hooks/useIsWideLayout.js';
import { useServices } from '../hooks/useServices.js';

const EMPTY_LIST = [];

/**
 * The map of one route; it fills its parent. It follows `vehicle`, else centres `focusPoint`, else
 * fits the route. `insets` is { top, bottom }: the margins that the screen covers. `onClearFocus`
 * adds a button that leaves the focus for the whole route. The other props are those of MapContent.
 */
const RouteMap = ({ insets, isFlyingOver, onFlyOverClose, onClearFocus, ...contentProps }) => {
  const { waypoints = EMPTY_LIST, stops = EMPTY_LIST, vehicle, focusPoint } = contentProps;
  const styles = useStyles();
  const { MapView } = useServices().maps;
  const [prefersGrid, setPrefersGrid] = useState(false);
  const isOnline = useAtomValue(isOnlineAtom);
  const isForeground = useAtomValue(isForegroundAtom);
  const isActive = useIsFocused() && isForeground;
  const isGrid = !MapView || (prefersGrid && !isOnline);

  const isStatusBarOverImagery =
    !useIsWideLayout() && isActive && contentProps.isSatellite && !isGrid;
  const flyOver = useFlyOver(waypoints, isFlyingOver, isActive);
  const hasGridButton = Boolean(MapView) && !isOnline;
  const { viewport, onLayout } = useViewport(insets, { isFlyingOver, hasGridButton });
  const pathBounds = useMemo(() => computeBounds(waypoints), [waypoints]);
  const cameraControl = useMapCamera({
    viewport,
    bounds: useMemo(() => computeBounds([...pathBounds, ...stops]), [pathBounds, stops]),
    vehicle,
    focusPoint: hasPosition(focusPoint) ? focusPoint : null,
    focusId: contentProps.selectedStopId,
    onClearFocus,
  });
  const flyOverProps = flyOver && {
    camera: isGrid
      ? anchorCamera(flyOver.frame, flyOver.frame.zoom - 1, getVisibleCenter(viewport))
      : computeFlyOverCamera(flyOver.frame, viewport),
    transition: 'JUMP',
    vehicle: { ...flyOver.frame, headingDeg: null },
    isFlyingOver: true,
  };

  return (
    <View testID="route-map" style={styles.map} onLayout={onLayout}>
      {cameraControl.camera ? (
        <>
          {isStatusBarOverImagery && <StatusBar style="light" />}
          <MapContent
            {...contentProps}
            MapView={isGrid ? GridMapView : MapView}
            waypoints={waypoints}
            stops={stops}
            viewport={viewport}
            camera={cameraControl.camera}
            transition={cameraControl.transition}
            isActive={isActive}
            onCameraChange={cameraControl.holdCamera}
            {...flyOverProps}
          />
          <View style={[styles.controls, insets]}>
            {flyOver ? (
              <FlyOverControls flyOver={flyOver} stops={stops} onClose={onFlyOverClose} />
            ) : (
              <MapButtons
                viewport={viewport}
                cameraControl={cameraControl}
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

export default RouteMap;
