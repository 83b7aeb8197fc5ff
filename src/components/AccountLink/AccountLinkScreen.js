import Page from '../common/Page.js';

const AccountLinkScreen = () => <Page title="AccountLink" />;

export default AccountLinkScreen;
