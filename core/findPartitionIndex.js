/** Returns the first index in [low, high) that fails the monotonic `isBefore`, or `high`. */
export function findPartitionIndex(low, high, isBefore) {
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isBefore(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}
