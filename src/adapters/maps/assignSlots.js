/**
 * Returns `slots` with `items` ({ id, type }) assigned to them. A slot is { type, item }, where
 * `item` is null while it is vacant. Slots are only appended, never removed, reordered or retyped,
 * because react-native-maps on Android corrupts its child list on any other change.
 */
export function assignSlots(slots, items) {
  const unassignedItems = new Map(items.map((item) => [item.id, item]));
  const freeSlotsByType = {};
  const newSlots = slots.map(({ type, item: previousItem }) => {
    const item = unassignedItems.get(previousItem?.id);
    const slot = { type, item: item?.type === type ? item : null };
    if (slot.item) unassignedItems.delete(item.id);
    else (freeSlotsByType[type] ??= []).push(slot);
    return slot;
  });
  for (const item of unassignedItems.values()) {
    const freeSlot = freeSlotsByType[item.type]?.pop();
    if (freeSlot) freeSlot.item = item;
    else newSlots.push({ type: item.type, item });
  }
  return newSlots;
}
