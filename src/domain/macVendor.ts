import { isPrivateMac, normalizeMac } from './macAddress';

/** MA-M and MA-L assignments, in hex digits. The longest match applies. */
const PREFIX_LENGTHS = [7, 6];

let vendorByPrefix: Map<string, string> | undefined;

/** Finds the brand that registered the address's prefix with the IEEE. */
export function findVendor(mac: string): string | null {
  const hexDigits = normalizeMac(mac)?.replaceAll(':', '');
  if (!hexDigits || isPrivateMac(hexDigits)) return null;

  vendorByPrefix ??= loadVendorTable();
  for (const length of PREFIX_LENGTHS) {
    const vendor = vendorByPrefix.get(hexDigits.slice(0, length));
    if (vendor) return vendor;
  }
  return null;
}

function loadVendorTable(): Map<string, string> {
  // Unlike an import, `require` defers loading the table until its first use.
  const { blocks }: { blocks: string[] } = require('./generated/macVendors.json');
  const table = new Map<string, string>();
  for (const line of blocks.flatMap((block) => block.split('\n'))) {
    const [vendor = '', prefixes = ''] = line.split('\t');
    for (const prefix of prefixes.split(' ')) table.set(prefix, vendor);
  }
  return table;
}
