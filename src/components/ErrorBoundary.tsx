import { Component, type ReactNode } from 'react';

import { t } from '../locales';
import { EmptyState } from './list/EmptyState';
import { Screen } from './screen/Screen';

/** Keeps one broken screen from taking down the app. The error is not shown, as it may quote a reply. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { isBroken: boolean }> {
  override state = { isBroken: false };

  static getDerivedStateFromError() {
    return { isBroken: true };
  }

  override render() {
    if (!this.state.isBroken) return this.props.children;
    return (
      <Screen title="Pilotlight">
        <EmptyState
          icon="alert-circle-outline"
          tone="bad"
          title={t('common.brokenTitle')}
          message={t('common.brokenMessage')}
          action={{ label: t('common.tryAgain'), onPress: () => this.setState({ isBroken: false }) }}
        />
      </Screen>
    );
  }
}
