import { useNavigationState } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { useSuggestions } from './useSuggestions.js';
import { computePausedS, findPathGaps, isStopInGap } from '../../../core/route/pathGaps.js';

const EMPTY_LIST = [];

export const getSuggestionKey = ({ arrivalTime }) => `suggestion:${arrivalTime}`;

const createStopRows = (route, pathGaps) =>
  route.stops.map((stop, index) => ({
    key: stop.id,
    point: stop,
    stop,
    pausedS:
      stop.legGap === 'PAUSE'
        ? computePausedS(route, route.stops[index - 1]?.passingTime, stop.passingTime)
        : 0,
    isInPathGap: pathGaps.some((gap) => isStopInGap(stop, gap)),
  }));

/**
 * The state that the table and the map share. A row is { key, stop } or { key, suggestion }, and
 * its `point` is whichever of the two it has. The key of a stop's row is the stop's id.
 */
export function useStopRows(route, tracks) {
  const [showsSuggestions, setShowsSuggestions] = useState(false);
  const [selection, setSelection] = useState(null);
  const [isRepairing, setIsRepairing] = useState(false);
  const { suggestions, lookupStatus } = useSuggestions(
    route,
    tracks,
    showsSuggestions || isRepairing
  );
  const pathGaps = useMemo(
    () => (tracks ? findPathGaps(route, tracks.rawTrack.waypoints) : EMPTY_LIST),
    [route, tracks]
  );
  const visibleSuggestions = showsSuggestions ? suggestions : EMPTY_LIST;
  const rows = useMemo(
    () =>
      [
        ...createStopRows(route, pathGaps),
        ...visibleSuggestions.map((suggestion) => ({
          key: getSuggestionKey(suggestion),
          point: suggestion,
          suggestion,
        })),
      ].sort((first, second) => first.point.passingTime - second.point.passingTime),
    [route, pathGaps, visibleSuggestions]
  );

  // Stop Editor can step to other stops; the one that it closes on becomes the selection.
  const editedStopId = useNavigationState(({ routes }) => routes.at(-1).params?.stopId);
  useEffect(() => {
    if (!editedStopId) return;
    return () =>
      setSelection((current) => ({
        key: editedStopId,
        shouldScroll: current?.key !== editedStopId,
      }));
  }, [editedStopId]);

  return {
    rows,
    pathGaps,
    suggestions,
    visibleSuggestions,
    lookupStatus,
    showsSuggestions,
    isRepairing,
    setIsRepairing,
    /** null or { key, shouldScroll }. A new object with `shouldScroll` scrolls the table to its row. */
    selection,
    setSelection,
    selectedRow: rows.find(({ key }) => key === selection?.key),

    toggleSuggestions() {
      setShowsSuggestions(!showsSuggestions);
      setSelection(null);
    },
  };
}
