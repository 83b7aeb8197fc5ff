import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import ActionButton from './ActionButton.js';
import Notice from './Notice.js';
import SecondaryText from './SecondaryText.js';
import { MAX_PINNED_FONT_SCALE, radii, spacing } from '../../styles/theme.js';

/**
 * A footer button that runs `action`, below its progress, if it reports any, or `errorMessage`.
 * If `cancellable`, it reads Cancel while a useProgressAction runs.
 */
const ProgressButton = ({ action, cancellable, progressLabel, errorMessage, ...buttonProps }) => (
  <View style={styles.column}>
    {errorMessage ? <Notice pinned message={errorMessage} /> : null}
    {action.isRunning && action.progress !== undefined && (
      <>
        <SecondaryText maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {progressLabel} · {Math.round(action.progress * 100)}%
        </SecondaryText>
        <View style={styles.track}>
          <ProgressBar aria-label={progressLabel} progress={action.progress} />
        </View>
      </>
    )}
    {cancellable && action.isRunning ? (
      <ActionButton label="Cancel" variant="secondary" onPress={action.cancelAction} />
    ) : (
      <ActionButton loading={action.isRunning} onPress={action.runAction} {...buttonProps} />
    )}
  </View>
);

const styles = StyleSheet.create({
  column: { flex: 1, gap: spacing.sm },
  track: { height: spacing.xs, borderRadius: radii.pill, overflow: 'hidden' },
});

export default ProgressButton;
