import { useTranslation } from 'react-i18next';

import { FilterLevel } from '@/api/gateway/generated/types';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

import { FieldMessage } from './FieldMessage';

interface FilterSectionProps {
  filterLevel: FilterLevel;
  onChange: (filterLevel: FilterLevel) => void;
}

export function FilterSection({ filterLevel, onChange }: FilterSectionProps) {
  const { t } = useTranslation();
  const title = t('profileEdit.filter.title');
  const options = Object.values(FilterLevel).map((value) => ({
    value,
    label: t(`profileEdit.filter.level.${value}`),
  }));
  return (
    <Section title={title}>
      <SegmentedControl label={title} options={options} value={filterLevel} onChange={onChange} />
      <FieldMessage message={t(`profileEdit.filter.description.${filterLevel}`)} />
    </Section>
  );
}
