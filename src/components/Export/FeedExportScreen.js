import { useAtomValue } from 'jotai';
import { useMemo } from 'react';

import ContentNotices from './components/ContentNotices.js';
import FeedProblems from './components/FeedProblems.js';
import FeedSection from './components/FeedSection.js';
import FeedTrips from './components/FeedTrips.js';
import ShareButton from './components/ShareButton.js';
import { useExportedRoutes } from './useExportedRoutes.js';
import { findFeedProblems } from '../../../core/formats/gtfs/findFeedProblems.js';
import { listSelectedRuns } from '../../../core/formats/survey/patternEntries.js';
import { networkAtom } from '../../state/networkAtoms.js';
import { agencyAtom } from '../../state/selectors.js';
import ActionButton from '../common/ActionButton.js';
import DeletedPage from '../common/DeletedPage.js';
import Page from '../common/Page.js';
import MissingPage from '../network/MissingPage.js';

const TITLE = 'GTFS feed';

/** The step before a feed is shared: what to correct, who publishes it, and which trips it has. */
const FeedExportScreen = ({ navigation, route: { params } }) => {
  const network = useAtomValue(networkAtom);
  const agency = useAtomValue(agencyAtom);
  const routes = useExportedRoutes(params.routeIds);
  const problems = useMemo(() => network && findFeedProblems(network, routes), [network, routes]);
  const editAgency = () => navigation.navigate('FeedDetails');

  if (routes.length === 0) return <DeletedPage routeCount={params.routeIds.length} />;
  if (!network) return <MissingPage title={TITLE} />;
  const hasRuns = listSelectedRuns(network, routes).some(({ status }) => status !== 'EXCLUDED');
  return (
    <Page
      title={TITLE}
      footer={
        agency ? (
          <ShareButton routes={routes} format="GTFS" isRaw={params.isRaw} />
        ) : (
          <ActionButton fill label="Add the agency" onPress={editAgency} />
        )
      }>
      {hasRuns && <FeedProblems network={network} problems={problems} />}
      <ContentNotices network={network} routes={routes} format="GTFS" />
      <FeedSection feedDetails={agency} onEdit={editAgency} />
      <FeedTrips network={network} routes={routes} />
    </Page>
  );
};

export default FeedExportScreen;
