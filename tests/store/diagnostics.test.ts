import { z } from 'zod';

import { createDiagnosticsReport } from '@/store/actions/diagnosticsActions';
import { updateGuestNetwork } from '@/store/actions/guestActions';
import { loadSecurityEvents } from '@/store/actions/reportActions';

import { FAMILY_NODE_IDS } from '../../dev/gateway/scenarios/familyIds';
import openApiDocument from '../../server/openapi.json';
import { createPairedPhone, startTestRuntime } from '../support/testRuntime';

// The generated schema omits `integer` and `additionalProperties`, which the server enforces.
const reportSchema = z.fromJSONSchema(openApiDocument.components.schemas.DiagnosticsReport, {
  defaultTarget: 'openapi-3.0',
});

it('contains no secret, name, address or site', async () => {
  const { runtime, gateway } = await startTestRuntime();
  const { info, nodes, devices, profiles, guest, wifi } = gateway.controls.getState();
  const { sessionToken, adminToken, account, pairing } = runtime.session.getState();
  await loadSecurityEvents(runtime);
  gateway.controls.rejectNextWrite({ status: 409, message: `Rejected ${guest.password}` });
  await updateGuestNetwork(runtime, { enabled: true });
  const privateValues = [
    [sessionToken, adminToken, gateway.adminCode, wifi.password, guest.password],
    [account.authSubject, account.displayName, wifi.ssid, guest.ssid, info.serial, pairing.lanHost],
    [...nodes, ...profiles].map(({ name }) => name),
    devices.flatMap(({ mac, ip, customName }) => [mac, ip, customName]),
    runtime.network.getState().securityEvents.map(({ target }) => target),
  ].flat();

  const reportText = JSON.stringify(createDiagnosticsReport(runtime));

  expect(privateValues.filter((value) => value && reportText.includes(value))).toEqual([]);
});

it('satisfies the API schema with a fractional signal and overlong text', async () => {
  const phone = await createPairedPhone();
  phone.appInfo.osVersion = '1'.repeat(100);
  phone.gateway.controls.updateNode(FAMILY_NODE_IDS.upstairs, { signalDbm: -57.6 });
  const { runtime } = await startTestRuntime(phone);

  const report = reportSchema.parse(createDiagnosticsReport(runtime));

  expect(report.nodes).toContainEqual(expect.objectContaining({ signalDbm: -58 }));
});

it('removes control characters from the text that the gateway reports', async () => {
  const phone = await createPairedPhone();
  phone.gateway.controls.updateNode(FAMILY_NODE_IDS.upstairs, { firmware: '4.3.0\n' });
  const { runtime } = await startTestRuntime(phone);

  const { nodes } = createDiagnosticsReport(runtime);

  expect(nodes).toContainEqual(expect.objectContaining({ firmware: '4.3.0' }));
});

it('describes a gateway that has never been polled from its pairing', async () => {
  const phone = await createPairedPhone();
  phone.gateway.controls.setReachable(false);
  const { runtime } = await startTestRuntime(phone);

  const report = reportSchema.parse(createDiagnosticsReport(runtime));

  expect(report).toMatchObject({
    gateway: { model: 'TG-700', firmware: '4.2.1', isReachable: false },
    nodes: [],
    recentErrors: [{ source: 'gateway', code: 'unreachable' }],
  });
});
