import './fakeClock';

import '@/i18n/setup';
import { createRuntime } from '@/store/runtime';
import { pairGateway } from '@/store/session/pairing';
import { restoreSession } from '@/store/session/restoreSession';
import { startSignIn } from '@/store/session/signIn';
import { startRuntime } from '@/store/startRuntime';

import { FakePhone } from './FakePhone';

/** A phone whose storage holds a session. */
export async function createSignedInPhone(options) {
  const phone = new FakePhone(options);
  const runtime = createRuntime(phone);
  await restoreSession(runtime);
  await startSignIn(runtime);
  return phone;
}

/** A phone whose storage holds a session and a pairing, but no cache. */
export async function createPairedPhone(options) {
  const phone = await createSignedInPhone(options);
  const runtime = createRuntime(phone);
  await restoreSession(runtime);
  const [discoveredGateway] = await phone.gateway.discover();
  await pairGateway(runtime, discoveredGateway, phone.gateway.adminCode);
  await jest.advanceTimersByTimeAsync(0);
  return phone;
}

/** Starts the app without its screens, by default on a paired phone. */
export async function startTestRuntime(phone) {
  const runtime = createRuntime(phone ?? (await createPairedPhone()));
  const stopRuntime = startRuntime(runtime);
  await jest.advanceTimersByTimeAsync(0);
  return { runtime, stopRuntime, phone: runtime.services, gateway: runtime.services.gateway };
}
