import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';

import DevicesRow from './DevicesRow.js';
import SyncNowRow from './SyncNowRow.js';
import { summarizeSync } from '../../../../core/sync/syncText.js';
import { accountAtom, isOnlineAtom } from '../../../state/atoms.js';
import {
  rejectedRouteCountAtom,
  syncAccountAtom,
  syncActivityAtom,
  waitingChangeCountAtom,
} from '../../../state/syncAtoms.js';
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
  const now = useCurrentTime(REFRESH_INTERVAL_MS);
  const summary = summarizeSync({
    activity: useAtomValue(syncActivityAtom),
    isOnline: useAtomValue(isOnlineAtom),
    waitingCount: useAtomValue(waitingChangeCountAtom),
    rejectedCount: useAtomValue(rejectedRouteCountAtom),
    now,
  });

  function handleChange(cloudSync) {
    if (!isSignedIn) navigation.navigate('SignIn', { purpose: 'SYNC' });
    else setting.onChange(cloudSync);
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
      {isSignedIn && <DevicesRow />}
    </>
  );
};

export default CloudSyncRows;
