import StopEditorContent from './components/StopEditorContent.js';
import DeletedPage from '../common/DeletedPage.js';
import { useCloseScreen } from '../hooks/useCloseScreen.js';
import { useLastValue } from '../hooks/useLastValue.js';
import { useNamedRoute } from '../hooks/useNamedRoute.js';

const StopEditorScreen = ({ navigation, route: { params } }) => {
  const { isClosing, closeScreen } = useCloseScreen();
  const storedRoute = useNamedRoute(params.routeId);
  const findStop = (route) => route?.stops.find(({ id }) => id === params.stopId);
  const route = useLastValue(findStop(storedRoute) && storedRoute);
  const stop = findStop(route);
  if (!stop) return <DeletedPage isStop={storedRoute !== null} />;
  const deletedItem = route !== storedRoute && (storedRoute ? 'stop' : 'route');
  return (
    <StopEditorContent
      route={route}
      stop={stop}
      deletedItem={deletedItem}
      isClosing={isClosing}
      onClose={closeScreen}
      onOpenStop={(stopId) => navigation.setParams({ stopId })}
    />
  );
};

export default StopEditorScreen;
