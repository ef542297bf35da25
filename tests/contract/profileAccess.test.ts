import { millisecondsInHour } from 'date-fns/constants';

import { NO_PAUSE } from '@/domain/access';

import { FAMILY_MACS, FAMILY_PROFILE_IDS } from '../../dev/gateway/scenarios/familyIds';
import {
  fetchDevice,
  fetchProfile,
  getInstantAfter,
  INDEFINITE_PAUSE,
  INVALID_REQUEST_ERROR,
  NOT_FOUND_ERROR,
} from './support/fixtures';
import { createPairedClient, TRANSPORTS } from './support/transports';

const { ipad } = FAMILY_MACS;
const { leo } = FAMILY_PROFILE_IDS;
const BEDTIME_START = new Date('2027-01-12T19:30:00+01:00');
const BONUS_END = new Date('2027-01-12T20:00:00+01:00');

describe.each(TRANSPORTS)('profile access (%s)', (transport) => {
  it('stops the traffic of a paused profile and keeps its revision', async () => {
    const { client } = await createPairedClient(transport);

    expect(await client.pauseProfile(leo, INDEFINITE_PAUSE)).toMatchObject({
      devices: [{ mac: ipad, paused: false, rateMbps: 0 }],
      profiles: [{ id: leo, paused: true, revision: 1 }],
    });
  });

  it('ends a pause at pausedUntil', async () => {
    const { client, controls } = await createPairedClient(transport);
    await client.pauseProfile(leo, {
      paused: true,
      pausedUntil: getInstantAfter(millisecondsInHour),
    });

    controls.advanceClock(millisecondsInHour);

    expect(await fetchProfile(client, leo)).toMatchObject(NO_PAUSE);
  });

  it('stops the traffic during a schedule', async () => {
    const { client, controls } = await createPairedClient(transport);

    controls.setClock(BEDTIME_START);

    expect(await fetchDevice(client, ipad)).toMatchObject({ online: true, rateMbps: 0 });
  });

  it('evaluates schedules in the time zone of the home', async () => {
    const { client, controls } = await createPairedClient(transport);
    controls.setClock(BEDTIME_START);

    await client.setTimeZone('America/New_York');

    expect((await fetchDevice(client, ipad)).rateMbps).toBeGreaterThan(0);
  });

  it('suspends a schedule until the bonus time ends', async () => {
    const { client, controls } = await createPairedClient(transport);
    controls.setClock(BEDTIME_START);

    await client.setBonusTime(leo, BONUS_END.toISOString());

    expect((await fetchDevice(client, ipad)).rateMbps).toBeGreaterThan(0);
    controls.setClock(BONUS_END);
    expect((await fetchDevice(client, ipad)).rateMbps).toBe(0);
  });

  it('keeps the revision and the end for a replayed bonus time', async () => {
    const { client } = await createPairedClient(transport);
    const bonusUntil = BONUS_END.toISOString();
    await client.setBonusTime(leo, bonusUntil);

    const { profiles } = await client.setBonusTime(leo, bonusUntil);

    expect(profiles).toMatchObject([{ bonusUntil, revision: 1 }]);
  });

  it('ends bonus time early', async () => {
    const { client, controls } = await createPairedClient(transport);
    controls.setClock(BEDTIME_START);
    await client.setBonusTime(leo, BONUS_END.toISOString());

    expect(await client.setBonusTime(leo, null)).toMatchObject({
      devices: [{ mac: ipad, rateMbps: 0 }],
      profiles: [{ bonusUntil: null }],
    });
  });

  it('keeps a pause in force during bonus time', async () => {
    const { client } = await createPairedClient(transport);
    await client.pauseProfile(leo, INDEFINITE_PAUSE);

    await client.setBonusTime(leo, BONUS_END.toISOString());

    expect((await fetchDevice(client, ipad)).rateMbps).toBe(0);
  });

  it('rejects a malformed instant', async () => {
    const { client } = await createPairedClient(transport);

    await expect(client.setBonusTime(leo, '20:00')).rejects.toMatchObject(INVALID_REQUEST_ERROR);
  });

  it.each([
    ['pauseProfile', INDEFINITE_PAUSE],
    ['setBonusTime', null],
  ])('answers %s for an unknown profile with not found', async (methodName, argument) => {
    const { client } = await createPairedClient(transport);

    await expect(client[methodName]('unknown', argument)).rejects.toMatchObject(NOT_FOUND_ERROR);
  });
});
