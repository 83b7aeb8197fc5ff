import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { LINE_COLORS, parseColor } from '../../../../core/network/service/lineColors.js';
import { adaptLineColor } from '../../../styles/adaptLineColor.js';
import { radii, sizes, spacing } from '../../../styles/theme.js';
import Section from '../../common/Section.js';
import TextField from '../../common/TextField.js';
import Touchable from '../../common/Touchable.js';

/** The palette, and a field for an operator's own colour. `value` is the text of that field. */
const ColorField = ({ label, value, error, onChange }) => {
  const theme = useTheme();
  const selectedColor = parseColor(value);
  return (
    <Section title={label}>
      <View role="radiogroup" aria-label={label} style={styles.palette}>
        {Object.entries(LINE_COLORS).map(([name, color]) => (
          <Touchable
            key={name}
            borderless
            role="radio"
            aria-label={name}
            aria-checked={color === selectedColor}
            style={[styles.swatch, { backgroundColor: adaptLineColor(color, theme) }]}
            onPress={() => onChange(color)}>
            <View>
              {color === selectedColor && (
                <Icon source="check" size={sizes.icon} color={theme.colors.onRoute} />
              )}
            </View>
          </Touchable>
        ))}
      </View>
      <TextField
        label="Colour code"
        autoCapitalize="characters"
        autoCorrect={false}
        value={value}
        error={error}
        right={
          selectedColor && <View style={[styles.preview, { backgroundColor: selectedColor }]} />
        }
        onChangeText={onChange}
      />
    </Section>
  );
};

const styles = StyleSheet.create({
  palette: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.xs },
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  preview: { width: sizes.icon, height: sizes.icon, margin: spacing.md, borderRadius: radii.pill },
});

export default ColorField;
