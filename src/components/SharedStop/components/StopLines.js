import { useNavigation } from '@react-navigation/native';

import StopSection from './StopSection.js';
import { listStopPatterns } from '../../../../core/network/queries.js';
import { formatRouteTitle } from '../../../../core/text/routeLabels.js';
import ListRow from '../../common/ListRow.js';
import RouteDisc from '../../common/RouteDisc.js';
import { formatPatternName } from '../../network/patternLabels.js';

const StopLines = ({ network, stop }) => {
  const navigation = useNavigation();
  const calls = listStopPatterns(network, stop);
  if (calls.length === 0) return null;
  return (
    <StopSection title="Lines">
      {calls.map(({ line, pattern, seq }) => (
        <ListRow
          key={pattern.id}
          left={<RouteDisc name={line.name} serviceType={line.serviceType} />}
          title={formatRouteTitle(line.name)}
          description={`${formatPatternName(line, pattern)} · stop ${seq} of ${pattern.stops.length}`}
          onPress={() => navigation.navigate('Line', { lineId: line.id, patternId: pattern.id })}
        />
      ))}
    </StopSection>
  );
};

export default StopLines;
