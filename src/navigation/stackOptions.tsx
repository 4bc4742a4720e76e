import type { ReactElement } from 'react';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { layout } from '../styles/layout';

export const withErrorBoundary = ({ children }: { children: ReactElement }) => (
  <ErrorBoundary>{children}</ErrorBoundary>
);

/** Screens draw their own headers. */
export const stackOptions = {
  screenOptions: { headerShown: false, cardStyle: layout.fill },
  screenLayout: withErrorBoundary,
};
