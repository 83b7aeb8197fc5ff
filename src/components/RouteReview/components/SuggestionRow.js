import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { formatRoundedDuration } from '../../../../core/text/formatTime.js';
import { isolateDirection, joinLabels } from '../../../../core/text/typography.js';
import { spacing } from '../../../styles/theme.js';
import DetailLine from '../../common/DetailLine.js';
import SecondaryText from '../../common/SecondaryText.js';
import TextButton from '../../common/TextButton.js';
import TimelineRow from '../../common/TimelineRow.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';
import { useEditFeedback } from '../../hooks/useEditFeedback.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { listSuggestionDetails } from '../listSuggestionDetails.js';

const SuggestionRow = ({ routeId, suggestion, columns, utcOffsetMinutes, ...rowProps }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  const { runEdit } = useEditFeedback();
  const waitS = (suggestion.departureTime - suggestion.arrivalTime) / 1000;
  return (
    <TimelineRow {...rowProps}>
      <View style={[styles.content, !columns.hasStackedActions && styles.inlineContent]}>
        <View style={[styles.text, !columns.hasStackedActions && styles.inlineText]}>
          <Text variant="bodyMedium">
            <Text variant="titleSmall">
              {suggestion.isLikely ? 'Likely stop' : 'Doubtful stop'}
            </Text>
            {suggestion.name && ` · ${isolateDirection(suggestion.name)}`}
          </Text>
          <SecondaryText variant="bodySmall">
            {joinLabels(
              formatTime(suggestion.passingTime, utcOffsetMinutes),
              `Bus waited ${formatRoundedDuration(waitS)} here`
            )}
          </SecondaryText>
          {listSuggestionDetails(suggestion).map((detail) => (
            <DetailLine key={detail.icon} {...detail} />
          ))}
        </View>
        <View style={styles.actions}>
          <TextButton
            label="Dismiss"
            color={colors.onSurfaceVariant}
            onPress={() => runEdit((editor) => editor.dismissSuggestions(routeId, [suggestion]))}
          />
          <TextButton
            label="Add stop"
            onPress={() => runEdit((editor) => editor.acceptSuggestion(routeId, suggestion))}
          />
        </View>
      </View>
    </TimelineRow>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  content: {
    flex: 1,
    paddingRight: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outlineVariant,
  },
  inlineContent: { flexDirection: 'row', alignItems: 'center' },
  text: { paddingTop: spacing.sm },
  inlineText: { flex: 1, paddingBottom: spacing.sm },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
}));

export default memo(SuggestionRow);
