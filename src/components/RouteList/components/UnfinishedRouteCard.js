import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatCount } from '../../../../core/text/formatQuantity.js';
import { formatRouteTitle, formatService } from '../../../../core/text/routeLabels.js';
import { radii, spacing } from '../../../styles/theme.js';
import RouteDisc from '../../common/RouteDisc.js';
import Touchable from '../../common/Touchable.js';
import { createStylesHook } from '../../hooks/createStylesHook.js';
import RecordingBadge from '../../status/RecordingBadge.js';

const UnfinishedRouteCard = ({ route }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      borderless
      role="button"
      onPress={() => navigation.navigate('LiveRecording')}
      style={styles.card}>
      <View style={styles.row}>
        <RouteDisc name={route.name} serviceType={route.serviceType} />
        <View style={styles.column}>
          <Text variant="titleMedium" style={styles.name}>
            {formatRouteTitle(route.name)}
          </Text>
          <Text variant="bodyMedium" style={styles.details}>
            {formatService(route)} · {formatCount(route.stops.length, 'stop')}
          </Text>
          <RecordingBadge route={route} />
        </View>
      </View>
    </Touchable>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  card: { marginVertical: spacing.xs, borderRadius: radii.lg, backgroundColor: colors.banner },
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  column: { flex: 1, alignItems: 'flex-start' },
  name: { maxWidth: '100%', color: colors.onBanner },
  details: { marginBottom: spacing.xs, color: colors.onBannerVariant },
}));

export default UnfinishedRouteCard;
