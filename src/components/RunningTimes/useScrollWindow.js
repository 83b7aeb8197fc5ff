import { useState } from 'react';

const STEP = 160;
const MARGIN = 2 * STEP;

/**
 * Returns [{ start, end }, setOffset]: the part of a scroll view's content to render, for a view that
 * is `size` long. It changes once per STEP of scrolling.
 */
export function useScrollWindow(size) {
  const [steppedOffset, setSteppedOffset] = useState(0);
  return [
    { start: steppedOffset - MARGIN, end: steppedOffset + size + MARGIN },
    (offset) => setSteppedOffset(STEP * Math.round(offset / STEP)),
  ];
}
