import { useMemo, useState } from 'react';
import { useTheme } from 'react-native-paper';

import CandidateRow from './components/CandidateRow.js';
import { describeRelation } from './describeRelation.js';
import { computeDistanceM } from '../../../core/geo/sphere.js';
import { findStopsNear } from '../../../core/network/queries.js';
import { findMergeError, MAX_MERGE_DISTANCE_M } from '../../../core/network/stopEdits.js';
import { isolateDirection } from '../../../core/text/typography.js';
import MapCanvas from '../Map/MapCanvas.js';
import SharedStopPin from '../Map/layers/SharedStopPin.js';
import StopPins from '../Map/layers/StopPins.js';
import { useFormatters } from '../hooks/useFormatters.js';
import RegroupLayout from '../network/RegroupLayout.js';
import StopLinePaths from '../network/StopLinePaths.js';
import { withSharedStop } from '../network/withSharedStop.js';

const FITTED_COUNT = 3;

const MergeStopScreen = ({ network, stop }) => {
  const { colors } = useTheme();
  const { formatDistance } = useFormatters();
  const [selectedId, setSelectedId] = useState(null);
  const candidates = useMemo(
    () =>
      findStopsNear(network, stop, MAX_MERGE_DISTANCE_M)
        .filter((other) => !findMergeError(stop, other))
        .map((other, index) => ({ ...other, seq: index + 1 })),
    [network, stop]
  );
  const selectedStop = candidates.find(({ id }) => id === selectedId);
  const name = stop.nameSource === 'FALLBACK' ? 'this one' : isolateDirection(stop.name);
  return (
    <RegroupLayout
      title="Merge stops"
      map={
        <MapCanvas
          fitLabel="Show the nearby stops"
          fitPoints={[
            stop,
            ...(selectedStop ? [selectedStop] : candidates.slice(0, FITTED_COUNT)),
          ]}>
          <StopLinePaths network={network} stop={stop} />
          <StopPins
            color={colors.primary}
            stops={candidates}
            selectedStopId={selectedId}
            onPressStop={setSelectedId}
          />
          <SharedStopPin position={stop} />
        </MapCanvas>
      }
      instruction={
        candidates.length > 0
          ? `Choose the stop that is the same as ${name}. The two become one, on every line.`
          : `There is no other stop within ${formatDistance(MAX_MERGE_DISTANCE_M)}.`
      }
      submitLabel="Merge"
      isReady={Boolean(selectedStop)}
      applyEdit={({ mergeStops }) => mergeStops(stop.id, selectedId)}
      data={candidates}
      renderItem={({ item: candidate }) => (
        <CandidateRow
          network={network}
          stop={candidate}
          distanceM={computeDistanceM(stop, candidate)}
          relation={describeRelation(network, stop, candidate)}
          isSelected={candidate.id === selectedId}
          onPress={() => setSelectedId(candidate.id)}
        />
      )}
    />
  );
};

export default withSharedStop(MergeStopScreen);
