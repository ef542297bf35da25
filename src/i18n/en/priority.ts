export const priority = {
  title: 'Priority devices',
  limitReached: 'Remove a priority device first',
  explanation:
    'When your internet is busy, priority devices go first, so their calls, games and films stay smooth.',
  slotCount: '{{used}} of {{limit}} chosen',
  freeSlot: 'Free slot',
  freeSlotLabel: 'Free slot {{rank}}, add a device',
  add: 'Add device',
  remove: 'Remove priority from {{name}}',
  rank: 'Priority {{rank}}',
  reorder: 'Reorder {{name}}',
  reorderHint: 'Drag a handle to change the order.',
  moveUp: 'Move up',
  moveDown: 'Move down',
  moved: '{{name}} is now priority {{rank}}',
  picker: {
    title: 'Add a priority device',
    subtitle: 'It goes first when your internet is busy.',
  },
} as const;
