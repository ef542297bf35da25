import Merge from 'lucide-react-native/icons/merge';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useNetwork } from '@/hooks/useNetwork';
import { selectIsLive } from '@/store/network/selectors';

import { MergeFlow } from './MergeFlow';
import { useHasMergeCandidate } from './useHasMergeCandidate';

/** Shown for any address, since a device also gets a new one when its private address is turned off. */
export function MergeRow({ mac }: { mac: string }) {
  const { t } = useTranslation();
  const [isMerging, setIsMerging] = useState(false);
  const isLive = useNetwork(selectIsLive);
  const hasCandidate = useHasMergeCandidate(mac);
  return (
    <>
      {hasCandidate && (
        <ListCard>
          <ListRow
            icon={Merge}
            title={t('deviceDetail.merge.title')}
            subtitle={t('deviceDetail.merge.subtitle')}
            isDisabled={!isLive}
            onPress={() => setIsMerging(true)}
          />
        </ListCard>
      )}
      {isMerging && <MergeFlow mac={mac} onClose={() => setIsMerging(false)} />}
    </>
  );
}
