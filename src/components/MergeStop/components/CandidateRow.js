import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { sizes, spacing } from '../../../styles/theme.js';
import TimelineDisc from '../../common/TimelineDisc.js';
import Touchable from '../../common/Touchable.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import StopSummary from '../../network/StopSummary.js';

/** A nearby `stop`, numbered as its pin is. */
const CandidateRow = ({ network, stop, distanceM, relation, isSelected, onPress }) => {
  const { colors } = useTheme();
  const { formatDistance } = useFormatters();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <View style={styles.row}>
        <TimelineDisc
          isFirst
          isLast
          seq={stop.seq}
          color={colors.primary}
          isSelected={isSelected}
        />
        <StopSummary
          network={network}
          stop={stop}
          detail={`${formatDistance(distanceM)} away`}
          relation={relation}
        />
        <Icon
          source={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          size={sizes.icon}
          color={isSelected ? colors.primary : colors.onSurfaceVariant}
        />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});

export default CandidateRow;
