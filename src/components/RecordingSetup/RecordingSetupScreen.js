import Page from '../common/Page.js';

const RecordingSetupScreen = () => <Page title="RecordingSetup" />;

export default RecordingSetupScreen;
