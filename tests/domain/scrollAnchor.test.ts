import { hasViewportShifted } from '@/domain/scrollAnchor';

function createItems(keys) {
  return [...keys].map((key) => ({ key }));
}

// The visible items are in upper case.
it.each([
  ['an insertion above', 'xabCDEFGh', true],
  ['a move from above to below', 'bCDEFGha', true],
  ['an insertion below', 'abCDEFGhx', false],
  ['an insertion inside', 'abCDxEFGh', false],
  ['a move of the first visible item', 'abDEFGhC', false],
  ['a move of the first two visible items', 'abEFGhCD', false],
  ['the removal of the first visible item', 'abDEFGh', false],
])('after %s (%s) returns %s', (_, nextKeys, expected) => {
  const visibleIndices = { startIndex: 2, endIndex: 6 };

  const hasShifted = hasViewportShifted(
    createItems('abCDEFGh'),
    createItems(nextKeys),
    visibleIndices,
  );

  expect(hasShifted).toBe(expected);
});

it('returns false at the top of the list', () => {
  const visibleIndices = { startIndex: 0, endIndex: 2 };

  expect(hasViewportShifted(createItems('ABC'), createItems('xABC'), visibleIndices)).toBe(false);
});
