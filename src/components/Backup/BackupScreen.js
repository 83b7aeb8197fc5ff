import { useAtomValue } from 'jotai';
import { useState } from 'react';

import { isLiveRoute } from '../../../core/accounts/ownedRecords.js';
import { describeBackupError } from '../../../core/formats/backupText.js';
import { formatCount } from '../../../core/text/formatQuantity.js';
import { unreadableRouteCountAtom } from '../../state/atoms.js';
import { backupRecordsAtom } from '../../state/backupAtoms.js';
import { unfinishedRouteAtom } from '../../state/selectors.js';
import BannerCard from '../common/BannerCard.js';
import ListRow from '../common/ListRow.js';
import Notice from '../common/Notice.js';
import Page from '../common/Page.js';
import ProgressButton from '../common/ProgressButton.js';
import { useProgressAction } from '../hooks/useProgressAction.js';
import { useServices } from '../hooks/useServices.js';

const MAX_NAMED_ROUTE_COUNT = 3;

function describeOmissions(routes) {
  const names = routes.slice(0, MAX_NAMED_ROUTE_COUNT).map(({ name }) => name);
  const ellipsis = routes.length > names.length ? '…' : '.';
  return `The path is damaged or has not been downloaded yet: ${names.join(', ')}${ellipsis}`;
}

const BackupScreen = () => {
  const { backup } = useServices();
  const routeCount = useAtomValue(backupRecordsAtom).filter(isLiveRoute).length;
  const unfinishedRoute = useAtomValue(unfinishedRouteAtom);
  const unreadableCount = useAtomValue(unreadableRouteCountAtom);
  const [result, setResult] = useState(null);
  const share = useProgressAction(async (onProgress) => {
    setResult(null);
    setResult(await backup.shareBackup({ onProgress }));
  });
  return (
    <Page
      title="Back up"
      footer={
        <ProgressButton
          cancellable
          label="Save backup"
          icon="share-variant"
          action={share}
          progressLabel="Writing the backup"
          errorMessage={share.error && describeBackupError(share.error)}
        />
      }>
      {result && (
        <Notice
          tone="info"
          icon="file-check-outline"
          title={`The file holds ${formatCount(result.routeCount, 'route')}`}
          message="Check that it has arrived where you sent it."
        />
      )}
      {result?.omittedRoutes.length > 0 && (
        <Notice
          title={`${formatCount(result.omittedRoutes.length, 'route')} left out`}
          message={describeOmissions(result.omittedRoutes)}
        />
      )}
      {unfinishedRoute && (
        <Notice
          tone="warning"
          message={`${unfinishedRoute.name} is left out until you finish it.`}
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(unreadableCount, 'saved route')} cannot be read, and will be left out.`}
        />
      )}
      <BannerCard
        icon="archive-arrow-up-outline"
        title="Everything in one file"
        message="Keep it away from this device, such as in a cloud drive. Anyone who has the file can read it.">
        <ListRow
          icon="map-marker-path"
          title={formatCount(routeCount, 'route')}
          description="Whole paths, stops, times and notes"
        />
        <ListRow
          icon="bus-stop"
          title="Line, stop and agency details"
          description="All your corrections"
        />
        <ListRow icon="cog-outline" title="Settings" description="But not your sign-in" />
      </BannerCard>
    </Page>
  );
};

export default BackupScreen;
