const DEFAULT_PORT = 80;
const MAX_PORT = 65_535;
const ADDRESS_PATTERN = /^(?:https?:\/\/)?([a-z0-9.-]+?)\.?(?::(\d+))?\/?$/;
const IPV4_PATTERN = /^\d{1,3}(?:\.\d{1,3}){3}$/;
const LOCAL_NAME_PATTERN = /^(?:localhost|(?:[a-z0-9-]+\.)+local)$/;

export type LanHostError = 'empty' | 'malformed' | 'not_local';

type ParseResult = { lanHost: string; error: null } | { lanHost: null; error: LanHostError };

/** Returns `address:port` for a private, link-local, loopback or `.local` host, otherwise null. */
export function parseLanHost(input: string): string | null {
  return parseAddress(input).lanHost;
}

export function validateLanHost(input: string): LanHostError | null {
  return parseAddress(input).error;
}

function parseAddress(input: string): ParseResult {
  // Keypads in locales with a decimal comma offer no full stop.
  const text = input.toLowerCase().replace(/\s/g, '').replaceAll(',', '.');
  if (text === '') return { lanHost: null, error: 'empty' };

  const [, hostName, portText] = ADDRESS_PATTERN.exec(text) ?? [];
  const port = Number(portText ?? DEFAULT_PORT);
  if (!hostName || port < 1 || port > MAX_PORT) return { lanHost: null, error: 'malformed' };
  if (LOCAL_NAME_PATTERN.test(hostName)) return { lanHost: `${hostName}:${port}`, error: null };
  if (/[a-z]/.test(hostName)) return { lanHost: null, error: 'not_local' };

  // Re-joining the numbers removes leading zeros, which URL parsers read as octal.
  const octets = hostName.split('.').map(Number);
  if (!IPV4_PATTERN.test(hostName) || octets.some((octet) => octet > 255)) {
    return { lanHost: null, error: 'malformed' };
  }
  if (!isLocalIpv4(octets)) return { lanHost: null, error: 'not_local' };
  return { lanHost: `${octets.join('.')}:${port}`, error: null };
}

function isLocalIpv4([first, second = 0]: number[]): boolean {
  return (
    first === 10 ||
    first === 127 ||
    (first === 169 && second === 254) ||
    (first === 172 && second >= 16 && second <= 31) ||
    (first === 192 && second === 168)
  );
}
