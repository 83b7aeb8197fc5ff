import Page from '../common/Page.js';

const RouteReviewScreen = () => <Page title="RouteReview" />;

export default RouteReviewScreen;
