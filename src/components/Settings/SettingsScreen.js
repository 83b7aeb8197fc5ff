import { useAtomValue } from 'jotai';

import AccountRows from './components/AccountRows.js';
import ChoiceRow from './components/ChoiceRow.js';
import CloudSyncRows from './components/CloudSyncRows.js';
import { RESOLUTION_LABELS } from '../../../core/text/routeLabels.js';
import { settingsAtom } from '../../state/atoms.js';
import Card from '../common/Card.js';
import ListRow from '../common/ListRow.js';
import Page from '../common/Page.js';
import Section from '../common/Section.js';
import SwitchRow from '../common/SwitchRow.js';
import { useServices } from '../hooks/useServices.js';

const UNIT_LABELS = { KM: 'Kilometres', MI: 'Miles' };

const SettingsScreen = ({ navigation }) => {
  const { settings, snackbar } = useServices();
  const values = useAtomValue(settingsAtom);
  const bindSetting = (name) => ({
    value: values[name],
    onChange: (value) => snackbar.runWithRetry(() => settings.updateSettings({ [name]: value })),
  });
  return (
    <Page title="Settings">
      <Section title="Recording">
        <Card>
          <ChoiceRow
            label="Default resolution"
            options={RESOLUTION_LABELS}
            {...bindSetting('defaultResolution')}
          />
          <ChoiceRow label="Units" options={UNIT_LABELS} {...bindSetting('units')} />
          <SwitchRow
            icon="road-variant"
            title="Snap to roads"
            description="The recorded path is always kept"
            {...bindSetting('snapEnabled')}
          />
        </Card>
      </Section>
      <Section title="Account">
        <Card>
          <CloudSyncRows />
          <AccountRows />
        </Card>
      </Section>
      <Card>
        <ListRow
          icon="information-outline"
          title="About Stoptrace"
          onPress={() => navigation.navigate('About')}
        />
      </Card>
    </Page>
  );
};

export default SettingsScreen;
