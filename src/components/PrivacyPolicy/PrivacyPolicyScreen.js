import { Text } from 'react-native-paper';

import { POLICY_SECTIONS } from './policySections.js';
import Card from '../common/Card.js';
import Page from '../common/Page.js';
import Section from '../common/Section.js';

const PrivacyPolicyScreen = () => (
  <Page title="Privacy policy">
    {Object.entries(POLICY_SECTIONS).map(([heading, text]) => (
      <Section key={heading} title={heading}>
        <Card padded>
          <Text variant="bodyLarge">{text}</Text>
        </Card>
      </Section>
    ))}
  </Page>
);

export default PrivacyPolicyScreen;
