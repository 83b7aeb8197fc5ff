import { countBy } from 'es-toolkit';

import { createShape } from './createShape.js';
import { createTableArchive } from './createTableArchive.js';
import * as feedRows from './feedRows.js';
import { canHaveTrips, selectFeedZone } from './findFeedProblems.js';
import { parseWebAddress } from './parseWebAddress.js';
import { AppError } from '../../AppError.js';
import { getNameKey } from '../../network/lineKey.js';
import { getHeadsign } from '../../network/queries.js';
import { planTrips } from '../../network/service/planTrips.js';
import { OSM_AUTHOR, OSM_LICENSE_URL } from '../../text/osmCredit.js';
import { collapseWhitespace } from '../../text/plainText.js';
import { forEachChunk, runStepsAt, scaleProgress } from '../progress.js';

const DIRECTION_IDS = { OUTBOUND: 0, INBOUND: 1, LOOP: 0, AM: 0, PM: 1 };
const ROW_CHUNK_SIZE = 1000;

function requireTimeZone(network, routes) {
  const { timeZone, agencyRoute, otherRoutes } = selectFeedZone(network, routes);
  if (otherRoutes.length === 0) return timeZone;
  const [route] = otherRoutes;
  const message = `Route ${route.id} has utcOffsetMinutes ${route.utcOffsetMinutes}, unlike ${timeZone}`;
  throw new AppError('MIXED_TIME_ZONES', message, { route, agencyRoute });
}

/** A stored address can come from another version of the app, which checked it less. */
function requireAgencyUrl({ agencyUrl }) {
  const url = parseWebAddress(agencyUrl, { maxLength: Infinity });
  if (url) return url;
  throw new AppError('AGENCY_URL_INVALID', `agencyUrl ${agencyUrl} is not a web address`);
}

/** Throws AppError NO_TRIPS, MIXED_TIME_ZONES or AGENCY_URL_INVALID if there can be no feed. */
export function createGtfsWriter({ network, routes, agency, createdAt, languageCode }) {
  const timeZone = requireTimeZone(network, routes);
  const feedDetails = { ...agency, agencyUrl: requireAgencyUrl(agency) };
  const archive = createTableArchive(createdAt);
  const lines = new Set();
  const stopIds = new Set();
  const calendarRows = new Map();
  let hasOsmData = false;

  function addTrips(trips, { line, pattern, stops }, stopDistancesM) {
    const tripRows = trips.map(({ id, serviceDays }) => {
      const serviceId = feedRows.getServiceId(serviceDays);
      if (!calendarRows.has(serviceId)) {
        calendarRows.set(serviceId, feedRows.createCalendarRow(serviceDays, feedDetails));
      }
      return {
        route_id: line.id,
        service_id: serviceId,
        trip_id: id,
        trip_headsign: collapseWhitespace(getHeadsign(network, pattern) ?? stops.at(-1).name),
        direction_id: DIRECTION_IDS[pattern.direction],
        shape_id: pattern.id,
      };
    });
    archive.addRows('trips.txt', tripRows);
    archive.addRows(
      'stop_times.txt',
      trips.flatMap((trip) => feedRows.createStopTimeRows(trip, stops, stopDistancesM))
    );
  }

  async function addEntry(entry, onProgress) {
    const { line, pattern, stops, path } = entry;
    const trips = canHaveTrips(pattern) ? planTrips(entry, feedDetails.serviceDays) : [];
    if (trips.length === 0) return;
    hasOsmData ||= entry.hasOsmData;
    lines.add(line);
    const newStops = stops.filter(({ id }) => !stopIds.has(id) && stopIds.add(id));
    archive.addRows('stops.txt', newStops.map(feedRows.createStopRow));

    const steps = createShape(path, stops, pattern.distanceM);
    const { points, stopDistancesM } = await runStepsAt(0, steps, onProgress);
    function addShapeRows(chunk, startIndex) {
      const shapeRows = chunk.map(({ lat, lon, offsetM }, index) => ({
        shape_id: pattern.id,
        shape_pt_lat: lat,
        shape_pt_lon: lon,
        shape_pt_sequence: startIndex + index + 1,
        shape_dist_traveled: offsetM,
      }));
      archive.addRows('shapes.txt', shapeRows);
    }
    await forEachChunk(points, addShapeRows, scaleProgress(onProgress, 0, 0.5), ROW_CHUNK_SIZE);
    await forEachChunk(
      trips,
      (chunk) => addTrips(chunk, entry, stopDistancesM),
      scaleProgress(onProgress, 0.5, 1),
      Math.ceil(ROW_CHUNK_SIZE / stops.length)
    );
  }

  function finishFile() {
    if (lines.size === 0) {
      throw new AppError('NO_TRIPS', `None of the ${routes.length} routes gives a trip`);
    }
    const nameCounts = countBy([...lines], ({ name }) => getNameKey(name));
    const routeRows = [...lines].map((line) =>
      feedRows.createRouteRow(network, line, nameCounts[getNameKey(line.name)] > 1)
    );
    archive.addRows('routes.txt', routeRows);
    archive.addRows('calendar.txt', [...calendarRows.values()]);
    archive.addRows('agency.txt', [feedRows.createAgencyRow(feedDetails, timeZone)]);
    archive.addRows('feed_info.txt', [
      feedRows.createFeedInfoRow(feedDetails, { languageCode, createdAt }),
    ]);
    if (hasOsmData) {
      archive.addRows('attributions.txt', [
        { organization_name: OSM_AUTHOR, is_producer: 1, attribution_url: OSM_LICENSE_URL },
      ]);
    }
    return archive.finishArchive();
  }

  return { addEntry, finishFile };
}
