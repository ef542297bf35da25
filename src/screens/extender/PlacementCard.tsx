import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MeshNode } from '@/api/gateway/generated/types';
import { BackhaulCard } from '@/components/network/BackhaulCard';
import type { LinkQuality } from '@/domain/signal';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface PlacementCardProps {
  extender: MeshNode;
  quality: LinkQuality;
  isLive: boolean;
}

export function PlacementCard({ extender, quality, isLive }: PlacementCardProps) {
  const { t } = useTranslation();
  const title = t(`extender.placement.quality.${quality}`);
  useAnnouncement(title);

  // The signal is also good beside the gateway, where the extender adds no coverage.
  const [initialBootedAt] = useState(extender.bootedAt);
  const [hasMoved, setHasMoved] = useState(false);
  if (!hasMoved && (quality !== 'good' || extender.bootedAt !== initialBootedAt)) setHasMoved(true);

  // The extender is being moved, so a cached measurement describes another location.
  if (!isLive) return null;
  const advice = hasMoved
    ? t(`extender.placement.advice.${quality}`)
    : t('extender.placement.notMovedAdvice');
  return <BackhaulCard link={extender} linkQuality={quality} title={title} advice={advice} />;
}
