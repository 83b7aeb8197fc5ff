import { useNavigation } from '@react-navigation/native';
import { countBy, identity } from 'es-toolkit';
import { useAtomValue, useStore } from 'jotai';
import { useState } from 'react';

import { describeBackupError, describeRestore } from '../../../../core/formats/backupText.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import { formatLocalTime } from '../../../../core/text/formatTime.js';
import { accountAtom } from '../../../state/atoms.js';
import { routesAtom } from '../../../state/selectors.js';
import ActionButton from '../../common/ActionButton.js';
import BannerCard from '../../common/BannerCard.js';
import Card from '../../common/Card.js';
import ListRow from '../../common/ListRow.js';
import Page from '../../common/Page.js';
import ProgressButton from '../../common/ProgressButton.js';
import SwitchRow from '../../common/SwitchRow.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useProgressAction } from '../../hooks/useProgressAction.js';
import { useServices } from '../../hooks/useServices.js';

const COMPLETE_HEADING = {
  icon: 'check-circle-outline',
  title: 'Restored',
  message: 'Nothing was deleted from this device.',
};
const PARTIAL_HEADING = {
  icon: 'pause-circle-outline',
  title: 'Partly restored',
  message: 'What is listed here stays. Restore again for the rest.',
};

/** Shows what a verified backup holds, restores it, and lists what that did. */
const RestorePage = ({ title, openedBackup }) => {
  const navigation = useNavigation();
  const store = useStore();
  const { backup } = useServices();
  const { formatShortTime } = useFormatters();
  const email = useAtomValue(accountAtom)?.email;
  // A device that is in use already has the settings that its user chose.
  const [restoresSettings, setRestoresSettings] = useState(
    () => store.get(routesAtom).length === 0
  );
  const [resultRows, setResultRows] = useState([]);
  const [isComplete, setIsComplete] = useState(false);
  const restoration = useProgressAction(async (onProgress) => {
    const outcomes = [];
    const onOutcome = (outcome) => outcomes.push(outcome);
    setResultRows([]);
    try {
      await backup.restoreBackup(openedBackup, { restoresSettings, onProgress, onOutcome });
      setIsComplete(true);
    } finally {
      setResultRows(describeRestore(countBy(outcomes, identity)));
    }
  });

  const { createdAt, utcOffsetMinutes, deviceName, routeIds } = openedBackup;
  const date = formatLocalTime(createdAt, utcOffsetMinutes, 'd MMMM yyyy');
  const footer = isComplete ? (
    <ActionButton fill label="Show routes" onPress={() => navigation.popToTop()} />
  ) : (
    <ProgressButton
      cancellable
      label="Restore"
      action={restoration}
      progressLabel="Restoring"
      errorMessage={restoration.error && describeBackupError(restoration.error)}
    />
  );
  return (
    <Page title={title} footer={footer}>
      {isComplete || resultRows.length > 0 ? (
        <BannerCard {...(isComplete ? COMPLETE_HEADING : PARTIAL_HEADING)}>
          {resultRows.map((row) => (
            <ListRow key={row.icon} {...row} />
          ))}
          {isComplete && restoresSettings && (
            <ListRow icon="cog-outline" title="Settings restored" />
          )}
        </BannerCard>
      ) : (
        <BannerCard
          icon="backup-restore"
          title={`Backup of ${formatCount(routeIds.length, 'route')}`}
          message={`Made on ${deviceName}, ${date} at ${formatShortTime(createdAt, utcOffsetMinutes)}`}>
          <ListRow
            icon="call-merge"
            title="Merges with what is here"
            description="Missing and deleted routes come back. Your later changes stay."
          />
          <ListRow
            icon={email ? 'account-circle-outline' : 'cellphone'}
            title={email ? 'Goes into your account' : 'Stays on this device'}
            description={email ?? 'You are not signed in'}
          />
        </BannerCard>
      )}
      {!isComplete && !restoration.isRunning && (
        <Card>
          <SwitchRow
            icon="cog-outline"
            title="Restore settings too"
            description="Such as units, resolution and snapping"
            value={restoresSettings}
            onChange={setRestoresSettings}
          />
        </Card>
      )}
    </Page>
  );
};

export default RestorePage;
