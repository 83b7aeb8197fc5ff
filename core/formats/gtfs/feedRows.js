// The rows of a feed's tables. Notes are never written: a school stop can be a child's home.
import { roundCoordinate } from '../../geo/roundCoordinate.js';
import { getContrastColor, getLineColor } from '../../network/service/lineColors.js';
import { WEEKDAY_LABELS, WEEKDAYS } from '../../records/serviceDays.js';
import { formatLocalTime } from '../../text/formatTime.js';
import { collapseWhitespace } from '../../text/plainText.js';
import { getRouteNumber } from '../../text/routeLabels.js';

const AGENCY_ID = 'A1';
const BUS_ROUTE_TYPE = 3;

const formatDate = (date) => formatLocalTime(date, 0, 'yyyyMMdd');
const padNumber = (value) => (value < 10 ? `0${value}` : value);
const formatTime = (timeS) =>
  `${padNumber(Math.floor(timeS / 3600))}:${padNumber(Math.floor(timeS / 60) % 60)}:${padNumber(timeS % 60)}`;

export const getServiceId = (serviceDays) => serviceDays.map((day) => WEEKDAY_LABELS[day]).join('');

export const createAgencyRow = ({ agencyName, agencyUrl }, timeZone) => ({
  agency_id: AGENCY_ID,
  agency_name: agencyName,
  agency_url: agencyUrl,
  agency_timezone: timeZone,
});

export const createFeedInfoRow = (feedDetails, { languageCode, createdAt }) => ({
  feed_publisher_name: feedDetails.agencyName,
  feed_publisher_url: feedDetails.agencyUrl,
  feed_lang: languageCode,
  feed_start_date: formatDate(feedDetails.startDate),
  feed_end_date: formatDate(feedDetails.endDate),
  feed_version: new Date(createdAt).toISOString(),
  feed_contact_url: feedDetails.agencyUrl,
});

export const createCalendarRow = (serviceDays, { startDate, endDate }) => ({
  service_id: getServiceId(serviceDays),
  ...Object.fromEntries(WEEKDAYS.map((day) => [day, Number(serviceDays.includes(day))])),
  start_date: formatDate(startDate),
  end_date: formatDate(endDate),
});

/** `hasDuplicateName` tells that the feed has a line of this name and the other service type. */
export function createRouteRow(network, line, hasDuplicateName) {
  const color = getLineColor(network, line);
  const routeNumber = getRouteNumber(line.name);
  const prefixPattern = new RegExp(`^#?${routeNumber}(?:[\\s:,.–—-]+|$)`, 'i');
  const longName = routeNumber ? line.name.replace(prefixPattern, '') : line.name;
  const suffix = hasDuplicateName && line.serviceType === 'SCHOOL' ? ' (School)' : '';
  return {
    route_id: line.id,
    agency_id: AGENCY_ID,
    route_short_name: routeNumber,
    route_long_name: (longName + suffix).trim().normalize('NFC'),
    route_type: BUS_ROUTE_TYPE,
    route_color: color.slice(1),
    route_text_color: getContrastColor(color).slice(1),
  };
}

/** `stop` is one of listPatternStops, so an unnamed one is called by its number. */
export const createStopRow = ({ id, code, name, manualName, automaticName, lat, lon }) => ({
  stop_id: id,
  stop_code: collapseWhitespace(code),
  stop_name: collapseWhitespace(manualName ?? automaticName ?? name),
  stop_lat: roundCoordinate(lat),
  stop_lon: roundCoordinate(lon),
});

export const createStopTimeRows = (trip, stops, stopDistancesM) =>
  trip.calls.map(({ arrivalS, departureS, isMeasured }, index) => ({
    trip_id: trip.id,
    arrival_time: formatTime(arrivalS),
    departure_time: formatTime(departureS),
    stop_id: stops[index].id,
    stop_sequence: index + 1,
    shape_dist_traveled: stopDistancesM[index],
    timepoint: Number(isMeasured),
  }));
