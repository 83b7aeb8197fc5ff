/** Returns a spatial hash of screen offsets that finds any offset closer than `spacing`. */
export function createCollisionGrid(spacing) {
  const cells = new Map();
  const getCellKey = (x, y) => Math.floor(x / spacing) * 2 ** 24 + Math.floor(y / spacing);
  return {
    addOffset(offset) {
      const key = getCellKey(offset.x, offset.y);
      cells.set(key, [...(cells.get(key) ?? []), offset]);
    },
    hasCollision({ x, y }) {
      const isNear = (other) => Math.hypot(other.x - x, other.y - y) < spacing;
      for (let column = -1; column <= 1; column++) {
        for (let row = -1; row <= 1; row++) {
          const cell = cells.get(getCellKey(x + column * spacing, y + row * spacing));
          if (cell?.some(isNear)) return true;
        }
      }
      return false;
    },
  };
}
