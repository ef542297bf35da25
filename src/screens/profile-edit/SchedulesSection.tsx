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
import type { ProfileEditor } from './useProfileEditor';
import { WeekView } from './WeekView';

export function SchedulesSection({ editor }: { editor: ProfileEditor }) {
  const { t } = useTranslation();
  const { random, haptics } = useRuntime().services;
  const [editedSchedule, setEditedSchedule] = useState<Schedule | null>(null);
  const [isAdditionRefused, setIsAdditionRefused] = useState(false);
  const { schedules } = editor.fields;
  const setSchedules = (nextSchedules: Schedule[]) =>
    editor.updateFields({ schedules: nextSchedules });

  function openSchedule(schedule: Schedule) {
    // Without a draft, a poll could replace `schedules` while the sheet is open.
    editor.startDraft();
    setIsAdditionRefused(false);
    setEditedSchedule(schedule);
  }

  function closeSchedule() {
    editor.discardUnchangedDraft();
    setEditedSchedule(null);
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
          onSubmit={(schedule) => setSchedules(upsertRecords(schedules, [schedule]))}
          onDelete={() => setSchedules(schedules.filter(({ id }) => id !== editedSchedule.id))}
          onClose={closeSchedule}
        />
      )}
    </Section>
  );
}
