// Writes the stop table. docs/file-formats.md defines the columns.
import Papa from 'papaparse';

import { AppError } from '../AppError.js';
import { roundCoordinate } from '../geo/roundCoordinate.js';
import { getStopTimes } from '../route/stopTimes.js';
import { formatLocalTime } from '../text/formatTime.js';
import { OSM_AUTHOR } from '../text/osmCredit.js';
import { DIRECTION_LABELS, SERVICE_TYPE_LABELS, SESSION_LABELS } from '../text/routeLabels.js';

// Without a byte order mark, Excel reads UTF-8 as a legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';
// Text that a spreadsheet would evaluate (=1+1), or convert to another value (007, 12/12, 1E5).
const CONVERTIBLE_TEXT_PATTERN =
  /^\s*[=+\-@＝＋－＠]|^[\t\r]|^(0\d+|\d{12,}|\d+([-/.:]\d+)+|\d+e\d+)$/i;

const escapeText = (text) => (CONVERTIBLE_TEXT_PATTERN.test(text) ? `'${text}` : text);
// Some locales split on a semicolon or tab, which could start a formula in an unquoted cell.
const hasSeparator = (value) => /[;\t]/.test(value);
const formatTime = (time, { utcOffsetMinutes }, pattern = 'HH:mm:ss') =>
  time && formatLocalTime(time, utcOffsetMinutes, pattern);

const COLUMNS = {
  route: (_, route) => escapeText(route.name),
  service: (_, route) => SERVICE_TYPE_LABELS[route.serviceType],
  direction_or_session: (_, route) =>
    DIRECTION_LABELS[route.direction] ?? SESSION_LABELS[route.session],
  date: (stop, route) => formatTime(stop.passingTime, route, 'yyyy-MM-dd'),
  order: (stop) => stop.seq,
  name: (stop) => escapeText(stop.name),
  latitude: (stop) => roundCoordinate(stop.lat),
  longitude: (stop) => roundCoordinate(stop.lon),
  passing_time: (stop, route) => formatTime(stop.passingTime, route),
  arrival_time: (stop, route) => formatTime(getStopTimes(stop).dwell?.arrivalTime, route),
  departure_time: (stop, route) => formatTime(getStopTimes(stop).dwell?.departureTime, route),
  leg_distance_m: (stop) => stop.distFromPrevM,
  leg_time_s: (stop) => stop.timeFromPrevS,
  leg_gap: (stop) => stop.legGap?.toLowerCase(),
  boardings: (stop) => stop.boardingCount,
  alightings: (stop) => stop.alightingCount,
  notes: (stop) => escapeText(stop.notes),
  position_source: (stop) => stop.positionSource.toLowerCase(),
  run_start: (_, route) => formatTime(route.startedAt, route, 'yyyy-MM-dd HH:mm:ss'),
  time_zone: (_, route) => route.timeZone,
};

const applyDecimalComma = (value) =>
  typeof value === 'number' ? String(value).replace('.', ',') : value;

/**
 * `usesDecimalComma` selects the dialect that Excel expects in such locales, with semicolons.
 * Throws AppError NO_STOPS if the table of `routes` would have no rows.
 */
export function createCsvWriter({ routes, usesDecimalComma }) {
  if (routes.every(({ stops }) => stops.length === 0)) {
    throw new AppError('NO_STOPS', `None of the ${routes.length} routes has a stop`);
  }
  const delimiter = usesDecimalComma ? ';' : ',';
  const parts = [BYTE_ORDER_MARK + [...Object.keys(COLUMNS), 'attribution'].join(delimiter)];

  return {
    addEntry({ route, hasOsmData }) {
      if (route.stops.length === 0) return;
      const rows = route.stops.map((stop) => {
        const row = Object.values(COLUMNS).map((getValue) => getValue(stop, route));
        row.push(hasOsmData ? `© ${OSM_AUTHOR}` : null);
        return usesDecimalComma ? row.map(applyDecimalComma) : row;
      });
      parts.push(Papa.unparse(rows, { delimiter, newline: NEWLINE, quotes: hasSeparator }));
    },

    finishFile: () => parts.join(NEWLINE) + NEWLINE,
  };
}
