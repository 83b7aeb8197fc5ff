import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../../../core/text/formatQuantity.js';
import { spacing } from '../../../styles/theme.js';
import ChipRow from '../../common/ChipRow.js';
import Notice from '../../common/Notice.js';
import PillChip from '../../common/PillChip.js';
import ViewOnlyNotice from '../../common/ViewOnlyNotice.js';
import { useIsWideLayout } from '../../hooks/useIsWideLayout.js';
import TimesNotice from '../../network/TimesNotice.js';

/** The chips and notices above a line's list. Pressing the chip of the current `view` leaves it. */
const LineTools = ({
  pattern,
  runs,
  view,
  isExpanded,
  hasConflict,
  isEditable,
  timesStatus,
  onChangeView,
}) => {
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const flaggedCount = runs.filter(({ status }) => status === 'FLAGGED').length;
  const runsLabel = formatCount(runs.length, 'run');
  const openService = () => navigation.navigate('LineService', { patternId: pattern.id });
  const getViewProps = (chipView) => ({
    selected: view === chipView,
    onPress: () => onChangeView(view === chipView ? 'STOPS' : chipView),
  });
  return (
    <View style={styles.tools}>
      {pattern && (
        <ChipRow wraps={isExpanded || isWide}>
          <PillChip
            icon="timer-outline"
            label="Running times"
            onPress={() => navigation.navigate('RunningTimes', { patternId: pattern.id })}
          />
          <PillChip
            icon={flaggedCount > 0 ? 'alert-outline' : 'routes'}
            label={flaggedCount > 0 ? `${runsLabel} · ${flaggedCount} to check` : runsLabel}
            {...getViewProps('RUNS')}
          />
          <PillChip icon="calendar-clock" label="Service" onPress={openService} />
          {isEditable && pattern.stops.length + pattern.removedStopIds.length > 0 && (
            <PillChip icon="playlist-edit" label="Edit stops" {...getViewProps('REMOVAL')} />
          )}
        </ChipRow>
      )}
      {!isEditable && <ViewOnlyNotice style={styles.notice} />}
      {isEditable && hasConflict && (
        <Notice
          tone="warning"
          icon="call-split"
          message="The service was changed on two devices."
          action={{ label: 'Compare', onPress: openService }}
          style={styles.notice}
        />
      )}
      <TimesNotice {...timesStatus} style={styles.notice} />
    </View>
  );
};

const styles = StyleSheet.create({
  tools: { paddingTop: spacing.xxs },
  notice: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});

export default LineTools;
