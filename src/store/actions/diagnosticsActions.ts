import type { DiagnosticsReport } from '@/api/backend/generated/types';
import type { MeshNode } from '@/api/gateway/generated/types';

import { selectDevices, selectIsLive, selectOnlineDeviceCount } from '../network/selectors';
import type { Runtime } from '../runtime';
import { callBackend, showBackendErrorToast } from '../session/backendSession';

/** The `maxLength` of every string of `DiagnosticsReport` in server/openapi.json. */
const MAX_TEXT_LENGTH = 64;
const UNPRINTABLE_CHARACTER_PATTERN = /[^ -~]/g;

/** Copies each field by name, so that a field added to a record is never sent unnoticed. */
export function createDiagnosticsReport(runtime: Runtime): DiagnosticsReport {
  const state = runtime.network.getState();
  const gateway = state.info ?? runtime.session.getState().pairing;
  const { appVersion, platform, osVersion } = runtime.services.appInfo;
  return {
    appVersion: sanitizeText(appVersion),
    platform: sanitizeText(platform),
    osVersion: sanitizeText(osVersion),
    gateway: gateway && {
      model: sanitizeText(gateway.model),
      firmware: sanitizeText(gateway.firmware),
      isReachable: selectIsLive(state),
      isInternetOnline: state.info?.isInternetOnline ?? false,
    },
    nodes: state.nodes.map(summarizeNode),
    counts: {
      deviceCount: selectDevices(state).length,
      onlineDeviceCount: selectOnlineDeviceCount(state),
      profileCount: state.profiles.length,
    },
    recentErrors: runtime.errorLog.getEntries(),
  };
}

/** Resolves with the reference to quote to support, or with null after showing an error toast. */
export async function sendDiagnostics(runtime: Runtime, report: DiagnosticsReport) {
  try {
    const receipt = await callBackend(runtime, (backend, token) =>
      backend.sendDiagnostics(token, report),
    );
    return receipt.reference;
  } catch (error) {
    showBackendErrorToast(runtime, error);
    return null;
  }
}

function summarizeNode({ role, model, firmware, state, backhaul, signalDbm }: MeshNode) {
  const roundedSignalDbm = signalDbm === null ? null : Math.round(signalDbm);
  return {
    role,
    model: sanitizeText(model),
    firmware: sanitizeText(firmware),
    state,
    backhaul,
    signalDbm: Number.isSafeInteger(roundedSignalDbm) ? roundedSignalDbm : null,
  };
}

/** The backend rejects a whole report for one control character or one overlong string. */
function sanitizeText(text: string): string {
  return text.replace(UNPRINTABLE_CHARACTER_PATTERN, '').slice(0, MAX_TEXT_LENGTH);
}
