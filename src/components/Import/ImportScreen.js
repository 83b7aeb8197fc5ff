import Page from '../common/Page.js';

const ImportScreen = () => <Page title="Import" />;

export default ImportScreen;
