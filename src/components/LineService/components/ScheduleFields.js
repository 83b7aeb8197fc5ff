import { attempt, difference } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  describeDepartures,
  parseDepartures,
} from '../../../../core/network/service/departures.js';
import { MAX_SCHEDULE_COUNT } from '../../../../core/records/networkRecords.js';
import { DAYS_BY_TYPE } from '../../../../core/records/serviceDays.js';
import { spacing } from '../../../styles/theme.js';
import Card from '../../common/Card.js';
import ChoiceField from '../../common/ChoiceField.js';
import ListRow from '../../common/ListRow.js';
import SecondaryText from '../../common/SecondaryText.js';
import ServiceDayChoice from '../../common/ServiceDayChoice.js';
import TextButton from '../../common/TextButton.js';
import TextField from '../../common/TextField.js';

const SOURCE_LABELS = { RUNS: 'Recorded runs', TIMETABLE: 'Timetable' };
const SOURCE_HINTS = {
  RUNS: 'Each run is one trip, on its own kind of day: weekday, Saturday or Sunday.',
  TIMETABLE: 'These departures replace the runs, and take the typical times of the nearest hours.',
};
const DEPARTURES_HINT =
  'List the times, such as 07:10, 07:55, or write 06:00 to 20:00 every 15 min.';

/** Proposes the first kind of day that `schedules` leave free. */
function createSchedule(schedules) {
  const usedDays = schedules.flatMap(({ serviceDays }) => serviceDays);
  const freeDayLists = Object.values(DAYS_BY_TYPE).map((days) => difference(days, usedDays));
  return { serviceDays: freeDayLists.find(({ length }) => length > 0) ?? [], departures: '' };
}

/** `errors` holds messages by the form's dot paths. */
const ScheduleFields = ({ schedules, errors, onChange }) => {
  // What was typed comes back if the user returns from Recorded runs.
  const [hiddenSchedules, setHiddenSchedules] = useState([createSchedule([])]);
  const source = schedules.length > 0 ? 'TIMETABLE' : 'RUNS';

  function selectSource(newSource) {
    if (newSource === source) return;
    setHiddenSchedules(schedules);
    onChange(
      newSource === 'RUNS'
        ? []
        : hiddenSchedules.length > 0
          ? hiddenSchedules
          : [createSchedule([])]
    );
  }

  function renderSchedule(schedule, index) {
    const updateSchedule = (changes) =>
      onChange(
        schedules.map((other) => (other === schedule ? { ...schedule, ...changes } : other))
      );
    const [, departures] = attempt(() => parseDepartures(schedule.departures));
    const departuresError = errors[`schedules.${index}.departures`];
    return (
      <Card key={index} role="group" aria-label={`Timetable ${index + 1}`} style={styles.card}>
        <ServiceDayChoice
          label="Days"
          value={schedule.serviceDays}
          error={errors[`schedules.${index}.serviceDays`]}
          onChange={(serviceDays) => updateSchedule({ serviceDays })}
        />
        <TextField
          multiline
          label="Departures"
          detail="from the first stop"
          autoCapitalize="none"
          autoCorrect={false}
          value={schedule.departures}
          error={departuresError}
          onChangeText={(text) => updateSchedule({ departures: text })}
        />
        {!departuresError && (
          <SecondaryText style={styles.hint}>
            {departures ? describeDepartures(departures) : DEPARTURES_HINT}
          </SecondaryText>
        )}
        {schedules.length > 1 && (
          <TextButton
            label="Remove these days"
            onPress={() => onChange(schedules.filter((other) => other !== schedule))}
          />
        )}
      </Card>
    );
  }

  return (
    <>
      <ChoiceField
        label="Trips"
        options={SOURCE_LABELS}
        hint={SOURCE_HINTS[source]}
        value={source}
        onChange={selectSource}
      />
      {schedules.map(renderSchedule)}
      {schedules.length > 0 && schedules.length < MAX_SCHEDULE_COUNT && (
        <Card>
          <ListRow
            icon="plus"
            title="Add other days"
            onPress={() => onChange([...schedules, createSchedule(schedules)])}
          />
        </Card>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.sm },
  hint: { marginHorizontal: spacing.xs },
});

export default ScheduleFields;
