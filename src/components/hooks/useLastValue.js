import { useState } from 'react';

/** Returns `value`, or while it is nullish the last value that was not. */
export function useLastValue(value) {
  const [lastValue, setLastValue] = useState(value);
  const result = value ?? lastValue;
  if (result !== lastValue) setLastValue(result);
  return result;
}
