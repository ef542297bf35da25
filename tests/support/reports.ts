import { screen } from '@testing-library/react-native';

import { openTab, pressButton, type renderHome } from './renderApp';

type User = Awaited<ReturnType<typeof renderHome>>['user'];

export async function openSpeedTest(user: User) {
  await openTab(user, 'More');
  await pressButton(user, /^Speed test/);
}

/** The accessible names of the rows of the speed test history, top first. */
export function listHistoryLabels(): string[] {
  return screen
    .queryAllByRole('group', { name: /, (Done|Failed)/ })
    .map((row) => row.props['aria-label']);
}
