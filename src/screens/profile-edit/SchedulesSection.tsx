import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schedule } from '@/api/gateway/generated/types';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { LIST_LIMITS } from '@/domain/limits';
import { canAddSchedule } from '@/domain/schedule';
import { useRuntime } from '@/hooks/useRuntime';
import { upsertRecords } from '@/store/network/snapshot';

import { FieldMessage } from './FieldMessage';
import { PresetChips } from './PresetChips';
import { suggestPreset, type SchedulePreset } from './schedulePresets';
import { ScheduleRow } from './ScheduleRow';
import { ScheduleSheet } from './ScheduleSheet';
import { WeekView } from './WeekView';

interface SchedulesSectionProps {
  schedules: Schedule[];
  onChange: (schedules: Schedule[]) => void;
}

export function SchedulesSection({ schedules, onChange }: SchedulesSectionProps) {
  const { t } = useTranslation();
  const { random, haptics } = useRuntime().services;
  const [editedSchedule, setEditedSchedule] = useState<Schedule | null>(null);
  const [isAdditionRefused, setIsAdditionRefused] = useState(false);

  function openSchedule(schedule: Schedule) {
    // Starts the draft, so that a poll cannot replace `schedules` beneath the open sheet.
    onChange(schedules);
    setIsAdditionRefused(false);
    setEditedSchedule(schedule);
  }

  function addSchedule(preset: SchedulePreset) {
    if (canAddSchedule(schedules)) return openSchedule({ ...preset, id: random.createUuid() });
    haptics.playRefusal();
    setIsAdditionRefused(true);
  }

  return (
    <Section
      title={t('profileEdit.schedules.title')}
      action={{
        label: t('profileEdit.schedules.add'),
        onPress: () => addSchedule(suggestPreset(schedules)),
      }}
    >
      {isAdditionRefused && (
        <FieldMessage
          isError
          message={t('profileEdit.schedules.limit', { maxCount: LIST_LIMITS.schedules })}
        />
      )}
      {schedules.length === 0 ? (
        <>
          <PresetChips onSelect={addSchedule} />
          <FieldMessage message={t('profileEdit.schedules.empty')} />
        </>
      ) : (
        <>
          <WeekView schedules={schedules} />
          <ListCard>
            {schedules.map((schedule) => (
              <ScheduleRow
                key={schedule.id}
                schedule={schedule}
                onPress={() => openSchedule(schedule)}
              />
            ))}
          </ListCard>
        </>
      )}
      {editedSchedule && (
        <ScheduleSheet
          initialSchedule={editedSchedule}
          isNew={!schedules.some(({ id }) => id === editedSchedule.id)}
          onSubmit={(schedule) => onChange(upsertRecords(schedules, [schedule]))}
          onDelete={() => onChange(schedules.filter(({ id }) => id !== editedSchedule.id))}
          onClose={() => setEditedSchedule(null)}
        />
      )}
    </Section>
  );
}
