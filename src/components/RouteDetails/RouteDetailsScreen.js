import RouteDetailsForm from './components/RouteDetailsForm.js';
import DeletedPage from '../common/DeletedPage.js';
import { useLastValue } from '../hooks/useLastValue.js';
import { useRouteRecord } from '../hooks/useRouteRecord.js';

const RouteDetailsScreen = ({ route: { params } }) => {
  const storedRoute = useRouteRecord(params.routeId);
  const route = useLastValue(storedRoute);
  return route ? <RouteDetailsForm route={route} isDeleted={!storedRoute} /> : <DeletedPage />;
};

export default RouteDetailsScreen;
