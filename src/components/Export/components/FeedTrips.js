import { useNavigation } from '@react-navigation/native';

import { canHaveTrips } from '../../../../core/formats/gtfs/findFeedProblems.js';
import { listSelectedPatterns } from '../../../../core/formats/survey/patternEntries.js';
import { describeSchedules, getSchedules } from '../../../../core/network/service/serviceForm.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import { formatRouteTitle } from '../../../../core/text/routeLabels.js';
import Card from '../../common/Card.js';
import ListRow from '../../common/ListRow.js';
import PagedList from '../../common/PagedList.js';
import RouteDisc from '../../common/RouteDisc.js';
import Section from '../../common/Section.js';
import { formatPatternTitle } from '../../network/patternLabels.js';

const PAGE_SIZE = 10;

/** Says where each direction's trips come from, and leads to its Service. */
const FeedTrips = ({ network, routes }) => {
  const navigation = useNavigation();
  const routeIds = new Set(routes.map(({ id }) => id));
  const patterns = listSelectedPatterns(network, routes).filter(canHaveTrips);

  function renderPattern(pattern) {
    const line = network.linesById.get(pattern.lineId);
    const schedules = getSchedules(line, pattern);
    const runCount = pattern.runs.filter(({ route }) => routeIds.has(route.id)).length;
    const trips =
      schedules.length > 0 ? describeSchedules(schedules) : formatCount(runCount, 'recorded run');
    return (
      <ListRow
        key={pattern.id}
        left={<RouteDisc name={line.name} serviceType={line.serviceType} />}
        title={formatRouteTitle(line.name)}
        description={`${formatPatternTitle(network, line, pattern)}\n${trips}`}
        onPress={() => navigation.navigate('LineService', { patternId: pattern.id })}
      />
    );
  }

  if (patterns.length === 0) return null;
  return (
    <Section title="Trips">
      <Card>
        <PagedList items={patterns} pageSize={PAGE_SIZE} renderItem={renderPattern} />
      </Card>
    </Section>
  );
};

export default FeedTrips;
