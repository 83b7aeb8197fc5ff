import { xor } from 'es-toolkit';
import { Divider } from 'react-native-paper';

import CheckboxRow from './CheckboxRow.js';
import { formatCount } from '../../../../core/text/formatQuantity.js';
import Card from '../../common/Card.js';
import ListRow from '../../common/ListRow.js';
import Notice from '../../common/Notice.js';
import PagedList from '../../common/PagedList.js';
import Section from '../../common/Section.js';
import TextButton from '../../common/TextButton.js';
import { useFormatters } from '../../hooks/useFormatters.js';

const StopChoice = ({ draft: { route, stops, markerCount, selectedStopIds }, onChange }) => {
  const { formatTime } = useFormatters();
  if (stops.length === 0) {
    return (
      <Notice
        tone="neutral"
        icon="map-marker-question-outline"
        message="This track has no waypoints. After importing, you can add stops where the bus waited."
      />
    );
  }

  const isAllSelected = selectedStopIds.length === stops.length;
  const renderStop = ({ id, manualName, geocodedName, passingTime, notes }) => (
    <CheckboxRow
      key={id}
      title={manualName ?? geocodedName ?? 'Unnamed stop'}
      description={[formatTime(passingTime, route.utcOffsetMinutes), notes]
        .filter(Boolean)
        .join(' · ')}
      checked={selectedStopIds.includes(id)}
      onPress={() => onChange(xor(selectedStopIds, [id]))}
    />
  );
  return (
    <Section title="Waypoints that become stops">
      <Card>
        <ListRow
          title={`${selectedStopIds.length} of ${stops.length} selected`}
          description={
            markerCount > stops.length &&
            `${formatCount(markerCount, 'waypoint')}; taps at one spot are joined`
          }
          right={
            <TextButton
              label={isAllSelected ? 'Select none' : 'Select all'}
              onPress={() => onChange(isAllSelected ? [] : stops.map(({ id }) => id))}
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
