import { pick } from 'es-toolkit';

const FIX_INTERVAL_MS = 1000;
// A longer gap between a ride's fixes is replayed as a GPS outage.
const MAX_FIX_AGE_MS = 1000;

/**
 * Plays a ride, { fixes }, against `clock`. The bus waits at the start
 * until `depart`, drives on through pauses in the recording, and stands at the end.
 */
export function createSimulatedBus({ clock, controls, initialProgressMs }) {
  let ride = null;
  let fixIndex = 0;
  let progressMs = initialProgressMs;
  let hasDeparted = false;
  let lastTickTime = clock.now();

  const getRideTime = () => ride.fixes[0].fixTimestamp + progressMs;

  function createNextFix() {
    const { fixes } = ride;
    const isDriving = hasDeparted && !controls.getValue().isHalted && fixIndex < fixes.length - 1;
    if (isDriving) progressMs += FIX_INTERVAL_MS;
    const rideTime = getRideTime();
    while (fixes[fixIndex + 1]?.fixTimestamp <= rideTime) fixIndex++;
    const fix = fixes[fixIndex];
    if (isDriving && rideTime - fix.fixTimestamp >= MAX_FIX_AGE_MS) return null;
    return { ...fix, fixTimestamp: lastTickTime, speedMps: isDriving ? fix.speedMps : 0 };
  }

  const applyClockRate = () => clock.setRate(hasDeparted ? controls.getValue().speedUp : 1);
  controls.subscribe(applyClockRate);

  function rewindRide() {
    fixIndex = 0;
    progressMs = 0;
  }

  return {
    getProgress: () => ({ ride, progressMs, rideTime: getRideTime() }),
    getPosition: () => pick(ride.fixes[fixIndex], ['lat', 'lon']),

    loadRide(newRide) {
      if (ride) rewindRide();
      ride = newRide;
    },

    depart() {
      hasDeparted = true;
      applyClockRate();
      lastTickTime = clock.now();
    },

    returnToStart() {
      hasDeparted = false;
      rewindRide();
      applyClockRate();
    },

    /** Moves the bus up to the clock's time and returns the fixes that the receiver produced. */
    collectFixes() {
      const producedFixes = [];
      while (lastTickTime + FIX_INTERVAL_MS <= clock.now()) {
        lastTickTime += FIX_INTERVAL_MS;
        const fix = createNextFix();
        if (fix && !controls.getValue().isGpsCut) producedFixes.push(fix);
      }
      return producedFixes;
    },
  };
}
