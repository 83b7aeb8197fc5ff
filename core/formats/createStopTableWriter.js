// Writes one row per recorded stop. docs/file-formats.md defines the columns.
import { createCsvTable } from './createCsvTable.js';
import { escapeCellText } from './escapeCellText.js';
import { AppError } from '../AppError.js';
import { roundCoordinate } from '../geo/roundCoordinate.js';
import { getStopTimes } from '../route/stopTimes.js';
import { formatIsoDate, formatIsoDateTime, formatIsoTime } from '../text/formatIsoTime.js';
import { formatDirection, SERVICE_TYPE_LABELS } from '../text/routeLabels.js';

const COLUMNS = {
  route: ({ routeName }) => routeName,
  service: ({ route }) => SERVICE_TYPE_LABELS[route.serviceType],
  direction_or_session: ({ route }) => formatDirection(route),
  date: ({ stop, route }) => formatIsoDate(stop.passingTime, route),
  order: ({ stop }) => stop.seq,
  name: ({ stop }) => escapeCellText(stop.name),
  latitude: ({ stop }) => roundCoordinate(stop.lat),
  longitude: ({ stop }) => roundCoordinate(stop.lon),
  passing_time: ({ stop, route }) => formatIsoTime(stop.passingTime, route),
  arrival_time: ({ dwell, route }) => dwell && formatIsoTime(dwell.arrivalTime, route),
  departure_time: ({ dwell, route }) => dwell && formatIsoTime(dwell.departureTime, route),
  leg_distance_m: ({ stop }) => stop.distFromPrevM,
  leg_time_s: ({ stop }) => stop.timeFromPrevS,
  leg_gap: ({ stop }) => stop.legGap?.toLowerCase(),
  boardings: ({ stop }) => stop.boardingCount,
  alightings: ({ stop }) => stop.alightingCount,
  notes: ({ stop }) => escapeCellText(stop.notes),
  position_source: ({ stop }) => stop.positionSource.toLowerCase(),
  run_start: ({ route }) => formatIsoDateTime(route.startedAt, route),
  time_zone: ({ route }) => route.timeZone,
  shared_stop_id: ({ sharedStop }) => sharedStop?.id,
  shared_stop_name: ({ sharedStop }) =>
    escapeCellText(sharedStop?.manualName ?? sharedStop?.automaticName),
};

/** Throws AppError NO_STOPS if the table of `routes` would have no rows. */
export function createStopTableWriter({ routes, network, usesDecimalComma }) {
  if (routes.every(({ stops }) => stops.length === 0)) {
    throw new AppError('NO_STOPS', `None of the ${routes.length} routes has a stop`);
  }
  const { addRows, finishFile } = createCsvTable(COLUMNS, { usesDecimalComma });

  function addEntry({ route, hasOsmData }) {
    const routeName = escapeCellText(route.name);
    const items = route.stops.map((stop) => {
      const sharedStop = network.stopsById.get(stop.sharedStopId);
      return { route, routeName, stop, sharedStop, dwell: getStopTimes(stop).dwell };
    });
    addRows(items, hasOsmData);
  }

  return { addEntry, finishFile };
}
