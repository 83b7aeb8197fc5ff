import { formatCount } from '../../../../core/text/formatQuantity.js';
import { formatRouteTitle, formatService } from '../../../../core/text/routeLabels.js';
import { joinLabels } from '../../../../core/text/typography.js';
import Card from '../../common/Card.js';
import ListRow from '../../common/ListRow.js';
import RouteDisc from '../../common/RouteDisc.js';
import { useFormatters } from '../../hooks/useFormatters.js';

const ItineraryCard = ({ itinerary: { fields, distanceM, stops } }) => (
  <Card>
    <ListRow
      left={<RouteDisc name={fields.name} serviceType={fields.serviceType} />}
      title={formatRouteTitle(fields.name)}
      description={joinLabels(formatService(fields), useFormatters().formatDistance(distanceM))}
    />
    <ListRow
      icon="bus-stop"
      title={stops.length > 0 ? formatCount(stops.length, 'known stop') : 'No known stops yet'}
      description={
        stops.length > 0
          ? 'Each is noted as the bus leaves it, also with the screen locked. Tap Add Stop at a new one.'
          : 'Tap Add Stop at each stop.'
      }
    />
  </Card>
);

export default ItineraryCard;
