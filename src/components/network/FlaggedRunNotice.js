import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { useNetworkEdit } from './useNetworkEdit.js';
import { listRemedies } from '../../../core/network/flags.js';
import { OPPOSITE_DIRECTIONS } from '../../../core/route/returnTrip.js';
import { formatDirection } from '../../../core/text/routeLabels.js';
import { joinLabels } from '../../../core/text/typography.js';
import { radii, sizes, spacing } from '../../styles/theme.js';
import TextButton from '../common/TextButton.js';
import Touchable from '../common/Touchable.js';
import { useStartFormatter } from '../hooks/useStartFormatter.js';
import { useToneColors } from '../hooks/useToneColors.js';

const FLAG_TITLES = {
  OPPOSITE: 'A run goes the other way',
  OTHER_ROADS: 'A run takes other roads',
};

const REMEDIES = {
  REVERSE: {
    formatLabel: ({ direction }) =>
      `Make ${formatDirection({ direction: OPPOSITE_DIRECTIONS[direction] })}`,
    applyEdit: (network, routeId) => network.reverseRun(routeId),
  },
  BRANCH: {
    formatLabel: () => 'Keep as branch',
    applyEdit: (network, routeId) => network.setRunOverride(routeId, 'BRANCH'),
  },
  EXCLUDE: {
    formatLabel: () => 'Leave out',
    applyEdit: (network, routeId) => network.setRunOverride(routeId, 'EXCLUDED'),
  },
};

/** A flagged `run` and its one-tap remedies. `icon` says what `onPress` does. */
const FlaggedRunNotice = ({ run, detail, icon = 'chevron-right', isEditable, onPress, style }) => {
  const { backgroundColor, color } = useToneColors('warning');
  const formatStart = useStartFormatter();
  const editNetwork = useNetworkEdit();
  return (
    <View testID="flagged-run" style={[styles.notice, { backgroundColor }, style]}>
      <Touchable role="button" onPress={onPress}>
        <View style={[styles.summary, isEditable && styles.summaryAboveRemedies]}>
          <Icon source="alert-outline" size={sizes.icon} color={color} />
          <View style={styles.text}>
            <Text variant="titleSmall" style={{ color }}>
              {FLAG_TITLES[run.flag]}
            </Text>
            <Text variant="bodySmall" style={{ color }}>
              {joinLabels(formatDirection(run), formatStart(run.route), detail)}
            </Text>
          </View>
          <Icon source={icon} size={sizes.icon} color={color} />
        </View>
      </Touchable>
      {isEditable && (
        <View style={styles.remedies}>
          {listRemedies(run).map((remedy) => (
            <TextButton
              key={remedy}
              label={REMEDIES[remedy].formatLabel(run)}
              color={color}
              onPress={() =>
                editNetwork((network) => REMEDIES[remedy].applyEdit(network, run.route.id))
              }
            />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { borderRadius: radii.md, overflow: 'hidden' },
  summary: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  summaryAboveRemedies: { paddingBottom: 0 },
  text: { flex: 1 },
  remedies: { flexDirection: 'row', flexWrap: 'wrap' },
});

export default FlaggedRunNotice;
