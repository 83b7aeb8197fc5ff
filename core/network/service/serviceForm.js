// The form of a pattern's service: { headsign, color, schedules: [{ serviceDays, departures }] }, in
// which departures is text. With no schedule, the trips are the recorded runs.
import { attempt } from 'es-toolkit';
import * as v from 'valibot';

import { describeDepartures, formatDepartures, parseDepartures } from './departures.js';
import { getLineColor, parseColor } from './lineColors.js';
import { formatServiceDays, WEEKDAYS } from '../../records/serviceDays.js';
import { stopChangesSchema } from '../../route/stopFields.js';
import { getPatternKey } from '../queries.js';

const departuresSchema = v.pipe(
  v.string(),
  v.rawTransform(({ dataset, addIssue }) => {
    const [error, departures] = attempt(() => parseDepartures(dataset.value));
    if (error) addIssue({ message: error.details.reason });
    return departures;
  })
);

const serviceFormSchema = v.object({
  headsign: stopChangesSchema.entries.manualName,
  color: v.pipe(
    v.string(),
    v.transform(parseColor),
    v.check(Boolean, 'Enter a colour code, such as #1F62C4.')
  ),
  schedules: v.array(
    v.object({
      serviceDays: v.pipe(v.array(v.picklist(WEEKDAYS)), v.nonEmpty('Choose at least one day.')),
      departures: departuresSchema,
    })
  ),
});

export const getSchedules = ({ fields }, pattern) => fields.services[getPatternKey(pattern)] ?? [];

export const formatSchedules = (schedules) =>
  schedules.map(({ serviceDays, departures }) => ({
    serviceDays,
    departures: formatDepartures(departures),
  }));

/** Returns the form's `schedules` as one text. */
export const formatScheduleFields = (schedules) =>
  schedules
    .map(({ serviceDays, departures }) => `${formatServiceDays(serviceDays)}: ${departures}`)
    .join('\n') || 'Recorded runs';

/** Returns "Mon to Fri: 57 departures, 06:00 to 20:00", with a line for each of the stored `schedules`. */
export const describeSchedules = (schedules) =>
  formatScheduleFields(
    schedules.map((schedule) => ({
      ...schedule,
      departures: describeDepartures(schedule.departures),
    }))
  );

export const createServiceForm = (network, line, pattern) => ({
  headsign: line.fields.headsigns[getPatternKey(pattern)] ?? '',
  color: getLineColor(network, line),
  schedules: formatSchedules(getSchedules(line, pattern)),
});

/** Returns { values, errors }: null or the parsed form, and a message per dot path of a field. */
export function validateServiceForm(form) {
  const { output, issues } = v.safeParse(serviceFormSchema, form);
  const errors = Object.fromEntries(
    (issues ?? []).map((issue) => [v.getDotPath(issue), issue.message])
  );
  return { values: issues ? null : output, errors };
}
