import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';

export function PasswordField(props: TextFieldProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      isVerbatim
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          variant="plain"
          color="textSecondary"
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'wifi.hidePassword' : 'wifi.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
