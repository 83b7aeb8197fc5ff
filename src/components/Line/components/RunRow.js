import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatCount } from '../../../../core/text/formatQuantity.js';
import { formatRoundedDuration } from '../../../../core/text/formatTime.js';
import { formatDirection } from '../../../../core/text/routeLabels.js';
import { joinLabels } from '../../../../core/text/typography.js';
import { spacing } from '../../../styles/theme.js';
import DetailLine from '../../common/DetailLine.js';
import SecondaryText from '../../common/SecondaryText.js';
import TextButton from '../../common/TextButton.js';
import Touchable from '../../common/Touchable.js';
import { useStartFormatter } from '../../hooks/useStartFormatter.js';
import { useNetworkEdit } from '../../network/useNetworkEdit.js';

/** A run that counts or is left out, and the button that changes which. */
const RunRow = ({ run, isEditable, onPress }) => {
  const { route } = run;
  const editNetwork = useNetworkEdit();
  const start = useStartFormatter()(route);
  const isExcluded = run.status === 'EXCLUDED';
  const [label, override] = isExcluded ? ['Include', null] : ['Leave out', 'EXCLUDED'];
  return (
    <View testID="run-row" style={styles.row}>
      <Touchable role="button" onPress={onPress} style={styles.summary}>
        <View>
          <Text variant="bodyLarge">{start}</Text>
          <SecondaryText>
            {joinLabels(
              formatCount(route.stops.length, 'stop'),
              `${formatRoundedDuration(route.durationS)} recorded`
            )}
          </SecondaryText>
          {isExcluded && (
            <DetailLine
              isWarning
              icon="eye-off-outline"
              text={`Left out of ${formatDirection(run)}`}
            />
          )}
        </View>
      </Touchable>
      {isEditable && (
        <TextButton
          label={label}
          accessibilityLabel={`${label} ${start}`}
          onPress={() => editNetwork(({ setRunOverride }) => setRunOverride(route.id, override))}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  summary: { flex: 1, paddingLeft: spacing.lg, paddingVertical: spacing.sm },
});

export default RunRow;
