import Page from '../common/Page.js';

const RouteDetailsScreen = () => <Page title="RouteDetails" />;

export default RouteDetailsScreen;
