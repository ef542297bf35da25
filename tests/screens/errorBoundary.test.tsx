import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import '@/i18n/setup';

it('renders its children again on "Try again" after they have thrown', async () => {
  const getText = jest.fn(() => {
    throw new Error('Render failed');
  });
  const Content = () => <Text>{getText()}</Text>;
  // React logs the error that the boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  logError.mockClear();
  getText.mockReturnValue('Recovered');

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
