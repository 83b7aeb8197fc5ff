import { StyleSheet, View } from 'react-native';
import { Divider, useTheme } from 'react-native-paper';

import MapSurface from './MapSurface.js';
import { MAX_ZOOM, MIN_ZOOM } from '../../../../core/map/camera.js';
import { sizes, spacing } from '../../../styles/theme.js';
import IconAction from '../../common/IconAction.js';

export const BUTTON_COLUMN_WIDTH = sizes.touchTarget + spacing.sm;
/** The height below which the grid button wraps into a second column. */
export const SINGLE_COLUMN_MIN_HEIGHT = 3 * BUTTON_COLUMN_WIDTH;

/** The buttons in the map's bottom right corner. On a short map they wrap, or are omitted. */
const MapButtons = ({ viewport, cameraControl, fitLabel, isGrid, onToggleGrid }) => {
  const { camera, canReset, returnsToTarget, zoomBy, resetCamera } = cameraControl;
  const { colors } = useTheme();
  const freeHeight = viewport.height - viewport.top - viewport.bottom - spacing.md;
  if (freeHeight < sizes.touchTarget) return null;
  return (
    <View style={styles.buttons}>
      {freeHeight >= 2 * sizes.touchTarget && (
        <MapSurface>
          <IconAction
            repeatable
            icon="plus"
            label="Zoom in"
            disabled={camera.zoom >= MAX_ZOOM}
            onPress={() => zoomBy(1)}
          />
          <Divider style={styles.divider} />
          <IconAction
            repeatable
            icon="minus"
            label="Zoom out"
            disabled={camera.zoom <= MIN_ZOOM}
            onPress={() => zoomBy(-1)}
          />
        </MapSurface>
      )}
      {onToggleGrid && (
        <MapSurface>
          <IconAction
            icon={isGrid ? 'map-outline' : 'grid'}
            label={isGrid ? 'Show streets' : 'Show grid'}
            onPress={onToggleGrid}
          />
        </MapSurface>
      )}
      {canReset && (
        <MapSurface>
          <IconAction
            icon={returnsToTarget ? 'crosshairs-gps' : 'fit-to-screen-outline'}
            label={returnsToTarget ? 'Recentre' : fitLabel}
            iconColor={colors.primary}
            onPress={resetCamera}
          />
        </MapSurface>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: {
    flex: 1,
    flexDirection: 'column-reverse',
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    gap: spacing.sm,
    marginRight: spacing.lg,
    marginBottom: spacing.md,
    pointerEvents: 'box-none',
  },
  divider: { marginHorizontal: spacing.md },
});

export default MapButtons;
