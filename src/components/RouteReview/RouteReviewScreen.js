import RouteReviewContent from './components/RouteReviewContent.js';
import DeletedPage from '../common/DeletedPage.js';
import { useNamedRoute } from '../hooks/useNamedRoute.js';

const RouteReviewScreen = ({ route: { params } }) => {
  const route = useNamedRoute(params.routeId);
  return route ? <RouteReviewContent key={route.id} route={route} /> : <DeletedPage />;
};

export default RouteReviewScreen;
