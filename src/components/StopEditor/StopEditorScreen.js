import StopEditorContent from './components/StopEditorContent.js';
import DeletedPage from '../common/DeletedPage.js';
import { useCloseScreen } from '../hooks/useCloseScreen.js';
import { useRouteRecord } from '../hooks/useRouteRecord.js';

const StopEditorScreen = ({ navigation, route: { params } }) => {
  const { isClosing, closeScreen } = useCloseScreen();
  const route = useRouteRecord(params.routeId);
  const stop = route?.stops.find(({ id }) => id === params.stopId);
  if (!stop) return isClosing ? null : <DeletedPage isStop={route !== null} />;
  return (
    <StopEditorContent
      route={route}
      stop={stop}
      isClosing={isClosing}
      onClose={closeScreen}
      onOpenStop={(stopId) => navigation.setParams({ stopId })}
    />
  );
};

export default StopEditorScreen;
