import { useAtomValue } from 'jotai';
import { View } from 'react-native';

import { describeError } from '../core/text/describeError.js';
import ActionButton from './components/common/ActionButton.js';
import EmptyState from './components/common/EmptyState.js';
import { createStylesHook } from './components/hooks/createStylesHook.js';
import { useServices } from './components/hooks/useServices.js';
import { launchAtom } from './state/atoms.js';

/** Renders `children` once stored data is loaded, or the reason why it cannot be. */
const LaunchGate = ({ children }) => {
  const styles = useStyles();
  const { start } = useServices();
  const { status, error } = useAtomValue(launchAtom);
  return (
    <View style={styles.root}>
      {status === 'READY' && children}
      {status === 'FAILED' && (
        <EmptyState icon="database-alert-outline" message={describeError(error)}>
          <ActionButton label="Retry" onPress={start} />
        </EmptyState>
      )}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));

export default LaunchGate;
