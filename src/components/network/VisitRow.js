import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { joinLabels } from '../../../core/text/typography.js';
import { spacing } from '../../styles/theme.js';
import RouteDisc from '../common/RouteDisc.js';
import SecondaryText from '../common/SecondaryText.js';
import Touchable from '../common/Touchable.js';
import { useFormatters } from '../hooks/useFormatters.js';

/** The visit of `route` to a shared stop at `time`. `children` stand at its right edge. */
const VisitRow = ({ route, time, description, children, ...touchableProps }) => {
  const { formatDate, formatTime } = useFormatters();
  const title = joinLabels(
    formatDate(time, route.utcOffsetMinutes),
    formatTime(time, route.utcOffsetMinutes)
  );
  return (
    <Touchable testID="visit-row" {...touchableProps}>
      <View style={styles.row}>
        <View role="img" aria-label={route.name}>
          <RouteDisc name={route.name} serviceType={route.serviceType} />
        </View>
        <View style={styles.text}>
          <Text variant="bodyLarge">{title}</Text>
          <SecondaryText>{description}</SecondaryText>
        </View>
        {children}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md / 2,
  },
  text: { flex: 1 },
});

export default VisitRow;
