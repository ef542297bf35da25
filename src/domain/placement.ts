import type { MeshNode } from '@/api/gateway/generated/types';

import {
  FAIR_SIGNAL_MIN_DBM,
  getBackhaulQuality,
  getSignalQuality,
  GOOD_SIGNAL_MIN_DBM,
  type LinkQuality,
} from './signal';

const SCALE_RANGES_DBM = {
  poor: { min: -90, max: FAIR_SIGNAL_MIN_DBM - 1 },
  fair: { min: FAIR_SIGNAL_MIN_DBM, max: GOOD_SIGNAL_MIN_DBM - 1 },
  good: { min: GOOD_SIGNAL_MIN_DBM, max: -45 },
};

/** An installing extender keeps its `state` while unplugged, and reports no link values instead. */
export function getPlacementQuality(node: MeshNode): LinkQuality {
  return node.signalDbm === null && node.uplinkMbps === null ? 'offline' : getBackhaulQuality(node);
}

/** The position of `signalDbm` within the range of its quality, from 0 to 1. Null when unknown. */
export function getPositionInQualityRange(signalDbm: number | null): number | null {
  const quality = getSignalQuality(signalDbm);
  if (signalDbm === null || quality === 'unknown') return null;
  const { min, max } = SCALE_RANGES_DBM[quality];
  return Math.min(1, Math.max(0, (signalDbm - min) / (max - min)));
}
