import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

// By default FlashList anchors the first visible row, which would hide a row added above it.
const UNANCHORED = { disabled: true };
// FlashList's default on a phone. In a browser it would render twice as many rows ahead.
const DRAW_DISTANCE = 250;

/** A row's container. FlashList throws on a layout event that arrives after its row was removed. */
const Cell = ({ index, onLayout, ...viewProps }) => {
  const onLayoutRef = useRef(null);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
};

/**
 * A list of any length, whose rows are measured. Rows are recycled, so they must hold no state. They
 * are keyed by index: with a key of its own, an inserted row would be last in the focus order.
 */
const VirtualList = (listProps) => (
  <FlashList
    CellRendererComponent={Cell}
    drawDistance={DRAW_DISTANCE}
    keyboardShouldPersistTaps="handled"
    maintainVisibleContentPosition={UNANCHORED}
    tabIndex={0}
    {...listProps}
  />
);

export default VirtualList;
