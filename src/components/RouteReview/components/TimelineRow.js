import { Pressable, View } from 'react-native';
import { Text } from 'react-native-paper';

import { DISC_SIZE } from '../../../../core/map/markers.js';
import { radii, sizes, spacing } from '../../../styles/theme.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';

/** A table row beside the route line. Its disc selects it. Without `seq` it is a suggestion. */
const TimelineRow = ({
  rowKey,
  seq,
  height,
  color,
  isFirst,
  isLast,
  isSelected,
  onSelect,
  children,
}) => {
  const styles = useStyles();
  const renderLine = (isHidden) => (
    <View style={[styles.line, !isHidden && { backgroundColor: color }]} />
  );
  return (
    <View
      testID={seq ? 'stop-row' : 'suggestion-row'}
      style={[
        styles.row,
        { height },
        !seq && styles.suggestedRow,
        isSelected && styles.selectedRow,
      ]}>
      <Pressable
        role="checkbox"
        aria-label={`Show ${seq ? `stop ${seq}` : 'suggestion'} on the map`}
        aria-checked={isSelected}
        onPress={() => onSelect(isSelected ? null : { key: rowKey })}
        style={({ pressed }) => [styles.timeline, pressed && styles.pressed]}>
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
      </Pressable>
      {children}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', paddingLeft: spacing.xs },
  suggestedRow: { backgroundColor: colors.warningContainer },
  selectedRow: { backgroundColor: colors.primaryContainer },
  timeline: { width: sizes.touchTarget, alignItems: 'center' },
  pressed: { opacity: 0.6 },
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

export default TimelineRow;
