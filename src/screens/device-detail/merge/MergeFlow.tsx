import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DevicePickerSheet } from '@/components/network/DevicePickerSheet';
import { getDeviceDescription } from '@/domain/device';
import { isMergeCandidate } from '@/domain/deviceMerge';
import { useFormatters } from '@/hooks/useFormatters';
import { useNetwork } from '@/hooks/useNetwork';
import { joinDetails } from '@/i18n/formatters';

import { MergeConfirmationSheet } from './MergeConfirmationSheet';

interface MergeFlowProps {
  mac: string;
  /** Skips the picker. */
  initialPreviousMac?: string;
  onClose: () => void;
}

/** Picks the earlier record, then confirms. Returns to the picker if that record rejoins or is deleted. */
export function MergeFlow({ mac, initialPreviousMac, onClose }: MergeFlowProps) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const [previousMac, setPreviousMac] = useState(initialPreviousMac);
  const previous = useNetwork((state) => (previousMac ? state.devicesByMac[previousMac] : null));

  if (previous && isMergeCandidate(previous, mac)) {
    return <MergeConfirmationSheet mac={mac} previous={previous} onClose={onClose} />;
  }
  return (
    <DevicePickerSheet
      title={t('deviceDetail.merge.title')}
      subtitle={t('deviceDetail.merge.pickerSubtitle')}
      isListed={(candidate) => isMergeCandidate(candidate, mac)}
      getSubtitle={(candidate) =>
        joinDetails(
          getDeviceDescription(candidate),
          t('network.lastSeen', { time: formatTimestamp(candidate.lastSeen) }),
        )
      }
      onSelect={setPreviousMac}
      onClose={onClose}
    />
  );
}
