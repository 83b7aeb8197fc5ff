/** Returns the leading `items` whose lengths sum to at most `maxLength`, and always the first. */
export function takeWithinLength(items, getLength, maxLength) {
  let totalLength = 0;
  const excessIndex = items.findIndex((item) => (totalLength += getLength(item)) > maxLength);
  return excessIndex === -1 ? items : items.slice(0, Math.max(1, excessIndex));
}
