import { computeDistanceM } from '../../core/geo/sphere.js';
import { routesAtom } from '../../src/state/selectors.js';
import { loadSampleSurvey } from '../survey/loadSampleSurvey.js';

const BATCH_SIZE = 5;
const MAX_STATIONARY_S = 600;

/** Returns the functions through which browser tests and benchmarks drive a simulated device. */
export function createTestHooks({ services, bus, setControls, town }) {
  const { clock, location, store, routes, database, settings } = services;

  /** Drives second by second until `isDone()`, delivering fixes in batches as a locked phone does. */
  async function driveUntil(isDone) {
    const fixes = [];
    while (!isDone()) {
      clock.advance(1000);
      fixes.push(...bus.collectFixes());
      if (fixes.length >= BATCH_SIZE) await location.deliverFixes(fixes.splice(0));
    }
    await location.deliverFixes(fixes);
  }

  return {
    services,
    setControls,
    updateSettings: settings.updateSettings,
    addRoutes: routes.addRoutes,
    loadSampleSurvey: () => loadSampleSurvey(services, town),
    getRoutes: () => store.get(routesAtom),
    getTracks: (routeId) => database.loadTracks(routes.getRoute(routeId)),
    getBusState: () => ({ ...bus.getPosition(), time: clock.now() }),
    advanceClock: clock.advance,

    driveFor(durationS) {
      const endTime = clock.now() + durationS * 1000;
      return driveUntil(() => clock.now() >= endTime);
    },

    driveDistance(distanceM) {
      let position = bus.getPosition();
      let drivenM = 0;
      let stationaryS = 0;
      return driveUntil(() => {
        const stepM = computeDistanceM(position, bus.getPosition());
        position = bus.getPosition();
        // Shorter steps are GPS drift.
        if (stepM > 1) [drivenM, stationaryS] = [drivenM + stepM, 0];
        if (++stationaryS > MAX_STATIONARY_S) throw new Error(`The bus stopped after ${drivenM} m`);
        return drivenM >= distanceM;
      });
    },
  };
}
