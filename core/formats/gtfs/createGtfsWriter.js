// Writes a draft GTFS feed. Notes are never written: a school stop can be a child's home.
import { groupBy, maxBy } from 'es-toolkit';

import { createShape } from './createShape.js';
import { createStopRegistry } from './createStopRegistry.js';
import { createTableArchive } from './createTableArchive.js';
import { WEEKDAYS } from './feedDetails.js';
import { formatStopTimes } from './formatStopTimes.js';
import { AppError } from '../../AppError.js';
import { roundCoordinate } from '../../geo/roundCoordinate.js';
import { formatLocalTime } from '../../text/formatTime.js';
import { OSM_AUTHOR, OSM_LICENSE_URL } from '../../text/osmCredit.js';
import { collapseWhitespace } from '../../text/plainText.js';
import { getRouteNumber } from '../../text/routeLabels.js';
import { forEachChunk } from '../progress.js';
import { getOffsetZoneName } from '../timeZones.js';

const AGENCY_ID = 'A1';
const SERVICE_ID = 'C1';
const BUS_ROUTE_TYPE = 3;
const DIRECTION_IDS = { OUTBOUND: 0, INBOUND: 1, LOOP: 0, AM: 0, PM: 1 };

export const canBeTrip = (route) => route.stops.length >= 2;

/** Returns the most frequent zone of `routes`. Throws if a route's local time is not that zone's. */
function selectAgencyTimeZone(routes) {
  const getZoneName = (route) => route.timeZone ?? getOffsetZoneName(route.utcOffsetMinutes);
  // The prefix keeps an imported zone name such as "__proto__" from being an object key.
  const routeGroups = Object.values(groupBy(routes, (route) => `zone ${getZoneName(route)}`));
  const agencyRoutes = maxBy(routeGroups, (group) => group.length);
  const agencyTimeZone = getZoneName(agencyRoutes[0]);
  const offsets = new Set(agencyRoutes.map((route) => route.utcOffsetMinutes));
  const otherRoute = routes.find((route) => !offsets.has(route.utcOffsetMinutes));
  if (!otherRoute) return agencyTimeZone;
  const details = { routeName: otherRoute.name, timeZone: getZoneName(otherRoute), agencyTimeZone };
  throw new AppError('MIXED_TIME_ZONES', `${details.timeZone} is not ${agencyTimeZone}`, details);
}

function createRouteRow(name, routeId) {
  const routeNumber = getRouteNumber(name);
  return {
    route_id: routeId,
    agency_id: AGENCY_ID,
    route_short_name: routeNumber,
    route_long_name: routeNumber
      ? name.replace(new RegExp(`^${routeNumber}(:? [-–] |:? |$)`, 'i'), '')
      : name,
    route_type: BUS_ROUTE_TYPE,
  };
}

const createCalendarRow = ({ serviceDays, startDate, endDate }) => ({
  service_id: SERVICE_ID,
  ...Object.fromEntries(WEEKDAYS.map((day) => [day, Number(serviceDays.includes(day))])),
  start_date: formatLocalTime(startDate, 0, 'yyyyMMdd'),
  end_date: formatLocalTime(endDate, 0, 'yyyyMMdd'),
});

const createStopRow = ({ id, name, lat, lon }) => ({
  stop_id: id,
  stop_name: collapseWhitespace(name),
  stop_lat: roundCoordinate(lat),
  stop_lon: roundCoordinate(lon),
});

/** Throws AppError NO_TRIPS or MIXED_TIME_ZONES if `routes` cannot form one feed. */
export function createGtfsWriter({ routes, feedDetails, createdAt }) {
  const tripRoutes = routes.filter(canBeTrip);
  if (tripRoutes.length === 0) {
    throw new AppError('NO_TRIPS', `None of the ${routes.length} routes has 2 stops`);
  }
  const archive = createTableArchive(createdAt);
  const stopRegistry = createStopRegistry();
  const routeRowsByName = new Map();
  const tripRows = [];
  let hasOsmData = false;

  archive.addRows('agency.txt', [
    {
      agency_id: AGENCY_ID,
      agency_name: feedDetails.agencyName,
      agency_url: feedDetails.agencyUrl,
      agency_timezone: selectAgencyTimeZone(tripRoutes),
    },
  ]);
  archive.addRows('calendar.txt', [createCalendarRow(feedDetails)]);

  function addTrip(route) {
    const name = collapseWhitespace(route.name).normalize('NFC');
    const nameKey = name.toLowerCase();
    if (!routeRowsByName.has(nameKey)) {
      routeRowsByName.set(nameKey, createRouteRow(name, `R${routeRowsByName.size + 1}`));
    }
    const lastStop = route.stops.at(-1);
    const tripId = `T${tripRows.length + 1}`;
    tripRows.push({
      route_id: routeRowsByName.get(nameKey).route_id,
      service_id: SERVICE_ID,
      trip_id: tripId,
      trip_headsign: lastStop.nameSource === 'FALLBACK' ? null : collapseWhitespace(lastStop.name),
      direction_id: DIRECTION_IDS[route.direction ?? route.session],
      shape_id: tripId,
    });
    return tripRows.at(-1);
  }

  async function addEntry(entry, onProgress) {
    const { route, waypoints } = entry;
    if (!canBeTrip(route)) return;
    hasOsmData ||= entry.hasOsmData;
    const trip = addTrip(route);
    const stopIds = stopRegistry.addRun(
      route.stops,
      waypoints,
      `${trip.route_id}:${trip.direction_id}`
    );
    const { points, stopDistancesM } = createShape(waypoints, route.stops);
    const stopTimeRows = formatStopTimes(route).map(([arrivalTime, departureTime], index) => ({
      trip_id: trip.trip_id,
      arrival_time: arrivalTime,
      departure_time: departureTime,
      stop_id: stopIds[index],
      stop_sequence: index + 1,
      shape_dist_traveled: stopDistancesM[index],
    }));
    archive.addRows('stop_times.txt', stopTimeRows);

    function addShapeRows(chunk, startIndex) {
      const shapeRows = chunk.map(({ lat, lon, distanceM }, index) => ({
        shape_id: trip.shape_id,
        shape_pt_lat: roundCoordinate(lat),
        shape_pt_lon: roundCoordinate(lon),
        shape_pt_sequence: startIndex + index + 1,
        shape_dist_traveled: distanceM,
      }));
      archive.addRows('shapes.txt', shapeRows);
    }
    await forEachChunk(points, addShapeRows, onProgress);
  }

  function finishFile() {
    archive.addRows('routes.txt', [...routeRowsByName.values()]);
    archive.addRows('trips.txt', tripRows);
    archive.addRows('stops.txt', stopRegistry.feedStops.map(createStopRow));
    if (hasOsmData) {
      archive.addRows('attributions.txt', [
        { organization_name: OSM_AUTHOR, is_producer: 1, attribution_url: OSM_LICENSE_URL },
      ]);
    }
    return archive.finishArchive();
  }

  return { addEntry, finishFile };
}
