import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal, Text } from 'react-native-paper';

import SecondaryText from './SecondaryText.js';
import { sizes, spacing } from '../../styles/theme.js';

/** A modal dialog, shown while mounted. `actions` holds its TextButtons. */
const AppDialog = ({ title, message, actions, onDismiss, children }) => (
  <Portal>
    <KeyboardAvoidingView behavior="height" style={StyleSheet.absoluteFill}>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <View role="dialog" aria-label={title} aria-modal style={styles.body}>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            <Text variant="headlineSmall" role="heading">
              {title}
            </Text>
            {message ? <SecondaryText variant="bodyLarge">{message}</SecondaryText> : null}
            {children}
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </View>
      </Dialog>
    </KeyboardAvoidingView>
  </Portal>
);

const styles = StyleSheet.create({
  dialog: {
    width: '90%',
    maxWidth: sizes.sidePanel,
    maxHeight: '90%',
    alignSelf: 'center',
    marginHorizontal: 0,
  },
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
