import { StyleSheet, View } from 'react-native';

import Card from './Card.js';
import IconAction from './IconAction.js';
import ListRow from './ListRow.js';
import Section from './Section.js';
import {
  formatUtcOffset,
  selectTimeZone,
  UTC_OFFSETS_MINUTES,
} from '../../../core/formats/timeZones.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { useServices } from '../hooks/useServices.js';

/** Sets the zone of a ride that was recorded elsewhere, by the local time at which it started. */
const TimeZoneChoice = ({
  title = 'Time zone of the ride',
  route: { startedAt, utcOffsetMinutes },
  onChange,
}) => {
  const { formatShortTime } = useFormatters();
  const deviceZone = useServices().device.getTimeZone(startedAt);
  const isDeviceZone = utcOffsetMinutes === deviceZone.utcOffsetMinutes;
  const getStepProps = (offsetMinutes) => ({
    disabled: offsetMinutes === undefined,
    onPress: () => onChange(selectTimeZone(offsetMinutes, deviceZone)),
  });
  return (
    <Section title={title}>
      <Card>
        <ListRow
          title={`Started at ${formatShortTime(startedAt, utcOffsetMinutes)}`}
          description={`${formatUtcOffset(utcOffsetMinutes)}${isDeviceZone ? ', as on this device' : ''}`}
          right={
            <View style={styles.stepper}>
              <IconAction
                repeatable
                icon="minus-circle-outline"
                label="Earlier time zone"
                {...getStepProps(
                  UTC_OFFSETS_MINUTES.findLast((offset) => offset < utcOffsetMinutes)
                )}
              />
              <IconAction
                repeatable
                icon="plus-circle-outline"
                label="Later time zone"
                {...getStepProps(UTC_OFFSETS_MINUTES.find((offset) => offset > utcOffsetMinutes))}
              />
            </View>
          }
        />
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({ stepper: { flexDirection: 'row' } });

export default TimeZoneChoice;
