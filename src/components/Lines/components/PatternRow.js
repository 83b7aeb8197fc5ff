import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { computeRunningTimes } from '../../../../core/network/runningTimes.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import { formatRoundedDuration } from '../../../../core/text/formatTime.js';
import { joinLabels } from '../../../../core/text/typography.js';
import { sizes, spacing } from '../../../styles/theme.js';
import DetailLine from '../../common/DetailLine.js';
import SecondaryText from '../../common/SecondaryText.js';
import Touchable from '../../common/Touchable.js';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout.js';
import { usePatternDetails } from '../../network/usePatternDetails.js';

// The typical time needs tracks, which a row that only scrolls past should not read.
const LOAD_DELAY_MS = 300;
const MIN_WIDTH_FOR_INDENT = 300;

const PatternRow = ({ pattern, title, hasConflict, onPress }) => {
  const { colors } = useTheme();
  const isIndented = !useIsNarrowLayout(MIN_WIDTH_FOR_INDENT);
  const { details } = usePatternDetails(pattern, LOAD_DELAY_MS);
  const typicalTotalS = useMemo(
    () => details && computeRunningTimes(details.runs, details.stops).typicalTotalS,
    [details]
  );
  return (
    <Touchable role="button" onPress={onPress}>
      <View style={[styles.row, isIndented && styles.indented]}>
        <View style={styles.text}>
          <Text variant="bodyLarge">{title}</Text>
          <SecondaryText>
            {joinLabels(
              formatCount(pattern.runs.length, 'run'),
              formatCount(pattern.stops.length, 'stop'),
              typicalTotalS && formatRoundedDuration(typicalTotalS)
            )}
          </SecondaryText>
          {hasConflict && (
            <DetailLine isWarning icon="call-split" text="Service changed on two devices" />
          )}
        </View>
        <Icon source="chevron-right" size={sizes.icon} color={colors.onSurfaceVariant} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  indented: { paddingLeft: sizes.routeDisc + 2 * spacing.md },
  text: { flex: 1 },
});

export default PatternRow;
