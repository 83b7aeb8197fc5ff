import { parse } from 'date-fns/parse';
import { previousDay } from 'date-fns/previousDay';

import { SAMPLE_RUNS } from './sampleRuns.js';
import { createRandom } from '../simulation/createRandom.js';
import { reverseLine } from '../simulation/reverseLine.js';
import { simulateRide } from '../simulation/simulateRide.js';
import { createTestDevice } from '../testing/createTestDevice.js';

const MAX_BOARDING_COUNT = 9;

/** Returns the surveyor's taps on a ride, in order, as { time, changes to the stop }. */
function planTaps({ hasNames, hasCounts, missedTapIndexes = [], falseTapIndex }, stops, random) {
  let load = 0;
  return stops.flatMap(({ name, isServed, arrivalTime, departureTime }, index) => {
    const isLast = index === stops.length - 1;
    const changes = hasNames ? { manualName: name } : {};
    if (hasCounts && isServed) {
      const alightingShare = random.sampleRange([0, index / stops.length]);
      changes.alightingCount = isLast ? load : Math.round(load * alightingShare);
      changes.boardingCount = isLast ? 0 : 1 + random.sampleIndex(MAX_BOARDING_COUNT);
      load += changes.boardingCount - changes.alightingCount;
    }
    const isTapped = (isServed || hasNames) && !missedTapIndexes.includes(index);
    const taps = isTapped ? [{ time: (arrivalTime + departureTime) / 2, changes }] : [];
    if (index === falseTapIndex) {
      taps.push({ time: (departureTime + stops[index + 1].arrivalTime) / 2, changes: {} });
    }
    return taps;
  });
}

/** Records `run` on the test device `phone`, and returns it as an entry for routes.addRoutes. */
async function recordRun(phone, lines, run, { seed, startTime }) {
  const { clock, recorder, editor, routes, database } = phone;
  const { lineIndex, namedLineIndex = lineIndex, serviceType = 'REGULAR' } = run;
  const { direction = null, session = null } = run;
  const line = run.isReversed ? reverseLine(lines[lineIndex]) : lines[lineIndex];
  const { fixes, truth } = simulateRide(line, { seed, startTime });

  async function driveUntil(time) {
    const dueFixes = fixes.splice(0, fixes.findLastIndex((fix) => fix.fixTimestamp <= time) + 1);
    if (dueFixes.length === 0) return;
    clock.setTime(dueFixes.at(-1).fixTimestamp);
    await recorder.receiveFixes(dueFixes);
  }

  clock.setTime(startTime);
  const { name } = lines[namedLineIndex].properties;
  const routeId = await recorder.start({
    name,
    serviceType,
    direction,
    session,
    resolution: 'MEDIUM',
  });
  for (const { time, changes } of planTaps(run, truth.stops, createRandom(seed))) {
    await driveUntil(time);
    await editor.updateStop(routeId, (await recorder.addStop()).id, changes);
  }
  await driveUntil(Infinity);
  const route = routes.getRoute(await recorder.finish());
  const { rawTrack } = await database.loadTracks(route);
  return { route, tracksById: { [route.rawTrackId]: rawTrack } };
}

/**
 * Adds a week's survey of `town` to the device of `services`. Its rides are in the past, so they are
 * recorded on a second, in-memory device whose clock can be set.
 */
export async function loadSampleSurvey({ clock, device, routes }, { lines }) {
  const phone = await createTestDevice({ device });
  const entries = [];
  for (const [seed, run] of SAMPLE_RUNS.entries()) {
    if (run.lineIndex >= lines.length) continue;
    const startTime = parse(run.time, 'HH:mm', previousDay(clock.now(), run.weekday)).getTime();
    entries.push(await recordRun(phone, lines, run, { seed, startTime }));
  }
  phone.stop();
  await routes.addRoutes(entries);
}
