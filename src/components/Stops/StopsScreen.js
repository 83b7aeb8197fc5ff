import { countBy, uniq } from 'es-toolkit';
import { useMemo, useState } from 'react';

import StopListRow from './components/StopListRow.js';
import StopsMap from './components/StopsMap.js';
import { listLineStopIds, listUnnamedStops, searchStops } from '../../../core/network/search.js';
import { formatCount } from '../../../core/text/formatQuantity.js';
import { linesAtom, listedStopsAtom, networkAtom } from '../../state/networkAtoms.js';
import { useSearch } from '../hooks/useSearch.js';
import { useTabAtomValue } from '../hooks/useTabAtomValue.js';
import SheetBanner from '../layout/SheetBanner.js';
import NetworkTab from '../network/NetworkTab.js';

const EMPTY_STATE = {
  icon: 'bus-stop',
  message: 'No stops yet. Each stop that you add on a ride is listed here once.',
};

function summarizeStops(stops, totalCount, lines) {
  const lineCounts = countBy(
    lines.flatMap((line) => uniq(listLineStopIds(line))),
    String
  );
  const sharedCount = stops.filter(({ id }) => lineCounts[id] > 1).length;
  const total = formatCount(totalCount, 'stop');
  return {
    title: stops.length < totalCount ? `${stops.length} of ${total}` : total,
    subtitle: lines.length > 1 ? `${sharedCount || 'None'} on more than one line` : 'On 1 line',
  };
}

function listCallingRuns(lines, stops) {
  const stopIds = new Set(stops.map(({ id }) => id));
  return lines
    .flatMap(({ patterns }) => patterns)
    .filter((pattern) => pattern.stops.some(({ stopId }) => stopIds.has(stopId)))
    .flatMap(({ runs }) => runs);
}

const StopsScreen = ({ navigation }) => {
  const network = useTabAtomValue(networkAtom);
  const lines = useTabAtomValue(linesAtom);
  const allStops = useTabAtomValue(listedStopsAtom);
  const { search, listRef } = useSearch();
  const stops = useMemo(
    () => searchStops(lines, allStops, search.appliedFilter).map(({ item }) => item),
    [lines, allStops, search.appliedFilter]
  );
  const summary = useMemo(
    () => summarizeStops(stops, allStops.length, lines),
    [stops, allStops, lines]
  );
  const exportedRuns = useMemo(() => listCallingRuns(lines, stops), [lines, stops]);
  // A new search ends the selection, so that the map shows what it found.
  const [selection, setSelection] = useState(null);
  const selectedStop =
    selection?.filter === search.appliedFilter ? network?.stopsById.get(selection.stopId) : null;

  function handlePressDot(stop) {
    if (stop === selectedStop) {
      navigation.navigate('SharedStop', { sharedStopId: stop.id });
      return;
    }
    setSelection({ stopId: stop.id, filter: search.appliedFilter });
    listRef.current.scrollToIndex({ index: stops.indexOf(stop), viewPosition: 0.5 });
  }

  return (
    <NetworkTab
      ref={listRef}
      noun="stops"
      search={search}
      attention={{ count: listUnnamedStops(allStops).length, label: 'unnamed' }}
      exportedRuns={exportedRuns}
      emptyState={allStops.length === 0 ? EMPTY_STATE : null}
      map={
        <StopsMap
          lines={lines}
          stops={stops}
          selectedStop={selectedStop}
          onPressStop={handlePressDot}
          onClearSelection={() => setSelection(null)}
        />
      }
      banner={<SheetBanner testID="stops-summary" {...summary} />}
      data={stops}
      renderItem={({ item: stop, index }) => (
        <StopListRow
          network={network}
          stop={stop}
          isFirst={index === 0}
          isLast={index === stops.length - 1}
          isSelected={stop === selectedStop}
        />
      )}
    />
  );
};

export default StopsScreen;
