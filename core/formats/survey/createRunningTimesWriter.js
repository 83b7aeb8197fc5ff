// Writes one row per run and stop of its pattern. docs/file-formats.md defines the columns.
import { computeRunningTimes, getRunStart } from '../../network/runningTimes.js';
import { formatIsoDateTime, formatIsoTime } from '../../text/formatIsoTime.js';
import { formatDirection } from '../../text/routeLabels.js';
import { createCsvTable } from '../createCsvTable.js';
import { escapeCellText } from '../escapeCellText.js';
import { forEachItem } from '../progress.js';

function describeVisit(visit) {
  if (!visit) return 'unknown';
  if (visit.tapTime !== null) return 'tapped';
  return visit.hasStopped ? 'stopped' : 'passed';
}

const COLUMNS = {
  line_id: ({ line }) => line.id,
  line: ({ line }) => escapeCellText(line.name),
  direction_or_session: ({ pattern }) => formatDirection(pattern),
  pattern_id: ({ pattern }) => pattern.id,
  run_start: ({ route }) => formatIsoDateTime(route.startedAt, route),
  day_type: ({ dayType }) => dayType.toLowerCase(),
  order: ({ stop }) => stop.seq,
  stop_id: ({ stop }) => stop.id,
  stop_code: ({ stop }) => escapeCellText(stop.code),
  stop_name: ({ stop }) => escapeCellText(stop.name),
  distance_m: ({ stop }) => stop.offsetM,
  visit: ({ cell }) => describeVisit(cell.visit),
  arrival_time: ({ cell, route }) => cell.visit && formatIsoTime(cell.visit.arrivalTime, route),
  departure_time: ({ cell, route }) => cell.visit && formatIsoTime(cell.visit.departureTime, route),
  leg_time_s: ({ cell }) => cell.legS,
  elapsed_s: ({ cell }) => cell.elapsedS,
  wait_s: ({ cell }) => cell.waitS,
  boardings: ({ cell }) => cell.visit?.boardingCount,
  alightings: ({ cell }) => cell.visit?.alightingCount,
  on_board: ({ cell }) => cell.load,
  typical_leg_time_s: ({ summary }) => summary.typicalLegS,
  min_leg_time_s: ({ summary }) => summary.minLegS,
  max_leg_time_s: ({ summary }) => summary.maxLegS,
  typical_elapsed_s: ({ summary }) => summary.typicalElapsedS,
};

export function createRunningTimesWriter({ usesDecimalComma }) {
  const { addRows, finishFile } = createCsvTable(COLUMNS, { usesDecimalComma });

  function addEntry({ line, pattern, stops, runs, selectedRuns, hasOsmData }, onProgress) {
    const times = computeRunningTimes(runs, stops);
    function addRun(run) {
      const { route, cells } = times.runs[runs.indexOf(run)];
      const runFields = { line, pattern, route, dayType: getRunStart(run).dayType };
      const items = stops.map((stop, index) => ({
        ...runFields,
        stop,
        cell: cells[index],
        summary: times.stops[index],
      }));
      addRows(items, hasOsmData);
    }
    return forEachItem(selectedRuns, addRun, onProgress);
  }

  return { addEntry, finishFile };
}
