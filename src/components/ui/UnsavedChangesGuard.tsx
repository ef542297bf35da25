import { useExitConfirmation } from '@/hooks/useExitConfirmation';

import { DiscardChangesSheet } from './DiscardChangesSheet';

/** Asks before the back button or a swipe leaves a screen that has unsaved edits. */
export function UnsavedChangesGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const pendingExit = useExitConfirmation(hasUnsavedChanges);
  if (pendingExit === null) return null;

  return (
    <DiscardChangesSheet onDiscard={pendingExit.confirmExit} onClose={pendingExit.clearExit} />
  );
}
