import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import { NO_PAUSE } from '@/domain/access';
import { summarizeAccess } from '@/domain/accessSummary';
import { BONUS_LOOKAHEAD_HOURS, getBonusOffer } from '@/domain/bonusTime';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsPhoneOnHomeTime } from '@/hooks/useIsPhoneOnHomeTime';
import { useNetwork } from '@/hooks/useNetwork';
import { useRuntime } from '@/hooks/useRuntime';
import { endBonusTime, grantBonusTime } from '@/store/actions/profileActions';
import { selectIsLive, selectProfile, selectTimeZone } from '@/store/network/selectors';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { BonusOptions } from './BonusOptions';
import { ProfileAvatar } from './ProfileAvatar';

interface BonusSheetProps {
  profileId: string;
  onClose: () => void;
}

/** Grants, extends or ends bonus time, or says why there is nothing to extend. */
export function BonusSheet({ profileId, onClose }: BonusSheetProps) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { formatLabelledHomeTime, formatTimeOfDay } = useFormatters();
  const isPhoneOnHomeTime = useIsPhoneOnHomeTime();
  const isLive = useNetwork(selectIsLive);
  const profile = useNetwork((state) => selectProfile(state, profileId));
  const now = useNetwork((state) => state.now);
  const timeZone = useNetwork(selectTimeZone);
  if (!profile) return null;

  const query = { profile, now, timeZone };
  const offer = getBonusOffer(query);
  const { status } = summarizeAccess({ ...query, device: NO_PAUSE });
  const hasBonus = status === 'bonus';
  const schedule = 'schedule' in offer ? offer.schedule.name : '';

  function describeSchedule() {
    if (!('schedule' in offer)) return undefined;
    if (status === 'schedule') {
      const start = formatTimeOfDay(offer.schedule.start);
      const time = isPhoneOnHomeTime ? start : t('format.homeTime', { time: start });
      return t('profiles.bonus.started', { schedule, time });
    }
    const time = formatLabelledHomeTime(offer.blocksAt, now);
    const isPostponed = hasBonus && offer.status === 'available';
    return t(`profiles.bonus.${isPostponed ? 'postponed' : 'starts'}`, { schedule, time });
  }

  function grantMinutes(minutes: number) {
    onClose();
    runtime.services.haptics.playSelection();
    void grantBonusTime(runtime, profileId, minutes);
  }

  function endBonus() {
    onClose();
    void endBonusTime(runtime, profileId);
  }

  return (
    <Sheet
      title={t('profiles.bonus.title', { name: profile.name })}
      subtitle={describeSchedule()}
      leading={<ProfileAvatar profile={profile} />}
      onClose={onClose}
    >
      {offer.status === 'available' ? (
        <>
          <BonusOptions
            query={query}
            scheduleName={schedule}
            isExtension={hasBonus}
            isDisabled={!isLive}
            onGrant={grantMinutes}
          />
          <AppText variant="secondary" color="textSecondary" isCentered>
            {t('profiles.bonus.footnote', { schedule })}
          </AppText>
        </>
      ) : (
        <>
          <Notice
            icon={Hourglass}
            title={t('profiles.bonus.unavailable.title')}
            message={t(`profiles.bonus.unavailable.${offer.status}`, {
              name: profile.name,
              schedule,
              hours: BONUS_LOOKAHEAD_HOURS,
            })}
          />
          <Button variant="secondary" label={t('common.done')} onPress={onClose} />
        </>
      )}
      {hasBonus && (
        <Button
          variant="destructive"
          label={t('profiles.bonus.end')}
          isDisabled={!isLive}
          onPress={endBonus}
        />
      )}
    </Sheet>
  );
}
