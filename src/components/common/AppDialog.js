import { useLayoutEffect, useState } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Dialog, Portal, Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import MessageArea from './MessageArea.js';
import SecondaryText from './SecondaryText.js';
import { MAX_HEADLINE_FONT_SCALE, sizes, spacing } from '../../styles/theme.js';
import { useTapGuard } from '../hooks/useTapGuard.js';

const WIDTH_FRACTION = 0.9;

/** A modal dialog, shown while mounted. `actions` holds its TextButtons. */
const AppDialog = ({ title, message, actions, onDismiss, children }) => {
  const { top, bottom } = useSafeAreaInsets();
  const [frame, setFrame] = useState(useWindowDimensions());
  // On iOS, Paper splits this style between two nested views, which breaks percentages and maxWidth.
  const sizeStyle = {
    width: Math.min(frame.width * WIDTH_FRACTION, sizes.sidePanel),
    maxHeight: frame.height - top - bottom - 2 * spacing.lg,
  };

  // KeyboardAvoidingView ignores a keyboard that opened before it was mounted.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  // A dialog that a map opens would otherwise be dismissed by the second tap of a double tap.
  const blockSecondTap = useTapGuard();
  useLayoutEffect(blockSecondTap, [blockSecondTap]);

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="height"
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        style={StyleSheet.absoluteFill}>
        <Dialog visible onDismiss={onDismiss} style={[styles.dialog, sizeStyle]}>
          <View role="dialog" aria-label={title} aria-modal style={styles.body}>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}>
              <Text
                variant="headlineSmall"
                role="heading"
                maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}>
                {title}
              </Text>
              {message ? <SecondaryText variant="bodyLarge">{message}</SecondaryText> : null}
              {children}
            </ScrollView>
            <View style={styles.actions}>{actions}</View>
          </View>
        </Dialog>
        <MessageArea scope="DIALOG" top={top + spacing.sm} />
      </KeyboardAvoidingView>
    </Portal>
  );
};

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', marginHorizontal: 0, marginVertical: 0 },
  body: { flexShrink: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    padding: spacing.md,
  },
});

export default AppDialog;
