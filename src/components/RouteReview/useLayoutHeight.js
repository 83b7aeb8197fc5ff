import { useState } from 'react';

/** Returns [height, onLayout] for a view. It ignores the zero height of a covered screen. */
export function useLayoutHeight(initialHeight) {
  const [height, setHeight] = useState(initialHeight);
  return [height, ({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)];
}
