import { StyleSheet, View } from 'react-native';

import { MAX_PINNED_FONT_SCALE } from '../../../styles/theme.js';
import SecondaryText from '../../common/SecondaryText.js';

const ChartAxis = ({ chart: { ticksMinutes, width, labelWidth, getX } }) => (
  <View aria-hidden style={[styles.axis, { width }]}>
    {ticksMinutes.map((minutes) => (
      <SecondaryText
        key={minutes}
        variant="bodySmall"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={[styles.label, { left: getX(60 * minutes) - labelWidth / 2, width: labelWidth }]}>
        {minutes} min
      </SecondaryText>
    ))}
  </View>
);

const styles = StyleSheet.create({
  axis: { justifyContent: 'center' },
  label: { position: 'absolute', textAlign: 'center' },
});

export default ChartAxis;
