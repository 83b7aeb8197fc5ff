import { sumBy, uniq } from 'es-toolkit';

import { formatCount } from '../../../../core/text/formatQuantity.js';
import { isolateDirection } from '../../../../core/text/typography.js';
import Card from '../../common/Card.js';
import ListRow from '../../common/ListRow.js';
import RouteSummary from '../../common/RouteSummary.js';
import { useFormatters } from '../../hooks/useFormatters.js';

const MAX_NAME_COUNT = 3;

function formatNames(routes) {
  const names = uniq(routes.map((route) => route.name));
  const hiddenCount = names.length - MAX_NAME_COUNT;
  const list = names.slice(0, MAX_NAME_COUNT).map(isolateDirection).join(', ');
  return hiddenCount > 0 ? `${list} and ${hiddenCount} more` : list;
}

/** Set `hasSharedStops` for a file in which the routes' stops do not simply add up. */
const SelectionSummary = ({ routes, hasSharedStops }) => {
  const { formatDistance } = useFormatters();
  const distanceM = sumBy(routes, (route) => route.distanceM);
  const stopCount = sumBy(routes, (route) => route.stops.length);
  const distance = formatDistance(distanceM);
  const totals = hasSharedStops
    ? `${distance} surveyed`
    : `${distance} · ${formatCount(stopCount, 'stop')}`;
  return (
    <Card>
      {routes.length === 1 ? (
        <RouteSummary route={routes[0]} />
      ) : (
        <ListRow
          icon="bus-multiple"
          title={`${routes.length} routes in one file`}
          description={`${formatNames(routes)}\n${totals}`}
        />
      )}
    </Card>
  );
};

export default SelectionSummary;
