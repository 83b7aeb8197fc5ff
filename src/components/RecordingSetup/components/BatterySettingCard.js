import Card from '../../common/Card.js';
import ListRow from '../../common/ListRow.js';
import { useServices } from '../../hooks/useServices.js';
import { useSetting } from '../../hooks/useSetting.js';

/** Offers, until the first Start, the Android setting that lifts the quota on background fixes. */
const BatterySettingCard = () => {
  const { device, location, snackbar } = useServices();
  const hasBeenOffered = useSetting('lockScreenAccessRequested').value;
  if (device.platform !== 'android' || hasBeenOffered) return null;
  return (
    <Card>
      <ListRow
        icon="battery-alert-variant-outline"
        title="Battery settings"
        description="Turn off battery optimisation for Stoptrace, or Android may leave gaps while the screen is locked."
        onPress={() => snackbar.runWithRetry(location.openBatterySettings)}
      />
    </Card>
  );
};

export default BatterySettingCard;
