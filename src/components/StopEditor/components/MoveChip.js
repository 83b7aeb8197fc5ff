import { StyleSheet, View } from 'react-native';

import { computeDistanceM } from '../../../../core/geo/sphere.js';
import { preventWrapping } from '../../../../core/text/typography.js';
import { spacing } from '../../../styles/theme.js';
import PillChip from '../../common/PillChip.js';
import { useFormatters } from '../../hooks/useFormatters.js';

const MIN_MOVE_DISTANCE_M = 2;

/** Offers to move the stop to its `dwell`. Otherwise it says how to move the stop by hand. */
const MoveChip = ({ dwell, form: { editedStop, setPosition } }) => {
  const { formatDistance } = useFormatters();
  const distanceM = dwell && editedStop.lat !== null ? computeDistanceM(editedStop, dwell) : 0;
  return (
    <View style={styles.chip}>
      {distanceM < MIN_MOVE_DISTANCE_M ? (
        <PillChip icon="gesture-tap" label="Drag the pin or tap the map" />
      ) : (
        <PillChip
          icon="map-marker-left"
          label={`Move to where the bus stopped (${preventWrapping(formatDistance(distanceM))})`}
          onPress={() => setPosition(dwell)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});

export default MoveChip;
