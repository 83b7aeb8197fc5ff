import { useAtomValue } from 'jotai';
import { useEffect, useMemo, useState } from 'react';

import { rateSuggestions } from '../../../core/network/rateSuggestions.js';
import { suggestStops } from '../../../core/recording/suggestStops.js';
import { isOnlineAtom, settingsAtom } from '../../state/atoms.js';
import { networkAtom } from '../../state/networkAtoms.js';
import { useServices } from '../hooks/useServices.js';

const EMPTY_LIST = [];

/** Returns { lookups, lookupStatus } for `suggestions`. A failure is retried when they change. */
function useLookups(suggestions, tracks, isShown) {
  const { suggestionLookup } = useServices();
  const isOnline = useAtomValue(isOnlineAtom);
  const { lookupEnabled } = useAtomValue(settingsAtom);
  const canRequest = isShown && lookupEnabled && isOnline;
  const [lookups, setLookups] = useState(new Map());
  const [hasFailed, setHasFailed] = useState(false);
  const pendingSuggestions = useMemo(
    () => suggestions.filter(({ arrivalTime }) => !lookups.has(arrivalTime)),
    [suggestions, lookups]
  );

  useEffect(() => {
    if (!canRequest || pendingSuggestions.length === 0) return;
    let isCurrent = true;
    suggestionLookup.lookUpSuggestions(pendingSuggestions, tracks).then(
      (results) => isCurrent && setLookups((previous) => new Map([...previous, ...results])),
      () => isCurrent && setHasFailed(true)
    );
    return () => {
      isCurrent = false;
      setHasFailed(false);
    };
  }, [suggestionLookup, pendingSuggestions, tracks, canRequest]);

  if (pendingSuggestions.length === 0) return { lookups, lookupStatus: 'DONE' };
  if (!lookupEnabled) return { lookups, lookupStatus: 'DISABLED' };
  if (!isOnline) return { lookups, lookupStatus: 'OFFLINE' };
  return { lookups, lookupStatus: hasFailed ? 'FAILED' : 'LOADING' };
}

/**
 * Returns the route's { suggestions, lookupStatus }. Only while `isShown` are they rated, and their
 * positions sent to the server. lookupStatus is LOADING, DONE, DISABLED, OFFLINE or FAILED.
 */
export function useSuggestions(route, tracks, isShown) {
  const network = useAtomValue(networkAtom);
  const unratedSuggestions = useMemo(
    () => (tracks ? suggestStops(route, tracks.rawTrack) : EMPTY_LIST),
    [route, tracks]
  );
  const { lookups, lookupStatus } = useLookups(unratedSuggestions, tracks, isShown);
  const suggestions = useMemo(() => {
    if (!isShown || !tracks) return unratedSuggestions;
    const getLookup = ({ arrivalTime }) => lookups.get(arrivalTime);
    return rateSuggestions(unratedSuggestions, { route, tracks, network, getLookup });
  }, [unratedSuggestions, isShown, route, tracks, network, lookups]);
  return { suggestions, lookupStatus };
}
