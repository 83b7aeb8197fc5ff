import Page from '../common/Page.js';

const DevicesScreen = () => <Page title="Devices" />;

export default DevicesScreen;
