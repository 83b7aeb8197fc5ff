// Long operations await `onProgress(fraction)` between chunks of work. The caller can use that to
// yield to the event loop, or reject to cancel the operation.

const CHUNK_SIZE = 1000;

/** Returns a progress callback that maps [0, 1] to [startFraction, endFraction] of `onProgress`. */
export const scaleProgress = (onProgress, startFraction, endFraction) => (fraction) =>
  onProgress(startFraction + (endFraction - startFraction) * fraction);

/** Calls `visit(slice, startIndex)` for consecutive slices of `sequence`, an array or a string. */
export async function forEachChunk(sequence, visit, onProgress, chunkSize = CHUNK_SIZE) {
  for (let startIndex = 0; startIndex < sequence.length; startIndex += chunkSize) {
    visit(sequence.slice(startIndex, startIndex + chunkSize), startIndex);
    await onProgress(Math.min(1, (startIndex + chunkSize) / sequence.length));
  }
}

/** Awaits `visit(item, onItemProgress)` for each of `items`, which share the progress equally. */
export async function forEachItem(items, visit, onProgress) {
  for (const [index, item] of items.entries()) {
    const startFraction = index / items.length;
    await onProgress(startFraction);
    await visit(item, scaleProgress(onProgress, startFraction, (index + 1) / items.length));
  }
}

/** Resolves to the result of `generator`, awaiting `onProgress(fraction)` after each of its steps. */
export async function runStepsAt(fraction, generator, onProgress) {
  for (;;) {
    const { done, value } = generator.next();
    if (done) return value;
    await onProgress(fraction);
  }
}
