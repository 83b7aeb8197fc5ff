/** Runs `generator` to its end without a pause, and returns its result. */
export function completeSteps(generator) {
  for (;;) {
    const { done, value } = generator.next();
    if (done) return value;
  }
}
