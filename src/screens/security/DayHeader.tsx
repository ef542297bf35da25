import { SectionHeader } from '@/components/ui/SectionHeader';
import { useFormatters } from '@/hooks/useFormatters';

export function DayHeader({ dayStartMs }: { dayStartMs: number }) {
  return <SectionHeader title={useFormatters().formatDay(dayStartMs)} />;
}
