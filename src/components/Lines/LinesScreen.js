import { sumBy } from 'es-toolkit';
import { useMemo } from 'react';

import LineCard from './components/LineCard.js';
import { listFlaggedRuns, listLineStopIds, searchLines } from '../../../core/network/search.js';
import { formatCount } from '../../../core/text/formatQuantity.js';
import { joinLabels } from '../../../core/text/typography.js';
import { linesAtom, networkAtom } from '../../state/networkAtoms.js';
import { sizes } from '../../styles/theme.js';
import MapCanvas from '../Map/MapCanvas.js';
import Paths from '../Map/layers/Paths.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { useSearch } from '../hooks/useSearch.js';
import { useTabAtomValue } from '../hooks/useTabAtomValue.js';
import SheetBanner from '../layout/SheetBanner.js';
import NetworkTab from '../network/NetworkTab.js';
import { usePatternPaths } from '../network/usePatternPaths.js';

const EMPTY_STATE = {
  icon: 'transit-connection-variant',
  message: 'No lines yet. Routes with the same name become one line, with one stop list.',
};

function summarizeLines(lines, formatDistance) {
  const runs = lines.flatMap((line) => line.runs);
  return {
    title: joinLabels(
      formatCount(lines.length, 'line'),
      formatCount(runs.length, 'run'),
      formatCount(new Set(lines.flatMap(listLineStopIds)).size, 'stop')
    ),
    subtitle: `${formatDistance(sumBy(runs, ({ route }) => route.distanceM))} surveyed`,
  };
}

const LinesScreen = ({ navigation }) => {
  const network = useTabAtomValue(networkAtom);
  const allLines = useTabAtomValue(linesAtom);
  const { formatDistance } = useFormatters();
  const { search, listRef } = useSearch();
  const matches = useMemo(
    () => searchLines(network, allLines, search.appliedFilter),
    [network, allLines, search.appliedFilter]
  );
  const lines = useMemo(() => matches.map(({ item }) => item), [matches]);
  const summary = useMemo(() => summarizeLines(lines, formatDistance), [lines, formatDistance]);
  const hasMatches = lines.length > 0;
  const paths = usePatternPaths(hasMatches ? lines : allLines);

  return (
    <NetworkTab
      ref={listRef}
      noun="lines"
      search={search}
      attention={{ count: allLines.flatMap(listFlaggedRuns).length, label: 'to check' }}
      exportedRuns={lines.flatMap(({ runs }) => runs)}
      emptyState={allLines.length === 0 ? EMPTY_STATE : null}
      map={
        <MapCanvas fitLabel="Show all lines on the map">
          <Paths
            isFitted
            paths={paths}
            width={sizes.overviewLine}
            isFaint={!hasMatches}
            onPress={({ id, lineId }) => navigation.navigate('Line', { lineId, patternId: id })}
          />
        </MapCanvas>
      }
      banner={<SheetBanner testID="lines-summary" {...summary} />}
      data={matches}
      renderItem={({ item: { item: line, stopName } }) => (
        <LineCard network={network} line={line} stopName={stopName} />
      )}
    />
  );
};

export default LinesScreen;
