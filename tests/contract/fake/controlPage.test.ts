import { parseGatewayLabel } from '@/domain/gatewayLabel';

import { listSections } from '../../../dev/gateway/controlPage/listSections';
import { FAMILY_MACS } from '../../../dev/gateway/scenarios/familyIds';
import { createPairedClient } from '../support/transports';

async function fetchText({ lanHost }, path) {
  return (await fetch(`http://${lanHost}${path}`)).text();
}

function submitControl({ lanHost }, fields, headers = {}) {
  const body = new URLSearchParams(fields);
  return fetch(`http://${lanHost}/control`, { method: 'POST', headers, body, redirect: 'manual' });
}

it('serves a label that the app can parse', async () => {
  const { gateway } = await createPairedClient('http');
  const { serial, adminCode, lanHost } = gateway;

  const label = parseGatewayLabel(await fetchText(gateway, '/control/label'));

  expect(label).toEqual({ model: 'TG-700', serial, adminCode, lanHost });
});

it('escapes device names', async () => {
  const { gateway, client } = await createPairedClient('http');
  await client.renameDevice(FAMILY_MACS.tv, '<b>TV</b>');

  expect(await fetchText(gateway, '/')).toContain('&#60;b&#62;TV&#60;/b&#62;');
});

it('accepts a submission while the API is unreachable', async () => {
  const { gateway, client, controls } = await createPairedClient('http');
  controls.setReachable(false);

  await submitControl(gateway, { row: 'Connection', button: 'Reachable' });

  expect(await client.getNodes()).toHaveLength(3);
});

it('accepts the submission of every button', async () => {
  const { gateway, controls } = await createPairedClient('http');
  const submissions = listSections(controls)
    .flatMap(({ rows }) => rows)
    .flatMap((row) =>
      row.buttons.map(({ label }) => ({ row: row.label, button: label, value: FAMILY_MACS.tv })),
    );

  for (const fields of submissions) {
    controls.loadScenario('family');
    const { status } = await submitControl(gateway, fields);
    expect({ ...fields, status }).toEqual({ ...fields, status: 303 });
  }
});

it('rejects an unknown button', async () => {
  const { gateway } = await createPairedClient('http');

  expect((await submitControl(gateway, { row: 'Scenario', button: 'Unknown' })).status).toBe(400);
});

it('refuses a submission from another origin', async () => {
  const { gateway, client } = await createPairedClient('http');

  const response = await submitControl(
    gateway,
    { row: 'Scenario', button: 'Empty' },
    { Origin: 'https://other.example' },
  );

  expect(response.status).toBe(403);
  expect(await client.getNodes()).toHaveLength(3);
});
