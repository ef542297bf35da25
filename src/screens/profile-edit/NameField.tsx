import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';
import { getNameErrorMessage } from '@/i18n/validationMessages';

export interface NameFieldProps {
  name: string;
  onChange: (name: string) => void;
  autoFocus?: boolean;
}

export function NameField({ name, onChange, autoFocus }: NameFieldProps) {
  const { t } = useTranslation();
  const [isTouched, setIsTouched] = useState(false);
  const errorMessage = getNameErrorMessage(name);

  function changeName(text: string) {
    setIsTouched(true);
    onChange(text);
  }

  return (
    <TextField
      label={t('profileEdit.name.label')}
      placeholder={t('profileEdit.name.placeholder')}
      value={name}
      error={isTouched ? errorMessage : null}
      hint={errorMessage ? t('profileEdit.name.hint') : undefined}
      autoFocus={autoFocus}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={changeName}
    />
  );
}
