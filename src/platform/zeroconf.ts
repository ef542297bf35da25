import { Platform } from 'react-native';
import Zeroconf, { type ImplType, type ZeroconfError } from 'react-native-zeroconf';

import { parseLanHost } from '@/domain/lanHost';

// app.config.ts lists both service types in NSBonjourServices.
const GATEWAY_SERVICE_TYPE = 'trellis-gw';
// The iOS permission check advertises a service, which must not look like a gateway.
const PROBE_SERVICE_TYPE = 'trellis-probe';

const SCAN_TIMEOUT_MS = 5_000;
/** How long a scan continues after its first result, so that a second gateway is found too. */
const SCAN_GRACE_PERIOD_MS = 1_000;
/** The system refuses a scan without using the network, so the error arrives quickly. */
const PROBE_TIMEOUT_MS = 500;

const ACCESS_DENIED_ERRORS = [
  { domain: 'DNSSD', code: -65570 }, // kDNSServiceErr_PolicyDenied
  { domain: 'NsdManager', code: 7 }, // FAILURE_PERMISSION_DENIED
];

interface ScanResult {
  hosts: string[];
  /** The error that ended the scan before its timeout. */
  error?: ZeroconfError;
}

export async function browseGatewayHosts(): Promise<string[]> {
  let result = await scanForHosts(GATEWAY_SERVICE_TYPE, 'NSD', SCAN_TIMEOUT_MS);
  // Android's system resolver can stall or return only IPv6; the embedded resolver does neither.
  if (result.hosts.length === 0 && Platform.OS === 'android') {
    result = await scanForHosts(GATEWAY_SERVICE_TYPE, 'DNSSD', SCAN_TIMEOUT_MS);
  }
  if (result.hosts.length === 0 && result.error) throw result.error;
  return result.hosts;
}

export async function isLocalNetworkAccessDenied(): Promise<boolean> {
  if ((await checkPermission()) === 'denied') return true;

  // The library only infers the permission, whereas a refused scan carries the system's own code.
  const { error } = await scanForHosts(PROBE_SERVICE_TYPE, 'NSD', PROBE_TIMEOUT_MS);
  return ACCESS_DENIED_ERRORS.some(
    ({ domain, code }) => error?.domain === domain && error.code === code,
  );
}

async function checkPermission() {
  const zeroconf = new Zeroconf();
  try {
    return await zeroconf.checkLocalNetworkAccess({ type: PROBE_SERVICE_TYPE });
  } finally {
    zeroconf.removeDeviceListeners();
  }
}

function scanForHosts(type: string, implType: ImplType, timeoutMs: number): Promise<ScanResult> {
  return new Promise((resolve) => {
    const zeroconf = new Zeroconf();
    const hosts = new Set<string>();
    let timer = setTimeout(() => finishScan(), timeoutMs);

    function finishScan(error?: ZeroconfError) {
      clearTimeout(timer);
      zeroconf.removeDeviceListeners();
      zeroconf.stop();
      resolve({ hosts: [...hosts], error });
    }

    zeroconf.on('error', (error) => {
      // An error that names a service is a failed resolution, which the scan survives.
      if (error.serviceName === undefined) finishScan(error);
    });
    zeroconf.on('resolved', ({ ipv4, port }) => {
      // A router may also advertise the address of its WAN interface.
      const address = ipv4.find((candidate) => parseLanHost(candidate) !== null);
      if (address === undefined) return;
      if (hosts.size === 0) {
        clearTimeout(timer);
        timer = setTimeout(() => finishScan(), SCAN_GRACE_PERIOD_MS);
      }
      hosts.add(`${address}:${port}`);
    });
    zeroconf.scan({ type, protocol: 'tcp', implType });
  });
}
