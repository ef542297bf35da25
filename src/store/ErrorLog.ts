import { ApiError } from '@/api/ApiError';
import type { DiagnosticsReportRecentErrorsItem as ErrorEntry } from '@/api/backend/generated/types';
import type { Services } from '@/platform/Services';

const MAX_ENTRY_COUNT = 20;

/** Recent error codes for diagnostics. It keeps no message, since a message could hold a secret. */
export class ErrorLog {
  private entries: ErrorEntry[] = [];

  constructor(private readonly clock: Services['clock']) {}

  recordError(source: ErrorEntry['source'], error: unknown): void {
    const code = error instanceof ApiError ? error.kind : 'exception';
    const lastEntry = this.entries.at(-1);
    const isRepeat = lastEntry?.source === source && lastEntry.code === code;
    const entry = { occurredAt: new Date(this.clock.getTimeMs()).toISOString(), source, code };
    const earlierEntries = isRepeat ? this.entries.slice(0, -1) : this.entries;
    this.entries = [...earlierEntries, entry].slice(-MAX_ENTRY_COUNT);
  }

  getEntries(): ErrorEntry[] {
    return this.entries;
  }

  clearEntries(): void {
    this.entries = [];
  }
}
