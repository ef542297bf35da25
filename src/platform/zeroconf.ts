import { Platform } from 'react-native';
import Zeroconf, { type ImplType } from 'react-native-zeroconf';

// app.config.ts lists both service types in NSBonjourServices.
const GATEWAY_SERVICE_TYPE = 'trellis-gw';
// The iOS permission check advertises a service, which must not look like a gateway.
const PROBE_SERVICE_TYPE = 'trellis-probe';

const SCAN_TIMEOUT_MS = 5_000;
/** How long a scan continues after its first result, so that a second gateway is found too. */
const SCAN_GRACE_PERIOD_MS = 1_000;

export async function browseGatewayHosts(): Promise<string[]> {
  const hosts = await scanForHosts('NSD');
  // Android's system resolver can stall or return only IPv6; the embedded resolver does neither.
  return hosts.length === 0 && Platform.OS === 'android' ? scanForHosts('DNSSD') : hosts;
}

export async function isLocalNetworkAccessDenied(): Promise<boolean> {
  const zeroconf = new Zeroconf();
  try {
    return (await zeroconf.checkLocalNetworkAccess({ type: PROBE_SERVICE_TYPE })) === 'denied';
  } finally {
    zeroconf.removeDeviceListeners();
  }
}

function scanForHosts(implType: ImplType): Promise<string[]> {
  return new Promise((resolve) => {
    const zeroconf = new Zeroconf();
    const hosts = new Set<string>();
    let timer = setTimeout(finishScan, SCAN_TIMEOUT_MS);

    function finishScan() {
      zeroconf.stop();
      zeroconf.removeDeviceListeners();
      resolve([...hosts]);
    }

    zeroconf.on('resolved', ({ ipv4: [address], port }) => {
      if (address === undefined) return;
      if (hosts.size === 0) {
        clearTimeout(timer);
        timer = setTimeout(finishScan, SCAN_GRACE_PERIOD_MS);
      }
      hosts.add(`${address}:${port}`);
    });
    zeroconf.scan({ type: GATEWAY_SERVICE_TYPE, protocol: 'tcp', implType });
  });
}
