import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
  /** Further actions, below "Try again". */
  children?: ReactNode;
}

export function ErrorState({ title, message, onRetry, children }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState icon={TriangleAlert} color="warningGraphic" title={title} message={message}>
      <Button label={t('common.tryAgain')} onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
