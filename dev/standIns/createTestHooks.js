import { computeDistanceM } from '../../core/geo/sphere.js';
import { routesAtom } from '../../src/state/selectors.js';

const MAX_STATIONARY_S = 600;

/** Returns the functions through which browser tests and benchmarks drive a simulated device. */
export function createTestHooks({ services, bus, setControls }) {
  const { clock, location, store, routes, database, settings } = services;

  function driveOneSecond() {
    clock.advance(1000);
    return location.deliverFixes();
  }

  return {
    services,
    setControls,
    updateSettings: settings.updateSettings,
    addRoutes: routes.addRoutes,
    getRoutes: () => store.get(routesAtom),
    getTracks: (routeId) => database.loadTracks(routes.getRoute(routeId)),
    getBusState: () => ({ ...bus.getPosition(), time: clock.now() }),
    advanceClock: clock.advance,

    async driveFor(durationS) {
      for (let elapsedS = 0; elapsedS < durationS; elapsedS++) await driveOneSecond();
    },

    async driveDistance(distanceM) {
      let drivenM = 0;
      for (let stationaryS = 0; drivenM < distanceM; stationaryS++) {
        if (stationaryS > MAX_STATIONARY_S) throw new Error(`The bus stopped after ${drivenM} m`);
        const from = bus.getPosition();
        await driveOneSecond();
        const stepM = computeDistanceM(from, bus.getPosition());
        // Shorter steps are GPS drift.
        if (stepM > 1) [drivenM, stationaryS] = [drivenM + stepM, 0];
      }
    },
  };
}
