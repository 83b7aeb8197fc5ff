import Page from '../common/Page.js';

const StopEditorScreen = () => <Page title="StopEditor" />;

export default StopEditorScreen;
