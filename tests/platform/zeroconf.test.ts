import { DeviceEventEmitter, PermissionsAndroid, Platform } from 'react-native';

import { browseGatewayHosts, isLocalNetworkAccessDenied } from '@/platform/zeroconf';

import { ACCESS_DENIED_ERROR, nativeZeroconf } from './support/nativeZeroconf';
import { describePlatform } from './support/platformSuites';

jest.mock('react-native-zeroconf', () =>
  jest.requireActual('./support/nativeZeroconf').loadZeroconf(),
);

// Android scans once with each resolver.
const SEARCH_TIMEOUT_MS = Platform.OS === 'android' ? 10_000 : 5_000;

/** Settles as `promise` does within `timeoutMs`, and otherwise resolves with "pending". */
async function waitForResult(promise, timeoutMs = SEARCH_TIMEOUT_MS) {
  promise.catch(() => {});
  await jest.advanceTimersByTimeAsync(timeoutMs);
  return Promise.race([promise, 'pending']);
}

describe('browseGatewayHosts', () => {
  it('uses the IPv4 address when an IPv6 link-local address comes first', async () => {
    nativeZeroconf.advertiseGateway({ addresses: ['fe80::1', '192.168.1.1'], port: 8080 });

    expect(await waitForResult(browseGatewayHosts())).toEqual(['192.168.1.1:8080']);
  });

  it('uses the private address when a public address comes first', async () => {
    nativeZeroconf.advertiseGateway({ addresses: ['203.0.113.7', '192.168.1.1'] });

    expect(await waitForResult(browseGatewayHosts())).toEqual(['192.168.1.1:80']);
  });

  it('ends at its timeout when a service never resolves', async () => {
    nativeZeroconf.advertiseGateway({ addresses: null });

    const search = browseGatewayHosts();

    expect(await waitForResult(search, SEARCH_TIMEOUT_MS - 1)).toBe('pending');
    expect(await waitForResult(search, 1)).toEqual([]);
  });

  it('ignores a service that has only IPv6 addresses', async () => {
    nativeZeroconf.advertiseGateway({ addresses: ['fe80::1'] });

    expect(await waitForResult(browseGatewayHosts())).toEqual([]);
  });

  it('lists a repeatedly resolved service once', async () => {
    nativeZeroconf.advertiseGateway({ addresses: ['192.168.1.1'] });
    nativeZeroconf.advertiseGateway({ addresses: ['192.168.1.1'] }, { delayMs: 200 });

    expect(await waitForResult(browseGatewayHosts())).toEqual(['192.168.1.1:80']);
  });

  it('ends 1 s after the first result, with the gateways resolved until then', async () => {
    nativeZeroconf.advertiseGateway({ addresses: ['192.168.1.1'] }, { delayMs: 100 });
    nativeZeroconf.advertiseGateway({ name: 'Second', addresses: ['10.0.0.1'] }, { delayMs: 900 });

    const hosts = await waitForResult(browseGatewayHosts(), 1_100);

    expect(hosts).toEqual(['192.168.1.1:80', '10.0.0.1:80']);
  });

  it('continues after another service fails to resolve', async () => {
    const error = { domain: 'RNZeroconf', code: 'TIMEOUT', serviceName: 'Stale' };
    nativeZeroconf.scheduleEvent('RNZeroconfError', error);
    nativeZeroconf.advertiseGateway({ addresses: ['192.168.1.1'] }, { delayMs: 2_000 });

    expect(await waitForResult(browseGatewayHosts())).toEqual(['192.168.1.1:80']);
  });

  it('rejects without waiting for the timeout when the scan fails', async () => {
    nativeZeroconf.scheduleEvent('RNZeroconfError', { domain: 'DNSSD', code: -65555 });

    await expect(waitForResult(browseGatewayHosts(), 100)).rejects.toMatchObject({ code: -65555 });
  });

  it('stops its scans and removes its listeners', async () => {
    await waitForResult(browseGatewayHosts());

    expect(nativeZeroconf.activeScanIds.size).toBe(0);
    expect(DeviceEventEmitter.listenerCount('RNZeroconfResolved')).toBe(0);
  });

  describePlatform('android', () => {
    it('uses the embedded resolver when the system resolver returns only IPv6', async () => {
      nativeZeroconf.advertiseGateway({ addresses: ['fe80::1'] }, { implType: 'NSD' });
      nativeZeroconf.advertiseGateway({ addresses: ['192.168.1.1'] }, { implType: 'DNSSD' });

      expect(await waitForResult(browseGatewayHosts())).toEqual(['192.168.1.1:80']);
    });

    it('uses the embedded resolver when the system resolver fails', async () => {
      const error = { domain: 'NsdManager', code: 0 };
      nativeZeroconf.scheduleEvent('RNZeroconfError', error, { implType: 'NSD' });
      nativeZeroconf.advertiseGateway({ addresses: ['192.168.1.1'] }, { implType: 'DNSSD' });

      expect(await waitForResult(browseGatewayHosts(), 1_100)).toEqual(['192.168.1.1:80']);
    });
  });
});

describe('isLocalNetworkAccessDenied', () => {
  it.each(['granted', 'unknown'])('is false for status "%s" when a scan runs', async (status) => {
    nativeZeroconf.checkLocalNetworkAccess.mockResolvedValue(status);

    expect(await waitForResult(isLocalNetworkAccessDenied())).toBe(false);
  });

  it(`is true when a scan fails with code ${ACCESS_DENIED_ERROR.code}`, async () => {
    nativeZeroconf.checkLocalNetworkAccess.mockResolvedValue('unknown');
    nativeZeroconf.scheduleEvent('RNZeroconfError', ACCESS_DENIED_ERROR);

    expect(await waitForResult(isLocalNetworkAccessDenied())).toBe(true);
  });

  it('is false for an undeclared service type, which Settings cannot correct', async () => {
    nativeZeroconf.scheduleEvent('RNZeroconfError', { domain: 'DNSSD', code: -65555 });

    expect(await waitForResult(isLocalNetworkAccessDenied())).toBe(false);
  });

  it('stops its scan and removes its listeners', async () => {
    await waitForResult(isLocalNetworkAccessDenied());

    expect(nativeZeroconf.activeScanIds.size).toBe(0);
    expect(DeviceEventEmitter.listenerCount('RNZeroconfError')).toBe(0);
  });

  describePlatform('ios', () => {
    it('is true for status "denied"', async () => {
      nativeZeroconf.checkLocalNetworkAccess.mockResolvedValue('denied');

      expect(await waitForResult(isLocalNetworkAccessDenied())).toBe(true);
    });

    it('advertises the probe service type, not that of a gateway', async () => {
      await waitForResult(isLocalNetworkAccessDenied());

      expect(nativeZeroconf.checkLocalNetworkAccess).toHaveBeenCalledWith('_trellis-probe._tcp', 5);
    });
  });

  describePlatform('android', () => {
    it.each([
      ['granted', false],
      ['never_ask_again', true],
    ])('requests a missing runtime permission and maps "%s" to %s', async (answer, expected) => {
      nativeZeroconf.checkLocalNetworkAccess.mockResolvedValue('denied');
      jest.spyOn(PermissionsAndroid, 'request').mockResolvedValueOnce(answer);

      expect(await waitForResult(isLocalNetworkAccessDenied())).toBe(expected);
    });
  });
});
