// The { title, body } of each notification about an unfinished route.
import { MAX_STOP_COUNT } from '../limits.js';
import { describeError } from '../text/describeError.js';
import { formatCount } from '../text/formatQuantity.js';

function describeLastStop({ stops, utcOffsetMinutes }, { formatTime }) {
  const stop = stops.at(-1);
  if (!stop) return 'No stops yet.';
  if (stops.length >= MAX_STOP_COUNT) return describeError({ code: 'STOP_LIMIT_REACHED' });
  return `Last: ${stop.name}, ${formatTime(stop.passingTime, utcOffsetMinutes)}`;
}

function describeSavedStops({ stops }, isSaved) {
  if (!isSaved || stops.length === 0) return '';
  return stops.length === 1 ? ' Your stop is saved.' : ` Your ${stops.length} stops are saved.`;
}

export function describeStatus(route, isSaved, formatters) {
  const lastStop = describeLastStop(route, formatters);
  return {
    title: `Recording ${route.name} · ${formatCount(route.stops.length, 'stop')}`,
    body: isSaved ? lastStop : `Could not save. Free some space. ${lastStop}`,
  };
}

export function describeMissingFixes(route, isSaved, lastFixTime, { formatShortTime }) {
  const time = formatShortTime(lastFixTime, route.utcOffsetMinutes);
  return {
    title: 'Recording may have stopped',
    body: `No GPS since ${time}. Open Stoptrace to carry on.${describeSavedStops(route, isSaved)}`,
  };
}

export function describeInterruption(route, { formatShortTime }) {
  const time = formatShortTime(route.segments.at(-1).endedAt, route.utcOffsetMinutes);
  return {
    title: `Recording stopped at ${time}`,
    body: `Open Stoptrace and tap Resume.${describeSavedStops(route, true)}`,
  };
}
