import { isPrivateMac, normalizeMac } from './macAddress';

// In hex digits.
const MA_M_PREFIX_LENGTH = 7;
const MA_L_PREFIX_LENGTH = 6;

const vendorByPrefix = new Map<string, string | null>();

/** Finds the brand that registered the address's longest prefix with the IEEE. */
export function findVendor(mac: string): string | null {
  const hexDigits = normalizeMac(mac)?.replaceAll(':', '');
  if (!hexDigits || isPrivateMac(hexDigits)) return null;
  return (
    findPrefixVendor(hexDigits.slice(0, MA_M_PREFIX_LENGTH)) ??
    findPrefixVendor(hexDigits.slice(0, MA_L_PREFIX_LENGTH))
  );
}

function findPrefixVendor(prefix: string): string | null {
  if (!vendorByPrefix.has(prefix)) vendorByPrefix.set(prefix, searchVendorTable(prefix));
  return vendorByPrefix.get(prefix) ?? null;
}

/**
 * Each line is a brand and its prefixes, each followed by a tab. A home has few distinct prefixes,
 * so searching the text for them is faster than indexing all of it.
 */
function searchVendorTable(prefix: string): string | null {
  // Unlike an import, `require` defers loading the table until its first use.
  const { blocks }: { blocks: string[] } = require('./generated/macVendors.json');
  for (const block of blocks) {
    const prefixIndex = block.indexOf(`\t${prefix}\t`);
    if (prefixIndex === -1) continue;
    const lineIndex = block.lastIndexOf('\n', prefixIndex) + 1;
    return block.slice(lineIndex, block.indexOf('\t', lineIndex));
  }
  return null;
}
