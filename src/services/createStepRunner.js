import { isForegroundAtom } from '../state/atoms.js';

const SLICE_MS = 20;

/** Returns `runSteps(generator)`, which lets the screen draw every SLICE_MS and resolves to the result. */
export function createStepRunner({ store, clock }) {
  // Android runs no timer in the background, and the caller may hold a lock that a recording needs.
  const yieldToScreen = () =>
    new Promise((resolve) => {
      const cleanups = [clock.schedule(resumeSteps, 0), store.sub(isForegroundAtom, resumeSteps)];
      function resumeSteps() {
        cleanups.forEach((cleanup) => cleanup());
        resolve();
      }
    });

  return async function runSteps(generator) {
    let sliceStartTime = clock.now();
    for (;;) {
      const { done, value } = generator.next();
      if (Math.abs(clock.now() - sliceStartTime) >= SLICE_MS) {
        if (store.get(isForegroundAtom)) await yieldToScreen();
        sliceStartTime = clock.now();
      }
      if (done) return value;
    }
  };
}
