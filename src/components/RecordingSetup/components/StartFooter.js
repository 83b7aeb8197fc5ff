import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { StyleSheet, View } from 'react-native';

import {
  RECORDING_MESSAGES,
  describeRecordingError,
} from '../../../../core/recording/describeRecordingError.js';
import { unfinishedRouteAtom } from '../../../state/selectors.js';
import { MAX_PINNED_FONT_SCALE, spacing } from '../../../styles/theme.js';
import ActionButton from '../../common/ActionButton.js';
import Notice from '../../common/Notice.js';
import SecondaryText from '../../common/SecondaryText.js';

/** The Start button, under the reason why it is disabled or has failed. */
const StartFooter = ({ prompt, error, isValid, isStarting, onStart }) => {
  const navigation = useNavigation();
  const isBlocked = useAtomValue(unfinishedRouteAtom) !== null && !isStarting;
  return (
    <View style={styles.column}>
      {isBlocked && (
        <Notice
          pinned
          tone="warning"
          message={RECORDING_MESSAGES.RECORDING_IN_PROGRESS}
          action={{ label: 'Open it', onPress: () => navigation.navigate('LiveRecording') }}
        />
      )}
      {error && <Notice pinned message={describeRecordingError(error)} />}
      {prompt && !isBlocked ? (
        <SecondaryText
          aria-live="polite"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          style={styles.prompt}>
          {prompt}
        </SecondaryText>
      ) : null}
      <ActionButton
        icon="play"
        label="Start"
        loading={isStarting}
        disabled={!isValid || isBlocked}
        onPress={onStart}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  column: { flex: 1, gap: spacing.sm },
  prompt: { textAlign: 'center' },
});

export default StartFooter;
