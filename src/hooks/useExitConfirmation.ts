import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

/** Prevents leaving the screen while `isRequired`. Returns null unless an exit is pending. */
export function useExitConfirmation(isRequired: boolean) {
  const navigation = useNavigation();
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isRequired, ({ data }) => setExitAction(data.action));
  if (exitAction === null) return null;
  return {
    confirmExit: () => navigation.dispatch(exitAction),
    clearExit: () => setExitAction(null),
  };
}
