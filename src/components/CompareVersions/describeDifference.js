import { mapValues } from 'es-toolkit';

import { computeDistanceM } from '../../../core/geo/sphere.js';
import { getStopTimes } from '../../../core/route/stopTimes.js';
import { formatCoordinates, formatCount } from '../../../core/text/formatQuantity.js';
import { formatRoundedDuration } from '../../../core/text/formatTime.js';
import { formatService } from '../../../core/text/routeLabels.js';
import { isolateDirection } from '../../../core/text/typography.js';

const POSITION_SOURCE_LABELS = {
  FIX: 'from GPS',
  ESTIMATED: 'estimated',
  DWELL: 'where the bus stopped',
  MANUAL: 'set by hand',
};

const formatTrim = (time, label) => (time === null ? 'As recorded' : label);
const formatPassengers = (count) =>
  count === null ? 'Not counted' : formatCount(count, 'passenger');
const formatPosition = (stop) =>
  `${formatCoordinates(stop)} · ${POSITION_SOURCE_LABELS[stop.positionSource]}`;
const formatPresence = (stop, formatTime) =>
  stop
    ? `Keep ${isolateDirection(stop.name)}, passed at ${formatTime(stop.passingTime)}`
    : 'No stop here';

function formatTimes(stop, formatTime) {
  const { passingTime, dwell } = getStopTimes(stop);
  if (!dwell) return formatTime(passingTime);
  return `${formatTime(passingTime)} · waited ${formatRoundedDuration(dwell.durationS)}`;
}

/** Maps each kind of difference to [label, formatValue(value, formatTime)]. */
const KINDS = {
  ROUTE_NAME: ['Route name', (route) => route.name],
  SERVICE: ['Service', formatService],
  TRIM_START: [
    'Start of the route',
    (route) => formatTrim(route.trimStartTime, 'Start at first stop'),
  ],
  TRIM_END: ['End of the route', (route) => formatTrim(route.trimEndTime, 'End at last stop')],
  PRESENCE: ['in one version only', formatPresence],
  STOP_NAME: ['name', (stop) => stop.name],
  POSITION: ['position', formatPosition],
  TIMES: ['passing time', formatTimes],
  NOTES: ['notes', (stop) => stop.notes || 'No notes'],
  BOARDING: ['got on', (stop) => formatPassengers(stop.boardingCount)],
  ALIGHTING: ['got off', (stop) => formatPassengers(stop.alightingCount)],
};

/** Returns { title, texts: { original, copy } } for a difference of compareVersions. */
export function describeDifference({ kind, stopId, values }, { formatTime, formatDistance }) {
  const [label, formatValue] = KINDS[kind];
  const titleParts = [
    stopId !== null && `Stop ${(values.original ?? values.copy).seq}`,
    label,
    kind === 'POSITION' &&
      `${formatDistance(computeDistanceM(values.original, values.copy))} apart`,
  ];
  return {
    title: titleParts.filter(Boolean).join(' · '),
    texts: mapValues(values, (value) => formatValue(value, formatTime)),
  };
}
