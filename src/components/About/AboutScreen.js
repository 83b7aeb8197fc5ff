import { Linking } from 'react-native';
import { Icon } from 'react-native-paper';

import { OSM_LICENSE_URL } from '../../../core/text/osmCredit.js';
import { sizes } from '../../styles/theme.js';
import BrandBanner from '../common/BrandBanner.js';
import Card from '../common/Card.js';
import ListRow from '../common/ListRow.js';
import Page from '../common/Page.js';
import SafetyWarnings from '../common/SafetyWarnings.js';
import Section from '../common/Section.js';
import { useServices } from '../hooks/useServices.js';

const AboutScreen = ({ navigation }) => {
  const { device, snackbar } = useServices();
  return (
    <Page title="About">
      <Card>
        <BrandBanner />
        <ListRow icon="information-outline" title="Version" description={device.appVersion} />
        <ListRow
          icon="shield-lock-outline"
          title="Privacy policy"
          description="What leaves this device, and when"
          onPress={() => navigation.navigate('PrivacyPolicy')}
        />
        <ListRow
          role="link"
          icon="map-outline"
          right={<Icon source="open-in-new" size={sizes.icon} />}
          title="Roads and street names"
          description="© OpenStreetMap contributors, under the Open Database Licence"
          onPress={() => snackbar.runWithRetry(() => Linking.openURL(OSM_LICENSE_URL))}
        />
      </Card>
      <Section title="Safety">
        <SafetyWarnings />
      </Section>
    </Page>
  );
};

export default AboutScreen;
