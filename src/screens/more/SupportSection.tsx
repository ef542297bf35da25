import Send from 'lucide-react-native/icons/send';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useRuntime } from '@/hooks/useRuntime';
import { unpairGateway } from '@/store/session/pairing';

import { DiagnosticsSheet } from './DiagnosticsSheet';

export function SupportSection() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [openSheet, setOpenSheet] = useState<'diagnostics' | 'unpair' | null>(null);
  const [lastReference, setLastReference] = useState<string | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <Section title={t('more.supportTitle')}>
      <ListCard>
        <ListRow
          icon={Send}
          title={t('more.diagnostics.title')}
          subtitle={
            lastReference === null
              ? t('more.diagnostics.summary')
              : t('more.diagnostics.lastReference', { reference: lastReference })
          }
          onPress={() => setOpenSheet('diagnostics')}
        />
        <ListRow
          icon={Unlink}
          iconColor="danger"
          title={t('more.unpair.label')}
          subtitle={t('more.unpair.summary')}
          onPress={() => setOpenSheet('unpair')}
        />
      </ListCard>
      {openSheet === 'diagnostics' && (
        <DiagnosticsSheet onSent={setLastReference} onClose={closeSheet} />
      )}
      {openSheet === 'unpair' && (
        <ConfirmationSheet
          icon={Unlink}
          title={t('more.unpair.title')}
          message={t('more.unpair.message')}
          confirmLabel={t('more.unpair.confirm')}
          onConfirm={() => unpairGateway(runtime)}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
