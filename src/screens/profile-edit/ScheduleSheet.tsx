import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schedule } from '@/api/gateway/generated/types';
import { Button } from '@/components/ui/Button';
import { DiscardChangesSheet } from '@/components/ui/DiscardChangesSheet';
import { Sheet } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { normalizeName } from '@/domain/name';
import { listScheduleErrors } from '@/domain/schedule';
import { getNameErrorMessage } from '@/i18n/validationMessages';

import { DayChips } from './DayChips';
import { FieldMessage } from './FieldMessage';
import { PresetChips } from './PresetChips';
import { ScheduleDuration } from './ScheduleDuration';
import { ScheduleTimeFields } from './ScheduleTimeFields';

interface ScheduleSheetProps {
  initialSchedule: Schedule;
  isNew: boolean;
  onSubmit: (schedule: Schedule) => void;
  onDelete: () => void;
  onClose: () => void;
}

export function ScheduleSheet({
  initialSchedule,
  isNew,
  onSubmit,
  onDelete,
  onClose,
}: ScheduleSheetProps) {
  const { t } = useTranslation();
  const [schedule, setSchedule] = useState(initialSchedule);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const updateSchedule = (changes: Partial<Schedule>) =>
    setSchedule((previous) => ({ ...previous, ...changes }));
  const errors = listScheduleErrors(schedule);

  function requestClose() {
    if (isEqual(schedule, initialSchedule)) onClose();
    else setIsConfirmingDiscard(true);
  }

  function submitSchedule() {
    onSubmit({ ...schedule, name: normalizeName(schedule.name) });
    onClose();
  }

  function deleteSchedule() {
    onDelete();
    onClose();
  }

  if (isConfirmingDiscard) {
    return (
      <DiscardChangesSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
    );
  }
  return (
    <Sheet
      title={t(`profileEdit.schedule.${isNew ? 'newTitle' : 'editTitle'}`)}
      onClose={requestClose}
    >
      {isNew && <PresetChips selectedName={schedule.name} onSelect={updateSchedule} />}
      <TextField
        label={t('profileEdit.schedule.name')}
        value={schedule.name}
        error={getNameErrorMessage(schedule.name)}
        returnKeyType="done"
        onChangeText={(name) => updateSchedule({ name })}
      />
      <ScheduleTimeFields times={schedule} onChange={updateSchedule} />
      {errors.includes('equal_times') && (
        <FieldMessage isError message={t('profileEdit.schedule.errors.equal_times')} />
      )}
      <DayChips days={schedule.days} onChange={(days) => updateSchedule({ days })} />
      {errors.includes('no_days') && (
        <FieldMessage isError message={t('profileEdit.schedule.errors.no_days')} />
      )}
      {errors.length === 0 && <ScheduleDuration schedule={schedule} />}
      <Button label={t('common.done')} isDisabled={errors.length > 0} onPress={submitSchedule} />
      {!isNew && (
        <TextButton
          color="danger"
          label={t('profileEdit.schedule.delete')}
          onPress={deleteSchedule}
        />
      )}
    </Sheet>
  );
}
