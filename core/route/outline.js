// An outline is a simplified path that is small enough for the route record, so that overview maps
// and the network read no track.
// Point: { lat, lon, offsetM, segmentIndex, followsGap }. The edge that leads to a point with
// followsGap spans a pause or a GPS outage, so the vehicle's path along it is unknown.
import { sumBy } from 'es-toolkit';

import { simplifyInChunks } from '../geo/simplifyInChunks.js';
import { projectPoint } from '../geo/sphere.js';
import { memoizeWeakly } from '../memoizeWeakly.js';
import { getOffsetsM, isOutage } from '../track/waypoints.js';

const MIN_TOLERANCE_M = 10;
const MAX_SAMPLE_COUNT = 4000;
const MAX_POINT_COUNT = 500;
const MAX_SECTION_COUNT = 100;
const UNITS_PER_DEGREE = 1e5;
const PAUSE_MARK = 'P';
const OUTAGE_MARK = 'O';

/** Returns [startIndex, endIndex] of each section between gaps. */
function listSections(waypoints) {
  const sections = [[0, 0]];
  for (let index = 1; index < waypoints.length; index++) {
    const from = waypoints[index - 1];
    const to = waypoints[index];
    const isGap = from.segmentIndex !== to.segmentIndex || isOutage(from, to);
    if (isGap && sections.length < MAX_SECTION_COUNT) sections.push([index, index]);
    sections[sections.length - 1][1] = index;
  }
  return sections;
}

export function createOutline(waypoints) {
  if (waypoints.length < 2) return [];
  const stride = Math.ceil(waypoints.length / MAX_SAMPLE_COUNT);
  let sections = listSections(waypoints).map(([startIndex, endIndex]) => {
    const samples = [];
    for (let sampleIndex = startIndex; sampleIndex < endIndex + stride; sampleIndex += stride) {
      const index = Math.min(sampleIndex, endIndex);
      const { x, y } = projectPoint(waypoints[0], waypoints[index]);
      samples.push({ x, y, index });
    }
    return samples;
  });
  let toleranceM = MIN_TOLERANCE_M;
  do {
    sections = sections.map((samples) => simplifyInChunks(samples, toleranceM));
    toleranceM *= 2;
  } while (sumBy(sections, ({ length }) => length) > MAX_POINT_COUNT);

  const offsetsM = getOffsetsM(waypoints);
  return sections.flatMap((samples) =>
    samples.map(({ index }, sampleIndex) => {
      const { lat, lon, segmentIndex } = waypoints[index];
      const followsGap = sampleIndex === 0 && index > 0;
      return { lat, lon, offsetM: offsetsM[index], segmentIndex, followsGap };
    })
  );
}

/** Returns comma-separated points, each as the deltas "lat lon offsetM" and an optional mark. */
export function encodeOutline(outline) {
  let previousValues = [0, 0, 0];
  const encodePoint = ({ lat, lon, offsetM, segmentIndex, followsGap }, index) => {
    const values = [lat * UNITS_PER_DEGREE, lon * UNITS_PER_DEGREE, offsetM].map(Math.round);
    const fields = values.map((value, valueIndex) => value - previousValues[valueIndex]);
    previousValues = values;
    if (followsGap) {
      fields.push(outline[index - 1].segmentIndex === segmentIndex ? OUTAGE_MARK : PAUSE_MARK);
    }
    return fields.join(' ');
  };
  return outline.map(encodePoint).join(',');
}

function decodeOutline(text) {
  let [latUnits, lonUnits, offsetM, segmentIndex] = [0, 0, 0, 0];
  return (text ? text.split(',') : []).map((pointText) => {
    const fields = pointText.split(' ');
    latUnits += Number(fields[0]);
    lonUnits += Number(fields[1]);
    offsetM += Number(fields[2]);
    if (fields[3] === PAUSE_MARK) segmentIndex++;
    return {
      lat: latUnits / UNITS_PER_DEGREE,
      lon: lonUnits / UNITS_PER_DEGREE,
      offsetM,
      segmentIndex,
      followsGap: fields.length > 3,
    };
  });
}

// Keyed by a route's `segments`, which keep their identity when the route is edited.
const getOutlineCache = memoizeWeakly(() => ({ text: null, outline: null }));

/** Returns the outline of a route record; it is empty until the route's tracks are stored. */
export function getRouteOutline({ outline: text, segments }) {
  const cache = getOutlineCache(segments);
  if (cache.text !== text) Object.assign(cache, { text, outline: decodeOutline(text) });
  return cache.outline;
}
