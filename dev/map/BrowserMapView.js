import { xor } from 'es-toolkit';
import { useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';

import BrowserMarker from './BrowserMarker.js';
import { createMapStyle } from './createMapStyle.js';
import { useMapLibre } from './useMapLibre.js';
import SecondaryText from '../../src/components/common/SecondaryText.js';
import { createStylesHook } from '../../src/components/hooks/createStylesHook.js';
import { radii, sizes, spacing } from '../../src/styles/theme.js';
import { createFeature, createFeatureCollection, getCoordinates } from '../town/geoJson.js';

const SATELLITE_NOTE = 'The browser has no satellite imagery';

/** The MapView stand-in for browsers. The app's MapContent lists its props. */
const BrowserMapView = ({ basemapUrl, attribution, ...props }) => {
  const { viewport, lines, getLineColor, markers, renderMarker, onDragMarker } = props;
  const { isDark, isSatellite, isFlyingOver } = props;
  const styles = useStyles();
  const containerRef = useRef(null);
  const mapStyle = useMemo(
    () => createMapStyle({ basemapUrl, isDark, isSatellite, isFlyingOver }),
    [basemapUrl, isDark, isSatellite, isFlyingOver]
  );
  const map = useMapLibre(containerRef, mapStyle, props);

  // A marker that moves renews the list of lines, but not the lines in it.
  const drawnInputsRef = useRef([]);
  useEffect(() => {
    const inputs = [map, getLineColor, ...lines];
    if (!map || xor(inputs, drawnInputsRef.current).length === 0) return;
    drawnInputsRef.current = inputs;
    const features = lines.map((line) => {
      const properties = { isDashed: line.isDashed, width: line.width, color: getLineColor(line) };
      return createFeature('LineString', line.points.map(getCoordinates), properties);
    });
    map.getSource('route').setData(createFeatureCollection(features));
  }, [map, lines, getLineColor]);

  return (
    <View style={[styles.fill, isFlyingOver && styles.locked]}>
      <View ref={containerRef} testID="street-map" style={styles.fill} />
      {map &&
        markers.map((marker) => (
          <BrowserMarker key={marker.id} map={map} marker={marker} onDrag={onDragMarker}>
            {renderMarker(marker)}
          </BrowserMarker>
        ))}
      <View style={[styles.notes, styles.locked, { bottom: viewport.bottom }]}>
        {[isSatellite && SATELLITE_NOTE, attribution].filter(Boolean).map((note) => (
          <SecondaryText key={note} variant="labelSmall" style={styles.note}>
            {note}
          </SecondaryText>
        ))}
      </View>
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  fill: { flex: 1 },
  locked: { pointerEvents: 'none' },
  notes: {
    position: 'absolute',
    left: spacing.md,
    right: sizes.touchTarget + spacing.lg,
    alignItems: 'flex-start',
  },
  note: {
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
    fontWeight: '400',
  },
}));

export default BrowserMapView;
