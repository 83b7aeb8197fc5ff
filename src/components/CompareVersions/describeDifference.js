import { compact, mapValues } from 'es-toolkit';

import { formatUtcOffset } from '../../../core/formats/timeZones.js';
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
  NETWORK: 'from other runs',
};
const CAPTURE_SOURCE_LABELS = { TAP: 'By hand', AUTOMATIC: 'Automatically' };

const formatTrim = (time, label) => (time === null ? 'As recorded' : label);
const formatPassengers = (count) =>
  count === null ? 'Not counted' : formatCount(count, 'passenger');
const formatPosition = (stop) =>
  `${formatCoordinates(stop)} · ${POSITION_SOURCE_LABELS[stop.positionSource]}`;

function formatPresence(stop, formatTime) {
  if (!stop) return 'No stop here';
  const summary = `Keep ${isolateDirection(stop.name)}, passed at ${formatTime(stop.passingTime)}`;
  return compact([summary, stop.notes]).join('\n');
}

function formatTimes(stop, formatTime) {
  const { passingTime, dwell } = getStopTimes(stop);
  if (!dwell) return formatTime(passingTime);
  return `${formatTime(passingTime)} · waited ${formatRoundedDuration(dwell.durationS)}`;
}

const formatZone = ({ timeZone, utcOffsetMinutes }) =>
  compact([timeZone?.replaceAll('_', ' '), formatUtcOffset(utcOffsetMinutes)]).join(' · ');

/** Maps the group of each difference to [label, formatValue(value, formatTime)]. */
const GROUPS = {
  name: ['Route name', (route) => route.name],
  service: ['Service', formatService],
  zone: ['Time zone', formatZone],
  trimStartTime: [
    'Start of the route',
    (route) => formatTrim(route.trimStartTime, 'Start at first stop'),
  ],
  trimEndTime: ['End of the route', (route) => formatTrim(route.trimEndTime, 'End at last stop')],
  presence: ['in one version only', formatPresence],
  manualName: ['name', (stop) => stop.manualName ?? 'Automatic name'],
  position: ['position', formatPosition],
  times: ['passing time', formatTimes],
  notes: ['notes', (stop) => stop.notes || 'No notes'],
  boardingCount: ['got on', (stop) => formatPassengers(stop.boardingCount)],
  alightingCount: ['got off', (stop) => formatPassengers(stop.alightingCount)],
  captureSource: ['how it was added', (stop) => CAPTURE_SOURCE_LABELS[stop.captureSource]],
};

/** Returns { title, texts: { original, copy } } for a difference of compareVersions. */
export function describeDifference({ group, stopId, values }, { formatTime, formatDistance }) {
  const [label, formatValue] = GROUPS[group];
  const titleParts = [
    stopId !== null && `Stop ${(values.original ?? values.copy).seq}`,
    label,
    group === 'position' &&
      `${formatDistance(computeDistanceM(values.original, values.copy))} apart`,
  ];
  return {
    title: compact(titleParts).join(' · '),
    texts: mapValues(values, (value) => formatValue(value, formatTime)),
  };
}
