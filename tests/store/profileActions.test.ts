import { createDraft, NEW_PROFILE_SETTINGS } from '@/domain/profileDraft';
import { assignDevice } from '@/store/actions/deviceActions';
import {
  checkProfileCapacity,
  grantBonusTime,
  setProfilePause,
} from '@/store/actions/profileActions';
import {
  deleteProfile,
  getConflict,
  saveProfile,
  setDefaultProfile,
} from '@/store/actions/profileSettingsActions';
import { selectProfileSettings } from '@/store/network/profileSelectors';

import { FAMILY_MACS, FAMILY_PROFILE_IDS } from '../../dev/gateway/scenarios/familyIds';
import {
  BEDTIME,
  createBonus,
  createPause,
  MONDAY,
  parseHomeTime,
  TUESDAY,
} from '../support/profileFixtures';
import { startTestRuntime } from '../support/testRuntime';

const { leo, maya } = FAMILY_PROFILE_IDS;
const { ipad, kindle, pixel } = FAMILY_MACS;

let runtime;
let controls;

beforeEach(async () => {
  const app = await startTestRuntime();
  runtime = app.runtime;
  controls = app.gateway.controls;
  await runtime.poller.refreshNow();
});

const getVisibleSettings = (profileId) =>
  selectProfileSettings(runtime.network.getState(), profileId);

function createLeoSave(changes = { name: 'Leon' }, addedMacs = []) {
  const draft = createDraft(getVisibleSettings(leo), addedMacs);
  return { profileId: leo, draft: { ...draft, fields: { ...draft.fields, ...changes } } };
}

describe('saveProfile', () => {
  it('moves a device from another profile before the gateway answers', () => {
    void saveProfile(runtime, createLeoSave({}, [pixel]));

    expect(getVisibleSettings(leo).deviceMacs).toContain(pixel);
    expect(getVisibleSettings(maya).deviceMacs).not.toContain(pixel);
  });

  it('saves two windows that touch at midnight', async () => {
    const schedules = [
      { ...BEDTIME, id: 'evening', days: [MONDAY], start: '20:00', end: '00:00' },
      { ...BEDTIME, id: 'night', days: [TUESDAY], start: '00:00', end: '07:00' },
    ];

    await saveProfile(runtime, createLeoSave({ schedules }));

    expect(controls.getProfile(leo).schedules).toEqual(schedules);
  });

  it('keeps a device that this phone assigned after the draft began', async () => {
    const save = createLeoSave();
    await assignDevice(runtime, kindle, leo);

    await saveProfile(runtime, save);

    expect(controls.getProfile(leo)).toMatchObject({ name: 'Leon', deviceMacs: [ipad, kindle] });
  });

  it('keeps a device that joined the default profile after the last poll', async () => {
    await setDefaultProfile(runtime, leo);
    controls.joinDevice({ mac: '06:00:5e:00:53:02' });

    await saveProfile(runtime, createLeoSave());

    expect(controls.getProfile(leo)).toMatchObject({
      name: 'Leon',
      isDefault: true,
      deviceMacs: [ipad, '06:00:5e:00:53:02'],
    });
  });

  it('keeps a pause that began after the draft did', async () => {
    const save = createLeoSave();
    await setProfilePause(runtime, leo, createPause());

    await saveProfile(runtime, save);

    expect(controls.getProfile(leo)).toMatchObject({ name: 'Leon', paused: true });
  });

  it("reports another phone's edit that no poll has seen, and keeps that edit", async () => {
    controls.updateProfile(leo, { filterLevel: 'teen' });

    const result = await saveProfile(runtime, createLeoSave());

    expect(getConflict(result.error)).toBe('changed');
    expect(controls.getProfile(leo)).toMatchObject({ name: 'Leo', filterLevel: 'teen' });
  });

  it('reports a deleted profile and does not recreate it', async () => {
    controls.removeProfile(leo);

    const result = await saveProfile(runtime, createLeoSave());

    expect(getConflict(result.error)).toBe('deleted');
    expect(controls.getProfile(leo)).toBeUndefined();
  });

  it('creates one profile when a timed-out save is repeated', async () => {
    const save = {
      profileId: 'profile-ada',
      draft: createDraft({ ...NEW_PROFILE_SETTINGS, name: 'Ada' }),
    };
    controls.failNextWrite({ kind: 'timeout', isApplied: true });
    await saveProfile(runtime, save);

    const result = await saveProfile(runtime, save);

    expect(result.isSuccess).toBe(true);
    expect(controls.getState().profiles.filter(({ name }) => name === 'Ada')).toHaveLength(1);
  });
});

it.each([
  [49, true, undefined],
  [50, false, 'You can have up to 50 profiles. Delete one first.'],
])(
  'with %i profiles, checkProfileCapacity is %s',
  async (profileCount, expectedResult, expectedMessage) => {
    const draft = createDraft({ ...NEW_PROFILE_SETTINGS, name: 'Ada' });
    for (let index = controls.getState().profiles.length; index < profileCount; index += 1) {
      await saveProfile(runtime, { profileId: `profile-${index}`, draft });
    }

    expect(checkProfileCapacity(runtime)).toBe(expectedResult);
    expect(runtime.overlay.getState().toast?.message).toBe(expectedMessage);
  },
);

it('restores a profile and its devices when the deletion is refused', async () => {
  controls.rejectNextWrite({ status: 409, message: 'Try again in a minute.' });

  await deleteProfile(runtime, leo);

  expect(getVisibleSettings(leo).deviceMacs).toEqual([ipad]);
});

it.each([
  [maya, [maya]],
  [null, []],
])('replaces the default profile with %s', async (profileId, expectedIds) => {
  await setDefaultProfile(runtime, leo);

  await setDefaultProfile(runtime, profileId);

  const defaultProfiles = controls.getState().profiles.filter(({ isDefault }) => isDefault);
  expect(defaultProfiles.map(({ id }) => id)).toEqual(expectedIds);
});

it("adds up two pending bonus grants on the gateway's clock", async () => {
  controls.setClock(parseHomeTime('Tue 21:10'));
  await runtime.poller.refreshNow();

  await Promise.all([grantBonusTime(runtime, leo, 15), grantBonusTime(runtime, leo, 30)]);

  expect(controls.getProfile(leo)).toMatchObject(createBonus('Tue 21:55'));
});

it('reports the deletion when the paused profile no longer exists', async () => {
  controls.removeProfile(leo);

  await setProfilePause(runtime, leo, createPause());

  expect(runtime.overlay.getState().toast.message).toBe(
    'That profile was deleted on another phone.',
  );
});
