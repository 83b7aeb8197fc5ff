import { useSetting } from '../hooks/useSetting.js';
import AccountRows from './components/AccountRows.js';
import ChoiceRow from './components/ChoiceRow.js';
import CloudSyncRows from './components/CloudSyncRows.js';
import EraseDetailsRow from './components/EraseDetailsRow.js';
import { RESOLUTION_LABELS } from '../../../core/text/routeLabels.js';
import Card from '../common/Card.js';
import ListRow from '../common/ListRow.js';
import Page from '../common/Page.js';
import Section from '../common/Section.js';
import SwitchRow from '../common/SwitchRow.js';

const UNIT_LABELS = { KM: 'Kilometres', MI: 'Miles' };

const SettingsScreen = ({ navigation }) => {
  const resolutionSetting = useSetting('defaultResolution');
  const unitsSetting = useSetting('units');
  const snapSetting = useSetting('snapEnabled');
  const lookupSetting = useSetting('lookupEnabled');
  return (
    <Page title="Settings">
      <Section title="Recording">
        <Card>
          <ChoiceRow
            label="Default resolution"
            options={RESOLUTION_LABELS}
            {...resolutionSetting}
          />
          <ChoiceRow label="Units" options={UNIT_LABELS} {...unitsSetting} />
          <SwitchRow
            icon="road-variant"
            title="Snap to roads"
            description="Sends the path to the server. The original is kept."
            {...snapSetting}
          />
          <SwitchRow
            icon="map-search-outline"
            title="Look up stop names"
            description="Sends the positions of stops and suggestions to the server."
            {...lookupSetting}
          />
        </Card>
      </Section>
      <Section title="Account">
        <Card>
          <CloudSyncRows />
          <AccountRows />
        </Card>
      </Section>
      <Section title="Your data">
        <Card>
          <ListRow
            icon="archive-arrow-up-outline"
            title="Back up"
            description="Save everything to one file"
            onPress={() => navigation.navigate('Backup')}
          />
          <ListRow
            icon="backup-restore"
            title="Restore a backup"
            description="Brings back missing and deleted routes"
            onPress={() => navigation.navigate('Restore')}
          />
          <EraseDetailsRow />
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
