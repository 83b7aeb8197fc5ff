import Page from '../common/Page.js';

const LiveRecordingScreen = () => <Page title="LiveRecording" />;

export default LiveRecordingScreen;
