import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/design-system/spacing';
import { useNetwork } from '@/hooks/useNetwork';
import { getNameErrorMessage } from '@/i18n/validationMessages';

import { SetupFailure } from './SetupFailure';
import { StepLayout, type StepProps } from './StepLayout';

const SUGGESTED_ROOMS = [
  'bedroom',
  'kitchen',
  'office',
  'hall',
  'landing',
  'loft',
  'upstairs',
  'garage',
] as const;

export function RoomStep(props: StepProps) {
  const { t } = useTranslation();
  const usedNames = useNetwork((state) => state.nodes.map((node) => node.name));
  const { extender, roomName, isLive, isSaving, setRoomName, finishSetup } = props.wizard;
  if (!extender) return <SetupFailure {...props} reason="ended" />;

  const error = getNameErrorMessage(roomName ?? '');
  const canFinish = error === null && isLive;
  const suggestions = SUGGESTED_ROOMS.map((room) => t(`extender.room.suggestions.${room}`)).filter(
    (name) => !usedNames.includes(name),
  );
  return (
    <StepLayout
      {...props}
      title={t('extender.room.title')}
      message={t('extender.room.message')}
      footer={
        <Button
          label={t('extender.room.confirm')}
          isBusy={isSaving}
          isDisabled={!canFinish}
          onPress={finishSetup}
        />
      }
    >
      <TextField
        label={t('extender.room.label')}
        placeholder={t('extender.room.placeholder')}
        enterKeyHint="done"
        value={roomName ?? ''}
        error={roomName === null ? null : error}
        onChangeText={setRoomName}
        onSubmitEditing={canFinish ? finishSetup : undefined}
      />
      <View
        accessibilityRole="radiogroup"
        aria-label={t('extender.room.suggestionsLabel')}
        style={styles.suggestions}
      >
        {suggestions.map((name) => (
          <Chip
            key={name}
            label={name}
            isSelected={name === roomName}
            onPress={() => setRoomName(name)}
          />
        ))}
      </View>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
