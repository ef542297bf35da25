import { screen } from '@testing-library/react-native';

/** The accessible names of the rows of the speed test history, top first. */
export function listHistoryLabels(): string[] {
  return screen
    .queryAllByRole('group', { name: /, (Done|Failed)/ })
    .map((row) => row.props['aria-label']);
}
