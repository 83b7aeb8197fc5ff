// Derived route fields have no revisions, so each has a rule of its own.
import { compact, pick } from 'es-toolkit';

import { DERIVED_STOP_FIELDS, ROUTE_FIELDS, STOP_FIELDS } from '../route/routeRecord.js';
import { hasEqualPosition } from '../route/stopEdits.js';
import { mergeUploadResults } from '../route/uploadResult.js';

/** The default rule: each field takes the first value of `sources` that is not its default. */
function fillDerivedFields({ derivedFields, defaults }, sources) {
  const findValue = (name) =>
    (sources.find((source) => source[name] !== defaults[name]) ?? defaults)[name];
  return Object.fromEntries(derivedFields.map((name) => [name, findValue(name)]));
}

/** Prefers names that were looked up at `position` to those that a moved stop still shows. */
function selectNames(position, sourceStops) {
  const namedStops = sourceStops.filter((stop) => stop.geocodedName !== null);
  const sourceStop =
    namedStops.find((stop) => hasEqualPosition(stop.geocodedPosition ?? stop, position)) ??
    [...namedStops, ...sourceStops].find((stop) => hasEqualPosition(stop, position));
  return pick(sourceStop, DERIVED_STOP_FIELDS);
}

function mergeStop(stop, serverStop, deviceStop, hasDevicePath) {
  const sourceStops = compact([serverStop, deviceStop]);
  // The server reads no track, so only a device can locate an estimated stop.
  const isLocatedByDevice =
    hasDevicePath &&
    stop.positionSource === 'ESTIMATED' &&
    deviceStop?.positionSource === 'ESTIMATED' &&
    deviceStop.passingTime === stop.passingTime;
  const { lat, lon } = isLocatedByDevice ? deviceStop : stop;
  return {
    ...stop,
    lat,
    lon,
    ...fillDerivedFields(STOP_FIELDS, sourceStops),
    ...selectNames({ lat, lon }, sourceStops),
    updatedAt: Math.max(...sourceStops.map(({ updatedAt }) => updatedAt)),
  };
}

/** Returns `route` with its derived fields from `serverRoute`, or else from `deviceRoute`. */
export function mergeDerivedFields(route, serverRoute, deviceRoute) {
  const sources = [serverRoute, deviceRoute];
  const sameTrackSources = sources.filter((source) => source.rawTrackId === route.rawTrackId);
  const fields = fillDerivedFields(ROUTE_FIELDS, sameTrackSources);
  const hasDevicePath = deviceRoute.snappedTrackId === fields.snappedTrackId;
  const [serverStops, deviceStops] = sources.map(
    ({ stops }) => new Map(stops.map((stop) => [stop.id, stop]))
  );
  return {
    ...route,
    ...fields,
    ...mergeUploadResults(serverRoute, deviceRoute),
    stops: route.stops.map((stop) =>
      mergeStop(stop, serverStops.get(stop.id), deviceStops.get(stop.id), hasDevicePath)
    ),
  };
}
