import { StyleSheet, View } from 'react-native';

import PillChip from './PillChip.js';
import TextField from './TextField.js';
import { spacing } from '../../styles/theme.js';

/** A stop's name input, above a chip with its mapped name and the chips in `children`. */
const StopNameField = ({ stop, children, ...inputProps }) => {
  const { mappedStopName } = stop;
  const hasAlternative =
    Boolean(mappedStopName) && mappedStopName !== inputProps.value && !inputProps.readOnly;
  return (
    <View>
      <TextField
        placeholder={
          stop.manualName === null ? stop.name : (stop.geocodedName ?? `Stop ${stop.seq}`)
        }
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        selectTextOnFocus={stop.nameSource === 'FALLBACK' && inputProps.value === stop.name}
        {...inputProps}
      />
      <View style={styles.chips}>
        {hasAlternative && (
          <View style={styles.chip}>
            <PillChip
              icon="bus-stop"
              label={`Use “${mappedStopName}”`}
              onPress={() => inputProps.onChangeText(mappedStopName)}
            />
          </View>
        )}
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  chip: { maxWidth: '100%' },
});

export default StopNameField;
