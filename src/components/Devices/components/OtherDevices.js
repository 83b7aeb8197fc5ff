import { useAtomValue } from 'jotai';
import { ActivityIndicator } from 'react-native-paper';

import DeviceRow from './DeviceRow.js';
import RemoveDeviceAction from './RemoveDeviceAction.js';
import { accountAtom, isOnlineAtom } from '../../../state/atoms.js';
import Card from '../../common/Card.js';
import Notice from '../../common/Notice.js';
import SecondaryText from '../../common/SecondaryText.js';
import { useOtherDevices } from '../useOtherDevices.js';

const OtherDevices = () => {
  const hasPassword = useAtomValue(accountAtom)?.signInMethod === 'PASSWORD';
  const isOnline = useAtomValue(isOnlineAtom);
  const { devices, error, retry } = useOtherDevices();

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
          right={hasPassword ? <RemoveDeviceAction device={device} /> : null}
        />
      ))}
    </Card>
  );
};

export default OtherDevices;
