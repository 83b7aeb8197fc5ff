import { sortBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import FilterDialog from './FilterDialog.js';
import TimesCard from './TimesCard.js';
import TimesChips from './TimesChips.js';
import {
  computeRunningTimes,
  filterRuns,
  getRunStart,
} from '../../../../core/network/runningTimes.js';
import { formatRouteTitle } from '../../../../core/text/routeLabels.js';
import { spacing } from '../../../styles/theme.js';
import MessageArea from '../../common/MessageArea.js';
import TopBar from '../../common/TopBar.js';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout.js';
import { useIsWideLayout } from '../../hooks/useIsWideLayout.js';
import ShareAction from '../../network/ShareAction.js';
import TimesNotice from '../../network/TimesNotice.js';
import { formatPatternName } from '../../network/patternLabels.js';
import { usePatternDetails } from '../../network/usePatternDetails.js';
import { VIEWS } from '../createColumns.js';
import { getFilterCriteria, UNFILTERED } from '../runFilters.js';

const RunningTimesContent = ({ line, pattern }) => {
  const isWide = useIsWideLayout();
  const isNarrow = useIsNarrowLayout();
  const { details, error, retry } = usePatternDetails(pattern);
  const [view, setView] = useState(VIEWS.LEGS);
  const [showsChart, setShowsChart] = useState(false);
  const [filter, setFilter] = useState(UNFILTERED);
  const [isFiltering, setIsFiltering] = useState(false);
  const times = useMemo(() => {
    if (!details) return null;
    const runs = filterRuns(details.runs, getFilterCriteria(filter));
    return computeRunningTimes(sortBy(runs, [(run) => getRunStart(run).minute]), details.stops);
  }, [details, filter]);
  const narrowPanes = showsChart ? 'CHART' : 'TABLE';
  const panes = isWide ? 'BOTH' : narrowPanes;
  const titleParts = [
    isNarrow ? 'Times' : 'Running times',
    ...(isWide ? [formatRouteTitle(line.name)] : []),
    formatPatternName(line, pattern),
  ];

  return (
    <SafeAreaView style={styles.screen}>
      <TopBar
        title={titleParts.join(' · ')}
        line={isNarrow ? null : line}
        right={<ShareAction runs={times?.runs ?? []} format="RUNNING_TIMES" />}
      />
      <TimesChips
        view={view}
        panes={panes}
        filter={filter}
        onChangeView={(newView) => {
          setView(newView);
          setShowsChart(false);
        }}
        onToggleChart={() => setShowsChart(!showsChart)}
        onOpenFilter={() => setIsFiltering(true)}
      />
      <TimesNotice
        missingTrackCount={details?.missingTrackCount}
        error={error}
        onRetry={retry}
        style={styles.notice}
      />
      {!error && (
        <TimesCard
          line={line}
          stops={details?.stops}
          times={times}
          view={view}
          panes={panes}
          onClearFilter={() => setFilter(UNFILTERED)}
        />
      )}
      <MessageArea />
      {isFiltering && details && (
        <FilterDialog
          runs={details.runs}
          filter={filter}
          onChange={setFilter}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});

export default RunningTimesContent;
