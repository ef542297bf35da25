import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProfileAccessQuery } from '@/domain/access';
import { BONUS_DURATIONS_MINUTES, planBonusGrant } from '@/domain/bonusTime';
import { useFormatters } from '@/hooks/useFormatters';
import { formatDurationChoice, joinDetails } from '@/i18n/formatters';

import { layoutStyles } from '../ui/layoutStyles';
import { OptionButton } from '../ui/OptionButton';

interface BonusOptionsProps {
  query: ProfileAccessQuery;
  scheduleName: string;
  isExtension: boolean;
  isDisabled: boolean;
  onGrant: (minutes: number) => void;
}

/** The durations of bonus time, each with the time at which the internet would go off. */
export function BonusOptions({
  query,
  scheduleName,
  isExtension,
  isDisabled,
  onGrant,
}: BonusOptionsProps) {
  const { t } = useTranslation();
  const { formatLabelledHomeTime } = useFormatters();

  function describeResult(minutes: number) {
    const grant = planBonusGrant(query, minutes);
    return joinDetails(
      grant?.isScheduleSkipped && t('profiles.bonus.skipsSchedule', { schedule: scheduleName }),
      grant?.blockedAgainAt &&
        t('format.until', { time: formatLabelledHomeTime(grant.blockedAgainAt, query.now) }),
    );
  }

  return (
    <View style={layoutStyles.compactStack}>
      {BONUS_DURATIONS_MINUTES.map((minutes) => {
        const duration = formatDurationChoice(minutes);
        return (
          <OptionButton
            key={minutes}
            label={isExtension ? t('profiles.bonus.extension', { duration }) : duration}
            detail={describeResult(minutes)}
            isDisabled={isDisabled}
            onPress={() => onGrant(minutes)}
          />
        );
      })}
    </View>
  );
}
