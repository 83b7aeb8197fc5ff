import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import MapChips from './MapChips.js';
import ReviewMap from './ReviewMap.js';
import ReviewTopBar from './ReviewTopBar.js';
import RouteBanner from './RouteBanner.js';
import RouteStatus from './RouteStatus.js';
import StopTable from './StopTable.js';
import StopTools from './StopTools.js';
import { useCanEdit } from '../../hooks/useCanEdit.js';
import { useIsShortLayout } from '../../hooks/useIsShortLayout.js';
import { useRouteTracks } from '../../hooks/useRouteTracks.js';
import { useServices } from '../../hooks/useServices.js';
import MapSheetLayout from '../../layout/MapSheetLayout.js';
import { useStopRows } from '../useStopRows.js';

// Below this, the badges and column headings would push the first stop out of the half sheet.
const MIN_HEIGHT_FOR_HEADER = 500;

const RouteReviewContent = ({ route }) => {
  const navigation = useNavigation();
  const { snackbar } = useServices();
  const { tracks, error, retry } = useRouteTracks(route);
  const isCompact = useIsShortLayout(MIN_HEIGHT_FOR_HEADER);
  const canEdit = useCanEdit();
  const stopRows = useStopRows(route, tracks);
  const [mapMode, setMapMode] = useState({ isSatellite: false, isRaw: false, isFlyingOver: false });
  const [isInserting, setIsInserting] = useState(false);
  const [sheetPosition, setSheetPosition] = useState('HALF');

  const { setSelection } = stopRows;
  const openStop = useCallback(
    (stopId) => {
      setSelection({ key: stopId });
      navigation.navigate('StopEditor', { routeId: route.id, stopId });
    },
    [navigation, route.id, setSelection]
  );
  const onOpenStop = canEdit(route) ? openStop : null;

  function updateMapMode(changes) {
    setMapMode({ ...mapMode, ...changes });
    if ('isFlyingOver' in changes) setSheetPosition(changes.isFlyingOver ? 'COLLAPSED' : 'HALF');
  }

  function toggleInsertion() {
    setIsInserting(!isInserting);
    if (isInserting) return;
    updateMapMode({ isFlyingOver: false });
    snackbar.showMessage('Tap the path where the stop is.');
  }

  return (
    <MapSheetLayout
      coversChips
      topBar={<ReviewTopBar route={route} isEditable={tracks !== null} />}
      chips={<MapChips mode={mapMode} tracks={tracks} onChange={updateMapMode} />}
      map={
        <ReviewMap
          {...mapMode}
          route={route}
          tracks={tracks}
          stopRows={stopRows}
          isInserting={isInserting}
          onInserted={() => setIsInserting(false)}
          onOpenStop={onOpenStop}
          onFlyOverClose={() => updateMapMode({ isFlyingOver: false })}
        />
      }
      banner={<RouteBanner route={route} />}
      expandLabel="Expand the stop table"
      position={sheetPosition}
      onPositionChange={setSheetPosition}>
      <StopTable route={route} isCompact={isCompact} stopRows={stopRows} onOpenStop={onOpenStop}>
        <RouteStatus
          route={route}
          hasBadges={!isCompact}
          pathGaps={stopRows.pathGaps}
          trackError={error}
          onRetryTracks={retry}
        />
        {tracks && canEdit(route) && (
          <StopTools
            route={route}
            tracks={tracks}
            stopRows={stopRows}
            isInserting={isInserting}
            onToggleInsertion={toggleInsertion}
          />
        )}
      </StopTable>
    </MapSheetLayout>
  );
};

export default RouteReviewContent;
