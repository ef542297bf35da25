import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/Notice';
import { matchesPhoneTimeZone } from '@/domain/homeTime';
import { useNetwork } from '@/hooks/useNetwork';
import { useRuntime } from '@/hooks/useRuntime';
import { setHomeTimeZone } from '@/store/actions/profileActions';
import { selectIsLive, selectTimeZone } from '@/store/network/selectors';
import { showSuccessToast } from '@/store/overlay';

/** "New York" for "America/New_York" */
const formatZoneName = (zoneName: string) => zoneName.replace(/.*\//, '').replace(/_/g, ' ');

export function TimeZoneNotice() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const phoneZoneName = useStore(runtime.localeSettings, (settings) => settings.timeZoneName);
  const homeZoneName = useNetwork((state) => selectTimeZone(state).name);
  const isSameZone = useNetwork((state) => matchesPhoneTimeZone(selectTimeZone(state), state.now));
  const isLive = useNetwork(selectIsLive);
  const [isSaving, setIsSaving] = useState(false);
  if (isSameZone || homeZoneName === phoneZoneName) return null;

  async function changeTimeZone(zoneName: string) {
    setIsSaving(true);
    const { isSuccess } = await setHomeTimeZone(runtime, zoneName);
    setIsSaving(false);
    const phoneZone = formatZoneName(zoneName);
    if (isSuccess) showSuccessToast(runtime, t('profiles.timeZone.changed', { phoneZone }));
  }

  const action = phoneZoneName && {
    label: t('profiles.timeZone.action', { phoneZone: formatZoneName(phoneZoneName) }),
    isDisabled: !isLive || isSaving,
    onPress: () => changeTimeZone(phoneZoneName),
  };
  return (
    <Notice
      icon={Clock}
      color="warning"
      title={t('profiles.timeZone.title')}
      message={t('profiles.timeZone.message', { homeZone: formatZoneName(homeZoneName) })}
      actions={action ? [action] : undefined}
    />
  );
}
