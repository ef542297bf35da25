import Merge from 'lucide-react-native/icons/merge';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { getDisplayName } from '@/domain/device';
import { findLikelyPreviousDevice, isPossibleAddressChange } from '@/domain/deviceMerge';
import { selectDevices, selectIsLive } from '@/store/network/selectors';

import { useDevice } from '../useDevice';
import { MergeFlow } from './MergeFlow';
import { useHasMergeCandidate } from './useHasMergeCandidate';

type FirstStep = 'reviewMatch' | 'choose';

/** Suggests a merge for a device that has just joined with a private address. */
export function MergeOffer({ mac }: { mac: string }) {
  const { t } = useTranslation();
  const [firstStep, setFirstStep] = useState<FirstStep | null>(null);
  const hasCandidate = useHasMergeCandidate(mac);
  const offer = useDevice(mac, (device, state) => {
    if (!hasCandidate || !isPossibleAddressChange(device, state.now)) return null;
    const match = findLikelyPreviousDevice(device, selectDevices(state));
    return {
      match: match && { mac: match.mac, name: getDisplayName(match) },
      isLive: selectIsLive(state),
    };
  });

  const match = offer?.match;
  const steps: FirstStep[] = match ? ['reviewMatch', 'choose'] : ['choose'];
  const title = match
    ? t('deviceDetail.merge.offer.matchTitle', { name: match.name })
    : t('deviceDetail.merge.offer.title');
  return (
    <>
      {offer && (
        <Notice
          icon={Merge}
          title={title}
          message={t('deviceDetail.merge.offer.message')}
          actions={steps.map((step) => ({
            label: t(`deviceDetail.merge.offer.${step}`),
            isDisabled: !offer.isLive,
            onPress: () => setFirstStep(step),
          }))}
        />
      )}
      {firstStep && (
        <MergeFlow
          mac={mac}
          initialPreviousMac={firstStep === 'reviewMatch' ? match?.mac : undefined}
          onClose={() => setFirstStep(null)}
        />
      )}
    </>
  );
}
