import { FAMILY_DEVICES } from './familyDevices';
import { FAMILY_MACS, FAMILY_NODE_IDS, FAMILY_PROFILE_IDS } from './familyIds';
import type { Scenario } from './Scenario';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const SUNDAY_TO_THURSDAY = [0, 1, 2, 3, 4];
const MONDAY_TO_THURSDAY = [1, 2, 3, 4];
const FRIDAY_AND_SATURDAY = [5, 6];

export const FAMILY_SCENARIO: Scenario = {
  extenders: [
    { id: FAMILY_NODE_IDS.upstairs, name: 'Upstairs', signalDbm: -55, uplinkMbps: 860 },
    {
      id: FAMILY_NODE_IDS.garage,
      name: 'Garage',
      model: 'TX-600',
      signalDbm: -71,
      uplinkMbps: 240,
    },
  ],
  devices: FAMILY_DEVICES,
  profiles: [
    {
      id: FAMILY_PROFILE_IDS.maya,
      name: 'Maya',
      filterLevel: 'teen',
      schedules: [
        {
          id: 'maya-bedtime',
          name: 'Bedtime',
          days: SUNDAY_TO_THURSDAY,
          start: '21:30',
          end: '07:00',
          action: 'block',
        },
        {
          id: 'maya-weekend',
          name: 'Weekend nights',
          days: FRIDAY_AND_SATURDAY,
          start: '23:00',
          end: '08:00',
          action: 'block',
        },
        {
          id: 'maya-homework',
          name: 'Homework',
          days: MONDAY_TO_THURSDAY,
          start: '16:00',
          end: '17:30',
          action: 'block',
        },
      ],
    },
    {
      id: FAMILY_PROFILE_IDS.leo,
      name: 'Leo',
      filterLevel: 'child',
      schedules: [
        {
          id: 'leo-bedtime',
          name: 'Bedtime',
          days: EVERY_DAY,
          start: '19:30',
          end: '07:00',
          action: 'block',
        },
      ],
    },
    {
      id: FAMILY_PROFILE_IDS.sam,
      name: 'Sam',
      filterLevel: 'none',
      schedules: [
        {
          id: 'sam-bedtime',
          name: 'Bedtime',
          days: EVERY_DAY,
          start: '22:30',
          end: '06:30',
          action: 'block',
        },
      ],
    },
  ],
  requesterMac: FAMILY_MACS.ownPhone,
  securityEventCount: 58,
};
