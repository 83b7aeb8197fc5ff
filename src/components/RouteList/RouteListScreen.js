import Page from '../common/Page.js';

const RouteListScreen = () => <Page title="RouteList" />;

export default RouteListScreen;
