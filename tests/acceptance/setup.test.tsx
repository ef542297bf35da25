import { screen } from '@testing-library/react-native';

import { FakeGateway } from '../../dev/gateway/FakeGateway';
import { FakePhone } from '../support/FakePhone';
import { fillField, pressButton, renderApp } from '../support/renderApp';

it('check 1: a fresh install signs in, pairs and shows the gateway on Home', async () => {
  const { gateway, user } = await renderApp();

  await pressButton(user, 'Sign in');
  await fillField(user, 'Admin code', gateway.adminCode);
  await pressButton(user, 'Pair gateway');

  expect(screen.getByRole('button', { name: /^Living room, Gateway/ })).toBeOnTheScreen();
  expect(screen.getByText('16 devices online')).toBeOnTheScreen();
});

it('check 2: an unsupported gateway shows advice and saves no record', async () => {
  const phone = new FakePhone({ gateway: new FakeGateway({ model: 'HG-200' }) });
  const { backend, user } = await renderApp(phone);

  await pressButton(user, 'Sign in');

  expect(screen.getByRole('header', { name: "This gateway isn't supported" })).toBeOnTheScreen();
  expect(screen.getByText('Contact your internet provider')).toBeOnTheScreen();
  expect(backend.records).toEqual([]);
  expect(phone.storage.getKeys()).toEqual(['trellis.account', 'trellis.installed']);
  expect(phone.secureStorage.getKeys()).toEqual(['sessionToken']);
});
