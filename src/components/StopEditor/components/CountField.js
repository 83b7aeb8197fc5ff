import { StyleSheet, useWindowDimensions } from 'react-native';

import IconAction from '../../common/IconAction.js';
import TextField from '../../common/TextField.js';

const MIN_WIDTH = 158;

/** An optional passenger count. `onStep` receives -1 or 1. */
const CountField = ({ label, onStep, ...inputProps }) => {
  const { fontScale } = useWindowDimensions();
  const renderStepButton = (delta, icon, amount) => (
    <IconAction
      repeatable
      icon={icon}
      label={`${amount} ${label.toLowerCase()}`}
      disabled={inputProps.readOnly}
      onPress={() => onStep(delta)}
    />
  );
  return (
    <TextField
      label={label}
      placeholder="–"
      inputMode="numeric"
      style={[styles.field, { flexBasis: MIN_WIDTH * fontScale }]}
      right={
        <>
          {renderStepButton(-1, 'minus', 'One fewer')}
          {renderStepButton(1, 'plus', 'One more')}
        </>
      }
      {...inputProps}
    />
  );
};

const styles = StyleSheet.create({ field: { flexGrow: 1, flexShrink: 1 } });

export default CountField;
