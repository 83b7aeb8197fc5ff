import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { formatCount } from '../../../../core/text/formatQuantity.js';
import { formatDuration } from '../../../../core/text/formatTime.js';
import { spacing } from '../../../styles/theme.js';
import IconAction from '../../common/IconAction.js';
import SecondaryText from '../../common/SecondaryText.js';
import TimelineRow from '../../common/TimelineRow.js';
import Touchable from '../../common/Touchable.js';
import { useNetworkEdit } from '../../network/useNetworkEdit.js';

const formatFigure = (durationS) => (durationS === null ? '–' : formatDuration(durationS));

const describeFigures = ({ typicalLegS, typicalElapsedS }) =>
  compact([
    typicalLegS !== null && `${formatDuration(typicalLegS)} from previous`,
    typicalElapsedS > 0 && `${formatDuration(typicalElapsedS)} from start`,
  ]);

const describeColumns = ({ typicalLegS, typicalElapsedS }) => [
  ...[typicalLegS, typicalElapsedS].map(formatFigure),
  'from previous and from start',
];

/** `times` is null while they load. Without `elapsedWidth`, the figures stand under the name. */
const LineStopRow = ({ stop, pattern, times, elapsedWidth, isRemoving, ...rowProps }) => {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const editNetwork = useNetworkEdit();
  const hasRepeats = pattern.runs.length > 1;
  const stoppedText =
    times &&
    hasRepeats &&
    `Stopped on ${times.stoppedCount} of ${formatCount(times.visitCount, 'run')}`;
  const figureTexts = times && !isRemoving ? describeFigures(times) : [];
  return (
    <TimelineRow rowKey={stop.seq} seq={stop.seq} {...rowProps}>
      <Touchable
        role="button"
        aria-label={compact([
          `Open stop ${stop.seq}`,
          stop.name,
          stoppedText,
          ...(elapsedWidth && times && !isRemoving ? describeColumns(times) : figureTexts),
        ]).join(', ')}
        onPress={() => navigation.navigate('SharedStop', { sharedStopId: stop.id })}
        style={styles.button}>
        <View style={styles.cells}>
          <View style={styles.name}>
            <Text variant="bodyLarge">{stop.name}</Text>
            {hasRepeats && <SecondaryText variant="bodySmall">{stoppedText || ' '}</SecondaryText>}
            {!elapsedWidth &&
              figureTexts.map((text, index) => (
                <Text key={index} variant="bodyMedium">
                  {text}
                </Text>
              ))}
          </View>
          {elapsedWidth && !isRemoving && (
            <>
              <SecondaryText style={[styles.figure, { minWidth: elapsedWidth / 2 }]}>
                {times && formatFigure(times.typicalLegS)}
              </SecondaryText>
              <Text variant="titleSmall" style={[styles.figure, { minWidth: elapsedWidth }]}>
                {times && formatFigure(times.typicalElapsedS)}
              </Text>
            </>
          )}
        </View>
      </Touchable>
      {isRemoving && (
        <IconAction
          icon="minus-circle-outline"
          iconColor={colors.error}
          label={`Remove stop ${stop.seq}, ${stop.name}`}
          onPress={() =>
            editNetwork(({ setStopRemoved }) => setStopRemoved(pattern.id, stop.id, true))
          }
          style={styles.removeButton}
        />
      )}
    </TimelineRow>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    justifyContent: 'center',
    paddingRight: spacing.lg,
    paddingVertical: spacing.md / 2,
  },
  cells: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  figure: { paddingLeft: spacing.xs, textAlign: 'right' },
  removeButton: { alignSelf: 'center', marginRight: spacing.xs },
});

export default memo(LineStopRow);
