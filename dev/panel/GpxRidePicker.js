import { sortBy } from 'es-toolkit';
import { useState } from 'react';

import { parseGpx } from '../../core/formats/gpx/parseGpx.js';
import { applyDefaultAccuracy } from '../../core/recording/createFixFilter.js';
import { browserFiles } from '../standIns/browserFiles.js';

async function readRide(file) {
  const { tracks } = await parseGpx(file);
  const fixes = tracks
    .flatMap(({ segments }) => segments.flatMap((segment) => segment.fixes))
    .filter((fix) => fix?.fixTimestamp)
    .map(applyDefaultAccuracy);
  if (fixes.length < 2) throw new Error(`A ride needs 2 timed points, got ${fixes.length}`);
  return { fileName: file.name, fixes: sortBy(fixes, ['fixTimestamp']) };
}

/** Lets the simulated bus drive a recorded `ride` instead of a line. */
const GpxRidePicker = ({ ride, onChange }) => {
  const [errorText, setErrorText] = useState(null);

  async function pickRide() {
    const [file] = await browserFiles.pickFiles();
    if (!file) return;
    try {
      onChange(await readRide(file));
      setErrorText(null);
    } catch (error) {
      setErrorText(`${file.name}: ${error.message}`);
    }
  }

  if (ride) return <button onClick={() => onChange(null)}>Return to the bus line</button>;
  return (
    <>
      <button onClick={pickRide}>Drive a GPX ride…</button>
      {errorText && <p role="alert">{errorText}</p>}
    </>
  );
};

export default GpxRidePicker;
