import { useTranslation } from 'react-i18next';

import { UsagePeriod } from '@/api/gateway/generated/types';

import { SegmentedControl } from '../ui/SegmentedControl';

interface UsagePeriodControlProps {
  period: UsagePeriod;
  onChange: (period: UsagePeriod) => void;
}

export function UsagePeriodControl({ period, onChange }: UsagePeriodControlProps) {
  const { t } = useTranslation();
  const options = Object.values(UsagePeriod).map((value) => ({
    value,
    label: t(`usage.period.${value}`),
  }));
  return (
    <SegmentedControl
      label={t('usage.periodLabel')}
      options={options}
      value={period}
      onChange={onChange}
    />
  );
}
