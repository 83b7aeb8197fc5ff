import { StyleSheet, View } from 'react-native';

import { getStopTimes } from '../../../../core/route/stopTimes.js';
import { formatRoundedDuration } from '../../../../core/text/formatTime.js';
import { joinLabels } from '../../../../core/text/typography.js';
import { spacing } from '../../../styles/theme.js';
import IconAction from '../../common/IconAction.js';
import SecondaryText from '../../common/SecondaryText.js';
import TextField from '../../common/TextField.js';
import { useFormatters } from '../../hooks/useFormatters.js';

const STEP_S = 5;

const PassingTimeField = ({ route, stop, onStep, ...inputProps }) => {
  const { formatTime } = useFormatters();
  const { dwell } = getStopTimes(stop);
  const renderStepButton = (sign, icon, direction) => (
    <IconAction
      repeatable
      icon={icon}
      label={`${STEP_S} seconds ${direction}`}
      disabled={inputProps.readOnly}
      onPress={() => onStep(sign * STEP_S * 1000)}
    />
  );
  return (
    <View>
      <TextField
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        right={
          <>
            {renderStepButton(-1, 'minus-circle-outline', 'earlier')}
            {renderStepButton(1, 'plus-circle-outline', 'later')}
          </>
        }
        {...inputProps}
      />
      {dwell && (
        <SecondaryText style={styles.dwell}>
          {joinLabels(
            `Arrived ${formatTime(dwell.arrivalTime, route.utcOffsetMinutes)}`,
            `left ${formatTime(dwell.departureTime, route.utcOffsetMinutes)}`,
            `waited ${formatRoundedDuration(dwell.durationS)}`
          )}
        </SecondaryText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ dwell: { marginTop: spacing.xs, marginLeft: spacing.xs } });

export default PassingTimeField;
