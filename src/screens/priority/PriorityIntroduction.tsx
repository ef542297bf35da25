import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DEVICE_ICONS } from '@/components/network/networkIcons';
import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { OrbitIllustration } from '@/components/ui/OrbitIllustration';
import { useIsTallLayout } from '@/hooks/useIsTallLayout';
import { useNetwork } from '@/hooks/useNetwork';

const ILLUSTRATION_SIZE = 210;

export function PriorityIntroduction({ macs }: { macs: string[] }) {
  const { t } = useTranslation();
  const isTall = useIsTallLayout();
  const categories = useNetwork((state) =>
    macs.map((mac) => state.devicesByMac[mac]?.category ?? 'unknown'),
  );
  return (
    <View style={layoutStyles.stack}>
      {isTall && (
        <OrbitIllustration
          icon={Star}
          color="warningGraphic"
          size={ILLUSTRATION_SIZE}
          satellites={categories.map((category) => ({ icon: DEVICE_ICONS[category] }))}
          hasLinks
        />
      )}
      <AppText color="textSecondary" isCentered>
        {t('priority.explanation')}
      </AppText>
    </View>
  );
}
