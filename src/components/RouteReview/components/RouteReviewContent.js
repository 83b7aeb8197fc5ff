import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import MapChips from './MapChips.js';
import ReviewMap from './ReviewMap.js';
import ReviewTopBar from './ReviewTopBar.js';
import RouteBanner from './RouteBanner.js';
import RouteStatus from './RouteStatus.js';
import StopTable from './StopTable.js';
import StopTools from './StopTools.js';
import TableSheetLayout from './TableSheetLayout.js';
import SideBySideLayout from '../../common/SideBySideLayout.js';
import { useIsWideLayout } from '../../hooks/useIsWideLayout.js';
import { useRouteTracks } from '../../hooks/useRouteTracks.js';
import { useStopRows } from '../useStopRows.js';

const RouteReviewContent = ({ route }) => {
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const { tracks, error, retry } = useRouteTracks(route);
  const stopRows = useStopRows(route, tracks);
  const [mapMode, setMapMode] = useState({ isSatellite: false, isRaw: false, isFlyingOver: false });
  const [sheetPosition, setSheetPosition] = useState('HALF');

  const { setSelection } = stopRows;
  const openStop = useCallback(
    (stopId) => {
      setSelection({ key: stopId });
      navigation.navigate('StopEditor', { routeId: route.id, stopId });
    },
    [navigation, route.id, setSelection]
  );

  function updateMapMode(changes) {
    setMapMode({ ...mapMode, ...changes });
    if ('isFlyingOver' in changes) setSheetPosition(changes.isFlyingOver ? 'COLLAPSED' : 'HALF');
  }

  const layoutProps = {
    topBar: <ReviewTopBar route={route} isEditable={tracks !== null} />,
    chips: <MapChips mode={mapMode} tracks={tracks} onChange={updateMapMode} />,
    renderMap: (insets) => (
      <ReviewMap
        {...mapMode}
        route={route}
        tracks={tracks}
        stopRows={stopRows}
        insets={insets}
        onOpenStop={openStop}
        onFlyOverClose={() => updateMapMode({ isFlyingOver: false })}
      />
    ),
  };
  const table = (
    <StopTable route={route} stopRows={stopRows} onOpenStop={openStop}>
      <RouteStatus route={route} trackError={error} onRetryTracks={retry} />
      {tracks && (
        <StopTools
          route={route}
          tracks={tracks}
          stopRows={stopRows}
          onRevealMap={() => setSheetPosition('HALF')}
        />
      )}
    </StopTable>
  );

  return isWide ? (
    <SideBySideLayout {...layoutProps}>
      <RouteBanner route={route} />
      {table}
    </SideBySideLayout>
  ) : (
    <TableSheetLayout
      {...layoutProps}
      route={route}
      position={sheetPosition}
      onPositionChange={setSheetPosition}>
      {table}
    </TableSheetLayout>
  );
};

export default RouteReviewContent;
