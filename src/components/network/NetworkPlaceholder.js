import { useAtomValue } from 'jotai';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { networkErrorAtom } from '../../state/networkAtoms.js';
import { spacing } from '../../styles/theme.js';
import ActionButton from '../common/ActionButton.js';
import EmptyState from '../common/EmptyState.js';
import SecondaryText from '../common/SecondaryText.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useServices } from '../hooks/useServices.js';

/** Fills a screen until the network has been built. */
const NetworkPlaceholder = () => {
  const retry = useAsyncAction(useServices().transitNetwork.getNetwork);
  if (useAtomValue(networkErrorAtom)) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        message="Lines and stops could not be worked out. Your routes are not affected.">
        <ActionButton label="Retry" loading={retry.isRunning} onPress={retry.runAction} />
      </EmptyState>
    );
  }
  return (
    <View style={styles.loading}>
      <ActivityIndicator aria-label="Loading" size="large" />
      <SecondaryText variant="bodyLarge" style={styles.text}>
        Working out lines and stops
      </SecondaryText>
    </View>
  );
};

const styles = StyleSheet.create({
  loading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  text: { paddingHorizontal: spacing.xl, textAlign: 'center' },
});

export default NetworkPlaceholder;
