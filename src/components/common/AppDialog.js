import { useLayoutEffect, useState } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Dialog, Divider, Portal, Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import MessageArea from './MessageArea.js';
import SecondaryText from './SecondaryText.js';
import { MAX_HEADLINE_FONT_SCALE, sizes, spacing } from '../../styles/theme.js';
import { useLayoutSize } from '../hooks/useLayoutSize.js';
import { useTapGuard } from '../hooks/useTapGuard.js';

const WIDTH_FRACTION = 0.9;

/** A modal dialog, shown while mounted. `actions` holds its TextButtons. */
const AppDialog = ({ title, message, actions, onDismiss, children }) => {
  const { top, bottom } = useSafeAreaInsets();
  const [frame, setFrame] = useState(useWindowDimensions());
  const [bodyHeight, handleBodyLayout] = useLayoutSize('height', 0);
  const [viewportHeight, handleViewportLayout] = useLayoutSize('height', Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [messageHeight, setMessageHeight] = useState(0);
  const safeHeight = frame.height - top - bottom;
  // The dialog stays where it is if a message fits below it.
  const marginBottom =
    bodyHeight + spacing.xxl + 2 * messageHeight > safeHeight ? messageHeight : 0;
  // On iOS, Paper splits this style between two nested views, which breaks percentages and maxWidth.
  const sizeStyle = {
    width: Math.min(frame.width * WIDTH_FRACTION, sizes.sidePanel),
    maxHeight: safeHeight - marginBottom - 2 * spacing.lg,
    marginBottom,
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
          <View
            role="dialog"
            aria-label={title}
            aria-modal
            onLayout={handleBodyLayout}
            style={styles.body}>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              onLayout={handleViewportLayout}
              onContentSizeChange={(_, height) => setContentHeight(height)}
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
            <View style={styles.actions}>
              {contentHeight > viewportHeight + 1 && <Divider style={styles.divider} />}
              {actions}
            </View>
          </View>
        </Dialog>
        <MessageArea
          isModal
          style={[styles.messageArea, { bottom }]}
          onHeightChange={setMessageHeight}
        />
      </KeyboardAvoidingView>
    </Portal>
  );
};

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', marginHorizontal: 0, marginTop: 0 },
  messageArea: { position: 'absolute', left: 0, right: 0 },
  body: { flexShrink: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },
  divider: { position: 'absolute', top: 0, left: 0, right: 0 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    padding: spacing.md,
  },
});

export default AppDialog;
