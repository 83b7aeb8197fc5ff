import { useMemo, useState } from 'react';

import LineBanner from './LineBanner.js';
import LineMap from './LineMap.js';
import LineStopList from './LineStopList.js';
import LineTools from './LineTools.js';
import LineTopBar from './LineTopBar.js';
import PatternChips from './PatternChips.js';
import RunList from './RunList.js';
import { hasServiceConflict } from '../../../../core/network/openConflicts.js';
import { listPatternStops } from '../../../../core/network/queries.js';
import { computeRunningTimes } from '../../../../core/network/runningTimes.js';
import MapSheetLayout from '../../layout/MapSheetLayout.js';
import { useIsEditable } from '../../network/useIsEditable.js';
import { usePatternDetails } from '../../network/usePatternDetails.js';
import { listPatternRuns } from '../listPatternRuns.js';
import RideAgainFooter from './RideAgainFooter.js';

/** The sheet's `view` is STOPS, RUNS, or REMOVAL: the stops, each with a button that removes it. */
const LineContent = ({ network, line, initialPatternId, initialRouteId }) => {
  const [patternId, setPatternId] = useState(initialPatternId);
  const [view, setView] = useState(initialRouteId ? 'RUNS' : 'STOPS');
  const [drawnRouteId, setDrawnRouteId] = useState(initialRouteId);
  const [isSatellite, setIsSatellite] = useState(false);
  const [sheetPosition, setSheetPosition] = useState('HALF');
  // null or { key, shouldScroll }, where `key` is a stop's seq: a loop lists one stop twice.
  const [selection, setSelection] = useState(null);
  const isEditable = useIsEditable(network, line);

  const pattern = line.patterns.find(({ id }) => id === patternId) ?? line.patterns[0] ?? null;
  const stops = pattern && listPatternStops(network, pattern);
  const runs = useMemo(() => listPatternRuns(line, pattern), [line, pattern]);
  const { details, error, retry } = usePatternDetails(pattern);
  const times = useMemo(
    () => details && computeRunningTimes(details.runs, details.stops),
    [details]
  );
  const showsRuns = view === 'RUNS' || !pattern;
  // The map compares the pattern with one run at a time that does not count.
  const drawnRun =
    runs.find(({ route, status }) => route.id === drawnRouteId && status !== 'COUNTED') ??
    runs.find(({ status }) => status === 'FLAGGED' || !pattern);

  const tools = (
    <LineTools
      pattern={pattern}
      runs={runs}
      view={view}
      isExpanded={sheetPosition === 'EXPANDED'}
      hasConflict={pattern !== null && hasServiceConflict(network, pattern)}
      isEditable={isEditable}
      timesStatus={{ error, missingTrackCount: details?.missingTrackCount, onRetry: retry }}
      onChangeView={(newView) => {
        setView(newView);
        setSelection(null);
      }}
    />
  );
  return (
    <MapSheetLayout
      topBar={<LineTopBar line={line} isEditable={isEditable} />}
      chips={
        <PatternChips
          line={line}
          pattern={pattern}
          isSatellite={isSatellite}
          onToggleSatellite={() => setIsSatellite(!isSatellite)}
          onSelectPattern={({ id }) => {
            setPatternId(id);
            setSelection(null);
          }}
        />
      }
      map={
        <LineMap
          line={line}
          pattern={pattern}
          path={details?.path}
          stops={stops}
          comparedRun={showsRuns ? drawnRun : null}
          isSatellite={isSatellite}
          selectedSeq={selection?.key}
          onSelect={setSelection}
        />
      }
      banner={<LineBanner pattern={pattern} times={times} />}
      footer={pattern && <RideAgainFooter pattern={pattern} />}
      expandLabel="Expand the list"
      position={sheetPosition}
      onPositionChange={setSheetPosition}>
      {showsRuns ? (
        <RunList
          key={pattern?.id}
          runs={runs}
          drawnRun={drawnRun}
          isEditable={isEditable}
          header={tools}
          onDrawRun={({ route }) => {
            setDrawnRouteId(route.id);
            setSheetPosition('HALF');
          }}
        />
      ) : (
        <LineStopList
          key={pattern.id}
          line={line}
          pattern={pattern}
          stops={stops}
          timedStops={details?.stops}
          stopTimes={times?.stops}
          isRemoving={view === 'REMOVAL' && isEditable}
          selection={selection}
          onSelect={setSelection}
          header={tools}
        />
      )}
    </MapSheetLayout>
  );
};

export default LineContent;
