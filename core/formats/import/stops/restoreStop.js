import { createStop } from '../../../route/routeRecord.js';
import { parseDecimal, parseTime } from '../../gpx/parseValues.js';
import { pickValidStopFields } from '../pickValidFields.js';

/** Returns the name fields of an exported stop. A name edited in another tool becomes manual. */
function restoreName({ fields, extensions }) {
  const { nameSource, isNameNumbered, sharedName, ownName } = extensions;
  const name = (fields.name === sharedName ? ownName : fields.name) ?? '';
  if (!name.trim() || (nameSource === 'FALLBACK' && /^Stop \d+$/.test(name))) return {};
  if (nameSource !== 'GEOCODED') return { manualName: name };
  return pickValidStopFields({
    geocodedName: isNameNumbered ? name.replace(/ \(\d+\)$/, '') : name,
  });
}

/** Returns the stop that Stoptrace exported as `marker`. */
export function restoreStop(marker) {
  const { fix, fields, extensions } = marker;
  const [arrivalTime, departureTime] = [extensions.arrivalTime, extensions.departureTime].map(
    parseTime
  );
  return createStop({
    lat: fix.lat,
    lon: fix.lon,
    passingTime: fix.fixTimestamp,
    notes: fields.desc ?? '',
    ...(arrivalTime && arrivalTime <= departureTime && { arrivalTime, departureTime }),
    ...restoreName(marker),
    ...pickValidStopFields({
      accuracyM: parseDecimal(extensions.accuracyM),
      positionSource: extensions.positionSource,
      captureSource: extensions.captureSource,
      boardingCount: parseDecimal(extensions.boardingCount),
      alightingCount: parseDecimal(extensions.alightingCount),
      mappedStopName: fields.cmt,
    }),
  });
}
