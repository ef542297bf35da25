import { normalizeName } from '@/domain/name';
import { getNameErrorMessage } from '@/i18n/validationMessages';

import { TextInputSheet, type TextInputSheetProps } from './TextInputSheet';

/** Edits the name of a device, node or profile. `onSubmit` receives the normalised name. */
export function RenameSheet({ field, onSubmit, ...props }: Omit<TextInputSheetProps, 'getError'>) {
  return (
    <TextInputSheet
      field={{ selectTextOnFocus: true, autoComplete: 'off', ...field }}
      getError={getNameErrorMessage}
      onSubmit={(text) => onSubmit(normalizeName(text))}
      {...props}
    />
  );
}
