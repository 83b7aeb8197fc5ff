import { xor } from 'es-toolkit';
import { Divider } from 'react-native-paper';

import CheckboxMark from './CheckboxMark.js';
import { listStops } from '../../../../core/formats/import/stops/listStops.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import Card from '../../common/Card.js';
import ListRow from '../../common/ListRow.js';
import Notice from '../../common/Notice.js';
import PagedList from '../../common/PagedList.js';
import Section from '../../common/Section.js';
import TextButton from '../../common/TextButton.js';
import { useFormatters } from '../../hooks/useFormatters.js';

const StopChoice = ({ draft, labels, onChange }) => {
  const { formatTime } = useFormatters();
  const { route, markerCount, excludedStopIds } = draft;
  const stops = listStops(draft, labels);
  if (stops.length === 0) {
    return (
      <Notice
        tone="neutral"
        icon="map-marker-question-outline"
        message="No waypoint of this ride marks a stop. After importing, you can add stops where the bus waited."
      />
    );
  }

  const excludedIds = new Set(excludedStopIds);
  const selectedCount = stops.filter(({ id }) => !excludedIds.has(id)).length;
  const isAllSelected = selectedCount === stops.length;
  const renderStop = ({ id, manualName, geocodedName, passingTime, notes }) => (
    <ListRow
      key={id}
      title={manualName ?? geocodedName ?? 'Unnamed stop'}
      description={[formatTime(passingTime, route.utcOffsetMinutes), notes]
        .filter(Boolean)
        .join(' · ')}
      role="checkbox"
      aria-checked={!excludedIds.has(id)}
      left={<CheckboxMark checked={!excludedIds.has(id)} />}
      right={null}
      onPress={() => onChange(xor(excludedStopIds, [id]))}
    />
  );
  return (
    <Section title="Waypoints that become stops">
      <Card>
        <ListRow
          title={`${selectedCount} of ${stops.length} selected`}
          description={
            markerCount > stops.length &&
            `${formatCount(markerCount, 'waypoint')}; taps at one spot are joined`
          }
          actions={
            <TextButton
              label={isAllSelected ? 'Select none' : 'Select all'}
              onPress={() => onChange(isAllSelected ? stops.map(({ id }) => id) : [])}
            />
          }
        />
        <Divider />
        <PagedList items={stops} renderItem={renderStop} />
      </Card>
    </Section>
  );
};

export default StopChoice;
