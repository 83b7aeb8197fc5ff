import RouteReviewContent from './components/RouteReviewContent.js';
import DeletedPage from '../common/DeletedPage.js';
import { useRouteRecord } from '../hooks/useRouteRecord.js';

const RouteReviewScreen = ({ route: { params } }) => {
  const route = useRouteRecord(params.routeId);
  return route ? <RouteReviewContent key={route.id} route={route} /> : <DeletedPage />;
};

export default RouteReviewScreen;
