import { range } from 'es-toolkit';

import { detectDwell } from './detectDwell.js';
import { getPlanarPoint } from '../../dev/testing/createPlanarRoute.js';
import { getEastM } from '../../dev/testing/rideEvents.js';

const createSample = (timeS, eastM = 0, accuracyM = 5) => ({
  ...getPlanarPoint(eastM, 0),
  recordedAt: 1000 * timeS,
  accuracyM,
  isStationary: true,
});
const createSamples = (startS, endS, eastM) =>
  range(startS, endS).map((timeS) => createSample(timeS, eastM));
const detectCandidate = (samples) =>
  samples.reduce((candidate, sample) => detectDwell(candidate, sample), null);

test('3 s of a reflection 60 m off move the position of a 20 s dwell by under 3 m', () => {
  const samples = [...createSamples(0, 10), ...createSamples(10, 13, 60), ...createSamples(13, 20)];
  expect(getEastM(detectCandidate(samples))).toBeLessThan(3);
});

test.each([
  [40, 40],
  [5, 0],
])('an inaccurate fix %d m away after a gap belongs to a dwell from %d s', (eastM, expectedS) => {
  const candidate = detectCandidate([...createSamples(0, 10), createSample(40, eastM, 30)]);
  expect(candidate.arrival.recordedAt).toBe(1000 * expectedS);
});
