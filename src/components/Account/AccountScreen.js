import Page from '../common/Page.js';

const AccountScreen = () => <Page title="Account" />;

export default AccountScreen;
