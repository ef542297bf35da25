/** Copies `value` as a transfer over HTTP would. */
export function cloneJson<Value>(value: Value): Value {
  return value === undefined ? value : JSON.parse(JSON.stringify(value));
}

export function formatInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

export function listNewestEvents<Event extends { at: string }>(
  events: Event[],
  maxCount: number,
): Event[] {
  return [...events]
    .sort((first, second) => Date.parse(second.at) - Date.parse(first.at))
    .slice(0, maxCount);
}
