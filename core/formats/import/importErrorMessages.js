import { MAX_RIDE_COUNT } from './createPreview.js';
import { describeOmissions } from './describeOmissions.js';
import { MAX_ZIP_BYTES, MAX_ZIP_FILE_COUNT } from './listGpxFiles.js';
import { MAX_IMPORT_BYTES, MAX_STOP_COUNT } from '../../limits.js';
import { formatCount } from '../../text/formatQuantity.js';
import { truncateText } from '../../text/plainText.js';

const EXPORT_AGAIN = 'Export it again from the app that made it.';
const EXPORT_FEWER = 'Export fewer tracks at a time.';
const SPLIT_RECORDING = 'Split the recording into shorter rides.';
const MAX_QUOTED_LENGTH = 40;

const formatSize = (sizeBytes) => `${sizeBytes / 2 ** 20} MB`;

const LIMIT_MESSAGES = {
  sizeBytes: (limit) => `This file is over ${formatSize(limit)}. ${EXPORT_FEWER}`,
  trackCount: (limit) => `This file has over ${limit} tracks or rides. ${EXPORT_FEWER}`,
  pointCount: (limit) => `This file has a track of over ${limit} points. ${SPLIT_RECORDING}`,
  emptySegmentCount: (limit) => `This file has over ${limit} empty segments. ${EXPORT_AGAIN}`,
  markerCount: (limit) => `This file has over ${limit} waypoints. ${EXPORT_FEWER}`,
};

function getTrackAdvice({ omissionCounts, timeText }) {
  if (omissionCounts.TRACK_TOO_LONG) return SPLIT_RECORDING;
  return omissionCounts.TRACK_WITH_UNREADABLE_TIMES
    ? `One is “${truncateText(timeText, MAX_QUOTED_LENGTH)}”; GPX needs the true date and time, written like 2027-01-07T08:42:00Z.`
    : 'Choose a recording of a ride, with a time at each point.';
}

function describeUnusableTracks(details) {
  const { omissionCounts, markerCount, plannedRouteCount } = details;
  const advice = getTrackAdvice(details);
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
  FILE_UNREADABLE: 'Could not read this file. Save it on this device and try again.',
  FILE_EMPTY: `This file is empty. ${EXPORT_AGAIN}`,
  FILE_NOT_UTF8: 'This file does not say how its text is saved. Save it as UTF-8 and try again.',
  FILE_NOT_GPX: 'This is not a GPX file. Choose .gpx files, or a .zip of them.',
  FILE_IS_BACKUP: 'This is a Stoptrace backup. Open it in Settings, under Back up and restore.',
  ZIP_TOO_LARGE: `A zip can hold ${formatSize(MAX_ZIP_BYTES)} and ${MAX_ZIP_FILE_COUNT} GPX files. Unzip this one and choose its files.`,
  ZIP_ENTRY_TOO_LARGE: `A zipped file can hold ${formatSize(MAX_IMPORT_BYTES)}. Unzip this one and choose it again.`,
  ZIP_UNREADABLE: 'The zip is damaged or has a password. Unzip it and choose its files.',
  ZIP_WITHOUT_GPX: 'This zip holds no .gpx files.',
  XML_MALFORMED: ({ lineNumber }) => `This file is damaged at line ${lineNumber}. ${EXPORT_AGAIN}`,
  XML_BARE_AMPERSAND: ({ lineNumber }) =>
    `Line ${lineNumber} has an “&”, which GPX does not allow. Replace it with “&amp;” in a text editor.`,
  XML_TRUNCATED: `This file is incomplete: its end is missing, and no ride comes before that. ${EXPORT_AGAIN}`,
  XML_TOO_DEEP: `This file is nested too deeply to be GPX. ${EXPORT_AGAIN}`,
  XML_ENTITIES: `This file defines XML entities, which GPX does not use. ${EXPORT_AGAIN}`,
  GPX_OVER_LIMIT: ({ limitName, limit }) => LIMIT_MESSAGES[limitName](limit),
  TOO_MANY_RIDES: `One import holds ${MAX_RIDE_COUNT} rides. Import the rest afterwards.`,
  TOO_MANY_STOPS: ({ routeName }) =>
    `A route can hold ${MAX_STOP_COUNT} stops. Untick some waypoints of ${routeName}.`,
  NO_USABLE_TRACK: describeUnusableTracks,
  ROUTE_FIELDS_INVALID: ({ routeName, errors }) =>
    [routeName, Object.values(errors).join(' ')].filter(Boolean).join(': '),
};
