import { groupBy } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import GridLines from './GridLines.js';
import GridScale from './GridScale.js';
import { chooseGridScale, formatLinesPath, projectToView } from '../../../../core/map/grid.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useGridGestures } from '../hooks/useGridGestures.js';
import { useGridOffset } from '../hooks/useGridOffset.js';

// The scene extends beyond the view by more than a fly-over moves it between two renders.
const OVERSCAN = 48;

/** A flat, north-up MapView that needs no tiles. MapContent lists its props. */
const GridMapView = ({ ref, ...props }) => {
  const { camera, viewport, lines, getLineColor, markers, renderMarker } = props;
  const { gesture, draggedMarker } = useGridGestures(props);
  const [gridOrigin] = useState(camera);
  const offsetStyles = useGridOffset(ref, props, gridOrigin);
  const sceneSize = {
    width: viewport.width + 2 * OVERSCAN,
    height: viewport.height + 2 * OVERSCAN,
  };
  const scale = chooseGridScale(camera, useFormatters().units);
  const linesByStyle = groupBy(
    lines,
    (line) => `${getLineColor(line)} ${line.width} ${line.isDashed}`
  );

  function renderLines([styleKey, styledLines]) {
    const [{ width, isDashed }] = styledLines;
    return (
      <Path
        key={styleKey}
        testID={isDashed ? 'grid-outages' : 'grid-path'}
        d={formatLinesPath(camera, sceneSize, styledLines)}
        stroke={getLineColor(styledLines[0])}
        strokeWidth={width}
        strokeLinecap={isDashed ? 'butt' : 'round'}
        strokeDasharray={isDashed ? [2 * width, width] : undefined}
      />
    );
  }

  function getMarkerStyle({ size, zIndex, ...point }) {
    const { x, y } = projectToView(camera, sceneSize, point);
    return { zIndex, transform: [{ translateX: x - size / 2 }, { translateY: y - size / 2 }] };
  }

  return (
    <GestureDetector gesture={gesture}>
      <View testID="grid-map" collapsable={false} style={styles.view}>
        <Animated.View testID="grid-scene" style={[styles.scene, ...offsetStyles]}>
          <Svg aria-hidden {...sceneSize}>
            <GridLines
              size={sceneSize}
              origin={projectToView(camera, sceneSize, gridOrigin)}
              cellSize={scale.cellSize}
            />
            <G fill="none" strokeLinejoin="round">
              {Object.entries(linesByStyle).map(renderLines)}
            </G>
          </Svg>
          {markers.map((marker) => (
            <View
              key={marker.id}
              style={[
                styles.marker,
                getMarkerStyle(marker.id === draggedMarker?.id ? draggedMarker : marker),
              ]}>
              {renderMarker(marker)}
            </View>
          ))}
        </Animated.View>
        <GridScale {...scale} bottom={viewport.bottom} isSatellite={props.isSatellite} />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  view: { flex: 1 },
  scene: { position: 'absolute', margin: -OVERSCAN },
  marker: { position: 'absolute', top: 0, left: 0 },
});

export default GridMapView;
