import Laptop from 'lucide-react-native/icons/laptop';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { OrbitIllustration } from '@/components/ui/OrbitIllustration';

const SATELLITES = [{ icon: Smartphone }, { icon: Laptop }, { icon: Tablet }];

/** Replaces the QR code while the guest network is off. */
export function InvitationCard() {
  const { t } = useTranslation();
  return (
    <Card style={layoutStyles.compactStack}>
      <OrbitIllustration icon={Wifi} satellites={SATELLITES} size={140} />
      <View>
        <AppText variant="rowTitle" isCentered>
          {t('guest.invitation.title')}
        </AppText>
        <AppText variant="secondary" color="textSecondary" isCentered>
          {t('guest.invitation.message')}
        </AppText>
      </View>
    </Card>
  );
}
