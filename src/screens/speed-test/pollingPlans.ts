import type { PollingPlan } from '@/store/network/Poller';

export const IDLE_PLAN: PollingPlan = { intervalMs: 5_000, resources: ['speedTests'] };

export const RUNNING_PLAN: PollingPlan = { intervalMs: 500, resources: ['speedTests'] };
