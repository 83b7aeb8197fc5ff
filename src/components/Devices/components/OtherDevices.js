import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import DeviceRow from './DeviceRow.js';
import { accountAtom, isOnlineAtom } from '../../../state/atoms.js';
import Card from '../../common/Card.js';
import ConfirmDialog from '../../common/ConfirmDialog.js';
import IconAction from '../../common/IconAction.js';
import Notice from '../../common/Notice.js';
import SecondaryText from '../../common/SecondaryText.js';
import { useServices } from '../../hooks/useServices.js';
import { useOtherDevices } from '../useOtherDevices.js';

const OtherDevices = () => {
  const { cloudStore, snackbar } = useServices();
  const userId = useAtomValue(accountAtom)?.userId;
  const isOnline = useAtomValue(isOnlineAtom);
  const { devices, error, retry } = useOtherDevices();
  const [deviceToRemove, setDeviceToRemove] = useState(null);

  function handleRemove() {
    setDeviceToRemove(null);
    snackbar.runWithRetry(() => cloudStore.removeDevice(userId, deviceToRemove.id));
  }

  if (!isOnline) {
    return <Notice tone="neutral" icon="wifi-off" message="Go online to see your other devices." />;
  }
  if (error) {
    return (
      <Notice
        message="Could not load your other devices."
        action={{ label: 'Retry', onPress: retry }}
      />
    );
  }
  return (
    <Card padded={!devices?.length}>
      {!devices && <ActivityIndicator aria-label="Loading devices" />}
      {devices?.length === 0 && (
        <SecondaryText>
          None yet. Turn on Cloud sync on another phone or tablet, and your routes will appear
          there.
        </SecondaryText>
      )}
      {devices?.map((device) => (
        <DeviceRow
          key={device.id}
          device={device}
          right={
            <IconAction
              icon="close"
              label={`Remove ${device.name} from the list`}
              onPress={() => setDeviceToRemove(device)}
            />
          }
        />
      ))}
      {deviceToRemove && (
        <ConfirmDialog
          title={`Remove ${deviceToRemove.name} from the list?`}
          message="This does not sign it out. If it is still in use, it comes back when it next syncs a change."
          confirmLabel="Remove"
          onConfirm={handleRemove}
          onCancel={() => setDeviceToRemove(null)}
        />
      )}
    </Card>
  );
};

export default OtherDevices;
