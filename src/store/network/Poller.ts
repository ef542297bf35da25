import type { Services } from '@/platform/Services';

const MAX_BACKOFF_MS = 15_000;
/** Leaves a slow gateway some idle time between polls. */
const MIN_POLL_GAP_MS = 200;

/** Gateway info is read in every poll, so it is not listed. */
export type PolledResource = 'nodes' | 'devices' | 'profiles' | 'guest' | 'speedTests';

export interface PollingPlan {
  intervalMs: number;
  resources: PolledResource[];
}

export const DEFAULT_POLLING_PLAN: PollingPlan = {
  intervalMs: 5_000,
  resources: ['nodes', 'devices', 'profiles'],
};

export const DEVICE_POLLING_PLAN: PollingPlan = { ...DEFAULT_POLLING_PLAN, intervalMs: 2_000 };

/** Decides when to poll. Polls never overlap, and slow down while they fail. */
export class Poller {
  private plans: PollingPlan[] = [];
  private isEnabled = false;
  private wasDisabledDuringPoll = false;
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private runningPoll: Promise<void> | null = null;
  private queuedPoll: Promise<void> | null = null;

  /** `runPoll` resolves with false after an unexpected failure, and never rejects. */
  constructor(
    private readonly runPoll: (resources: PolledResource[]) => Promise<boolean>,
    private readonly clock: Services['clock'],
  ) {}

  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) return;
    this.isEnabled = isEnabled;
    if (!isEnabled) this.wasDisabledDuringPoll = true;
    clearTimeout(this.timer);
    void this.refreshNow();
  }

  /** True when polling has stopped since the running poll began, so its outcome may be hours old. */
  isPollInterrupted(): boolean {
    return this.wasDisabledDuringPoll;
  }

  /** Polls by `plan` until the returned function is called. The latest active plan applies. */
  activatePlan(plan: PollingPlan): () => void {
    // The copy gives each activation its own identity when two screens share a plan.
    const activation = { ...plan };
    this.plans.push(activation);
    void this.refreshNow();
    return () => {
      this.plans = this.plans.filter((activePlan) => activePlan !== activation);
    };
  }

  /** Resolves once a poll that began after this call has finished. */
  refreshNow(): Promise<void> {
    this.failureCount = 0;
    if (this.runningPoll === null) return this.startPoll();
    this.queuedPoll ??= this.runningPoll.then(() => {
      this.queuedPoll = null;
      return this.runningPoll ?? this.startPoll();
    });
    return this.queuedPoll;
  }

  private startPoll(): Promise<void> {
    if (!this.isEnabled) return Promise.resolve();
    clearTimeout(this.timer);
    this.wasDisabledDuringPoll = false;
    const startedAtMs = this.clock.getTimeMs();
    this.runningPoll = this.runPoll(this.getPlan().resources).then((hasSucceeded) => {
      this.runningPoll = null;
      this.scheduleNextPoll(hasSucceeded, Math.max(0, this.clock.getTimeMs() - startedAtMs));
    });
    return this.runningPoll;
  }

  private scheduleNextPoll(hasSucceeded: boolean, elapsedMs: number): void {
    if (!this.isEnabled) return;
    this.failureCount = hasSucceeded ? 0 : this.failureCount + 1;
    const backoffFactor = 2 ** Math.max(0, this.failureCount - 1);
    const intervalMs = Math.min(this.getPlan().intervalMs * backoffFactor, MAX_BACKOFF_MS);
    const delayMs = Math.max(intervalMs - elapsedMs, MIN_POLL_GAP_MS);
    this.timer = setTimeout(() => void this.startPoll(), delayMs);
  }

  private getPlan(): PollingPlan {
    return this.plans.at(-1) ?? DEFAULT_POLLING_PLAN;
  }
}
