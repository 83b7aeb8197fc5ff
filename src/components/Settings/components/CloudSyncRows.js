import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useState } from 'react';

import DevicesRow from './DevicesRow.js';
import SyncNowRow from './SyncNowRow.js';
import { summarizeSync } from '../../../../core/sync/syncText.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import { accountAtom, isOnlineAtom } from '../../../state/atoms.js';
import { unownedRoutesAtom } from '../../../state/ownershipAtoms.js';
import {
  rejectedRouteCountAtom,
  syncAccountAtom,
  syncActivityAtom,
  waitingChangeCountAtom,
} from '../../../state/syncAtoms.js';
import AddRoutesDialog from '../../common/AddRoutesDialog.js';
import ListRow from '../../common/ListRow.js';
import SwitchRow from '../../common/SwitchRow.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useSetting } from '../../hooks/useSetting.js';
import SyncProgressBar from '../../status/SyncProgressBar.js';

const REFRESH_INTERVAL_MS = 30000;

const CloudSyncRows = () => {
  const navigation = useNavigation();
  const setting = useSetting('cloudSync');
  const isSignedIn = useAtomValue(accountAtom) !== null;
  const isEnabled = useAtomValue(syncAccountAtom) !== null;
  const unownedRoutes = useAtomValue(unownedRoutesAtom);
  const [routesToAdd, setRoutesToAdd] = useState([]);
  const now = useCurrentTime(REFRESH_INTERVAL_MS);
  const summary = summarizeSync({
    activity: useAtomValue(syncActivityAtom),
    isOnline: useAtomValue(isOnlineAtom),
    waitingCount: useAtomValue(waitingChangeCountAtom),
    rejectedCount: useAtomValue(rejectedRouteCountAtom),
    now,
  });

  function handleChange(cloudSync) {
    if (!isSignedIn) return navigation.navigate('SignIn', { purpose: 'SYNC' });
    setting.onChange(cloudSync);
    if (cloudSync) setRoutesToAdd(unownedRoutes);
  }

  return (
    <>
      <SwitchRow
        icon={isEnabled ? 'cloud-outline' : 'cloud-off-outline'}
        title="Cloud sync"
        description={isEnabled ? summary : 'Keep your routes on all your devices'}
        value={isEnabled}
        onChange={handleChange}
      />
      <SyncProgressBar />
      {isEnabled && <SyncNowRow now={now} />}
      {isSignedIn && unownedRoutes.length > 0 && (
        <ListRow
          icon="account-plus-outline"
          title={`Add ${formatCount(unownedRoutes.length, 'route')} to your account`}
          description="Routes in no account are not synced or uploaded"
          onPress={() => setRoutesToAdd(unownedRoutes)}
        />
      )}
      {isSignedIn && <DevicesRow />}
      {routesToAdd.length > 0 && (
        <AddRoutesDialog routes={routesToAdd} onClose={() => setRoutesToAdd([])} />
      )}
    </>
  );
};

export default CloudSyncRows;
