import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';

import { EMPTY_FILTER } from '../../../core/network/search.js';

/**
 * Returns a tab's `search` and `listRef`. The controls show `search.filter`; the list shows
 * `search.appliedFilter`, which may lag behind typing, and scrolls to its top when that changes.
 */
export function useSearch() {
  const listRef = useRef(null);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [appliedFilter, setAppliedFilter] = useState(filter);
  // Not useDeferredValue: FlashList keeps the rows of a render that React has abandoned.
  useEffect(() => {
    const timer = setTimeout(() => setAppliedFilter(filter));
    return () => clearTimeout(timer);
  }, [filter]);
  useScrollToTop(listRef);
  // A scroll forces a layout, which would delay the first frame of the app.
  const scrolledFilterRef = useRef(appliedFilter);
  useLayoutEffect(() => {
    if (scrolledFilterRef.current === appliedFilter) return;
    scrolledFilterRef.current = appliedFilter;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [appliedFilter]);

  const updateFilter = (changes) => setFilter({ ...filter, ...changes });
  const clearFilter = () => setFilter(EMPTY_FILTER);
  return { search: { filter, appliedFilter, updateFilter, clearFilter }, listRef };
}
