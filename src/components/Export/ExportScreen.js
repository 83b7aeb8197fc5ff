import Page from '../common/Page.js';

const ExportScreen = () => <Page title="Export" />;

export default ExportScreen;
