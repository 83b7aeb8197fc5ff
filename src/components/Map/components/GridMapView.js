import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Path } from 'react-native-svg';

import GridLines from './GridLines.js';
import GridScale from './GridScale.js';
import { chooseGridScale, formatLinesPath, projectToView } from '../../../../core/map/grid.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useGridGestures } from '../hooks/useGridGestures.js';

/** A flat, north-up MapView that needs no tiles. MapContent lists its props. */
const GridMapView = (props) => {
  const { camera, viewport, lines, lineColor, lineWidth, markers, renderMarker } = props;
  const { gesture, draggedMarker } = useGridGestures(props);
  const [gridOrigin] = useState(camera);
  const scale = chooseGridScale(camera, useFormatters().units);
  const formatLines = (isDashed) =>
    formatLinesPath(
      camera,
      viewport,
      lines.filter((line) => line.isDashed === isDashed)
    );

  function getMarkerStyle({ size, zIndex, ...point }) {
    const { x, y } = projectToView(camera, viewport, point);
    return { zIndex, transform: [{ translateX: x - size / 2 }, { translateY: y - size / 2 }] };
  }

  return (
    <GestureDetector gesture={gesture}>
      <View testID="grid-map" collapsable={false} style={styles.view}>
        <Svg aria-hidden width={viewport.width} height={viewport.height}>
          <GridLines
            size={viewport}
            origin={projectToView(camera, viewport, gridOrigin)}
            cellSize={scale.cellSize}
          />
          <G fill="none" stroke={lineColor} strokeWidth={lineWidth} strokeLinejoin="round">
            <Path testID="grid-path" d={formatLines(false)} strokeLinecap="round" />
            <Path
              testID="grid-outages"
              d={formatLines(true)}
              strokeDasharray={[2 * lineWidth, lineWidth]}
            />
          </G>
        </Svg>
        <GridScale {...scale} bottom={viewport.bottom} isSatellite={props.isSatellite} />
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
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  view: { flex: 1 },
  marker: { position: 'absolute', top: 0, left: 0 },
});

export default GridMapView;
