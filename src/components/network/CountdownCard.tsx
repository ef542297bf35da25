import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns/format';
import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import type { ColorName } from '@/design-system/colors';
import { useColors } from '@/design-system/useColors';
import { useCountdown } from '@/hooks/useCountdown';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CardHeading } from './CardHeading';

const BAR_HEIGHT = 8;
/** An empty bar would look as if the wait had not started. */
const MIN_PROGRESS = 0.03;

interface CountdownCardProps {
  icon: LucideIcon;
  color: ColorName;
  title: string;
  message: string;
  deadlineMs: number;
  durationMs: number;
}

/** The progress of a wait of `durationMs` that ends at `deadlineMs` on the phone's clock. */
export function CountdownCard({ message, deadlineMs, durationMs, ...heading }: CountdownCardProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const remainingMs = useCountdown(deadlineMs);
  const timeLeft = t('network.timeLeft', { time: format(new UTCDate(remainingMs), 'm:ss') });
  return (
    <Card>
      <CardHeading {...heading} detail={timeLeft} />
      <View
        accessible
        accessibilityRole="progressbar"
        aria-label={heading.title}
        aria-valuetext={timeLeft}
      >
        <Bar
          animated={false}
          progress={Math.max(MIN_PROGRESS, 1 - remainingMs / durationMs)}
          width={null}
          height={BAR_HEIGHT}
          borderWidth={0}
          color={colors[heading.color]}
          unfilledColor={colors.surfaceRaised}
        />
      </View>
      <AppText variant="secondary" color="textSecondary">
        {message}
      </AppText>
    </Card>
  );
}
