import { t } from 'i18next';
import { Component, type ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ErrorState
          title={t('errors.crash.title')}
          message={t('errors.crash.message')}
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
