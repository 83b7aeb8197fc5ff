import Notice from '../../common/Notice.js';
import { useServices } from '../../hooks/useServices.js';
import { useSetting } from '../../hooks/useSetting.js';

/** Offers, until the first Start, the Android setting that lifts the quota on background fixes. */
const BatterySettingNotice = () => {
  const { device, location, snackbar } = useServices();
  const hasBeenOffered = useSetting('lockScreenAccessRequested').value;
  if (device.platform !== 'android' || hasBeenOffered) return null;
  return (
    <Notice
      tone="warning"
      icon="battery-alert-variant-outline"
      message="Turn off battery optimisation for Stoptrace, or Android may leave gaps while the screen is locked."
      action={{
        label: 'Settings',
        accessibilityLabel: 'Battery settings',
        onPress: () => snackbar.runWithRetry(location.openBatterySettings),
      }}
    />
  );
};

export default BatterySettingNotice;
