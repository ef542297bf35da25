import { screen } from '@testing-library/react-native';

import { advanceTime, openTab, pressButton, renderHome } from '../support/renderApp';
import { renderMore } from '../support/renderMore';
import { createSecurityEvent } from '../support/securityEvents';
import { listHistoryLabels } from '../support/speedTestHistory';

it('check 8: a speed test updates the gauges and adds a done result to the top of the history', async () => {
  const { gateway, user } = await renderMore(/^Speed test/);
  gateway.controls.setLineSpeed({ downMbps: 812, upMbps: 104, latencyMs: 7 });

  await pressButton(user, 'Test again');
  await advanceTime(3_000);

  expect(screen.getByRole('image', { name: 'Latency 7 ms' })).toBeOnTheScreen();
  expect(screen.getByRole('image', { name: /^Download \d+ Mbps$/ })).toBeOnTheScreen();
  expect(screen.getByRole('image', { name: 'Upload not measured' })).toBeOnTheScreen();

  await advanceTime(10_000);

  expect(screen.getByRole('image', { name: 'Download 812 Mbps' })).toBeOnTheScreen();
  expect(screen.getByRole('image', { name: 'Upload 104 Mbps' })).toBeOnTheScreen();
  expect(listHistoryLabels()[0]).toBe(
    'Today 12:00, Done · 7 ms, Download 812 Mbps, upload 104 Mbps',
  );
});

it('check 11: two blocked sites are listed and counted in the summary', async () => {
  const { gateway, user } = await renderHome();
  gateway.controls.setSecurityEvents([
    createSecurityEvent({ target: 'first.example' }),
    createSecurityEvent({ target: 'second.example' }),
  ]);

  await openTab(user, 'Security');

  expect(screen.getByRole('button', { name: /^first.example, Site blocked/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^second.example, Site blocked/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('2 sites blocked')).toBeOnTheScreen();
});
