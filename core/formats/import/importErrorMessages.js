import { describeOmissions } from './describeOmissions.js';
import { MAX_IMPORT_BYTES, MAX_STOP_COUNT } from '../../limits.js';
import { formatCount } from '../../text/formatQuantity.js';
import { MAX_TRACK_COUNT } from '../gpx/parseGpx.js';

const EXPORT_AGAIN = 'Export it again from the app that made it.';

function describeUnusableTracks({ omissionCounts, markerCount, plannedRouteCount }) {
  const advice = omissionCounts.TRACK_TOO_LONG
    ? 'Split the recording into shorter rides.'
    : 'Choose a recording of a ride, with a time at each point.';
  const trackTexts = describeOmissions(omissionCounts);
  if (trackTexts.length > 0) {
    return `Nothing to import: this file has ${trackTexts.join(' and ')}. ${advice}`;
  }
  const contents = [
    plannedRouteCount && formatCount(plannedRouteCount, 'planned route'),
    markerCount && formatCount(markerCount, 'waypoint'),
  ].filter(Boolean);
  const contentsText = contents.length > 0 ? `, only ${contents.join(' and ')}` : '';
  return `This file has no track${contentsText}. ${advice}`;
}

export const IMPORT_ERROR_MESSAGES = {
  FILE_TOO_LARGE: `This file is over ${MAX_IMPORT_BYTES / 2 ** 20} MB. Export fewer tracks at a time.`,
  FILE_UNREADABLE: 'Could not read this file as UTF-8 text. Save it on this device and try again.',
  FILE_EMPTY: `This file is empty. ${EXPORT_AGAIN}`,
  FILE_NOT_UTF8: 'This file is not saved as UTF-8 text. Save it as UTF-8 and try again.',
  FILE_NOT_GPX: 'This is not a GPX file. Choose a .gpx file; unzip it first if it is zipped.',
  XML_MALFORMED: ({ lineNumber }) => `This file is damaged at line ${lineNumber}. ${EXPORT_AGAIN}`,
  XML_TRUNCATED: `This file is incomplete: its end is missing. ${EXPORT_AGAIN}`,
  XML_TOO_DEEP: `This file is nested too deeply to be GPX. ${EXPORT_AGAIN}`,
  XML_ENTITIES: `This file defines XML entities, which GPX does not use. ${EXPORT_AGAIN}`,
  TOO_MANY_TRACKS: `This file has over ${MAX_TRACK_COUNT} tracks. Export fewer tracks at a time.`,
  TOO_MANY_STOPS: `A route can hold ${MAX_STOP_COUNT} stops. Untick some waypoints.`,
  NO_USABLE_TRACK: describeUnusableTracks,
  ROUTE_FIELDS_INVALID: ({ routeName, errors }) =>
    [routeName, Object.values(errors).join(' ')].filter(Boolean).join(': '),
};
