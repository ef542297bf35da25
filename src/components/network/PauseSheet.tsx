import { addMinutes } from 'date-fns/addMinutes';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Pause } from '@/api/gateway/GatewayClient';
import { getAccessState, type ProfileRules } from '@/domain/access';
import { getNextMorning } from '@/domain/homeTime';
import { useFormatters } from '@/hooks/useFormatters';
import { useNetwork } from '@/hooks/useNetwork';
import { useRuntime } from '@/hooks/useRuntime';
import { formatDurationChoice } from '@/i18n/formatters';
import { selectIsLive, selectTimeZone } from '@/store/network/selectors';

import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { layoutStyles } from '../ui/layoutStyles';
import { OptionButton } from '../ui/OptionButton';
import { Sheet } from '../ui/Sheet';

const PAUSE_DURATIONS_MINUTES = [30, 60, 120];

/** A duration in minutes, an instant, or null to pause until resumed. */
type PauseEnd = number | Date | null;

interface PauseSheetProps {
  /** The device or profile. */
  name: string;
  leading?: ReactNode;
  /** Its schedules decide when the internet really returns. */
  profile: ProfileRules | undefined;
  hasMorningOption?: boolean;
  /** Asks before pausing. */
  includesOwnPhone: boolean;
  onPause: (pause: Pause) => void;
  onClose: () => void;
}

export function PauseSheet({
  name,
  leading,
  profile,
  hasMorningOption,
  includesOwnPhone,
  onPause,
  onClose,
}: PauseSheetProps) {
  const { t } = useTranslation();
  const { network } = useRuntime();
  const { formatLabelledHomeTime } = useFormatters();
  const isLive = useNetwork(selectIsLive);
  const now = useNetwork((state) => state.now);
  const timeZone = useNetwork(selectTimeZone);
  const nextMorning = getNextMorning(now, timeZone);
  const [unconfirmedChoice, setUnconfirmedChoice] = useState<{ end: PauseEnd } | null>(null);

  function formatEnd(endsAt: Date) {
    const device = { paused: true, pausedUntil: endsAt.toISOString() };
    const { nextChangeAt } = getAccessState({ device, profile, now, timeZone });
    if (nextChangeAt === null) return undefined;
    const time = formatLabelledHomeTime(nextChangeAt, now);
    return t(nextChangeAt > endsAt ? 'network.pause.staysOffUntil' : 'format.until', { time });
  }

  function startPause(end: PauseEnd) {
    const endsAt = typeof end === 'number' ? addMinutes(network.getNow(), end) : end;
    onPause({ paused: true, pausedUntil: endsAt?.toISOString() ?? null });
  }

  function choosePauseEnd(end: PauseEnd) {
    if (includesOwnPhone) return setUnconfirmedChoice({ end });
    onClose();
    startPause(end);
  }

  if (unconfirmedChoice) {
    return (
      <ConfirmationSheet
        icon={Smartphone}
        title={t('network.pause.ownPhone.title')}
        message={t('network.pause.ownPhone.message')}
        confirmLabel={t('network.pause.ownPhone.confirm')}
        onConfirm={() => startPause(unconfirmedChoice.end)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={t('network.pause.title', { name })}
      subtitle={t('network.pause.subtitle')}
      leading={leading}
      onClose={onClose}
    >
      <View style={layoutStyles.compactStack}>
        {PAUSE_DURATIONS_MINUTES.map((minutes) => (
          <OptionButton
            key={minutes}
            label={formatDurationChoice(minutes)}
            detail={formatEnd(addMinutes(now, minutes))}
            isDisabled={!isLive}
            onPress={() => choosePauseEnd(minutes)}
          />
        ))}
        {hasMorningOption && (
          <OptionButton
            label={t('network.pause.untilMorning')}
            detail={formatEnd(nextMorning)}
            isDisabled={!isLive}
            onPress={() => choosePauseEnd(nextMorning)}
          />
        )}
        <OptionButton
          label={t('network.pause.untilResumed')}
          isDisabled={!isLive}
          onPress={() => choosePauseEnd(null)}
        />
      </View>
    </Sheet>
  );
}
