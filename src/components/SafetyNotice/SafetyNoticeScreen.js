import Page from '../common/Page.js';

const SafetyNoticeScreen = () => <Page title="SafetyNotice" />;

export default SafetyNoticeScreen;
