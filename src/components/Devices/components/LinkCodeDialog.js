import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatDuration } from '../../../../core/text/formatTime.js';
import { joinLabels } from '../../../../core/text/typography.js';
import { MAX_HEADLINE_FONT_SCALE, radii, spacing } from '../../../styles/theme.js';
import AppDialog from '../../common/AppDialog.js';
import Notice from '../../common/Notice.js';
import SecondaryText from '../../common/SecondaryText.js';
import TextButton from '../../common/TextButton.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';

const TICK_INTERVAL_MS = 1000;

const LinkCodeDialog = ({ code, expiresAt, onClose }) => {
  const styles = useStyles();
  const now = useCurrentTime(TICK_INTERVAL_MS);
  return (
    <AppDialog
      title="Your link code"
      actions={<TextButton label="Done" onPress={onClose} />}
      onDismiss={onClose}>
      {now < expiresAt ? (
        <>
          <View style={styles.panel}>
            <Text
              selectable
              variant="headlineSmall"
              maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
              style={styles.text}>
              {code}
            </Text>
            <Text variant="bodyMedium" style={styles.text}>
              {joinLabels('Works once', `${formatDuration((expiresAt - now) / 1000)} left`)}
            </Text>
          </View>
          <Notice
            tone="warning"
            icon="shield-alert-outline"
            message="Whoever enters it can see, change and delete all your routes."
          />
          <SecondaryText>
            On the other device, open Settings, then Cloud sync or Timetable account, and choose
            Link code.
          </SecondaryText>
        </>
      ) : (
        <Notice
          icon="timer-off-outline"
          message="This code has expired. Choose Add a device to get a new one."
        />
      )}
    </AppDialog>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    gap: spacing.xs,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.primaryContainer,
  },
  text: { color: colors.onPrimaryContainer, textAlign: 'center' },
}));

export default LinkCodeDialog;
