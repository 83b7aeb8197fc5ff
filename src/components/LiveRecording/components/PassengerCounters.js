import { isNil } from 'es-toolkit';
import { useAtomValue } from 'jotai';
import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { liveRecordingAtom } from '../../../state/recordingAtoms.js';
import { radii, spacing } from '../../../styles/theme.js';
import IconAction from '../../common/IconAction.js';
import SecondaryText from '../../common/SecondaryText.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';
import { useServices } from '../../hooks/useServices.js';
import { useMaxFigureScale } from '../useMaxFigureScale.js';

const LABELS = { boardingCount: 'Got on', alightingCount: 'Got off' };

/** Counts for the banner's stop, or for the known stop that the bus has reached since. */
const PassengerCounters = ({ route }) => {
  const styles = useStyles();
  const { recorder, snackbar } = useServices();
  const textProps = { maxFontSizeMultiplier: useMaxFigureScale(), numberOfLines: 1 };
  const { isAtUnnotedStop } = useAtomValue(liveRecordingAtom) ?? {};
  const stop = isAtUnnotedStop && route.state === 'RECORDING' ? {} : route.stops.at(-1);

  const renderStepButton = (field, delta, icon, amount) => (
    <IconAction
      repeatable
      icon={icon}
      label={`${amount} ${LABELS[field].toLowerCase()}`}
      disabled={!stop}
      onPress={() => snackbar.runWithRetry(() => recorder.stepCount(field, delta))}
    />
  );
  return (
    <View style={styles.row}>
      {Object.entries(LABELS).map(([field, label]) => (
        <View key={field} style={styles.counter}>
          {renderStepButton(field, -1, 'minus', 'One fewer')}
          <View accessible aria-live="polite" style={styles.figure}>
            <Text
              variant="titleLarge"
              testID={`live-${field}`}
              style={isNil(stop?.[field]) && styles.uncounted}
              {...textProps}>
              {stop?.[field] ?? 0}
            </Text>
            <SecondaryText variant="bodySmall" {...textProps}>
              {label}
            </SecondaryText>
          </View>
          {renderStepButton(field, 1, 'plus', 'One more')}
        </View>
      ))}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  counter: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.md,
  },
  uncounted: { color: colors.onSurfaceVariant, fontWeight: '400' },
  // The text may extend over the empty edges of the buttons.
  figure: { flex: 1, alignItems: 'center', marginHorizontal: -spacing.sm, pointerEvents: 'none' },
}));

export default PassengerCounters;
