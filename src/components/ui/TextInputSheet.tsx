import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsMounted } from '@/hooks/useIsMounted';

import { Button } from './Button';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import { Sheet } from './Sheet';
import { TextField, type TextFieldProps } from './TextField';

export interface TextInputSheetProps {
  title: string;
  field: Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'>;
  initialValue: string;
  /** Returns the message for invalid text, otherwise null. */
  getError: (text: string) => string | null;
  /** The sheet closes on success, and keeps the text on failure. */
  onSubmit: (text: string) => Promise<{ isSuccess: boolean }>;
  onClose: () => void;
  /** Further actions, below Save. */
  children?: ReactNode;
}

export function TextInputSheet({
  title,
  field,
  initialValue,
  getError,
  onSubmit,
  onClose,
  children,
}: TextInputSheetProps) {
  const { t } = useTranslation();
  const isMounted = useIsMounted();
  const [editedText, setEditedText] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const text = editedText ?? initialValue;
  const error = getError(text);

  async function submitText() {
    // Reveals the error of unedited text, and keeps the text if `initialValue` changes meanwhile.
    setEditedText(text);
    if (error !== null || isSaving) return;
    setIsSaving(true);
    const { isSuccess } = await onSubmit(text);
    setIsSaving(false);
    if (isSuccess && isMounted()) onClose();
  }

  function requestClose() {
    if (text === initialValue || isSaving) onClose();
    else setIsConfirmingDiscard(true);
  }

  if (isConfirmingDiscard) {
    return (
      <DiscardChangesSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
    );
  }
  return (
    <Sheet title={title} onClose={requestClose}>
      <TextField
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        value={text}
        error={editedText === null ? null : error}
        onChangeText={setEditedText}
        onSubmitEditing={submitText}
        {...field}
      />
      <Button
        label={t('common.save')}
        isDisabled={error !== null}
        isBusy={isSaving}
        onPress={submitText}
      />
      {children}
    </Sheet>
  );
}
