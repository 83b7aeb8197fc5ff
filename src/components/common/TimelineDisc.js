import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { DISC_SIZE } from '../../../core/map/markers.js';
import { radii, spacing } from '../../styles/theme.js';
import { createStylesHook } from '../hooks/createStylesHook.js';

/** A stop's numbered disc on the line that joins a table's rows. Without `seq` it is a suggestion. */
const TimelineDisc = ({ seq, color, isFirst, isLast, isSelected }) => {
  const styles = useStyles();
  const renderLine = (isHidden) => (
    <View style={[styles.line, !isHidden && { backgroundColor: color }]} />
  );
  return (
    <View style={styles.timeline}>
      {renderLine(isFirst)}
      <View
        style={[
          styles.disc,
          seq ? { borderColor: color } : styles.suggestedDisc,
          isSelected && { backgroundColor: color },
        ]}>
        <Text
          variant="labelSmall"
          allowFontScaling={false}
          style={isSelected ? styles.selectedNumber : styles.number}>
          {seq ?? '?'}
        </Text>
      </View>
      {renderLine(isLast)}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  timeline: { alignItems: 'center', alignSelf: 'stretch' },
  line: { flex: 1, width: spacing.xs },
  disc: {
    minWidth: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: 3,
    backgroundColor: colors.stopDisc,
  },
  suggestedDisc: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
  },
  number: { color: colors.onStopDisc },
  selectedNumber: { color: colors.onRoute },
}));

export default TimelineDisc;
