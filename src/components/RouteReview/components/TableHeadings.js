import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles/theme.js';
import SecondaryText from '../../common/SecondaryText.js';

const TableHeadings = ({ columns: { isStacked, distanceWidth, durationWidth } }) => (
  <View aria-hidden style={styles.row}>
    <SecondaryText variant="bodySmall" style={styles.stop}>
      {isStacked ? 'Stop · passed' : 'Stop'}
    </SecondaryText>
    {!isStacked && <SecondaryText variant="bodySmall">Passed</SecondaryText>}
    <SecondaryText
      variant="bodySmall"
      style={[styles.leg, !isStacked && { width: distanceWidth + durationWidth }]}>
      From previous
    </SecondaryText>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  stop: { flex: 1 },
  leg: { textAlign: 'right' },
});

export default TableHeadings;
