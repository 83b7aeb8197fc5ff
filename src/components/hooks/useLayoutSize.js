import { useState } from 'react';

/**
 * Returns [size, onLayout] for a view's `dimension`, width or height. It ignores the zero size of a
 * covered screen.
 */
export function useLayoutSize(dimension, initialSize) {
  const [size, setSize] = useState(initialSize);
  return [size, ({ nativeEvent }) => setSize(nativeEvent.layout[dimension] || size)];
}
