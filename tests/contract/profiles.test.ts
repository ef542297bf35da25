import { millisecondsInHour } from 'date-fns/constants';

import { NO_PAUSE } from '@/domain/access';
import { LIST_LIMITS } from '@/domain/limits';

import { FAMILY_MACS, FAMILY_PROFILE_IDS } from '../../dev/gateway/scenarios/familyIds';
import {
  buildConflictError,
  buildProfileSettings,
  buildSchedule,
  fetchDevice,
  fetchProfile,
  getInstantAfter,
  INVALID_REQUEST_ERROR,
  NEW_MAC,
  UNKNOWN_MAC,
} from './support/fixtures';
import { createPairedClient, TRANSPORTS } from './support/transports';

const { ipad, laptop } = FAMILY_MACS;
const { maya, leo } = FAMILY_PROFILE_IDS;

function buildSchedules(scheduleCount) {
  return Array.from({ length: scheduleCount }, (_, index) => buildSchedule({ id: `s${index}` }));
}

describe.each(TRANSPORTS)('profiles (%s)', (transport) => {
  it('appends a new profile at revision 1', async () => {
    const { client } = await createPairedClient(transport);
    const settings = buildProfileSettings({
      name: ' Ada ',
      schedules: buildSchedules(LIST_LIMITS.schedules),
    });

    const { profiles } = await client.saveProfile('ada', settings);

    expect(profiles).toEqual([
      { ...settings, ...NO_PAUSE, id: 'ada', name: 'Ada', revision: 1, bonusUntil: null },
    ]);
    expect((await client.getProfiles()).at(-1)).toEqual(profiles[0]);
  });

  it('moves listed devices from their other profile and ignores unknown addresses', async () => {
    const { client } = await createPairedClient(transport);
    const settings = buildProfileSettings({ deviceMacs: [ipad.toUpperCase(), UNKNOWN_MAC] });

    expect(await client.saveProfile('ada', settings)).toMatchObject({
      devices: [{ mac: ipad, profileId: 'ada' }],
      profiles: [
        { id: leo, deviceMacs: [], revision: 2 },
        { id: 'ada', deviceMacs: [ipad] },
      ],
    });
  });

  it('unassigns the devices that are no longer listed', async () => {
    const { client } = await createPairedClient(transport);

    const { devices } = await client.saveProfile(leo, buildProfileSettings({ revision: 1 }));

    expect(devices).toMatchObject([{ mac: ipad, profileId: null }]);
  });

  it.each([
    ['ada', 0],
    [leo, 1],
  ])('accepts a replayed save of %s at revision %i', async (profileId, revision) => {
    const { client } = await createPairedClient(transport);
    const settings = buildProfileSettings({ revision, deviceMacs: [ipad, laptop, UNKNOWN_MAC] });
    await client.saveProfile(profileId, settings);

    const { profiles } = await client.saveProfile(profileId, settings);

    expect(profiles).toMatchObject([{ id: profileId, revision: revision + 1 }]);
  });

  it('leaves the pause and bonus time untouched', async () => {
    const { client, controls } = await createPairedClient(transport);
    const access = { paused: true, bonusUntil: getInstantAfter(millisecondsInHour) };
    controls.updateProfile(leo, access);

    const { profiles } = await client.saveProfile(
      leo,
      buildProfileSettings({ revision: 1, paused: false }),
    );

    expect(profiles).toMatchObject([access]);
  });

  it('refuses a stale revision', async () => {
    const { client, controls } = await createPairedClient(transport);
    controls.updateProfile(leo, { name: 'Leon' });

    const save = client.saveProfile(leo, buildProfileSettings({ revision: 1 }));

    await expect(save).rejects.toMatchObject(buildConflictError('stale_revision'));
  });

  it('refuses to save a deleted profile', async () => {
    const { client, controls } = await createPairedClient(transport);
    controls.removeProfile(leo);

    const save = client.saveProfile(leo, buildProfileSettings({ revision: 1 }));

    await expect(save).rejects.toMatchObject(buildConflictError('profile_deleted'));
  });

  it('refuses a profile over the limit', async () => {
    const { client } = await createPairedClient(transport, { scenario: 'empty' });
    for (let index = 0; index < LIST_LIMITS.profiles; index += 1) {
      await client.saveProfile(`profile-${index}`, buildProfileSettings());
    }

    const save = client.saveProfile('ada', buildProfileSettings());

    await expect(save).rejects.toMatchObject(buildConflictError('profile_limit'));
  });

  it.each([
    ['a blank name', { name: ' ' }],
    ['a name of 33 characters', { name: 'a'.repeat(33) }],
    ['an unknown filter level', { filterLevel: 'adult' }],
    ['11 schedules', { schedules: buildSchedules(11) }],
    ['a schedule with a blank name', { schedules: [buildSchedule({ name: ' ' })] }],
    ['a schedule without days', { schedules: [buildSchedule({ days: [] })] }],
    ['day 7', { schedules: [buildSchedule({ days: [7] })] }],
    ['an end equal to the start', { schedules: [buildSchedule({ end: '21:00' })] }],
    ['an end of 24:00', { schedules: [buildSchedule({ end: '24:00' })] }],
  ])('rejects %s', async (_, fields) => {
    const { client } = await createPairedClient(transport);

    const save = client.saveProfile('ada', buildProfileSettings(fields));

    await expect(save).rejects.toMatchObject(INVALID_REQUEST_ERROR);
  });

  it('keeps at most one default profile', async () => {
    const { client, controls } = await createPairedClient(transport);
    controls.updateProfile(maya, { isDefault: true });

    const { profiles } = await client.saveProfile('ada', buildProfileSettings({ isDefault: true }));

    expect(profiles).toMatchObject([
      { id: maya, isDefault: false, revision: 3 },
      { id: 'ada', isDefault: true },
    ]);
  });

  it.each([
    [false, leo],
    [true, null],
  ])('gives a new device with isGuest %s the profile %s', async (isGuest, profileId) => {
    const { client, controls } = await createPairedClient(transport);
    controls.updateProfile(leo, { isDefault: true });

    controls.joinDevice({ mac: NEW_MAC, isGuest });

    expect(await fetchDevice(client, NEW_MAC)).toMatchObject({ profileId });
  });

  it('unassigns the devices of a deleted profile', async () => {
    const { client } = await createPairedClient(transport);

    expect(await client.deleteProfile(leo)).toMatchObject({
      devices: [{ mac: ipad, profileId: null }],
      profiles: [],
    });
    expect(await fetchProfile(client, leo)).toBeUndefined();
  });

  it('accepts a replayed deletion', async () => {
    const { client } = await createPairedClient(transport);
    await client.deleteProfile(leo);

    expect(await client.deleteProfile(leo)).toEqual({ devices: [], profiles: [] });
  });
});
