import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';

import RouteRows from './components/RouteRows.js';
import RoutesMap from './components/RoutesMap.js';
import SelectionActions from './components/SelectionActions.js';
import SelectionCount from './components/SelectionCount.js';
import ServiceFilter from './components/ServiceFilter.js';
import { useRouteSelection } from './useRouteSelection.js';
import { searchRoutes } from '../../../core/network/search.js';
import { networkAtom } from '../../state/networkAtoms.js';
import { finishedRoutesAtom } from '../../state/selectors.js';
import { sizes, spacing } from '../../styles/theme.js';
import DeleteRouteDialog from '../common/DeleteRouteDialog.js';
import IconAction from '../common/IconAction.js';
import NewRouteButton from '../common/NewRouteButton.js';
import SearchBar from '../common/SearchBar.js';
import { createStylesHook } from '../hooks/createStylesHook.js';
import { useIsWideLayout } from '../hooks/useIsWideLayout.js';
import { useSearch } from '../hooks/useSearch.js';
import { useTabAtomValue } from '../hooks/useTabAtomValue.js';
import ColumnLayout from '../layout/ColumnLayout.js';
import FormSheetLayout from '../layout/FormSheetLayout.js';

const EMPTY_LIST = [];

const RouteListScreen = ({ navigation }) => {
  const styles = useStyles();
  const allRoutes = useTabAtomValue(finishedRoutesAtom);
  const network = useTabAtomValue(networkAtom);
  const { search, listRef } = useSearch();
  const [routesToDelete, setRoutesToDelete] = useState(null);
  const { selectedIds, toggleRoute, selectRoutes, endSelection } = useRouteSelection();
  const matches = useMemo(
    () => searchRoutes(network, allRoutes, search.appliedFilter),
    [network, allRoutes, search.appliedFilter]
  );
  const routes = useMemo(() => matches.map(({ item }) => item), [matches]);
  // The list does not wait for the map.
  const drawnRoutes = useDeferredValue(routes, EMPTY_LIST);
  const selectedRoutes = selectedIds && allRoutes.filter((route) => selectedIds.has(route.id));
  const hasMap = useIsWideLayout(sizes.tabletMinWidth) && allRoutes.length > 0;
  const Layout = hasMap ? FormSheetLayout : ColumnLayout;

  return (
    <Layout
      isBare
      topBar={
        <SearchBar
          label="Search routes"
          search={search}
          left={
            selectedIds && (
              <IconAction icon="arrow-left" label="Cancel selection" onPress={endSelection} />
            )
          }>
          {!search.filter.query && (
            <IconAction
              icon="tray-arrow-down"
              label="Import GPX"
              onPress={() => navigation.navigate('Import')}
            />
          )}
        </SearchBar>
      }
      map={<RoutesMap routes={drawnRoutes} selectedIds={selectedIds} onToggle={toggleRoute} />}
      footer={
        selectedIds && (
          <>
            <SelectionCount
              listedRoutes={routes}
              selectedRoutes={selectedRoutes}
              onSelect={selectRoutes}
            />
            <SelectionActions routes={selectedRoutes} onDelete={setRoutesToDelete} />
          </>
        )
      }>
      {allRoutes.length === 0 ? (
        <View style={styles.spacer} />
      ) : (
        <ServiceFilter
          search={search}
          onStartSelection={!selectedIds && routes.length > 0 ? () => selectRoutes([]) : null}
        />
      )}
      <View style={styles.list}>
        <RouteRows
          ref={listRef}
          matches={matches}
          selectedIds={selectedIds}
          onToggle={toggleRoute}
          onDelete={setRoutesToDelete}
          onClearFilter={search.clearFilter}
        />
        {!selectedIds && (
          <View style={styles.floatingButton}>
            <NewRouteButton />
          </View>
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
    </Layout>
  );
};

const useStyles = createStylesHook(({ floatingShadow }) => ({
  spacer: { height: spacing.md },
  list: { flex: 1 },
  floatingButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    maxWidth: '90%',
    borderRadius: sizes.button / 2,
    boxShadow: floatingShadow,
  },
}));

export default RouteListScreen;
