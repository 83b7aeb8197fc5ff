// The agency and service calendar that a GTFS feed needs and a recording does not hold.
import { attempt } from 'es-toolkit';
import * as v from 'valibot';

import { formatDate, parseDate } from './parseDate.js';
import { parseWebAddress } from './parseWebAddress.js';
import { MAX_AGENCY_NAME_LENGTH } from '../../records/networkRecords.js';
import { DAYS_BY_TYPE, WEEKDAYS } from '../../records/serviceDays.js';
import { collapseWhitespace } from '../../text/plainText.js';
import { DAY_MS } from '../../units.js';
import { validateFields } from '../../validateFields.js';

const DEFAULT_PERIOD_MS = 364 * DAY_MS;

const describeDateError = ({ code, details }) =>
  code === 'DATE_AMBIGUOUS'
    ? `Is this ${details.dates.map(formatDate).join(' or ')}? Write the month as a word.`
    : 'Enter a day, month and year that exist, such as 7 Jan 2027.';

const dateSchema = v.pipe(
  v.string(),
  v.rawTransform(({ dataset, addIssue }) => {
    const [error, date] = attempt(() => parseDate(dataset.value));
    if (error) addIssue({ message: describeDateError(error) });
    return date;
  })
);

const feedFieldsSchema = v.pipe(
  v.object({
    agencyName: v.pipe(
      v.string(),
      v.transform(collapseWhitespace),
      v.nonEmpty('Enter the agency’s name.'),
      v.maxLength(MAX_AGENCY_NAME_LENGTH, `Use ${MAX_AGENCY_NAME_LENGTH} characters or fewer.`)
    ),
    agencyUrl: v.pipe(
      v.string(),
      v.transform(parseWebAddress),
      v.check(Boolean, 'Enter a web address, such as buses.example.com.')
    ),
    serviceDays: v.pipe(v.array(v.picklist(WEEKDAYS)), v.nonEmpty('Choose at least one day.')),
    startDate: dateSchema,
    endDate: dateSchema,
  }),
  v.forward(
    v.partialCheck(
      [['startDate'], ['endDate']],
      ({ startDate, endDate }) => startDate <= endDate,
      'Choose a last day on or after the first day.'
    ),
    ['endDate']
  )
);

export const validateFeedFields = (fields) => validateFields(feedFieldsSchema, fields);

/** Returns the form's fields for `feedDetails`; without any, a year of weekdays from `today`. */
export function createFeedFields(feedDetails, today) {
  const { startDate = today, endDate = today + DEFAULT_PERIOD_MS } = feedDetails ?? {};
  return {
    agencyName: '',
    agencyUrl: '',
    serviceDays: DAYS_BY_TYPE.WEEKDAY,
    ...feedDetails,
    startDate: formatDate(startDate),
    endDate: formatDate(endDate),
  };
}
