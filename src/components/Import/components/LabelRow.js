import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { formatCount } from '../../../../core/text/formatQuantity.js';
import { truncateText } from '../../../../core/text/plainText.js';
import { isolateDirection } from '../../../../core/text/typography.js';
import { sizes, spacing } from '../../../styles/theme.js';
import AppDialog from '../../common/AppDialog.js';
import DialogChoice from '../../common/DialogChoice.js';
import SecondaryText from '../../common/SecondaryText.js';
import StatusBadge from '../../common/StatusBadge.js';
import TextButton from '../../common/TextButton.js';
import Touchable from '../../common/Touchable.js';

const MAX_TEXT_LENGTH = 60;
const MEANINGS = {
  STOP: {
    badge: { label: 'A stop', icon: 'bus-stop', tone: 'success' },
    description: 'Marks a stop, which is named after its street.',
  },
  NOTE: {
    badge: { label: 'A note on the stop', icon: 'note-text-outline' },
    description: 'Goes into the notes of the stop where it was made.',
  },
  NOT_STOP: {
    badge: { label: 'Not a stop', icon: 'cancel', tone: 'warning' },
    description: 'Is left out.',
  },
  NAME: {
    badge: { label: 'A stop’s name', icon: 'sign-text', tone: 'success' },
    description: 'Marks a stop and names it.',
  },
};
const OPTIONS = Object.entries(MEANINGS).map(([value, { badge, description }]) => ({
  value,
  title: badge.label,
  description,
}));

/** A label with its meaning. A tap opens the choice of meanings. */
const LabelRow = ({ label, onChange }) => {
  const [isChoosing, setIsChoosing] = useState(false);
  const text = truncateText(label.text, MAX_TEXT_LENGTH);
  const { badge } = MEANINGS[label.meaning];
  const closeDialog = () => setIsChoosing(false);
  return (
    <>
      <Touchable role="button" onPress={() => setIsChoosing(true)}>
        <View style={styles.row}>
          <View style={styles.content}>
            <Text variant="titleMedium" style={styles.text}>
              {isolateDirection(text)} <SecondaryText>×{label.useCount}</SecondaryText>
            </Text>
            <StatusBadge {...badge} />
          </View>
          <Icon source="chevron-right" size={sizes.icon} />
        </View>
      </Touchable>
      {isChoosing && (
        <AppDialog
          title={`What is “${text}”?`}
          message={`Used ${formatCount(label.useCount, 'time')} on ${formatCount(label.rideCount, 'ride')}. Later imports remember your choice.`}
          actions={<TextButton label="Cancel" onPress={closeDialog} />}
          onDismiss={closeDialog}>
          <DialogChoice
            label="Meaning"
            options={OPTIONS}
            value={label.meaning}
            onChange={(meaning) => {
              onChange(meaning);
              closeDialog();
            }}
          />
        </AppDialog>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  text: { flexShrink: 1 },
});

export default LabelRow;
