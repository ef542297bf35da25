import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { useRuntime } from '@/hooks/useRuntime';
import { createDiagnosticsReport, sendDiagnostics } from '@/store/actions/diagnosticsActions';

import { DiagnosticsPreview } from './DiagnosticsPreview';
import { DiagnosticsReference } from './DiagnosticsReference';

interface DiagnosticsSheetProps {
  /** Also called when the response arrives after the sheet has closed. */
  onSent: (reference: string) => void;
  onClose: () => void;
}

export function DiagnosticsSheet({ onSent, onClose }: DiagnosticsSheetProps) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  // Created once, so that the report that is sent is the one that was shown.
  const [report] = useState(() => createDiagnosticsReport(runtime));
  const [isSending, setIsSending] = useState(false);
  const [reference, setReference] = useState<string | null>(null);

  async function sendReport() {
    setIsSending(true);
    const receivedReference = await sendDiagnostics(runtime, report);
    setIsSending(false);
    if (receivedReference === null) return;
    runtime.services.haptics.playSuccess();
    setReference(receivedReference);
    onSent(receivedReference);
  }

  if (reference !== null) {
    return (
      <Sheet
        title={t('more.diagnostics.sentTitle')}
        subtitle={t('more.diagnostics.sentSubtitle')}
        leading={<IconTile icon={CircleCheck} color="accent" />}
        onClose={onClose}
      >
        <DiagnosticsReference reference={reference} />
        <Button label={t('common.done')} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('more.diagnostics.title')}
      subtitle={t('more.diagnostics.subtitle')}
      leading={<IconTile icon={Send} color="info" />}
      onClose={onClose}
    >
      <DiagnosticsPreview report={report} />
      <Button label={t('more.diagnostics.send')} isBusy={isSending} onPress={sendReport} />
    </Sheet>
  );
}
