import { parseArgs } from 'node:util';

import { createReport, describeReplayError, exportResults } from './formatResults.js';
import { previewGpxBatch } from './previewGpxBatch.js';
import { replayFile } from './replayFile.js';
import { AppError } from '../../core/AppError.js';

const USAGE =
  'Usage: npm run --silent replay -- FILE... [--roads FILE.osm.pbf] [--align-stops] [--format json|gpx|csv|network|gtfs]';

// Imported on demand, because most runs need none of the backend's modules.
async function loadRoadFunctions(pbfPath) {
  const { createMemoryTileSource } = await import('../roads/createMemoryTileSource.js');
  const { createRoadFunctions } = await import('../testing/createRoadFunctions.js');
  const tileSource = await createMemoryTileSource(pbfPath).catch((error) => {
    throw new Error(`--roads: ${error.message}`);
  });
  return createRoadFunctions(tileSource);
}

async function runReplay() {
  const { values, positionals: filePaths } = parseArgs({
    allowPositionals: true,
    options: {
      roads: { type: 'string' },
      'align-stops': { type: 'boolean' },
      format: { type: 'string', default: 'json' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) return console.log(USAGE);
  const format = values.format.toUpperCase();
  if (filePaths.length === 0 || !['JSON', 'GPX', 'CSV', 'NETWORK', 'GTFS'].includes(format)) {
    throw new Error(USAGE);
  }

  const options = {
    callRoadFunction: values.roads ? await loadRoadFunctions(values.roads) : null,
    alignsStops: values['align-stops'],
  };
  const results = [];
  const gpxPreviews = await previewGpxBatch(filePaths);
  for (const [index, filePath] of filePaths.entries()) {
    const gpxPreview = gpxPreviews[index];
    try {
      const replay = await replayFile(filePath, { ...options, gpxPreview });
      if (format === 'JSON') {
        console.log(JSON.stringify(createReport(replay, gpxPreview?.warnings)));
      } else results.push(...replay.results);
    } catch (error) {
      process.exitCode = 1;
      if (!(error instanceof AppError)) console.error(error);
      if (format === 'JSON') console.log(JSON.stringify({ error: describeReplayError(error) }));
      else console.error(`${filePath}: ${describeReplayError(error)}`);
    }
  }
  if (results.length > 0) process.stdout.write(await exportResults(results, format));
}

try {
  await runReplay();
} catch (error) {
  console.error(error instanceof AppError ? describeReplayError(error) : error.message);
  process.exitCode = 1;
}
