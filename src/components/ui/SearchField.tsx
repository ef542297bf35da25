import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface SearchFieldProps {
  placeholder: string;
  /** Replaces `placeholder` on a narrow phone or with large text. */
  shortPlaceholder?: string;
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField({
  placeholder,
  shortPlaceholder = placeholder,
  ...props
}: SearchFieldProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  return (
    <InputBox
      aria-label={placeholder}
      placeholder={isCompact ? shortPlaceholder : placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} color="textSecondary" size={18} />}
      trailing={
        props.value !== '' && (
          <IconButton
            variant="plain"
            icon={X}
            color="textSecondary"
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
