import { formatDate } from '../../../../core/formats/gtfs/parseDate.js';
import { formatServiceDays } from '../../../../core/records/serviceDays.js';
import { listFieldConflicts } from '../../../../core/sync/fieldConflicts.js';
import Card from '../../common/Card.js';
import ListRow from '../../common/ListRow.js';
import Notice from '../../common/Notice.js';
import Section from '../../common/Section.js';
import { useServices } from '../../hooks/useServices.js';

const formatCalendar = ({ serviceDays, startDate, endDate }) =>
  `${formatDate(startDate)} to ${formatDate(endDate)}\nWeekday runs: ${formatServiceDays(serviceDays)}`;

const FeedSection = ({ feedDetails, onEdit }) => {
  const { exporter } = useServices();
  return (
    <Section title="Agency and service">
      <Card>
        <ListRow
          icon="calendar-edit"
          title={feedDetails?.agencyName ?? 'Not set yet'}
          description={feedDetails ? formatCalendar(feedDetails) : 'Who runs the buses, and when'}
          onPress={onEdit}
        />
      </Card>
      {feedDetails && listFieldConflicts(feedDetails).length > 0 && (
        <Notice
          tone="warning"
          icon="call-split"
          message="These details were changed on two devices."
          action={{ label: 'Compare', onPress: onEdit }}
        />
      )}
      {feedDetails?.endDate < exporter.getToday() && (
        <Notice
          tone="warning"
          message="The last day of service has passed, so journey planners will show no trips."
          action={{ label: 'Change dates', onPress: onEdit }}
        />
      )}
    </Section>
  );
};

export default FeedSection;
