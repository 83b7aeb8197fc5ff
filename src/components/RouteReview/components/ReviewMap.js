import { useState } from 'react';

import InsertStopDialog from './InsertStopDialog.js';
import { findPassesNear } from '../../../../core/route/findPasses.js';
import { sizes } from '../../../styles/theme.js';
import RouteMap from '../../Map/RouteMap.js';
import { useMapPath } from '../../hooks/useMapPath.js';
import { getSuggestionKey } from '../useStopRows.js';

/**
 * A tap selects a pin, opens the selected one, or offers to insert a stop on the path. While
 * `isInserting`, pins ignore taps, since their touch targets cover a zoomed-out path. Without
 * `onOpenStop`, the route is only viewed.
 */
const ReviewMap = ({
  route,
  tracks,
  stopRows,
  isRaw,
  isInserting,
  onInserted,
  onOpenStop,
  ...mapProps
}) => {
  const { visibleSuggestions, selectedRow, setSelection } = stopRows;
  const pathProps = useMapPath(route, tracks, { isRaw });
  const [passes, setPasses] = useState([]);
  const revealRow = (key) => setSelection({ key, shouldScroll: true });
  const pinHandlers = {
    onPressStop: (stopId) =>
      (onOpenStop && stopId === selectedRow?.key ? onOpenStop : revealRow)(stopId),
    onPressSuggestion: (suggestion) => revealRow(getSuggestionKey(suggestion)),
  };

  function handleInsertion(stopId) {
    revealRow(stopId);
    onInserted();
  }

  function handlePressMap(point, { metersPerPoint }) {
    const maxDistanceM = (metersPerPoint * sizes.touchTarget) / 2;
    const tappedPasses = onOpenStop ? findPassesNear(pathProps.waypoints, point, maxDistanceM) : [];
    setPasses(tappedPasses);
    if (tappedPasses.length === 0) setSelection(null);
  }

  return (
    <>
      <RouteMap
        {...pathProps}
        {...mapProps}
        {...(!isInserting && pinHandlers)}
        stops={route.stops}
        suggestions={visibleSuggestions}
        selectedStopId={selectedRow?.key}
        focusPoint={selectedRow?.point}
        onPressMap={handlePressMap}
        onClearFocus={() => setSelection(null)}
      />
      {passes.length > 0 && (
        <InsertStopDialog
          route={route}
          passes={passes}
          onInserted={handleInsertion}
          onClose={() => setPasses([])}
        />
      )}
    </>
  );
};

export default ReviewMap;
