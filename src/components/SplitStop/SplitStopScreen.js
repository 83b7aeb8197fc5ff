import { sortBy, xor } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { Icon, useTheme } from 'react-native-paper';

import { computeBearingDeg, computeDistanceM } from '../../../core/geo/sphere.js';
import { findSplitError } from '../../../core/network/stopEdits.js';
import { getCompassPoint } from '../../../core/text/formatHeading.js';
import { formatCount } from '../../../core/text/formatQuantity.js';
import { formatDirection } from '../../../core/text/routeLabels.js';
import { joinLabels } from '../../../core/text/typography.js';
import { sizes } from '../../styles/theme.js';
import MapCanvas from '../Map/MapCanvas.js';
import Dots from '../Map/layers/Dots.js';
import { useFormatters } from '../hooks/useFormatters.js';
import RegroupLayout from '../network/RegroupLayout.js';
import StopLinePaths from '../network/StopLinePaths.js';
import VisitRow from '../network/VisitRow.js';
import { useVisitPoints } from '../network/useVisitPoints.js';
import { withSharedStop } from '../network/withSharedStop.js';

const SplitStopScreen = ({ network, stop }) => {
  const { colors } = useTheme();
  const { formatDistance } = useFormatters();
  const [chosenIds, setChosenIds] = useState([]);
  const points = useVisitPoints(network, stop);
  // The visits that are farthest out are the likeliest to be at another stop.
  const visits = useMemo(
    () => sortBy(points, [(point) => -computeDistanceM(stop, point)]),
    [points, stop]
  );
  const chosenVisits = useMemo(
    () => visits.filter(({ id }) => chosenIds.includes(id)),
    [visits, chosenIds]
  );
  const validationError = findSplitError(stop, chosenIds);
  const toggleVisit = ({ id }) => setChosenIds(xor(chosenIds, [id]));

  function renderVisit({ item: visit }) {
    const isChosen = chosenVisits.includes(visit);
    const offsetText = `${formatDistance(computeDistanceM(stop, visit))} ${getCompassPoint(computeBearingDeg(stop, visit))}`;
    return (
      <VisitRow
        role="checkbox"
        aria-checked={isChosen}
        route={visit.route}
        time={visit.passingTime}
        description={joinLabels(formatDirection(visit.route), offsetText)}
        onPress={() => toggleVisit(visit)}>
        <Icon
          source={isChosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={sizes.icon}
          color={isChosen ? colors.primary : colors.onSurfaceVariant}
        />
      </VisitRow>
    );
  }

  // A loop visits its terminus twice.
  const runCount = new Set(chosenVisits.map(({ route }) => route)).size;
  const hasChoice = runCount > 0;
  return (
    <RegroupLayout
      title="Split stop"
      map={
        <MapCanvas fitLabel="Show the stop" fitPoints={points}>
          <StopLinePaths network={network} stop={stop} />
          <Dots kind="VISIT" points={visits} onPress={toggleVisit} />
          <Dots kind="CHOSEN_VISIT" points={chosenVisits} />
        </MapCanvas>
      }
      instruction="Choose the runs that were really at another stop. They become a stop of their own."
      submitLabel={hasChoice ? `Split off ${formatCount(runCount, 'run')}` : 'Split'}
      isReady={!validationError}
      validationError={hasChoice && validationError}
      applyEdit={({ splitStop }) => splitStop(stop.id, chosenIds)}
      data={visits}
      renderItem={renderVisit}
    />
  );
};

export default withSharedStop(SplitStopScreen);
