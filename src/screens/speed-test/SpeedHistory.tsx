import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { applyTimeout } from '@/domain/speedTest';
import { useNetwork } from '@/hooks/useNetwork';

import { SpeedHistoryChart } from './SpeedHistoryChart';
import { SpeedHistoryRow } from './SpeedHistoryRow';

export function SpeedHistory({ timedOutTestId }: { timedOutTestId: string | null }) {
  const { t } = useTranslation();
  const finishedTests = useNetwork((state) =>
    (state.speedTests ?? [])
      .map((test) => applyTimeout(test, timedOutTestId))
      .filter((test) => test.status !== 'running'),
  );
  if (finishedTests.length === 0) return null;

  return (
    <Section title={t('speedTest.history.title')}>
      <SpeedHistoryChart tests={finishedTests.filter((test) => test.status === 'done').reverse()} />
      <ListCard>
        {finishedTests.map((test) => (
          <SpeedHistoryRow key={test.id} test={test} />
        ))}
      </ListCard>
    </Section>
  );
}
