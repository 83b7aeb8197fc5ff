import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { getRouteNumber } from '../../../core/text/routeLabels.js';
import { radii, sizes } from '../../styles/theme.js';
import { useRouteColor } from '../hooks/useRouteColor.js';

/** The coloured disc with a route's line number, or its service icon if `name` has no number. */
const RouteDisc = ({ name, serviceType, style }) => {
  const color = useTheme().colors.onRoute;
  const backgroundColor = useRouteColor({ name, serviceType });
  const routeNumber = getRouteNumber(name);
  const icon = serviceType === 'SCHOOL' ? 'bus-school' : 'bus';
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor }, style]}>
      {routeNumber ? (
        <Text
          variant={routeNumber.length > 3 ? 'labelSmall' : 'titleMedium'}
          allowFontScaling={false}
          style={{ color }}>
          {routeNumber}
        </Text>
      ) : (
        <Icon source={icon} size={sizes.icon} color={color} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  disc: {
    minWidth: sizes.routeDisc,
    height: sizes.routeDisc,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});

export default RouteDisc;
