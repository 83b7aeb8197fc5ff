import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';

import { routesAtom } from '../../../state/selectors.js';
import EmptyState from '../../common/EmptyState.js';
import TextButton from '../../common/TextButton.js';

const EmptyList = ({ onClearFilter }) => {
  const navigation = useNavigation();
  const routes = useAtomValue(routesAtom);
  if (routes.length === 0) {
    return (
      <EmptyState icon="map-marker-path" message="No routes yet. Tap New route to start.">
        <TextButton label="Import a GPX file" onPress={() => navigation.navigate('Import')} />
      </EmptyState>
    );
  }
  if (routes.every((route) => route.state !== 'FINISHED')) return null;
  return (
    <EmptyState icon="magnify" message="No routes match.">
      <TextButton label="Show all routes" onPress={onClearFilter} />
    </EmptyState>
  );
};

export default EmptyList;
