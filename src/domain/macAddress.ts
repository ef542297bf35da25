const NORMALIZED_MAC_PATTERN = /^(?:[0-9a-f]{2}:){5}[0-9a-f]{2}$/;
const LOCALLY_ADMINISTERED_BIT = 0x02;

/** Returns the address in lower case with colons, or null when it is not 12 hex digits. */
export function normalizeMac(rawMac: string): string | null {
  if (NORMALIZED_MAC_PATTERN.test(rawMac)) return rawMac;
  const mac = rawMac
    .toLowerCase()
    .replace(/[\s:.-]/g, '')
    .replace(/..(?=.)/g, '$&:');
  return NORMALIZED_MAC_PATTERN.test(mac) ? mac : null;
}

/** True for a locally administered address, which phones generate per network. */
export function isPrivateMac(mac: string): boolean {
  return (Number.parseInt(mac.slice(0, 2), 16) & LOCALLY_ADMINISTERED_BIT) !== 0;
}
