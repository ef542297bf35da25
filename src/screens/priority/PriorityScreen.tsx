import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionFallback } from '@/components/network/ConnectionFallback';
import { ConnectionNotice } from '@/components/network/ConnectionNotice';
import { DevicePickerSheet } from '@/components/network/DevicePickerSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { StackHeader } from '@/components/ui/StackHeader';
import { getDeviceDescription } from '@/domain/device';
import { LIST_LIMITS } from '@/domain/limits';
import { useNetwork } from '@/hooks/useNetwork';
import { usePolling } from '@/hooks/usePolling';
import { useRuntime } from '@/hooks/useRuntime';
import { joinDetails } from '@/i18n/formatters';
import {
  addPriority,
  checkPriorityCapacity,
  selectPriorityMacs,
} from '@/store/actions/priorityActions';
import { selectHasContent, selectIsLive } from '@/store/network/selectors';

import { PriorityIntroduction } from './PriorityIntroduction';
import { PrioritySlots } from './PrioritySlots';

export function PriorityScreen() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const refreshNetwork = usePolling();
  const macs = useNetwork(selectPriorityMacs);
  const hasContent = useNetwork(selectHasContent);
  const isLive = useNetwork(selectIsLive);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const limit = LIST_LIMITS.priorityDevices;

  function openPicker() {
    if (checkPriorityCapacity(runtime)) setIsPickerOpen(true);
  }

  function addDevice(mac: string) {
    setIsPickerOpen(false);
    void addPriority(runtime, mac);
  }

  return (
    <ScrollScreen
      header={<StackHeader title={t('priority.title')} />}
      footer={
        hasContent && (
          <Button
            icon={Plus}
            label={t('priority.add')}
            variant={macs.length < limit ? 'primary' : 'secondary'}
            isDisabled={!isLive}
            onPress={openPicker}
          />
        )
      }
      onRefresh={refreshNetwork}
    >
      {hasContent ? (
        <>
          <ConnectionNotice />
          <PriorityIntroduction macs={macs} />
          <Section title={t('priority.slotCount', { used: macs.length, limit })}>
            <PrioritySlots macs={macs} isDisabled={!isLive} onAdd={openPicker} />
            {isLive && macs.length > 1 && (
              <AppText variant="secondary" color="textSecondary" isCentered>
                {t('priority.reorderHint')}
              </AppText>
            )}
          </Section>
        </>
      ) : (
        <ConnectionFallback>
          <SkeletonBlock height={108} />
          <SkeletonRows rowCount={limit} />
        </ConnectionFallback>
      )}
      {isPickerOpen && (
        <DevicePickerSheet
          title={t('priority.picker.title')}
          subtitle={t('priority.picker.subtitle')}
          isListed={(device) => !macs.includes(device.mac)}
          getSubtitle={(device) =>
            joinDetails(getDeviceDescription(device), !device.online && t('network.offline'))
          }
          onSelect={addDevice}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ScrollScreen>
  );
}
