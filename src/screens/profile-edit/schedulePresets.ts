import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import Utensils from 'lucide-react-native/icons/utensils';

import type { Schedule } from '@/api/gateway/generated/types';
import { isOvernight, SCHEDULE_PRESETS, type SchedulePresetId } from '@/domain/schedule';

export type SchedulePreset = Omit<Schedule, 'id'>;

export const PRESET_OPTIONS: { id: SchedulePresetId; icon: LucideIcon }[] = [
  { id: 'bedtime', icon: Moon },
  { id: 'homework', icon: BookOpen },
  { id: 'dinner', icon: Utensils },
];

export function getPreset(presetId: SchedulePresetId): SchedulePreset {
  const name = t(`profileEdit.schedules.presets.${presetId}`);
  return { ...SCHEDULE_PRESETS[presetId], name, action: 'block' };
}

/** The first preset that `schedules` does not use yet. */
export function suggestPreset(schedules: Schedule[]): SchedulePreset {
  const usedNames = schedules.map(({ name }) => name);
  const option = PRESET_OPTIONS.find(({ id }) => !usedNames.includes(getPreset(id).name));
  return getPreset(option?.id ?? 'bedtime');
}

export function getScheduleIcon(schedule: Schedule): LucideIcon {
  const option = PRESET_OPTIONS.find(({ id }) => getPreset(id).name === schedule.name);
  return option?.icon ?? (isOvernight(schedule) ? Moon : Clock);
}
