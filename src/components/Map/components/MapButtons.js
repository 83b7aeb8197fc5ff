import { StyleSheet, View } from 'react-native';
import { Divider, useTheme } from 'react-native-paper';

import { MAX_ZOOM, MIN_ZOOM } from '../../../../core/map/camera.js';
import { radii, spacing } from '../../../styles/theme.js';
import IconAction from '../../common/IconAction.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';

/** The buttons in the map's bottom right corner. They wrap to the left on a short map. */
const MapButtons = ({ cameraControl, hasTarget, isGrid, onToggleGrid }) => {
  const { camera, isManual, zoomBy, resetCamera } = cameraControl;
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.buttons}>
      <View style={styles.pill}>
        <IconAction
          icon="plus"
          label="Zoom in"
          disabled={camera.zoom >= MAX_ZOOM}
          onPress={() => zoomBy(1)}
        />
        <Divider style={styles.divider} />
        <IconAction
          icon="minus"
          label="Zoom out"
          disabled={camera.zoom <= MIN_ZOOM}
          onPress={() => zoomBy(-1)}
        />
      </View>
      {onToggleGrid && (
        <View style={styles.pill}>
          <IconAction
            icon={isGrid ? 'map-outline' : 'grid'}
            label={isGrid ? 'Show streets' : 'Show grid'}
            onPress={onToggleGrid}
          />
        </View>
      )}
      {isManual && (
        <View style={styles.pill}>
          <IconAction
            icon={hasTarget ? 'crosshairs-gps' : 'fit-to-screen-outline'}
            label={hasTarget ? 'Recentre' : 'Show whole route'}
            iconColor={colors.primary}
            onPress={resetCamera}
          />
        </View>
      )}
    </View>
  );
};

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  buttons: {
    flex: 1,
    flexDirection: 'column-reverse',
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    gap: spacing.sm,
    marginRight: spacing.md,
    marginBottom: spacing.md,
    pointerEvents: 'box-none',
  },
  pill: {
    borderRadius: radii.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  divider: { marginHorizontal: spacing.md },
}));

export default MapButtons;
