import type { ReactElement } from 'react';

import { DialogHost } from '../components/DialogHost';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { layout } from '../styles/layout';

export const screenLayout = ({ children }: { children: ReactElement }) => (
  <ErrorBoundary>
    <DialogHost>{children}</DialogHost>
  </ErrorBoundary>
);

/** Screens draw their own headers. */
export const stackOptions = {
  screenOptions: { headerShown: false, cardStyle: layout.fill },
  screenLayout,
};
