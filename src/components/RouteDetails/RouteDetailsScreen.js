import RouteDetailsForm from './components/RouteDetailsForm.js';
import DeletedPage from '../common/DeletedPage.js';
import { useEditorLock } from '../hooks/useEditorLock.js';
import { useRouteRecord } from '../hooks/useRouteRecord.js';

const RouteDetailsScreen = ({ route: { params } }) => {
  useEditorLock();
  const route = useRouteRecord(params.routeId);
  return route ? <RouteDetailsForm route={route} /> : <DeletedPage />;
};

export default RouteDetailsScreen;
