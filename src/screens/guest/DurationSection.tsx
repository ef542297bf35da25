import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { GUEST_DURATIONS_MINUTES } from '@/domain/guest';
import { useRuntime } from '@/hooks/useRuntime';
import { formatDuration } from '@/i18n/formatters';
import { setGuestDuration } from '@/store/actions/guestActions';

import type { GuestView } from './guestView';

export function DurationSection({ guest }: { guest: GuestView }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { isOn, durationMinutes, canEdit } = guest;
  const options = GUEST_DURATIONS_MINUTES.map((minutes) => ({
    value: minutes,
    label:
      minutes === null
        ? t('guest.duration.unlimited')
        : formatDuration(minutes * millisecondsInMinute),
  }));
  const restartAction = {
    label: t('guest.duration.restart'),
    isDisabled: !canEdit,
    onPress: () => void setGuestDuration(runtime, durationMinutes),
  };
  return (
    <Section
      title={t('guest.duration.title')}
      action={isOn && durationMinutes !== null ? restartAction : undefined}
    >
      <SegmentedControl
        label={t('guest.duration.title')}
        options={options}
        value={durationMinutes}
        isDisabled={!canEdit}
        onChange={(minutes) => setGuestDuration(runtime, minutes)}
      />
    </Section>
  );
}
