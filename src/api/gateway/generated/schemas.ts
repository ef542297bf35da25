/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */
import zod from 'zod';

/**
 * @summary Identify the gateway
 */
export const getIdentityResponseModelMax = 64;
export const getIdentityResponseSerialMax = 64;
export const getIdentityResponseFirmwareMax = 64;

export const getIdentityResponse = zod.object({
  model: zod.string().min(1).max(getIdentityResponseModelMax),
  serial: zod.string().min(1).max(getIdentityResponseSerialMax),
  firmware: zod.string().min(1).max(getIdentityResponseFirmwareMax),
});

/**
 * Each phone chooses its own pairing id. A replay returns the same token. A wrong code gets 403 `wrong_admin_code`. After 5 consecutive wrong codes every attempt gets 429 `too_many_attempts` for 5 minutes.
 * @summary Exchange the admin code for an admin token
 */
export const pairGatewayBody = zod.object({
  adminCode: zod
    .string()
    .describe('8 letters and digits. Letter case, spaces and dashes are ignored.'),
});

export const pairGatewayResponseAdminTokenRegExp = new RegExp('^[A-Za-z0-9_-]{32,256}$');

export const pairGatewayResponse = zod.object({
  adminToken: zod.string().regex(pairGatewayResponseAdminTokenRegExp),
});

/**
 * The client calls this before it sends the token to an address. An unknown `pairingId` gets 404 `pairing_not_found`.
 * @summary Prove that the gateway holds an admin token
 */
export const answerChallengeBodyPairingIdMax = 64;
export const answerChallengeBodyNonceMin = 32;
export const answerChallengeBodyNonceMax = 128;

export const answerChallengeBody = zod.object({
  pairingId: zod.string().min(1).max(answerChallengeBodyPairingIdMax),
  nonce: zod.string().min(answerChallengeBodyNonceMin).max(answerChallengeBodyNonceMax),
});

export const answerChallengeResponse = zod.object({
  nonceHmac: zod
    .string()
    .describe('HMAC-SHA256 of the UTF-8 nonce, keyed by the UTF-8 token, in lower-case hex.'),
});

/**
 * @summary Get the status, clock and total traffic
 */
export const getInfoResponseModelMax = 64;
export const getInfoResponseSerialMax = 64;
export const getInfoResponseFirmwareMax = 64;
export const getInfoResponseDownMbpsMin = 0;
export const getInfoResponseUpMbpsMin = 0;

export const getInfoResponse = zod.object({
  model: zod.string().min(1).max(getInfoResponseModelMax),
  serial: zod.string().min(1).max(getInfoResponseSerialMax),
  firmware: zod.string().min(1).max(getInfoResponseFirmwareMax),
  ssid: zod.string(),
  isInternetOnline: zod.boolean(),
  downMbps: zod.number().min(getInfoResponseDownMbpsMin),
  upMbps: zod.number().min(getInfoResponseUpMbpsMin),
  requesterMac: zod.string().nullable().describe('The device that sent this request.'),
  protection: zod.object({
    isSupported: zod.boolean(),
    isEnabled: zod.boolean().describe('True from the factory where it is supported.'),
  }),
  currentTime: zod.iso.datetime({ offset: true }),
  timeZone: zod.object({
    name: zod.string().describe('An IANA name, for display only.'),
    utcOffsetMinutes: zod.number().describe('Minutes east of UTC at `currentTime`.'),
    nextTransition: zod
      .object({
        startsAt: zod.iso.datetime({ offset: true }),
        utcOffsetMinutes: zod.number(),
      })
      .nullable(),
  }),
});

/**
 * An unknown name gets 409 `unknown_time_zone`.
 * @summary Set the time zone that schedules follow
 */
export const setTimeZoneBodyNameMax = 64;

export const setTimeZoneBody = zod.object({
  name: zod.string().min(1).max(setTimeZoneBodyNameMax),
});

export const setTimeZoneResponse = zod.object({
  name: zod.string().describe('An IANA name, for display only.'),
  utcOffsetMinutes: zod.number().describe('Minutes east of UTC at `currentTime`.'),
  nextTransition: zod
    .object({
      startsAt: zod.iso.datetime({ offset: true }),
      utcOffsetMinutes: zod.number(),
    })
    .nullable(),
});

/**
 * @summary List the gateway and its extenders
 */
export const getNodesResponseIdMax = 64;
export const getNodesResponseModelMax = 64;
export const getNodesResponseUplinkMbpsMin = 0;
export const getNodesResponseFirmwareMax = 64;

export const getNodesResponseItem = zod.object({
  id: zod.string().min(1).max(getNodesResponseIdMax),
  name: zod.string().describe('The room.'),
  role: zod.enum(['gateway', 'extender']),
  model: zod.string().min(1).max(getNodesResponseModelMax),
  parentId: zod.string().nullable(),
  backhaul: zod.enum(['wired', 'wireless']),
  signalDbm: zod
    .number()
    .nullable()
    .describe('Null, zero and positive values mean that there is no measurement.'),
  uplinkMbps: zod.number().min(getNodesResponseUplinkMbpsMin).nullable(),
  state: zod.enum(['installing', 'online', 'offline']),
  firmware: zod.string().min(1).max(getNodesResponseFirmwareMax),
  bootedAt: zod.iso.datetime({ offset: true }).describe('The end of the last start-up.'),
});
export const getNodesResponse = zod.array(getNodesResponseItem).max(32);

/**
 * @summary Set a node's room name
 */
export const renameNodeBody = zod.object({
  name: zod.string().min(1).describe('Trimmed, 1 to 32 Unicode code points.'),
});

export const renameNodeResponseIdMax = 64;
export const renameNodeResponseModelMax = 64;
export const renameNodeResponseUplinkMbpsMin = 0;
export const renameNodeResponseFirmwareMax = 64;

export const renameNodeResponse = zod.object({
  id: zod.string().min(1).max(renameNodeResponseIdMax),
  name: zod.string().describe('The room.'),
  role: zod.enum(['gateway', 'extender']),
  model: zod.string().min(1).max(renameNodeResponseModelMax),
  parentId: zod.string().nullable(),
  backhaul: zod.enum(['wired', 'wireless']),
  signalDbm: zod
    .number()
    .nullable()
    .describe('Null, zero and positive values mean that there is no measurement.'),
  uplinkMbps: zod.number().min(renameNodeResponseUplinkMbpsMin).nullable(),
  state: zod.enum(['installing', 'online', 'offline']),
  firmware: zod.string().min(1).max(renameNodeResponseFirmwareMax),
  bootedAt: zod.iso.datetime({ offset: true }).describe('The end of the last start-up.'),
});

/**
 * The unit that joins appears in `getNodes` as `installing`, with its real model, which can be unsupported. It stays `installing` until the setup ends; while it has no link, `signalDbm` and `uplinkMbps` are null. A request with another id replaces the open setup. An abandoned setup is cancelled after 30 minutes. At 32 nodes: 409 `node_limit`.
 * @summary Accept one new extender
 */
export const startExtenderSetupBodyIdMax = 64;
export const startExtenderSetupBodyModelMax = 64;

export const startExtenderSetupBody = zod.object({
  id: zod.string().min(1).max(startExtenderSetupBodyIdMax),
  model: zod.string().min(1).max(startExtenderSetupBodyModelMax),
});

/**
 * 409 `unsupported_model` for an unsupported unit, `extender_not_connected` while it has no link, `setup_not_open` after the setup was cancelled.
 * @summary Name the installing node and keep it
 */
export const finishExtenderSetupBodyNodeIdMax = 64;

export const finishExtenderSetupBody = zod.object({
  nodeId: zod.string().min(1).max(finishExtenderSetupBodyNodeIdMax),
  name: zod.string().min(1).describe('Trimmed, 1 to 32 Unicode code points.'),
});

export const finishExtenderSetupResponseIdMax = 64;
export const finishExtenderSetupResponseModelMax = 64;
export const finishExtenderSetupResponseUplinkMbpsMin = 0;
export const finishExtenderSetupResponseFirmwareMax = 64;

export const finishExtenderSetupResponse = zod.object({
  id: zod.string().min(1).max(finishExtenderSetupResponseIdMax),
  name: zod.string().describe('The room.'),
  role: zod.enum(['gateway', 'extender']),
  model: zod.string().min(1).max(finishExtenderSetupResponseModelMax),
  parentId: zod.string().nullable(),
  backhaul: zod.enum(['wired', 'wireless']),
  signalDbm: zod
    .number()
    .nullable()
    .describe('Null, zero and positive values mean that there is no measurement.'),
  uplinkMbps: zod.number().min(finishExtenderSetupResponseUplinkMbpsMin).nullable(),
  state: zod.enum(['installing', 'online', 'offline']),
  firmware: zod.string().min(1).max(finishExtenderSetupResponseFirmwareMax),
  bootedAt: zod.iso.datetime({ offset: true }).describe('The end of the last start-up.'),
});

/**
 * @summary List every known client device
 */
export const getDevicesResponseRateMbpsMin = 0;
export const getDevicesResponseDownMbpsMin = 0;
export const getDevicesResponseUpMbpsMin = 0;
export const getDevicesResponsePriorityRankMax = 3;

export const getDevicesResponseItem = zod.object({
  mac: zod.string(),
  customName: zod.string().nullable(),
  vendor: zod.string().nullable(),
  model: zod.string().nullable(),
  category: zod.enum([
    'phone',
    'tablet',
    'laptop',
    'desktop',
    'tv',
    'console',
    'speaker',
    'watch',
    'camera',
    'printer',
    'light',
    'thermostat',
    'plug',
    'unknown',
  ]),
  ip: zod.string().nullable(),
  nodeId: zod.string().nullable().describe('Null while offline.'),
  linkType: zod.enum(['wired', 'wireless']),
  band: zod.enum(['2.4', '5', '6']).nullable().describe('GHz. Null for wired and offline devices.'),
  signalDbm: zod
    .number()
    .nullable()
    .describe('Null, zero and positive values mean that there is no measurement.'),
  rateMbps: zod
    .number()
    .min(getDevicesResponseRateMbpsMin)
    .nullable()
    .describe('Current traffic, down plus up. Null while offline.'),
  downMbps: zod.number().min(getDevicesResponseDownMbpsMin).nullable(),
  upMbps: zod.number().min(getDevicesResponseUpMbpsMin).nullable(),
  online: zod.boolean(),
  paused: zod.boolean(),
  pausedUntil: zod.iso
    .datetime({ offset: true })
    .nullable()
    .describe('The instant at which the pause ends. Null pauses until resumed.'),
  profileId: zod.string().nullable(),
  priorityRank: zod.number().min(1).max(getDevicesResponsePriorityRankMax).nullable(),
  isGuest: zod.boolean(),
  firstSeen: zod.iso.datetime({ offset: true }),
  lastSeen: zod.iso.datetime({ offset: true }),
});
export const getDevicesResponse = zod.array(getDevicesResponseItem).max(2500);

/**
 * Only the fields that are present change. An unknown `profileId` gets 409 `profile_not_found`.
 * @summary Rename, pause or assign a device
 */
export const updateDeviceBody = zod.object({
  customName: zod.string().min(1).nullish().describe('Trimmed, 1 to 32 Unicode code points.'),
  paused: zod.boolean().optional(),
  pausedUntil: zod.iso
    .datetime({ offset: true })
    .nullish()
    .describe('The instant at which the pause ends. Null pauses until resumed.'),
  profileId: zod.string().nullish(),
});

export const updateDeviceResponseDevicesItemRateMbpsMin = 0;
export const updateDeviceResponseDevicesItemDownMbpsMin = 0;
export const updateDeviceResponseDevicesItemUpMbpsMin = 0;
export const updateDeviceResponseDevicesItemPriorityRankMax = 3;
export const updateDeviceResponseDevicesMax = 2500;
export const updateDeviceResponseProfilesItemIdMax = 64;
export const updateDeviceResponseProfilesItemSchedulesItemIdMax = 64;
export const updateDeviceResponseProfilesItemSchedulesItemDaysItemMin = 0;
export const updateDeviceResponseProfilesItemSchedulesItemDaysItemMax = 6;
export const updateDeviceResponseProfilesItemSchedulesItemDaysMax = 7;
export const updateDeviceResponseProfilesItemSchedulesItemStartRegExp = new RegExp(
  '^([01][0-9]|2[0-3]):[0-5][0-9]$',
);
export const updateDeviceResponseProfilesItemSchedulesItemEndRegExp = new RegExp(
  '^([01][0-9]|2[0-3]):[0-5][0-9]$',
);
export const updateDeviceResponseProfilesItemSchedulesMax = 10;
export const updateDeviceResponseProfilesItemRevisionMin = 0;
export const updateDeviceResponseProfilesMax = 50;

export const updateDeviceResponse = zod
  .object({
    devices: zod
      .array(
        zod.object({
          mac: zod.string(),
          customName: zod.string().nullable(),
          vendor: zod.string().nullable(),
          model: zod.string().nullable(),
          category: zod.enum([
            'phone',
            'tablet',
            'laptop',
            'desktop',
            'tv',
            'console',
            'speaker',
            'watch',
            'camera',
            'printer',
            'light',
            'thermostat',
            'plug',
            'unknown',
          ]),
          ip: zod.string().nullable(),
          nodeId: zod.string().nullable().describe('Null while offline.'),
          linkType: zod.enum(['wired', 'wireless']),
          band: zod
            .enum(['2.4', '5', '6'])
            .nullable()
            .describe('GHz. Null for wired and offline devices.'),
          signalDbm: zod
            .number()
            .nullable()
            .describe('Null, zero and positive values mean that there is no measurement.'),
          rateMbps: zod
            .number()
            .min(updateDeviceResponseDevicesItemRateMbpsMin)
            .nullable()
            .describe('Current traffic, down plus up. Null while offline.'),
          downMbps: zod.number().min(updateDeviceResponseDevicesItemDownMbpsMin).nullable(),
          upMbps: zod.number().min(updateDeviceResponseDevicesItemUpMbpsMin).nullable(),
          online: zod.boolean(),
          paused: zod.boolean(),
          pausedUntil: zod.iso
            .datetime({ offset: true })
            .nullable()
            .describe('The instant at which the pause ends. Null pauses until resumed.'),
          profileId: zod.string().nullable(),
          priorityRank: zod
            .number()
            .min(1)
            .max(updateDeviceResponseDevicesItemPriorityRankMax)
            .nullable(),
          isGuest: zod.boolean(),
          firstSeen: zod.iso.datetime({ offset: true }),
          lastSeen: zod.iso.datetime({ offset: true }),
        }),
      )
      .max(updateDeviceResponseDevicesMax),
    profiles: zod
      .array(
        zod.object({
          id: zod.string().min(1).max(updateDeviceResponseProfilesItemIdMax),
          name: zod.string().min(1).describe('Trimmed, 1 to 32 Unicode code points.'),
          filterLevel: zod
            .enum(['none', 'child', 'teen'])
            .describe(
              '`teen` blocks adult content, gambling and violence. `child` also blocks social media and chat.',
            ),
          deviceMacs: zod.array(zod.string()),
          schedules: zod
            .array(
              zod
                .object({
                  id: zod.string().min(1).max(updateDeviceResponseProfilesItemSchedulesItemIdMax),
                  name: zod.string().min(1).describe('Trimmed, 1 to 32 Unicode code points.'),
                  days: zod
                    .array(
                      zod
                        .number()
                        .min(updateDeviceResponseProfilesItemSchedulesItemDaysItemMin)
                        .max(updateDeviceResponseProfilesItemSchedulesItemDaysItemMax),
                    )
                    .min(1)
                    .max(updateDeviceResponseProfilesItemSchedulesItemDaysMax)
                    .describe('The days on which the window starts. 0 is Sunday.'),
                  start: zod
                    .string()
                    .regex(updateDeviceResponseProfilesItemSchedulesItemStartRegExp),
                  end: zod.string().regex(updateDeviceResponseProfilesItemSchedulesItemEndRegExp),
                  action: zod.enum(['block']),
                })
                .describe(
                  "A weekly window on the home's wall clock that includes `start` and excludes `end`. The two differ; an earlier `end` is on the next day.",
                ),
            )
            .max(updateDeviceResponseProfilesItemSchedulesMax),
          isDefault: zod
            .boolean()
            .describe('New devices, guests excepted, join this profile. At most one has it.'),
          revision: zod
            .number()
            .min(updateDeviceResponseProfilesItemRevisionMin)
            .describe('Incremented when any operation changes a field of `ProfileSettings`.'),
          paused: zod.boolean(),
          pausedUntil: zod.iso
            .datetime({ offset: true })
            .nullable()
            .describe('The instant at which the pause ends. Null pauses until resumed.'),
          bonusUntil: zod.iso
            .datetime({ offset: true })
            .nullable()
            .describe('Schedules do not block before this instant. Pauses still do.'),
        }),
      )
      .max(updateDeviceResponseProfilesMax),
  })
  .describe(
    'The current state of every device and profile that a write named or changed, deleted ones excepted.',
  );

/**
 * The remaining priority ranks are compacted. Its usage still counts. An unknown address succeeds. An online device gets 409 `device_online`.
 * @summary Forget an offline device
 */
export const deleteDeviceResponseDevicesItemRateMbpsMin = 0;
export const deleteDeviceResponseDevicesItemDownMbpsMin = 0;
export const deleteDeviceResponseDevicesItemUpMbpsMin = 0;
export const deleteDeviceResponseDevicesItemPriorityRankMax = 3;
export const deleteDeviceResponseDevicesMax = 2500;
export const deleteDeviceResponseProfilesItemIdMax = 64;
export const deleteDeviceResponseProfilesItemSchedulesItemIdMax = 64;
export const deleteDeviceResponseProfilesItemSchedulesItemDaysItemMin = 0;
export const deleteDeviceResponseProfilesItemSchedulesItemDaysItemMax = 6;
export const deleteDeviceResponseProfilesItemSchedulesItemDaysMax = 7;
export const deleteDeviceResponseProfilesItemSchedulesItemStartRegExp = new RegExp(
  '^([01][0-9]|2[0-3]):[0-5][0-9]$',
);
export const deleteDeviceResponseProfilesItemSchedulesItemEndRegExp = new RegExp(
  '^([01][0-9]|2[0-3]):[0-5][0-9]$',
);
export const deleteDeviceResponseProfilesItemSchedulesMax = 10;
export const deleteDeviceResponseProfilesItemRevisionMin = 0;
export const deleteDeviceResponseProfilesMax = 50;

export const deleteDeviceResponse = zod
  .object({
    devices: zod
      .array(
        zod.object({
          mac: zod.string(),
          customName: zod.string().nullable(),
          vendor: zod.string().nullable(),
          model: zod.string().nullable(),
          category: zod.enum([
            'phone',
            'tablet',
            'laptop',
            'desktop',
            'tv',
            'console',
            'speaker',
            'watch',
            'camera',
            'printer',
            'light',
            'thermostat',
            'plug',
            'unknown',
          ]),
          ip: zod.string().nullable(),
          nodeId: zod.string().nullable().describe('Null while offline.'),
          linkType: zod.enum(['wired', 'wireless']),
          band: zod
            .enum(['2.4', '5', '6'])
            .nullable()
            .describe('GHz. Null for wired and offline devices.'),
          signalDbm: zod
            .number()
            .nullable()
            .describe('Null, zero and positive values mean that there is no measurement.'),
          rateMbps: zod
            .number()
            .min(deleteDeviceResponseDevicesItemRateMbpsMin)
            .nullable()
            .describe('Current traffic, down plus up. Null while offline.'),
          downMbps: zod.number().min(deleteDeviceResponseDevicesItemDownMbpsMin).nullable(),
          upMbps: zod.number().min(deleteDeviceResponseDevicesItemUpMbpsMin).nullable(),
          online: zod.boolean(),
          paused: zod.boolean(),
          pausedUntil: zod.iso
            .datetime({ offset: true })
            .nullable()
            .describe('The instant at which the pause ends. Null pauses until resumed.'),
          profileId: zod.string().nullable(),
          priorityRank: zod
            .number()
            .min(1)
            .max(deleteDeviceResponseDevicesItemPriorityRankMax)
            .nullable(),
          isGuest: zod.boolean(),
          firstSeen: zod.iso.datetime({ offset: true }),
          lastSeen: zod.iso.datetime({ offset: true }),
        }),
      )
      .max(deleteDeviceResponseDevicesMax),
    profiles: zod
      .array(
        zod.object({
          id: zod.string().min(1).max(deleteDeviceResponseProfilesItemIdMax),
          name: zod.string().min(1).describe('Trimmed, 1 to 32 Unicode code points.'),
          filterLevel: zod
            .enum(['none', 'child', 'teen'])
            .describe(
              '`teen` blocks adult content, gambling and violence. `child` also blocks social media and chat.',
            ),
          deviceMacs: zod.array(zod.string()),
          schedules: zod
            .array(
              zod
                .object({
                  id: zod.string().min(1).max(deleteDeviceResponseProfilesItemSchedulesItemIdMax),
                  name: zod.string().min(1).describe('Trimmed, 1 to 32 Unicode code points.'),
                  days: zod
                    .array(
                      zod
                        .number()
                        .min(deleteDeviceResponseProfilesItemSchedulesItemDaysItemMin)
                        .max(deleteDeviceResponseProfilesItemSchedulesItemDaysItemMax),
                    )
                    .min(1)
                    .max(deleteDeviceResponseProfilesItemSchedulesItemDaysMax)
                    .describe('The days on which the window starts. 0 is Sunday.'),
                  start: zod
                    .string()
                    .regex(deleteDeviceResponseProfilesItemSchedulesItemStartRegExp),
                  end: zod.string().regex(deleteDeviceResponseProfilesItemSchedulesItemEndRegExp),
                  action: zod.enum(['block']),
                })
                .describe(
                  "A weekly window on the home's wall clock that includes `start` and excludes `end`. The two differ; an earlier `end` is on the next day.",
                ),
            )
            .max(deleteDeviceResponseProfilesItemSchedulesMax),
          isDefault: zod
            .boolean()
            .describe('New devices, guests excepted, join this profile. At most one has it.'),
          revision: zod
            .number()
            .min(deleteDeviceResponseProfilesItemRevisionMin)
            .describe('Incremented when any operation changes a field of `ProfileSettings`.'),
          paused: zod.boolean(),
          pausedUntil: zod.iso
            .datetime({ offset: true })
            .nullable()
            .describe('The instant at which the pause ends. Null pauses until resumed.'),
          bonusUntil: zod.iso
            .datetime({ offset: true })
            .nullable()
            .describe('Schedules do not block before this instant. Pauses still do.'),
        }),
      )
      .max(deleteDeviceResponseProfilesMax),
  })
  .describe(
    'The current state of every device and profile that a write named or changed, deleted ones excepted.',
  );

/**
 * The device takes the name, profile, pause, priority rank, `firstSeen` and history of `previousMac`, which is then deleted. Where the earlier record has no name, profile, pause or rank, the device keeps its own. An unknown `previousMac` succeeds and changes nothing. An online one gets 409 `device_online`, and the device's own address gets 400.
 * @summary Continue an earlier record under a new address
 */
export const mergeDevicesBody = zod.object({
  previousMac: zod.string(),
});

export const mergeDevicesResponseDevicesItemRateMbpsMin = 0;
export const mergeDevicesResponseDevicesItemDownMbpsMin = 0;
export const mergeDevicesResponseDevicesItemUpMbpsMin = 0;
export const mergeDevicesResponseDevicesItemPriorityRankMax = 3;
export const mergeDevicesResponseDevicesMax = 2500;
export const mergeDevicesResponseProfilesItemIdMax = 64;
export const mergeDevicesResponseProfilesItemSchedulesItemIdMax = 64;
export const mergeDevicesResponseProfilesItemSchedulesItemDaysItemMin = 0;
export const mergeDevicesResponseProfilesItemSchedulesItemDaysItemMax = 6;
export const mergeDevicesResponseProfilesItemSchedulesItemDaysMax = 7;
export const mergeDevicesResponseProfilesItemSchedulesItemStartRegExp = new RegExp(
  '^([01][0-9]|2[0-3]):[0-5][0-9]$',
);
export const mergeDevicesResponseProfilesItemSchedulesItemEndRegExp = new RegExp(
  '^([01][0-9]|2[0-3]):[0-5][0-9]$',
);
export const mergeDevicesResponseProfilesItemSchedulesMax = 10;
export const mergeDevicesResponseProfilesItemRevisionMin = 0;
export const mergeDevicesResponseProfilesMax = 50;

export const mergeDevicesResponse = zod
  .object({
    devices: zod
      .array(
        zod.object({
          mac: zod.string(),
          customName: zod.string().nullable(),
          vendor: zod.string().nullable(),
          model: zod.string().nullable(),
          category: zod.enum([
            'phone',
            'tablet',
            'laptop',
            'desktop',
            'tv',
            'console',
            'speaker',
            'watch',
            'camera',
            'printer',
            'light',
            'thermostat',
            'plug',
            'unknown',
          ]),
          ip: zod.string().nullable(),
          nodeId: zod.string().nullable().describe('Null while offline.'),
          linkType: zod.enum(['wired', 'wireless']),
          band: zod
            .enum(['2.4', '5', '6'])
            .nullable()
            .describe('GHz. Null for wired and offline devices.'),
          signalDbm: zod
            .number()
            .nullable()
            .describe('Null, zero and positive values mean that there is no measurement.'),
          rateMbps: zod
            .number()
            .min(mergeDevicesResponseDevicesItemRateMbpsMin)
            .nullable()
            .describe('Current traffic, down plus up. Null while offline.'),
          downMbps: zod.number().min(mergeDevicesResponseDevicesItemDownMbpsMin).nullable(),
          upMbps: zod.number().min(mergeDevicesResponseDevicesItemUpMbpsMin).nullable(),
          online: zod.boolean(),
          paused: zod.boolean(),
          pausedUntil: zod.iso
            .datetime({ offset: true })
            .nullable()
            .describe('The instant at which the pause ends. Null pauses until resumed.'),
          profileId: zod.string().nullable(),
          priorityRank: zod
            .number()
            .min(1)
            .max(mergeDevicesResponseDevicesItemPriorityRankMax)
            .nullable(),
          isGuest: zod.boolean(),
          firstSeen: zod.iso.datetime({ offset: true }),
          lastSeen: zod.iso.datetime({ offset: true }),
        }),
      )
      .max(mergeDevicesResponseDevicesMax),
    profiles: zod
      .array(
        zod.object({
          id: zod.string().min(1).max(mergeDevicesResponseProfilesItemIdMax),
          name: zod.string().min(1).describe('Trimmed, 1 to 32 Unicode code points.'),
          filterLevel: zod
            .enum(['none', 'child', 'teen'])
            .describe(
              '`teen` blocks adult content, gambling and violence. `child` also blocks social media and chat.',
            ),
          deviceMacs: zod.array(zod.string()),
          schedules: zod
            .array(
              zod
                .object({
                  id: zod.string().min(1).max(mergeDevicesResponseProfilesItemSchedulesItemIdMax),
                  name: zod.string().min(1).describe('Trimmed, 1 to 32 Unicode code points.'),
                  days: zod
                    .array(
                      zod
                        .number()
                        .min(mergeDevicesResponseProfilesItemSchedulesItemDaysItemMin)
                        .max(mergeDevicesResponseProfilesItemSchedulesItemDaysItemMax),
                    )
                    .min(1)
                    .max(mergeDevicesResponseProfilesItemSchedulesItemDaysMax)
                    .describe('The days on which the window starts. 0 is Sunday.'),
                  start: zod
                    .string()
                    .regex(mergeDevicesResponseProfilesItemSchedulesItemStartRegExp),
                  end: zod.string().regex(mergeDevicesResponseProfilesItemSchedulesItemEndRegExp),
                  action: zod.enum(['block']),
                })
                .describe(
                  "A weekly window on the home's wall clock that includes `start` and excludes `end`. The two differ; an earlier `end` is on the next day.",
                ),
            )
            .max(mergeDevicesResponseProfilesItemSchedulesMax),
          isDefault: zod
            .boolean()
            .describe('New devices, guests excepted, join this profile. At most one has it.'),
          revision: zod
            .number()
            .min(mergeDevicesResponseProfilesItemRevisionMin)
            .describe('Incremented when any operation changes a field of `ProfileSettings`.'),
          paused: zod.boolean(),
          pausedUntil: zod.iso
            .datetime({ offset: true })
            .nullable()
            .describe('The instant at which the pause ends. Null pauses until resumed.'),
          bonusUntil: zod.iso
            .datetime({ offset: true })
            .nullable()
            .describe('Schedules do not block before this instant. Pauses still do.'),
        }),
      )
      .max(mergeDevicesResponseProfilesMax),
  })
  .describe(
    'The current state of every device and profile that a write named or changed, deleted ones excepted.',
  );

/**
 * @summary List a device's recent connection events
 */
export const getDeviceEventsResponseIdMax = 64;

export const getDeviceEventsResponseItem = zod.object({
  id: zod.string().min(1).max(getDeviceEventsResponseIdMax),
  at: zod.iso.datetime({ offset: true }),
  kind: zod.enum(['connected', 'disconnected', 'roamed']),
  nodeId: zod.string(),
  previousNodeId: zod.string().nullable().describe('Set for `roamed`.'),
  band: zod.enum(['2.4', '5', '6']).nullable(),
});
export const getDeviceEventsResponse = zod.array(getDeviceEventsResponseItem).max(100);

/**
 * More than 3 addresses get 409 `priority_limit`; an unknown one gets 409 `device_not_found`.
 * @summary Replace the ordered list of priority devices
 */
export const setPriorityBody = zod.object({
  macs: zod.array(zod.string()).describe('Distinct addresses, rank 1 first.'),
});

export const setPriorityResponseDevicesItemRateMbpsMin = 0;
export const setPriorityResponseDevicesItemDownMbpsMin = 0;
export const setPriorityResponseDevicesItemUpMbpsMin = 0;
export const setPriorityResponseDevicesItemPriorityRankMax = 3;
export const setPriorityResponseDevicesMax = 2500;
export const setPriorityResponseProfilesItemIdMax = 64;
export const setPriorityResponseProfilesItemSchedulesItemIdMax = 64;
export const setPriorityResponseProfilesItemSchedulesItemDaysItemMin = 0;
export const setPriorityResponseProfilesItemSchedulesItemDaysItemMax = 6;
export const setPriorityResponseProfilesItemSchedulesItemDaysMax = 7;
export const setPriorityResponseProfilesItemSchedulesItemStartRegExp = new RegExp(
  '^([01][0-9]|2[0-3]):[0-5][0-9]$',
);
export const setPriorityResponseProfilesItemSchedulesItemEndRegExp = new RegExp(
  '^([01][0-9]|2[0-3]):[0-5][0-9]$',
);
export const setPriorityResponseProfilesItemSchedulesMax = 10;
export const setPriorityResponseProfilesItemRevisionMin = 0;
export const setPriorityResponseProfilesMax = 50;

export const setPriorityResponse = zod
  .object({
    devices: zod
      .array(
        zod.object({
          mac: zod.string(),
          customName: zod.string().nullable(),
          vendor: zod.string().nullable(),
          model: zod.string().nullable(),
          category: zod.enum([
            'phone',
            'tablet',
            'laptop',
            'desktop',
            'tv',
            'console',
            'speaker',
            'watch',
            'camera',
            'printer',
            'light',
            'thermostat',
            'plug',
            'unknown',
          ]),
          ip: zod.string().nullable(),
          nodeId: zod.string().nullable().describe('Null while offline.'),
          linkType: zod.enum(['wired', 'wireless']),
          band: zod
            .enum(['2.4', '5', '6'])
            .nullable()
            .describe('GHz. Null for wired and offline devices.'),
          signalDbm: zod
            .number()
            .nullable()
            .describe('Null, zero and positive values mean that there is no measurement.'),
          rateMbps: zod
            .number()
            .min(setPriorityResponseDevicesItemRateMbpsMin)
            .nullable()
            .describe('Current traffic, down plus up. Null while offline.'),
          downMbps: zod.number().min(setPriorityResponseDevicesItemDownMbpsMin).nullable(),
          upMbps: zod.number().min(setPriorityResponseDevicesItemUpMbpsMin).nullable(),
          online: zod.boolean(),
          paused: zod.boolean(),
          pausedUntil: zod.iso
            .datetime({ offset: true })
            .nullable()
            .describe('The instant at which the pause ends. Null pauses until resumed.'),
          profileId: zod.string().nullable(),
          priorityRank: zod
            .number()
            .min(1)
            .max(setPriorityResponseDevicesItemPriorityRankMax)
            .nullable(),
          isGuest: zod.boolean(),
          firstSeen: zod.iso.datetime({ offset: true }),
          lastSeen: zod.iso.datetime({ offset: true }),
        }),
      )
      .max(setPriorityResponseDevicesMax),
    profiles: zod
      .array(
        zod.object({
          id: zod.string().min(1).max(setPriorityResponseProfilesItemIdMax),
          name: zod.string().min(1).describe('Trimmed, 1 to 32 Unicode code points.'),
          filterLevel: zod
            .enum(['none', 'child', 'teen'])
            .describe(
              '`teen` blocks adult content, gambling and violence. `child` also blocks social media and chat.',
            ),
          deviceMacs: zod.array(zod.string()),
          schedules: zod
            .array(
              zod
                .object({
                  id: zod.string().min(1).max(setPriorityResponseProfilesItemSchedulesItemIdMax),
                  name: zod.string().min(1).describe('Trimmed, 1 to 32 Unicode code points.'),
                  days: zod
                    .array(
                      zod
                        .number()
                        .min(setPriorityResponseProfilesItemSchedulesItemDaysItemMin)
                        .max(setPriorityResponseProfilesItemSchedulesItemDaysItemMax),
                    )
                    .min(1)
                    .max(setPriorityResponseProfilesItemSchedulesItemDaysMax)
                    .describe('The days on which the window starts. 0 is Sunday.'),
                  start: zod
                    .string()
                    .regex(setPriorityResponseProfilesItemSchedulesItemStartRegExp),
                  end: zod.string().regex(setPriorityResponseProfilesItemSchedulesItemEndRegExp),
                  action: zod.enum(['block']),
                })
                .describe(
                  "A weekly window on the home's wall clock that includes `start` and excludes `end`. The two differ; an earlier `end` is on the next day.",
                ),
            )
            .max(setPriorityResponseProfilesItemSchedulesMax),
          isDefault: zod
            .boolean()
            .describe('New devices, guests excepted, join this profile. At most one has it.'),
          revision: zod
            .number()
            .min(setPriorityResponseProfilesItemRevisionMin)
            .describe('Incremented when any operation changes a field of `ProfileSettings`.'),
          paused: zod.boolean(),
          pausedUntil: zod.iso
            .datetime({ offset: true })
            .nullable()
            .describe('The instant at which the pause ends. Null pauses until resumed.'),
          bonusUntil: zod.iso
            .datetime({ offset: true })
            .nullable()
            .describe('Schedules do not block before this instant. Pauses still do.'),
        }),
      )
      .max(setPriorityResponseProfilesMax),
  })
  .describe(
    'The current state of every device and profile that a write named or changed, deleted ones excepted.',
  );

/**
 * @summary List the family profiles
 */
export const getProfilesResponseIdMax = 64;
export const getProfilesResponseSchedulesItemIdMax = 64;
export const getProfilesResponseSchedulesItemDaysItemMin = 0;
export const getProfilesResponseSchedulesItemDaysItemMax = 6;
export const getProfilesResponseSchedulesItemDaysMax = 7;
export const getProfilesResponseSchedulesItemStartRegExp = new RegExp(
  '^([01][0-9]|2[0-3]):[0-5][0-9]$',
);
export const getProfilesResponseSchedulesItemEndRegExp = new RegExp(
  '^([01][0-9]|2[0-3]):[0-5][0-9]$',
);
export const getProfilesResponseSchedulesMax = 10;
export const getProfilesResponseRevisionMin = 0;

export const getProfilesResponseItem = zod.object({
  id: zod.string().min(1).max(getProfilesResponseIdMax),
  name: zod.string().min(1).describe('Trimmed, 1 to 32 Unicode code points.'),
  filterLevel: zod
    .enum(['none', 'child', 'teen'])
    .describe(
      '`teen` blocks adult content, gambling and violence. `child` also blocks social media and chat.',
    ),
  deviceMacs: zod.array(zod.string()),
  schedules: zod
    .array(
      zod
        .object({
          id: zod.string().min(1).max(getProfilesResponseSchedulesItemIdMax),
          name: zod.string().min(1).describe('Trimmed, 1 to 32 Unicode code points.'),
          days: zod
            .array(
              zod
                .number()
                .min(getProfilesResponseSchedulesItemDaysItemMin)
                .max(getProfilesResponseSchedulesItemDaysItemMax),
            )
            .min(1)
            .max(getProfilesResponseSchedulesItemDaysMax)
            .describe('The days on which the window starts. 0 is Sunday.'),
          start: zod.string().regex(getProfilesResponseSchedulesItemStartRegExp),
          end: zod.string().regex(getProfilesResponseSchedulesItemEndRegExp),
          action: zod.enum(['block']),
        })
        .describe(
          "A weekly window on the home's wall clock that includes `start` and excludes `end`. The two differ; an earlier `end` is on the next day.",
        ),
    )
    .max(getProfilesResponseSchedulesMax),
  isDefault: zod
    .boolean()
    .describe('New devices, guests excepted, join this profile. At most one has it.'),
  revision: zod
    .number()
    .min(getProfilesResponseRevisionMin)
    .describe('Incremented when any operation changes a field of `ProfileSettings`.'),
  paused: zod.boolean(),
  pausedUntil: zod.iso
    .datetime({ offset: true })
    .nullable()
    .describe('The instant at which the pause ends. Null pauses until resumed.'),
  bonusUntil: zod.iso
    .datetime({ offset: true })
    .nullable()
    .describe('Schedules do not block before this instant. Pauses still do.'),
});
export const getProfilesResponse = zod.array(getProfilesResponseItem).max(50);

/**
 * Listed devices leave their other profile; unknown addresses are ignored. Pause and bonus time are untouched. A stale `revision` gets 409 `stale_revision`, unless the stored settings already equal the request. A `revision` above 0 for an unknown id gets 409 `profile_deleted`. A 51st profile gets 409 `profile_limit`.
 * @summary Create or replace the settings of a profile
 */
export const saveProfileBodySchedulesItemIdMax = 64;
export const saveProfileBodySchedulesItemDaysItemMin = 0;
export const saveProfileBodySchedulesItemDaysItemMax = 6;
export const saveProfileBodySchedulesItemDaysMax = 7;
export const saveProfileBodySchedulesItemStartRegExp = new RegExp(
  '^([01][0-9]|2[0-3]):[0-5][0-9]$',
);
export const saveProfileBodySchedulesItemEndRegExp = new RegExp('^([01][0-9]|2[0-3]):[0-5][0-9]$');
export const saveProfileBodySchedulesMax = 10;
export const saveProfileBodyRevisionMin = 0;

export const saveProfileBody = zod.object({
  name: zod.string().min(1).describe('Trimmed, 1 to 32 Unicode code points.'),
  filterLevel: zod
    .enum(['none', 'child', 'teen'])
    .describe(
      '`teen` blocks adult content, gambling and violence. `child` also blocks social media and chat.',
    ),
  deviceMacs: zod.array(zod.string()),
  schedules: zod
    .array(
      zod
        .object({
          id: zod.string().min(1).max(saveProfileBodySchedulesItemIdMax),
          name: zod.string().min(1).describe('Trimmed, 1 to 32 Unicode code points.'),
          days: zod
            .array(
              zod
                .number()
                .min(saveProfileBodySchedulesItemDaysItemMin)
                .max(saveProfileBodySchedulesItemDaysItemMax),
            )
            .min(1)
            .max(saveProfileBodySchedulesItemDaysMax)
            .describe('The days on which the window starts. 0 is Sunday.'),
          start: zod.string().regex(saveProfileBodySchedulesItemStartRegExp),
          end: zod.string().regex(saveProfileBodySchedulesItemEndRegExp),
          action: zod.enum(['block']),
        })
        .describe(
          "A weekly window on the home's wall clock that includes `start` and excludes `end`. The two differ; an earlier `end` is on the next day.",
        ),
    )
    .max(saveProfileBodySchedulesMax),
  isDefault: zod
    .boolean()
    .describe('New devices, guests excepted, join this profile. At most one has it.'),
  revision: zod
    .number()
    .min(saveProfileBodyRevisionMin)
    .describe('The revision that was edited; 0 for a new profile.'),
});

export const saveProfileResponseDevicesItemRateMbpsMin = 0;
export const saveProfileResponseDevicesItemDownMbpsMin = 0;
export const saveProfileResponseDevicesItemUpMbpsMin = 0;
export const saveProfileResponseDevicesItemPriorityRankMax = 3;
export const saveProfileResponseDevicesMax = 2500;
export const saveProfileResponseProfilesItemIdMax = 64;
export const saveProfileResponseProfilesItemSchedulesItemIdMax = 64;
export const saveProfileResponseProfilesItemSchedulesItemDaysItemMin = 0;
export const saveProfileResponseProfilesItemSchedulesItemDaysItemMax = 6;
export const saveProfileResponseProfilesItemSchedulesItemDaysMax = 7;
export const saveProfileResponseProfilesItemSchedulesItemStartRegExp = new RegExp(
  '^([01][0-9]|2[0-3]):[0-5][0-9]$',
);
export const saveProfileResponseProfilesItemSchedulesItemEndRegExp = new RegExp(
  '^([01][0-9]|2[0-3]):[0-5][0-9]$',
);
export const saveProfileResponseProfilesItemSchedulesMax = 10;
export const saveProfileResponseProfilesItemRevisionMin = 0;
export const saveProfileResponseProfilesMax = 50;

export const saveProfileResponse = zod
  .object({
    devices: zod
      .array(
        zod.object({
          mac: zod.string(),
          customName: zod.string().nullable(),
          vendor: zod.string().nullable(),
          model: zod.string().nullable(),
          category: zod.enum([
            'phone',
            'tablet',
            'laptop',
            'desktop',
            'tv',
            'console',
            'speaker',
            'watch',
            'camera',
            'printer',
            'light',
            'thermostat',
            'plug',
            'unknown',
          ]),
          ip: zod.string().nullable(),
          nodeId: zod.string().nullable().describe('Null while offline.'),
          linkType: zod.enum(['wired', 'wireless']),
          band: zod
            .enum(['2.4', '5', '6'])
            .nullable()
            .describe('GHz. Null for wired and offline devices.'),
          signalDbm: zod
            .number()
            .nullable()
            .describe('Null, zero and positive values mean that there is no measurement.'),
          rateMbps: zod
            .number()
            .min(saveProfileResponseDevicesItemRateMbpsMin)
            .nullable()
            .describe('Current traffic, down plus up. Null while offline.'),
          downMbps: zod.number().min(saveProfileResponseDevicesItemDownMbpsMin).nullable(),
          upMbps: zod.number().min(saveProfileResponseDevicesItemUpMbpsMin).nullable(),
          online: zod.boolean(),
          paused: zod.boolean(),
          pausedUntil: zod.iso
            .datetime({ offset: true })
            .nullable()
            .describe('The instant at which the pause ends. Null pauses until resumed.'),
          profileId: zod.string().nullable(),
          priorityRank: zod
            .number()
            .min(1)
            .max(saveProfileResponseDevicesItemPriorityRankMax)
            .nullable(),
          isGuest: zod.boolean(),
          firstSeen: zod.iso.datetime({ offset: true }),
          lastSeen: zod.iso.datetime({ offset: true }),
        }),
      )
      .max(saveProfileResponseDevicesMax),
    profiles: zod
      .array(
        zod.object({
          id: zod.string().min(1).max(saveProfileResponseProfilesItemIdMax),
          name: zod.string().min(1).describe('Trimmed, 1 to 32 Unicode code points.'),
          filterLevel: zod
            .enum(['none', 'child', 'teen'])
            .describe(
              '`teen` blocks adult content, gambling and violence. `child` also blocks social media and chat.',
            ),
          deviceMacs: zod.array(zod.string()),
          schedules: zod
            .array(
              zod
                .object({
                  id: zod.string().min(1).max(saveProfileResponseProfilesItemSchedulesItemIdMax),
                  name: zod.string().min(1).describe('Trimmed, 1 to 32 Unicode code points.'),
                  days: zod
                    .array(
                      zod
                        .number()
                        .min(saveProfileResponseProfilesItemSchedulesItemDaysItemMin)
                        .max(saveProfileResponseProfilesItemSchedulesItemDaysItemMax),
                    )
                    .min(1)
                    .max(saveProfileResponseProfilesItemSchedulesItemDaysMax)
                    .describe('The days on which the window starts. 0 is Sunday.'),
                  start: zod
                    .string()
                    .regex(saveProfileResponseProfilesItemSchedulesItemStartRegExp),
                  end: zod.string().regex(saveProfileResponseProfilesItemSchedulesItemEndRegExp),
                  action: zod.enum(['block']),
                })
                .describe(
                  "A weekly window on the home's wall clock that includes `start` and excludes `end`. The two differ; an earlier `end` is on the next day.",
                ),
            )
            .max(saveProfileResponseProfilesItemSchedulesMax),
          isDefault: zod
            .boolean()
            .describe('New devices, guests excepted, join this profile. At most one has it.'),
          revision: zod
            .number()
            .min(saveProfileResponseProfilesItemRevisionMin)
            .describe('Incremented when any operation changes a field of `ProfileSettings`.'),
          paused: zod.boolean(),
          pausedUntil: zod.iso
            .datetime({ offset: true })
            .nullable()
            .describe('The instant at which the pause ends. Null pauses until resumed.'),
          bonusUntil: zod.iso
            .datetime({ offset: true })
            .nullable()
            .describe('Schedules do not block before this instant. Pauses still do.'),
        }),
      )
      .max(saveProfileResponseProfilesMax),
  })
  .describe(
    'The current state of every device and profile that a write named or changed, deleted ones excepted.',
  );

/**
 * Only the fields that are present change. `revision` stays the same.
 * @summary Pause a profile or set its bonus time
 */
export const updateProfileAccessBody = zod.object({
  paused: zod.boolean().optional(),
  pausedUntil: zod.iso
    .datetime({ offset: true })
    .nullish()
    .describe('The instant at which the pause ends. Null pauses until resumed.'),
  bonusUntil: zod.iso.datetime({ offset: true }).nullish(),
});

export const updateProfileAccessResponseDevicesItemRateMbpsMin = 0;
export const updateProfileAccessResponseDevicesItemDownMbpsMin = 0;
export const updateProfileAccessResponseDevicesItemUpMbpsMin = 0;
export const updateProfileAccessResponseDevicesItemPriorityRankMax = 3;
export const updateProfileAccessResponseDevicesMax = 2500;
export const updateProfileAccessResponseProfilesItemIdMax = 64;
export const updateProfileAccessResponseProfilesItemSchedulesItemIdMax = 64;
export const updateProfileAccessResponseProfilesItemSchedulesItemDaysItemMin = 0;
export const updateProfileAccessResponseProfilesItemSchedulesItemDaysItemMax = 6;
export const updateProfileAccessResponseProfilesItemSchedulesItemDaysMax = 7;
export const updateProfileAccessResponseProfilesItemSchedulesItemStartRegExp = new RegExp(
  '^([01][0-9]|2[0-3]):[0-5][0-9]$',
);
export const updateProfileAccessResponseProfilesItemSchedulesItemEndRegExp = new RegExp(
  '^([01][0-9]|2[0-3]):[0-5][0-9]$',
);
export const updateProfileAccessResponseProfilesItemSchedulesMax = 10;
export const updateProfileAccessResponseProfilesItemRevisionMin = 0;
export const updateProfileAccessResponseProfilesMax = 50;

export const updateProfileAccessResponse = zod
  .object({
    devices: zod
      .array(
        zod.object({
          mac: zod.string(),
          customName: zod.string().nullable(),
          vendor: zod.string().nullable(),
          model: zod.string().nullable(),
          category: zod.enum([
            'phone',
            'tablet',
            'laptop',
            'desktop',
            'tv',
            'console',
            'speaker',
            'watch',
            'camera',
            'printer',
            'light',
            'thermostat',
            'plug',
            'unknown',
          ]),
          ip: zod.string().nullable(),
          nodeId: zod.string().nullable().describe('Null while offline.'),
          linkType: zod.enum(['wired', 'wireless']),
          band: zod
            .enum(['2.4', '5', '6'])
            .nullable()
            .describe('GHz. Null for wired and offline devices.'),
          signalDbm: zod
            .number()
            .nullable()
            .describe('Null, zero and positive values mean that there is no measurement.'),
          rateMbps: zod
            .number()
            .min(updateProfileAccessResponseDevicesItemRateMbpsMin)
            .nullable()
            .describe('Current traffic, down plus up. Null while offline.'),
          downMbps: zod.number().min(updateProfileAccessResponseDevicesItemDownMbpsMin).nullable(),
          upMbps: zod.number().min(updateProfileAccessResponseDevicesItemUpMbpsMin).nullable(),
          online: zod.boolean(),
          paused: zod.boolean(),
          pausedUntil: zod.iso
            .datetime({ offset: true })
            .nullable()
            .describe('The instant at which the pause ends. Null pauses until resumed.'),
          profileId: zod.string().nullable(),
          priorityRank: zod
            .number()
            .min(1)
            .max(updateProfileAccessResponseDevicesItemPriorityRankMax)
            .nullable(),
          isGuest: zod.boolean(),
          firstSeen: zod.iso.datetime({ offset: true }),
          lastSeen: zod.iso.datetime({ offset: true }),
        }),
      )
      .max(updateProfileAccessResponseDevicesMax),
    profiles: zod
      .array(
        zod.object({
          id: zod.string().min(1).max(updateProfileAccessResponseProfilesItemIdMax),
          name: zod.string().min(1).describe('Trimmed, 1 to 32 Unicode code points.'),
          filterLevel: zod
            .enum(['none', 'child', 'teen'])
            .describe(
              '`teen` blocks adult content, gambling and violence. `child` also blocks social media and chat.',
            ),
          deviceMacs: zod.array(zod.string()),
          schedules: zod
            .array(
              zod
                .object({
                  id: zod
                    .string()
                    .min(1)
                    .max(updateProfileAccessResponseProfilesItemSchedulesItemIdMax),
                  name: zod.string().min(1).describe('Trimmed, 1 to 32 Unicode code points.'),
                  days: zod
                    .array(
                      zod
                        .number()
                        .min(updateProfileAccessResponseProfilesItemSchedulesItemDaysItemMin)
                        .max(updateProfileAccessResponseProfilesItemSchedulesItemDaysItemMax),
                    )
                    .min(1)
                    .max(updateProfileAccessResponseProfilesItemSchedulesItemDaysMax)
                    .describe('The days on which the window starts. 0 is Sunday.'),
                  start: zod
                    .string()
                    .regex(updateProfileAccessResponseProfilesItemSchedulesItemStartRegExp),
                  end: zod
                    .string()
                    .regex(updateProfileAccessResponseProfilesItemSchedulesItemEndRegExp),
                  action: zod.enum(['block']),
                })
                .describe(
                  "A weekly window on the home's wall clock that includes `start` and excludes `end`. The two differ; an earlier `end` is on the next day.",
                ),
            )
            .max(updateProfileAccessResponseProfilesItemSchedulesMax),
          isDefault: zod
            .boolean()
            .describe('New devices, guests excepted, join this profile. At most one has it.'),
          revision: zod
            .number()
            .min(updateProfileAccessResponseProfilesItemRevisionMin)
            .describe('Incremented when any operation changes a field of `ProfileSettings`.'),
          paused: zod.boolean(),
          pausedUntil: zod.iso
            .datetime({ offset: true })
            .nullable()
            .describe('The instant at which the pause ends. Null pauses until resumed.'),
          bonusUntil: zod.iso
            .datetime({ offset: true })
            .nullable()
            .describe('Schedules do not block before this instant. Pauses still do.'),
        }),
      )
      .max(updateProfileAccessResponseProfilesMax),
  })
  .describe(
    'The current state of every device and profile that a write named or changed, deleted ones excepted.',
  );

/**
 * An unknown id succeeds.
 * @summary Delete a profile and unassign its devices
 */
export const deleteProfileResponseDevicesItemRateMbpsMin = 0;
export const deleteProfileResponseDevicesItemDownMbpsMin = 0;
export const deleteProfileResponseDevicesItemUpMbpsMin = 0;
export const deleteProfileResponseDevicesItemPriorityRankMax = 3;
export const deleteProfileResponseDevicesMax = 2500;
export const deleteProfileResponseProfilesItemIdMax = 64;
export const deleteProfileResponseProfilesItemSchedulesItemIdMax = 64;
export const deleteProfileResponseProfilesItemSchedulesItemDaysItemMin = 0;
export const deleteProfileResponseProfilesItemSchedulesItemDaysItemMax = 6;
export const deleteProfileResponseProfilesItemSchedulesItemDaysMax = 7;
export const deleteProfileResponseProfilesItemSchedulesItemStartRegExp = new RegExp(
  '^([01][0-9]|2[0-3]):[0-5][0-9]$',
);
export const deleteProfileResponseProfilesItemSchedulesItemEndRegExp = new RegExp(
  '^([01][0-9]|2[0-3]):[0-5][0-9]$',
);
export const deleteProfileResponseProfilesItemSchedulesMax = 10;
export const deleteProfileResponseProfilesItemRevisionMin = 0;
export const deleteProfileResponseProfilesMax = 50;

export const deleteProfileResponse = zod
  .object({
    devices: zod
      .array(
        zod.object({
          mac: zod.string(),
          customName: zod.string().nullable(),
          vendor: zod.string().nullable(),
          model: zod.string().nullable(),
          category: zod.enum([
            'phone',
            'tablet',
            'laptop',
            'desktop',
            'tv',
            'console',
            'speaker',
            'watch',
            'camera',
            'printer',
            'light',
            'thermostat',
            'plug',
            'unknown',
          ]),
          ip: zod.string().nullable(),
          nodeId: zod.string().nullable().describe('Null while offline.'),
          linkType: zod.enum(['wired', 'wireless']),
          band: zod
            .enum(['2.4', '5', '6'])
            .nullable()
            .describe('GHz. Null for wired and offline devices.'),
          signalDbm: zod
            .number()
            .nullable()
            .describe('Null, zero and positive values mean that there is no measurement.'),
          rateMbps: zod
            .number()
            .min(deleteProfileResponseDevicesItemRateMbpsMin)
            .nullable()
            .describe('Current traffic, down plus up. Null while offline.'),
          downMbps: zod.number().min(deleteProfileResponseDevicesItemDownMbpsMin).nullable(),
          upMbps: zod.number().min(deleteProfileResponseDevicesItemUpMbpsMin).nullable(),
          online: zod.boolean(),
          paused: zod.boolean(),
          pausedUntil: zod.iso
            .datetime({ offset: true })
            .nullable()
            .describe('The instant at which the pause ends. Null pauses until resumed.'),
          profileId: zod.string().nullable(),
          priorityRank: zod
            .number()
            .min(1)
            .max(deleteProfileResponseDevicesItemPriorityRankMax)
            .nullable(),
          isGuest: zod.boolean(),
          firstSeen: zod.iso.datetime({ offset: true }),
          lastSeen: zod.iso.datetime({ offset: true }),
        }),
      )
      .max(deleteProfileResponseDevicesMax),
    profiles: zod
      .array(
        zod.object({
          id: zod.string().min(1).max(deleteProfileResponseProfilesItemIdMax),
          name: zod.string().min(1).describe('Trimmed, 1 to 32 Unicode code points.'),
          filterLevel: zod
            .enum(['none', 'child', 'teen'])
            .describe(
              '`teen` blocks adult content, gambling and violence. `child` also blocks social media and chat.',
            ),
          deviceMacs: zod.array(zod.string()),
          schedules: zod
            .array(
              zod
                .object({
                  id: zod.string().min(1).max(deleteProfileResponseProfilesItemSchedulesItemIdMax),
                  name: zod.string().min(1).describe('Trimmed, 1 to 32 Unicode code points.'),
                  days: zod
                    .array(
                      zod
                        .number()
                        .min(deleteProfileResponseProfilesItemSchedulesItemDaysItemMin)
                        .max(deleteProfileResponseProfilesItemSchedulesItemDaysItemMax),
                    )
                    .min(1)
                    .max(deleteProfileResponseProfilesItemSchedulesItemDaysMax)
                    .describe('The days on which the window starts. 0 is Sunday.'),
                  start: zod
                    .string()
                    .regex(deleteProfileResponseProfilesItemSchedulesItemStartRegExp),
                  end: zod.string().regex(deleteProfileResponseProfilesItemSchedulesItemEndRegExp),
                  action: zod.enum(['block']),
                })
                .describe(
                  "A weekly window on the home's wall clock that includes `start` and excludes `end`. The two differ; an earlier `end` is on the next day.",
                ),
            )
            .max(deleteProfileResponseProfilesItemSchedulesMax),
          isDefault: zod
            .boolean()
            .describe('New devices, guests excepted, join this profile. At most one has it.'),
          revision: zod
            .number()
            .min(deleteProfileResponseProfilesItemRevisionMin)
            .describe('Incremented when any operation changes a field of `ProfileSettings`.'),
          paused: zod.boolean(),
          pausedUntil: zod.iso
            .datetime({ offset: true })
            .nullable()
            .describe('The instant at which the pause ends. Null pauses until resumed.'),
          bonusUntil: zod.iso
            .datetime({ offset: true })
            .nullable()
            .describe('Schedules do not block before this instant. Pauses still do.'),
        }),
      )
      .max(deleteProfileResponseProfilesMax),
  })
  .describe(
    'The current state of every device and profile that a write named or changed, deleted ones excepted.',
  );

/**
 * @summary Get the guest network
 */
export const getGuestResponsePasswordRegExp = new RegExp('^[ -~]{8,63}$');

export const getGuestResponse = zod.object({
  enabled: zod.boolean(),
  ssid: zod.string().min(1).describe('1 to 32 UTF-8 bytes.'),
  password: zod.string().regex(getGuestResponsePasswordRegExp),
  durationMinutes: zod
    .number()
    .min(1)
    .nullable()
    .describe('The duration that the owner chose. Null is no limit.'),
  expiresAt: zod.iso
    .datetime({ offset: true })
    .nullable()
    .describe('At this instant the gateway sets `enabled` to false and this field to null.'),
});

/**
 * The name of the main network gets 409 `ssid_in_use`.
 * @summary Replace the guest network
 */
export const setGuestBodyPasswordRegExp = new RegExp('^[ -~]{8,63}$');

export const setGuestBody = zod.object({
  enabled: zod.boolean(),
  ssid: zod.string().min(1).describe('1 to 32 UTF-8 bytes.'),
  password: zod.string().regex(setGuestBodyPasswordRegExp),
  durationMinutes: zod
    .number()
    .min(1)
    .nullable()
    .describe('The duration that the owner chose. Null is no limit.'),
  expiresAt: zod.iso
    .datetime({ offset: true })
    .nullable()
    .describe('At this instant the gateway sets `enabled` to false and this field to null.'),
});

export const setGuestResponsePasswordRegExp = new RegExp('^[ -~]{8,63}$');

export const setGuestResponse = zod.object({
  enabled: zod.boolean(),
  ssid: zod.string().min(1).describe('1 to 32 UTF-8 bytes.'),
  password: zod.string().regex(setGuestResponsePasswordRegExp),
  durationMinutes: zod
    .number()
    .min(1)
    .nullable()
    .describe('The duration that the owner chose. Null is no limit.'),
  expiresAt: zod.iso
    .datetime({ offset: true })
    .nullable()
    .describe('At this instant the gateway sets `enabled` to false and this field to null.'),
});

/**
 * @summary Get the main network credentials
 */
export const getWifiResponsePasswordRegExp = new RegExp('^[ -~]{8,63}$');

export const getWifiResponse = zod.object({
  ssid: zod.string().min(1).describe('1 to 32 UTF-8 bytes.'),
  password: zod.string().regex(getWifiResponsePasswordRegExp),
  updatedAt: zod.iso.datetime({ offset: true }),
});

/**
 * `getWifi` reports the new values at once. The radios restart within 30 seconds, so the response may be lost. A replay does not restart them again. The name of the guest network gets 409 `ssid_in_use`.
 * @summary Change the main network credentials
 */
export const setWifiBodyPasswordRegExp = new RegExp('^[ -~]{8,63}$');

export const setWifiBody = zod.object({
  ssid: zod.string().min(1).describe('1 to 32 UTF-8 bytes.'),
  password: zod.string().regex(setWifiBodyPasswordRegExp),
});

export const setWifiResponsePasswordRegExp = new RegExp('^[ -~]{8,63}$');

export const setWifiResponse = zod.object({
  ssid: zod.string().min(1).describe('1 to 32 UTF-8 bytes.'),
  password: zod.string().regex(setWifiResponsePasswordRegExp),
  updatedAt: zod.iso.datetime({ offset: true }),
});

/**
 * @summary List the speed tests
 */
export const getSpeedTestsResponseIdMax = 64;
export const getSpeedTestsResponseDownMbpsMin = 0;
export const getSpeedTestsResponseUpMbpsMin = 0;
export const getSpeedTestsResponseLatencyMsMin = 0;

export const getSpeedTestsResponseItem = zod
  .object({
    id: zod.string().min(1).max(getSpeedTestsResponseIdMax),
    startedAt: zod.iso.datetime({ offset: true }),
    status: zod.enum(['running', 'done', 'failed']),
    phase: zod.enum(['latency', 'download', 'upload']).nullable().describe('Null unless running.'),
    downMbps: zod.number().min(getSpeedTestsResponseDownMbpsMin),
    upMbps: zod.number().min(getSpeedTestsResponseUpMbpsMin),
    latencyMs: zod.number().min(getSpeedTestsResponseLatencyMsMin),
  })
  .describe('A value is 0 until its phase starts, live during the phase, and final after it.');
export const getSpeedTestsResponse = zod.array(getSpeedTestsResponseItem).max(50);

/**
 * While a test with another id runs: 409 `speed_test_running`. A test fails after 60 seconds, or without internet.
 * @summary Start a test of the internet line
 */
export const startSpeedTestResponseIdMax = 64;
export const startSpeedTestResponseDownMbpsMin = 0;
export const startSpeedTestResponseUpMbpsMin = 0;
export const startSpeedTestResponseLatencyMsMin = 0;

export const startSpeedTestResponse = zod
  .object({
    id: zod.string().min(1).max(startSpeedTestResponseIdMax),
    startedAt: zod.iso.datetime({ offset: true }),
    status: zod.enum(['running', 'done', 'failed']),
    phase: zod.enum(['latency', 'download', 'upload']).nullable().describe('Null unless running.'),
    downMbps: zod.number().min(startSpeedTestResponseDownMbpsMin),
    upMbps: zod.number().min(startSpeedTestResponseUpMbpsMin),
    latencyMs: zod.number().min(startSpeedTestResponseLatencyMsMin),
  })
  .describe('A value is 0 until its phase starts, live during the phase, and final after it.');

/**
 * @summary Get the data usage of a period
 */
export const getUsageQueryParams = zod.object({
  period: zod.enum(['day', 'week', 'month']),
  mac: zod.string().optional().describe('Limits the report to one device.'),
});

export const getUsageResponseSamplesItemLocalHourMin = 0;
export const getUsageResponseSamplesItemLocalHourMax = 23;
export const getUsageResponseSamplesItemBytesDownMin = 0;
export const getUsageResponseSamplesItemBytesUpMin = 0;
export const getUsageResponseSamplesMax = 30;
export const getUsageResponseDeviceSamplesItemBytesDownMin = 0;
export const getUsageResponseDeviceSamplesItemBytesUpMin = 0;

export const getUsageResponse = zod
  .object({
    period: zod
      .enum(['day', 'week', 'month'])
      .describe('Today by hour, the last 7 days or the last 30 days, in home time.'),
    samples: zod
      .array(
        zod.object({
          periodStart: zod.iso.datetime({ offset: true }),
          localDate: zod.iso.date(),
          localHour: zod
            .number()
            .min(getUsageResponseSamplesItemLocalHourMin)
            .max(getUsageResponseSamplesItemLocalHourMax)
            .nullable()
            .describe('Null in a sample of a whole day.'),
          bytesDown: zod.number().min(getUsageResponseSamplesItemBytesDownMin),
          bytesUp: zod.number().min(getUsageResponseSamplesItemBytesUpMin),
        }),
      )
      .max(getUsageResponseSamplesMax),
    deviceSamples: zod.array(
      zod.object({
        mac: zod.string(),
        periodStart: zod.iso.datetime({ offset: true }),
        bytesDown: zod.number().min(getUsageResponseDeviceSamplesItemBytesDownMin),
        bytesUp: zod.number().min(getUsageResponseDeviceSamplesItemBytesUpMin),
      }),
    ),
  })
  .describe(
    'Two breakdowns of the same bytes. `samples` has one entry for each hour or day up to now, oldest first; `deviceSamples` has one for each device with traffic, deleted devices included.',
  );

/**
 * @summary List the threats blocked in the last 30 days
 */
export const getSecurityEventsResponseIdMax = 64;
export const getSecurityEventsResponseTargetMax = 253;

export const getSecurityEventsResponseItem = zod.object({
  id: zod.string().min(1).max(getSecurityEventsResponseIdMax),
  at: zod.iso.datetime({ offset: true }),
  mac: zod.string(),
  kind: zod.enum(['site_blocked', 'intrusion_blocked']),
  target: zod
    .string()
    .max(getSecurityEventsResponseTargetMax)
    .describe('The blocked host name, or the address that an intrusion came from.'),
});
export const getSecurityEventsResponse = zod.array(getSecurityEventsResponseItem).max(10000);

/**
 * A gateway without the feature answers 409 `protection_unsupported`.
 * @summary Turn threat protection on or off
 */
export const setProtectionBody = zod.object({
  isEnabled: zod.boolean(),
});

export const setProtectionResponse = zod.object({
  isSupported: zod.boolean(),
  isEnabled: zod.boolean().describe('True from the factory where it is supported.'),
});
