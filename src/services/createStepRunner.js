const SLICE_MS = 20;

/** Returns `runSteps(generator)`, which lets the screen draw every SLICE_MS and resolves to the result. */
export function createStepRunner({ clock }) {
  return async function runSteps(generator) {
    let sliceStartTime = clock.now();
    for (;;) {
      const { done, value } = generator.next();
      if (done) return value;
      if (Math.abs(clock.now() - sliceStartTime) >= SLICE_MS) {
        await new Promise((resolve) => clock.schedule(resolve, 0));
        sliceStartTime = clock.now();
      }
    }
  };
}
