import { useState } from 'react';
import { StyleSheet } from 'react-native';

import NetworkPlaceholder from './NetworkPlaceholder.js';
import ShareAction from './ShareAction.js';
import { networkAtom } from '../../state/networkAtoms.js';
import { spacing } from '../../styles/theme.js';
import EmptyState from '../common/EmptyState.js';
import NewRouteButton from '../common/NewRouteButton.js';
import Notice from '../common/Notice.js';
import SearchBar from '../common/SearchBar.js';
import ServiceChips from '../common/ServiceChips.js';
import VirtualList from '../common/VirtualList.js';
import { useTabAtomValue } from '../hooks/useTabAtomValue.js';
import ColumnLayout from '../layout/ColumnLayout.js';
import MapSheetLayout from '../layout/MapSheetLayout.js';

/**
 * A `map` over a searchable list of `noun`: lines or stops. While there are none, `emptyState`
 * ({ icon, message }) replaces both. `attention` is the { count, label } of what needs the user's
 * attention. The other props go to the list.
 */
const NetworkTab = ({
  noun,
  search,
  attention,
  exportedRuns,
  emptyState,
  map,
  banner,
  ...listProps
}) => {
  const network = useTabAtomValue(networkAtom);
  const [sheetPosition, setSheetPosition] = useState('HALF');
  const topBar = (
    <SearchBar
      label={`Search ${noun}`}
      search={search}
      // The keyboard would cover a sheet of half height.
      onFocus={() => setSheetPosition('EXPANDED')}
      onSubmitEditing={() => setSheetPosition('HALF')}>
      {!emptyState && <ShareAction runs={exportedRuns} />}
    </SearchBar>
  );
  if (!network || emptyState) {
    return (
      <ColumnLayout topBar={topBar}>
        {network ? (
          <EmptyState {...emptyState}>
            <NewRouteButton />
          </EmptyState>
        ) : (
          <NetworkPlaceholder />
        )}
      </ColumnLayout>
    );
  }
  const hasAttentionChip = attention.count > 0 || search.filter.needsAttention;
  return (
    <MapSheetLayout
      isBare
      topBar={topBar}
      chips={
        <ServiceChips
          search={search}
          attentionLabel={hasAttentionChip && `${attention.count} ${attention.label}`}
        />
      }
      map={map}
      banner={banner}
      expandLabel={`Expand the list of ${noun}`}
      position={sheetPosition}
      onPositionChange={setSheetPosition}>
      <VirtualList
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <Notice
            tone="info"
            icon="magnify"
            message={`No ${noun} match.`}
            action={{ label: `Show all ${noun}`, onPress: search.clearFilter }}
          />
        }
        {...listProps}
      />
    </MapSheetLayout>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

export default NetworkTab;
