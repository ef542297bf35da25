import type { PollingPlan } from '@/store/network/Poller';

/** Includes the device list, whose poll sets the time of "Last updated". */
export const IDLE_PLAN: PollingPlan = { intervalMs: 5_000, resources: ['speedTests', 'devices'] };

export const RUNNING_PLAN: PollingPlan = { intervalMs: 500, resources: ['speedTests'] };
