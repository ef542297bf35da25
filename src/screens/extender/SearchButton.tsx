import { Button } from '@/components/ui/Button';

import type { ExtenderWizard } from './useExtenderWizard';

export function SearchButton({ wizard, label }: { wizard: ExtenderWizard; label: string }) {
  return (
    <Button
      label={label}
      isBusy={wizard.isSaving}
      isDisabled={!wizard.isLive}
      onPress={wizard.startSearch}
    />
  );
}
