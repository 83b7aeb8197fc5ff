import { groupBy } from 'es-toolkit';
import { useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Path } from 'react-native-svg';

import GridLines from './GridLines.js';
import GridScale from './GridScale.js';
import { chooseGridScale, formatLinesPath, projectToView } from '../../../../core/map/grid.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useGridGestures } from '../hooks/useGridGestures.js';

/** A flat, north-up MapView that needs no tiles. MapContent lists its props. */
const GridMapView = ({ ref, ...props }) => {
  const { viewport, lines, getLineColor, markers, renderMarker } = props;
  // The grid has no camera of its own, so it renders for each one that is shown through `ref`.
  const [shown, setShown] = useState(null);
  useImperativeHandle(ref, () => ({
    showCamera: (camera) => setShown({ camera, replacedCamera: props.camera }),
  }));
  const camera = shown?.replacedCamera === props.camera ? shown.camera : props.camera;
  const { gesture, draggedMarker } = useGridGestures(props);
  const [gridOrigin] = useState(camera);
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
        d={formatLinesPath(camera, viewport, styledLines)}
        stroke={getLineColor(styledLines[0])}
        strokeWidth={width}
        strokeLinecap={isDashed ? 'butt' : 'round'}
        strokeDasharray={isDashed ? [2 * width, width] : undefined}
      />
    );
  }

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
          <G fill="none" strokeLinejoin="round">
            {Object.entries(linesByStyle).map(renderLines)}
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
