// Writes GPX 1.1. docs/file-formats.md defines the extension elements.
import { clamp } from 'es-toolkit';

import { escapeXml, formatDecimal, formatUtcTime } from './xmlText.js';
import { getRoutePath } from '../../route/routePath.js';
import { getTrimRange } from '../../route/routeRecord.js';
import { getStopTimes } from '../../route/stopTimes.js';
import { OSM_AUTHOR, OSM_LICENSE_URL } from '../../text/osmCredit.js';
import { formatService } from '../../text/routeLabels.js';
import { encodeTrackInSteps } from '../../track/trackCodec.js';
import { forEachChunk, runStepsAt } from '../progress.js';

const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1';
const HEADER = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Stoptrace" xmlns="${GPX_NAMESPACE}" xmlns:st="urn:stoptrace:gpx:1"
  xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"
  xsi:schemaLocation="${GPX_NAMESPACE} ${GPX_NAMESPACE}/gpx.xsd">
`;
const OSM_METADATA = `  <metadata>
    <copyright author="${OSM_AUTHOR}"><license>${OSM_LICENSE_URL}</license></copyright>
  </metadata>
`;

/** Returns one line per entry of `values`, omitting null and empty values. */
function formatElements(values, indent, prefix = '') {
  let xml = '';
  for (const [name, value] of Object.entries(values)) {
    if (value === null || value === '') continue;
    const text = typeof value === 'number' ? formatDecimal(value) : escapeXml(value);
    xml += `${indent}<${prefix}${name}>${text}</${prefix}${name}>\n`;
  }
  return xml;
}

const formatFields = (fields, extensionFields) =>
  `${formatElements(fields, '    ')}    <extensions>
${formatElements(extensionFields, '      ', 'st:')}    </extensions>\n`;

// The schema's longitude range excludes 180.
const formatPosition = ({ lat, lon }) =>
  `lat="${formatDecimal(lat)}" lon="${formatDecimal(lon === 180 ? -180 : lon)}"`;

const getServiceFields = ({ id, serviceType, direction, session }) => ({
  routeId: id,
  serviceType,
  direction,
  session,
});

function formatStop(stop, route) {
  const { passingTime, dwell } = getStopTimes(stop);
  const fields = formatFields(
    // Free text needs standard elements: GDAL reads an extension "15 Belmont" as the number 15.
    {
      time: formatUtcTime(passingTime),
      name: stop.name,
      cmt: stop.mappedStopName,
      desc: stop.notes,
      src: route.name,
    },
    {
      seq: stop.seq,
      ...getServiceFields(route),
      arrivalTime: dwell && formatUtcTime(dwell.arrivalTime),
      departureTime: dwell && formatUtcTime(dwell.departureTime),
      distFromPrevM: stop.distFromPrevM,
      timeFromPrevS: stop.timeFromPrevS,
      boardingCount: stop.boardingCount,
      alightingCount: stop.alightingCount,
      accuracyM: stop.accuracyM,
      positionSource: stop.positionSource,
      captureSource: stop.captureSource,
      nameSource: stop.nameSource,
      isNameNumbered:
        stop.nameSource === 'GEOCODED' && stop.ownName !== stop.geocodedName ? 1 : null,
      ...(stop.name !== stop.ownName && { sharedName: stop.name, ownName: stop.ownName }),
    }
  );
  return `  <wpt ${formatPosition(stop)}>\n${fields}  </wpt>\n`;
}

function formatTrackPoint(waypoint) {
  const { altitudeM, recordedAt } = waypoint;
  const elevation = altitudeM === null ? '' : `<ele>${formatDecimal(altitudeM)}</ele>`;
  const time = `<time>${formatUtcTime(recordedAt)}</time>`;
  return `      <trkpt ${formatPosition(waypoint)}>${elevation}${time}</trkpt>\n`;
}

const formatSegmentEnd = ({ segmentIndex }) =>
  `      <extensions><st:segmentIndex>${segmentIndex}</st:segmentIndex></extensions>
    </trkseg>\n`;

function formatTrackFields({ route, isSnapped }) {
  const formatBoundary = (time) => formatUtcTime(clamp(time, ...getTrimRange(route)));
  return formatFields(
    { name: route.name, desc: formatService(route) },
    {
      ...getServiceFields(route),
      path: isSnapped ? 'SNAPPED' : 'RECORDED',
      distanceM: route.distanceM,
      durationS: route.durationS,
      stopCount: route.stops.length,
      resolution: route.resolution,
      timeZone: route.timeZone,
      utcOffsetMinutes: route.utcOffsetMinutes,
      segments: route.segments
        .map(({ startedAt, endedAt }) => `${formatBoundary(startedAt)}/${formatBoundary(endedAt)}`)
        .join(' '),
      interruptedSegments: route.segments
        .flatMap(({ isInterrupted }, index) => (isInterrupted ? [index] : []))
        .join(' '),
    }
  );
}

/** Returns the raw waypoints and dwells as an element. Trimmed parts are not exported. */
function* formatRecording({ route, rawTrack }) {
  const [startTime, endTime] = getTrimRange(route);
  const encodedTrack = yield* encodeTrackInSteps({
    waypoints: getRoutePath(route, { rawTrack }, { isRaw: true }),
    dwells: rawTrack.dwells.filter(
      ({ arrivalTime, departureTime }) => departureTime >= startTime && arrivalTime <= endTime
    ),
  });
  const dismissedTimes = route.dismissedDwellTimes.map(formatUtcTime).join(' ');
  const attributes = `routeId="${escapeXml(route.id)}" dismissedDwellTimes="${dismissedTimes}"`;
  return `    <st:recording ${attributes}>${encodedTrack}</st:recording>\n`;
}

export function createGpxWriter() {
  // The schema orders all wpt elements before the first trk, and the extensions last.
  const stopParts = [];
  const trackParts = [];
  const recordingParts = [];
  let hasOsmData = false;

  return {
    async addEntry(entry, onProgress) {
      const { route, waypoints } = entry;
      const formatWaypointAt = (index) => {
        const { segmentIndex } = waypoints[index];
        const isFirst = waypoints[index - 1]?.segmentIndex !== segmentIndex;
        const isLast = waypoints[index + 1]?.segmentIndex !== segmentIndex;
        const xml = (isFirst ? '    <trkseg>\n' : '') + formatTrackPoint(waypoints[index]);
        return isLast ? xml + formatSegmentEnd(waypoints[index]) : xml;
      };
      const addChunk = (chunk, startIndex) =>
        trackParts.push(chunk.map((_, index) => formatWaypointAt(startIndex + index)).join(''));

      hasOsmData ||= entry.hasOsmData;
      stopParts.push(route.stops.map((stop) => formatStop(stop, route)).join(''));
      trackParts.push(`  <trk>\n${formatTrackFields(entry)}`);
      await forEachChunk(waypoints, addChunk, onProgress);
      trackParts.push('  </trk>\n');
      recordingParts.push(await runStepsAt(1, formatRecording(entry), onProgress));
    },

    finishFile: () =>
      [
        HEADER,
        hasOsmData ? OSM_METADATA : '',
        ...stopParts,
        ...trackParts,
        '  <extensions>\n',
        ...recordingParts,
        '  </extensions>\n</gpx>\n',
      ].join(''),
  };
}
