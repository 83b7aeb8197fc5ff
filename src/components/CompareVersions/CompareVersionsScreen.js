import Page from '../common/Page.js';

const CompareVersionsScreen = () => <Page title="CompareVersions" />;

export default CompareVersionsScreen;
