import { useAtomValue } from 'jotai';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import NewRouteButton from './components/NewRouteButton.js';
import RouteRows from './components/RouteRows.js';
import SearchBar from './components/SearchBar.js';
import SelectionActions from './components/SelectionActions.js';
import SelectionBar from './components/SelectionBar.js';
import ServiceFilter from './components/ServiceFilter.js';
import { filterRoutes } from './filterRoutes.js';
import { finishedRoutesAtom } from './finishedRoutesAtom.js';
import { useRouteSelection } from './useRouteSelection.js';
import { sizes, spacing } from '../../styles/theme.js';
import DeleteRouteDialog from '../common/DeleteRouteDialog.js';

const EMPTY_FILTER = { query: '', serviceType: null };

const RouteListScreen = () => {
  const allRoutes = useAtomValue(finishedRoutesAtom);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [routesToDelete, setRoutesToDelete] = useState(null);
  const { selectedIds, toggleRoute, selectRoutes, endSelection } = useRouteSelection();
  const appliedFilter = useDeferredValue(filter);
  const routes = useMemo(() => filterRoutes(allRoutes, appliedFilter), [allRoutes, appliedFilter]);
  const selectedRoutes = selectedIds && routes.filter((route) => selectedIds.has(route.id));

  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.column}>
        {selectedRoutes ? (
          <SelectionBar
            routes={routes}
            selectedCount={selectedRoutes.length}
            onSelect={selectRoutes}
            onClose={endSelection}
          />
        ) : (
          <SearchBar query={filter.query} onChange={(query) => setFilter({ ...filter, query })} />
        )}
        {allRoutes.length === 0 ? (
          <View style={styles.spacer} />
        ) : (
          <ServiceFilter
            serviceType={filter.serviceType}
            onChange={(serviceType) => setFilter({ ...filter, serviceType })}
            onStartSelection={!selectedRoutes && routes.length > 0 ? () => selectRoutes([]) : null}
          />
        )}
        <RouteRows
          routes={routes}
          selectedIds={selectedIds}
          onToggle={toggleRoute}
          onDelete={setRoutesToDelete}
          onClearFilter={() => setFilter(EMPTY_FILTER)}
        />
        {selectedRoutes ? (
          <SelectionActions routes={selectedRoutes} onDelete={setRoutesToDelete} />
        ) : (
          <NewRouteButton />
        )}
      </View>
      {routesToDelete && (
        <DeleteRouteDialog
          routes={routesToDelete}
          onClose={() => setRoutesToDelete(null)}
          onDeleted={() => {
            setRoutesToDelete(null);
            endSelection();
          }}
        />
      )}
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  spacer: { height: spacing.md },
  column: { flex: 1, width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
});

export default RouteListScreen;
