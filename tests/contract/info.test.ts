import { millisecondsInHour } from 'date-fns/constants';

import { FAMILY_MACS } from '../../dev/gateway/scenarios/familyIds';
import { buildConflictError, getInstantAfter } from './support/fixtures';
import { createPairedClient, TRANSPORTS } from './support/transports';

describe.each(TRANSPORTS)('info (%s)', (transport) => {
  it('reports the status, the requester and the clock', async () => {
    const { client, controls } = await createPairedClient(transport);
    controls.advanceClock(millisecondsInHour);

    expect(await client.getInfo()).toMatchObject({
      model: 'TG-700',
      ssid: 'Maple House',
      isInternetOnline: true,
      requesterMac: FAMILY_MACS.ownPhone,
      currentTime: getInstantAfter(millisecondsInHour),
    });
  });

  it.each(['downMbps', 'upMbps'])('reports %s as the sum over the devices', async (field) => {
    const { client } = await createPairedClient(transport);
    const expectedMbps = (await client.getDevices()).reduce(
      (sum, device) => sum + device[field],
      0,
    );

    expect(expectedMbps).toBeGreaterThan(0);
    expect((await client.getInfo())[field]).toBeCloseTo(expectedMbps);
  });

  it('reports no traffic without internet', async () => {
    const { client, controls } = await createPairedClient(transport);
    controls.setInternetOnline(false);

    expect(await client.getInfo()).toMatchObject({
      isInternetOnline: false,
      downMbps: 0,
      upMbps: 0,
    });
  });

  it.each([
    ['Europe/Berlin', 60, { startsAt: '2027-03-28T01:00:00.000Z', utcOffsetMinutes: 120 }],
    ['America/New_York', -300, { startsAt: '2027-03-14T07:00:00.000Z', utcOffsetMinutes: -240 }],
    ['Asia/Kolkata', 330, null],
    ['UTC', 0, null],
  ])('sets the time zone %s', async (name, utcOffsetMinutes, nextTransition) => {
    const { client } = await createPairedClient(transport);
    const expectedTimeZone = { name, utcOffsetMinutes, nextTransition };

    expect(await client.setTimeZone(name)).toEqual(expectedTimeZone);
    expect((await client.getInfo()).timeZone).toEqual(expectedTimeZone);
  });

  it('changes the offset at the instant of a transition', async () => {
    const { client, controls } = await createPairedClient(transport);
    controls.setClock(new Date('2027-03-28T01:00:00Z'));

    expect((await client.getInfo()).timeZone).toMatchObject({
      utcOffsetMinutes: 120,
      nextTransition: { startsAt: '2027-10-31T01:00:00.000Z', utcOffsetMinutes: 60 },
    });
  });

  it('refuses an unknown time zone', async () => {
    const { client } = await createPairedClient(transport);

    await expect(client.setTimeZone('Mars/Olympus')).rejects.toMatchObject(
      buildConflictError('unknown_time_zone'),
    );
  });
});
