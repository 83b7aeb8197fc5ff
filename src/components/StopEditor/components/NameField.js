import { StyleSheet, View } from 'react-native';

import PillChip from '../../common/PillChip.js';
import TextField from '../../common/TextField.js';

/** The name input. Clearing it restores the automatic name, which the placeholder shows. */
const NameField = ({ stop, ...inputProps }) => {
  const { mappedStopName } = stop;
  const hasAlternative =
    mappedStopName && mappedStopName !== inputProps.value && !inputProps.readOnly;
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
      {hasAlternative ? (
        <View style={styles.alternative}>
          <PillChip
            icon="bus-stop"
            label={`Use “${mappedStopName}”`}
            onPress={() => inputProps.onChangeText(mappedStopName)}
          />
        </View>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({ alternative: { alignSelf: 'flex-start', maxWidth: '100%' } });

export default NameField;
