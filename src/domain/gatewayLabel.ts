import { normalizeAdminCode, validateAdminCode } from './adminCode';
import { parseLanHost } from './lanHost';

const LABEL_PATTERN = /^trellis:\/\/gateway\/?\?(.*)$/i;
const SERIAL_SUFFIX_LENGTH = 4;

export interface GatewayLabel {
  serial: string;
  model: string;
  adminCode: string;
  /** Null when the label names no local host; the gateway is then searched for by serial. */
  lanHost: string | null;
}

/** Parses the QR code on a gateway's label. Returns null for any other QR code. */
export function parseGatewayLabel(payload: string): GatewayLabel | null {
  const parameters = new URLSearchParams(LABEL_PATTERN.exec(payload.trim())?.[1]);
  const serial = parameters.get('serial');
  const model = parameters.get('model');
  const adminCode = normalizeAdminCode(parameters.get('code') ?? '');
  if (!serial || !model || validateAdminCode(adminCode) !== null) return null;
  return { serial, model, adminCode, lanHost: parseLanHost(parameters.get('host') ?? '') };
}

export function getSerialSuffix(serial: string): string {
  return serial.slice(-SERIAL_SUFFIX_LENGTH);
}
