/** Returns `macs` with `mac` at `targetIndex`, or unchanged when it does not contain `mac`. */
export function moveToIndex(macs: string[], mac: string, targetIndex: number): string[] {
  // A drag also calls this on the UI thread.
  'worklet';
  if (!macs.includes(mac)) return macs;
  const reorderedMacs = macs.filter((otherMac) => otherMac !== mac);
  reorderedMacs.splice(targetIndex, 0, mac);
  return reorderedMacs;
}
