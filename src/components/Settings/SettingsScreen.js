import Page from '../common/Page.js';

const SettingsScreen = () => <Page title="Settings" />;

export default SettingsScreen;
