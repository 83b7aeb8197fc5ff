import { FlashList } from '@shopify/flash-list';

// By default FlashList anchors the first visible row, which would hide a row added above it.
const UNANCHORED = { disabled: true };

/**
 * A list of any length, whose rows are measured. Rows are recycled, so they must hold no state. They
 * are keyed by index: with a key of its own, an inserted row would be last in the focus order.
 */
const VirtualList = (listProps) => (
  <FlashList
    keyboardShouldPersistTaps="handled"
    maintainVisibleContentPosition={UNANCHORED}
    tabIndex={0}
    {...listProps}
  />
);

export default VirtualList;
