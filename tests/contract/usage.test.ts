import { millisecondsInHour } from 'date-fns/constants';

import { FAMILY_MACS } from '../../dev/gateway/scenarios/familyIds';
import { INDEFINITE_PAUSE, INVALID_REQUEST_ERROR, NEW_MAC } from './support/fixtures';
import { createPairedClient, TRANSPORTS } from './support/transports';

const { laptop, kindle, oldPhone } = FAMILY_MACS;

function sumBytes(samples) {
  return samples.reduce((sum, { bytesDown, bytesUp }) => sum + bytesDown + bytesUp, 0);
}

describe.each(TRANSPORTS)('usage (%s)', (transport) => {
  it('reports today by hour in home time, up to now', async () => {
    const { client } = await createPairedClient(transport);

    const { samples } = await client.getUsage('day');

    expect(samples.map(({ localHour }) => localHour)).toEqual([...Array(13).keys()]);
    expect(samples[0]).toMatchObject({
      periodStart: '2027-01-11T23:00:00.000Z',
      localDate: '2027-01-12',
    });
  });

  it.each([
    ['week', 7, '2027-01-06'],
    ['month', 30, '2026-12-14'],
  ])('reports the %s as %i days, oldest first', async (period, dayCount, firstDate) => {
    const { client } = await createPairedClient(transport);

    const { samples } = await client.getUsage(period);

    expect(samples).toHaveLength(dayCount);
    expect(samples[0]).toMatchObject({ localDate: firstDate, localHour: null });
  });

  it.each([
    ['2027-03-28T23:30:00+02:00', 23],
    ['2027-10-31T23:30:00+01:00', 25],
  ])('has at %s a daylight-saving day of %i hours', async (instant, hourCount) => {
    const { client, controls } = await createPairedClient(transport);
    controls.setClock(new Date(instant));

    expect((await client.getUsage('day')).samples).toHaveLength(hourCount);
  });

  it.each(['day', 'week', 'month'])(
    'has the same total in both breakdowns of the %s',
    async (period) => {
      const { client } = await createPairedClient(transport);

      const { samples, deviceSamples } = await client.getUsage(period);

      expect(sumBytes(samples)).toBeGreaterThan(0);
      expect(sumBytes(deviceSamples)).toBe(sumBytes(samples));
    },
  );

  it.each(['Europe/Berlin', 'Asia/Kolkata'])(
    'has consistent periods in %s',
    async (timeZoneName) => {
      const { client, controls } = await createPairedClient(transport);
      controls.setTimeZone(timeZoneName);

      const [day, week, month] = await Promise.all(
        ['day', 'week', 'month'].map((period) => client.getUsage(period)),
      );

      expect(sumBytes(week.samples.slice(-1))).toBe(sumBytes(day.samples));
      expect(month.samples.slice(-7)).toEqual(week.samples);
    },
  );

  it('limits the report to one device', async () => {
    const { client } = await createPairedClient(transport);
    const { deviceSamples } = await client.getUsage('week');

    const report = await client.getUsage('week', laptop);

    expect(report.deviceSamples).toEqual([deviceSamples.find(({ mac }) => mac === laptop)]);
    expect(sumBytes(report.samples)).toBe(sumBytes(report.deviceSamples));
  });

  it('has no device sample for a device without traffic', async () => {
    const { client } = await createPairedClient(transport);

    expect((await client.getUsage('month', oldPhone)).deviceSamples).toEqual([]);
  });

  it('still counts a deleted device', async () => {
    const { client } = await createPairedClient(transport);
    const report = await client.getUsage('month');

    await client.deleteDevice(kindle);

    expect(await client.getUsage('month')).toEqual(report);
  });

  it('counts nothing while a device is paused', async () => {
    const { client, controls } = await createPairedClient(transport);
    const { deviceSamples } = await client.getUsage('day', laptop);

    await client.pauseDevice(laptop, INDEFINITE_PAUSE);
    controls.advanceClock(millisecondsInHour);

    expect((await client.getUsage('day', laptop)).deviceSamples).toEqual(deviceSamples);
  });

  it('keeps past samples when devices join and leave', async () => {
    const { client, controls } = await createPairedClient(transport);
    const pastSamples = (await client.getUsage('day')).samples.slice(0, -1);

    controls.joinDevice({ mac: NEW_MAC, category: 'tv' });
    controls.disconnectDevice(laptop);
    controls.advanceClock(millisecondsInHour);

    expect((await client.getUsage('day')).samples.slice(0, pastSamples.length)).toEqual(
      pastSamples,
    );
  });

  it('rejects an unknown period', async () => {
    const { client } = await createPairedClient(transport);

    await expect(client.getUsage('year')).rejects.toMatchObject(INVALID_REQUEST_ERROR);
  });
});
