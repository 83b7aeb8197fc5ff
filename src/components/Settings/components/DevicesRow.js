import { useNavigation } from '@react-navigation/native';

import { formatCount } from '../../../../core/text/formatQuantity.js';
import { useOtherDevices } from '../../Devices/useOtherDevices.js';
import ListRow from '../../common/ListRow.js';

function describeDevices(otherDevices) {
  if (!otherDevices) return 'Where your routes are synced';
  if (otherDevices.length === 0) return 'Only this device';
  return `This device and ${formatCount(otherDevices.length, 'other')}`;
}

const DevicesRow = () => {
  const navigation = useNavigation();
  const { devices } = useOtherDevices();
  return (
    <ListRow
      icon="devices"
      title="Your devices"
      description={describeDevices(devices)}
      onPress={() => navigation.navigate('Devices')}
    />
  );
};

export default DevicesRow;
