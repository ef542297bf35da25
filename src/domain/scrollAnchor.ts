interface KeyedItem {
  key: string;
}

/**
 * True when items were inserted or removed above the viewport, so that the scroll offset must
 * follow the first visible item. False when that item stayed, or moved away from its neighbours.
 */
export function hasViewportShifted(
  previousItems: KeyedItem[],
  nextItems: KeyedItem[],
  { startIndex, endIndex }: { startIndex: number; endIndex: number },
): boolean {
  // At the top of the list, an inserted item should come into view.
  if (startIndex <= 0) return false;

  const nextIndexByKey = new Map(nextItems.map(({ key }, index) => [key, index]));
  const indexShifts = previousItems.slice(startIndex, endIndex + 1).map(({ key }, offset) => {
    const nextIndex = nextIndexByKey.get(key);
    return nextIndex === undefined ? null : nextIndex - (startIndex + offset);
  });
  const [anchorShift] = indexShifts;
  if (!anchorShift) return false;
  return indexShifts.filter((shift) => shift === anchorShift).length > indexShifts.length / 2;
}
