import { uniqBy } from 'es-toolkit';
import { useAtomValue } from 'jotai';
import { StyleSheet, View } from 'react-native';

import { routesAtom } from '../../../state/selectors.js';
import { spacing } from '../../../styles/theme.js';
import ChipRow from '../../common/ChipRow.js';
import PillChip from '../../common/PillChip.js';

const RECENT_ROUTE_COUNT = 12;

/** Offers the names of the latest routes, since only runs with an equal name form one GTFS route. */
const RecentNames = ({ onSelect }) => {
  const recentRoutes = useAtomValue(routesAtom)
    .slice(0, RECENT_ROUTE_COUNT)
    .filter((route) => route.state === 'FINISHED' && route.conflictOfRouteId === null);
  if (recentRoutes.length === 0) return null;
  return (
    <View role="group" aria-label="Recent route names" style={styles.row}>
      <ChipRow>
        {uniqBy(recentRoutes, ({ name }) => name).map(({ name }) => (
          <PillChip key={name} icon="history" label={name} onPress={() => onSelect(name)} />
        ))}
      </ChipRow>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.lg, marginVertical: -spacing.md },
});

export default RecentNames;
