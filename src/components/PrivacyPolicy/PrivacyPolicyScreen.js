import Page from '../common/Page.js';

const PrivacyPolicyScreen = () => <Page title="PrivacyPolicy" />;

export default PrivacyPolicyScreen;
