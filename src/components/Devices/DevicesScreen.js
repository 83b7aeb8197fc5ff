import { useAtomValue } from 'jotai';

import DeviceAccessActions from './DeviceAccessActions.js';
import DeviceRow from './components/DeviceRow.js';
import OtherDevices from './components/OtherDevices.js';
import { accountAtom } from '../../state/atoms.js';
import { syncActivityAtom } from '../../state/syncAtoms.js';
import ActionButton from '../common/ActionButton.js';
import Card from '../common/Card.js';
import EmptyState from '../common/EmptyState.js';
import Page from '../common/Page.js';
import Section from '../common/Section.js';
import { useServices } from '../hooks/useServices.js';

const DevicesScreen = ({ navigation }) => {
  const { name, platform } = useServices().device;
  const { lastSyncedAt } = useAtomValue(syncActivityAtom);
  if (!useAtomValue(accountAtom)) {
    return (
      <Page title="Your devices">
        <EmptyState icon="devices" message="Sign in to see the devices that share your routes.">
          <ActionButton
            label="Sign in"
            onPress={() => navigation.navigate('SignIn', { purpose: 'SYNC' })}
          />
        </EmptyState>
      </Page>
    );
  }
  return (
    <Page title="Your devices">
      <Section title="This device">
        <Card>
          <DeviceRow device={{ name, platform, lastSyncedAt }} />
        </Card>
      </Section>
      <Section title="Other devices">
        <OtherDevices />
      </Section>
      <DeviceAccessActions />
    </Page>
  );
};

export default DevicesScreen;
