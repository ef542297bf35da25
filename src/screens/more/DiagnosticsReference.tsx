import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCopyText } from '@/hooks/useCopyText';

export function DiagnosticsReference({ reference }: { reference: string }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  useAnnouncement(t('more.diagnostics.sentTitle'));
  return (
    <Card style={layoutStyles.centered}>
      <AppText selectable variant="display" isCentered>
        {reference}
      </AppText>
      <Button
        isCompact
        variant="tinted"
        icon={Copy}
        label={t('more.diagnostics.copyReference')}
        onPress={() => copyText(t('more.diagnostics.reference'), reference)}
      />
    </Card>
  );
}
