import Page from '../common/Page.js';

const AboutScreen = () => <Page title="About" />;

export default AboutScreen;
