import { range, windowed } from 'es-toolkit';

import {
  computeFlyOverCamera,
  computeFlyOverFrame,
  FLY_OVER_PITCH_DEG,
  planFlyOver,
} from './flyOver.js';
import { computeAngleDifferenceDeg, projectPoint, translatePoint } from '../geo/sphere.js';

const ORIGIN = { lat: 52.3, lon: -1.5 };
const VIEWPORT = { width: 390, height: 500, top: 0, right: 0, bottom: 0, left: 0 };

/** Plans a flight over corners given as "eastM,northM" or "eastM,northM,segmentIndex". */
const planFlight = (...corners) =>
  planFlyOver(
    corners.map((corner, index) => {
      const [eastM, northM, segmentIndex = 0] = corner.split(',').map(Number);
      return { ...translatePoint(ORIGIN, eastM, northM), segmentIndex, recordedAt: index * 60000 };
    })
  );

function getCamera(plan, progress, viewport = VIEWPORT) {
  const camera = computeFlyOverCamera(computeFlyOverFrame(plan, progress), viewport);
  return { ...camera, ...projectPoint(ORIGIN, camera) };
}

const sampleCameras = (plan) => {
  const frameCount = Math.round(plan.durationMs / 100);
  return range(frameCount + 1).map((index) => getCamera(plan, index / frameCount));
};

test.each([
  [0, 0, 0, 90],
  [0.25, 500, 0, 90],
  [0.5, 1000, 0, 45],
  [0.75, 1000, 500, 0],
  [1, 1000, 1000, 0],
])('at progress %d the camera is over (%d, %d), heading %d°', (progress, x, y, headingDeg) => {
  const camera = getCamera(planFlight('0,0', '1000,0', '1000,1000'), progress);
  expect(Math.hypot(camera.x - x, camera.y - y)).toBeLessThan(0.5);
  expect(computeAngleDifferenceDeg(camera.headingDeg, headingDeg)).toBeLessThan(1);
  expect(camera.pitchDeg).toBe(FLY_OVER_PITCH_DEG);
});

test('the camera turns gradually, through north and at a U-turn', () => {
  const cameras = sampleCameras(planFlight('0,0', '-100,500', '0,1000', '-100,500'));
  const turnsDeg = windowed(cameras, 2).map(([from, to]) =>
    computeAngleDifferenceDeg(from.headingDeg, to.headingDeg)
  );
  expect(Math.max(...turnsDeg)).toBeLessThan(8);
});

test('the camera skips a pause', () => {
  const cameras = sampleCameras(planFlight('0,0', '500,0', '3000,0,1', '3500,0,1'));
  expect(cameras.filter(({ x }) => x > 501 && x < 2999)).toEqual([]);
  expect(cameras.at(-1).x).toBeCloseTo(3500);
});

test('a margin at the top moves the camera ahead of the bus', () => {
  const { x, y } = getCamera(planFlight('0,0', '1000,0'), 0.5, { ...VIEWPORT, top: 100 });
  expect(x).toBeGreaterThan(520);
  expect(y).toBeCloseTo(0);
});

test('a long route is flown higher, in at most three minutes', () => {
  const [shortPlan, longPlan] = ['4000,0', '400000,0'].map((end) => planFlight('0,0', end));
  expect(longPlan.durationMs).toBe(180000);
  expect(longPlan.zoom).toBeLessThan(shortPlan.zoom - 3);
});

test('a route of no length gives a valid camera', () => {
  expect(Object.values(getCamera(planFlight('0,0'), 0.5)).every(Number.isFinite)).toBe(true);
});
