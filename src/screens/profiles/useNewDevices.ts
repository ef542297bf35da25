import { addMilliseconds } from 'date-fns/addMilliseconds';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { getDisplayName } from '@/domain/device';
import { reviewDevices } from '@/domain/newDevices';
import { useNetwork } from '@/hooks/useNetwork';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { markDevicesReviewed } from '@/store/actions/deviceReviewActions';
import { selectDevices } from '@/store/network/selectors';

export interface NewDevice {
  mac: string;
  name: string;
}

/** The unreviewed devices without a profile, newest first. Marks the known ones as reviewed. */
export function useNewDevices(): NewDevice[] {
  const runtime = useRuntime();
  const reviewedMacs = useStore(runtime.preferences, (state) => state.reviewedDeviceMacs);
  const pairedAt = useSession((state) => state.pairing?.pairedAt);
  const { newDevices, knownMacs } = useNetwork((state) => {
    const review = reviewDevices({
      devices: selectDevices(state),
      reviewedMacs,
      ownPhoneMac: state.info?.requesterMac ?? null,
      pairedAt: pairedAt ? addMilliseconds(pairedAt, state.clockOffsetMs) : state.now,
    });
    return {
      newDevices: review.pendingDevices.map((device) => ({
        mac: device.mac,
        name: getDisplayName(device),
      })),
      // An assignment that is still pending may be rolled back, and must then prompt again.
      knownMacs: state.pendingChanges.length === 0 ? review.knownMacs : [],
    };
  });

  useEffect(() => {
    if (knownMacs.length > 0) void markDevicesReviewed(runtime, knownMacs);
  }, [runtime, knownMacs]);

  return newDevices;
}
