import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { formatRoundedDuration } from '../../../../core/text/formatTime.js';
import { spacing } from '../../../styles/theme.js';
import SecondaryText from '../../common/SecondaryText.js';
import TextButton from '../../common/TextButton.js';
import TimelineRow from '../../common/TimelineRow.js';
import { useEditFeedback } from '../../hooks/useEditFeedback.js';
import { useFormatters } from '../../hooks/useFormatters.js';

const SuggestionRow = ({ routeId, suggestion, columns, utcOffsetMinutes, ...rowProps }) => {
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  const { runEdit } = useEditFeedback();
  const waitS = (suggestion.departureTime - suggestion.arrivalTime) / 1000;
  return (
    <TimelineRow {...rowProps}>
      <View style={[styles.content, !columns.hasStackedActions && styles.inlineContent]}>
        <View style={styles.text}>
          <Text variant="bodyMedium">Bus waited {formatRoundedDuration(waitS)} here</Text>
          <SecondaryText variant="bodySmall">
            {formatTime(suggestion.passingTime, utcOffsetMinutes)}
          </SecondaryText>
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

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'flex-end', paddingRight: spacing.xs },
  inlineContent: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  text: { flexShrink: 1, paddingVertical: spacing.md / 2 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
});

export default memo(SuggestionRow);
