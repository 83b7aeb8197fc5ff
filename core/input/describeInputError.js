import { describeError } from '../text/describeError.js';

const MESSAGES = {
  TIME_UNREADABLE: 'Enter a time such as 7:05, 07:05:30 or 7:05 pm.',
  TIME_INCOMPLETE: 'Write minutes and seconds with two digits, such as 7:05 or 7:50.',
  TIME_AMBIGUOUS: 'This could be morning or evening. Add am or pm.',
  HOURS_OUT_OF_RANGE: 'Hours go up to 23.',
  MINUTES_OUT_OF_RANGE: 'Minutes and seconds go up to 59.',
  MERIDIEM_CONFLICT: 'This is a 24-hour time. Remove am or pm.',
  COORDINATES_UNREADABLE: 'Enter a latitude and a longitude, such as 45.532, -122.699.',
  COORDINATES_INCOMPLETE: 'This reads as one number. Enter both, such as 45.532, -122.699.',
  COORDINATES_AMBIGUOUS: 'It is unclear where the latitude ends. Put a semicolon after it.',
  COORDINATES_SWAPPED: 'Latitude and longitude look swapped. Put the latitude (-90 to 90) first.',
  LATITUDE_OUT_OF_RANGE: 'Latitude must be between -90 and 90.',
  LONGITUDE_OUT_OF_RANGE: 'Longitude must be between -180 and 180.',
  HEMISPHERE_REPEATED: 'Use N or S for the latitude, and E or W for the longitude.',
  HEMISPHERE_SIGN_CONFLICT: 'Use either a sign or a letter (N, S, E, W), not both.',
};

/** Returns the user's text for an `error` of parseStopDraft. `formatTime` takes an epoch time. */
export function describeInputError(error, formatTime) {
  if (error.code === 'STOP_FIELD_INVALID') return error.details.reason;
  if (error.code !== 'PASSING_TIME_ORDER') return describeError(error, MESSAGES);
  const { minTime, maxTime, previousSeq, nextSeq } = error.details;
  const formatBound = (time, seq) => `${formatTime(time)}${seq ? ` (stop ${seq})` : ''}`;
  return `Choose a time between ${formatBound(minTime, previousSeq)} and ${formatBound(maxTime, nextSeq)}.`;
}
