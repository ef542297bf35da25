import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { RADIO_RESTART_DURATION_MS } from '../../dev/gateway/resources/wifi';
import {
  buildConflictError,
  fetchDevice,
  getInstantAfter,
  INVALID_REQUEST_ERROR,
  NEW_MAC,
  UNREACHABLE_ERROR,
} from './support/fixtures';
import { createPairedClient, NOW, TRANSPORTS } from './support/transports';

const WIFI = { ssid: ' Oak House ', password: ' new password ' };
const GUEST = {
  enabled: true,
  ssid: 'Visitors',
  password: 'welcome-in',
  durationMinutes: 60,
  expiresAt: getInstantAfter(millisecondsInHour),
};
const INVALID_FIELDS = [
  { ssid: '' },
  { ssid: '🏠'.repeat(9) },
  { password: '1234567' },
  { password: 'a'.repeat(64) },
  { password: 'it’s-secret' },
];

describe.each(TRANSPORTS)('wifi (%s)', (transport) => {
  it('stores the credentials untrimmed', async () => {
    const { client } = await createPairedClient(transport);

    expect(await client.setWifi(WIFI)).toEqual({ ...WIFI, updatedAt: NOW });
  });

  it('is unreachable while the radios restart', async () => {
    const { client, controls } = await createPairedClient(transport);

    await client.setWifi(WIFI);

    await expect(client.getInfo()).rejects.toMatchObject(UNREACHABLE_ERROR);
    controls.advanceClock(RADIO_RESTART_DURATION_MS);
    expect(await client.getInfo()).toMatchObject({ ssid: WIFI.ssid });
  });

  it('does not restart the radios for a replay', async () => {
    const { client, controls } = await createPairedClient(transport);
    await client.setWifi(WIFI);
    controls.advanceClock(RADIO_RESTART_DURATION_MS);

    await client.setWifi(WIFI);

    expect(await client.getWifi()).toEqual({ ...WIFI, updatedAt: NOW });
  });

  it('keeps the new credentials when the response is lost', async () => {
    const { client, controls } = await createPairedClient(transport);
    controls.failNextWrite({ kind: 'unreachable', isApplied: true });

    await expect(client.setWifi(WIFI)).rejects.toMatchObject(UNREACHABLE_ERROR);
    controls.advanceClock(RADIO_RESTART_DURATION_MS);

    expect(await client.getWifi()).toMatchObject(WIFI);
  });

  it.each(INVALID_FIELDS)('rejects %j for both networks', async (fields) => {
    const { client } = await createPairedClient(transport);

    await expect(client.setWifi({ ...WIFI, ...fields })).rejects.toMatchObject(
      INVALID_REQUEST_ERROR,
    );
    await expect(client.setGuest({ ...GUEST, ...fields })).rejects.toMatchObject(
      INVALID_REQUEST_ERROR,
    );
  });

  it.each([
    ['setWifi', { ...WIFI, ssid: 'Maple House Guest' }],
    ['setGuest', { ...GUEST, ssid: 'Maple House' }],
  ])('refuses the name of the other network in %s', async (methodName, network) => {
    const { client } = await createPairedClient(transport);

    await expect(client[methodName](network)).rejects.toMatchObject(
      buildConflictError('ssid_in_use'),
    );
  });

  it('keeps the expiry of a replayed guest network', async () => {
    const { client, controls } = await createPairedClient(transport);
    await client.setGuest(GUEST);
    controls.advanceClock(millisecondsInMinute);

    expect(await client.setGuest(GUEST)).toEqual(GUEST);
  });

  it('disables the guest network exactly at expiresAt', async () => {
    const { client, controls } = await createPairedClient(transport);
    await client.setGuest(GUEST);

    controls.advanceClock(millisecondsInHour - 1);
    expect(await client.getGuest()).toEqual(GUEST);
    controls.advanceClock(1);
    expect(await client.getGuest()).toEqual({ ...GUEST, enabled: false, expiresAt: null });
  });

  it('disconnects the guests at expiresAt', async () => {
    const { client, controls } = await createPairedClient(transport);
    await client.setGuest(GUEST);
    controls.joinDevice({ mac: NEW_MAC, isGuest: true });

    controls.advanceClock(millisecondsInDay);

    expect(await fetchDevice(client, NEW_MAC)).toMatchObject({
      online: false,
      lastSeen: GUEST.expiresAt,
    });
  });

  it('keeps a guest network without a limit enabled', async () => {
    const { client, controls } = await createPairedClient(transport);
    await client.setGuest({ ...GUEST, durationMinutes: null, expiresAt: null });

    controls.advanceClock(30 * millisecondsInDay);

    expect(await client.getGuest()).toMatchObject({ enabled: true });
  });
});
