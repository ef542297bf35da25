import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { HardwareIllustration } from '@/components/network/HardwareIllustration';
import { OrbitIllustration } from '@/components/ui/OrbitIllustration';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { IllustratedHeading } from './IllustratedHeading';
import type { RejoinStatus } from './useRejoinStatus';

const ILLUSTRATIONS = {
  waiting: null,
  timed_out: <HardwareIllustration role="gateway" size={132} ledColor="ledAttention" />,
  rejoined: <OrbitIllustration icon={Check} size={96} />,
};

export function RejoinHeading({ status }: { status: RejoinStatus }) {
  const { t } = useTranslation();
  const title = t(`wifi.rejoin.${status}.title`);
  useAnnouncement(title);
  return (
    <IllustratedHeading
      illustration={ILLUSTRATIONS[status]}
      title={title}
      message={t(`wifi.rejoin.${status}.message`)}
    />
  );
}
