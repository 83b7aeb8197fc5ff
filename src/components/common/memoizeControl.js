import { memo } from 'react';
import useLatestCallback from 'use-latest-callback';

/** Like React's memo, but a new `onPress` function does not render `Control` again. */
export function memoizeControl(Control) {
  const MemoizedControl = memo(Control);
  return function LatestPressControl({ onPress, ...controlProps }) {
    const handlePress = useLatestCallback(onPress);
    return <MemoizedControl {...controlProps} onPress={onPress && handlePress} />;
  };
}
