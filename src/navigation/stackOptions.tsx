import type { ReactElement } from 'react';

import { DialogHost } from '../components/DialogHost';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { InFrontProvider } from '../components/screen/InFront';
import { layout } from '../styles/layout';

export const screenLayout = ({ children }: { children: ReactElement }) => (
  <ErrorBoundary>
    <InFrontProvider>
      <DialogHost>{children}</DialogHost>
    </InFrontProvider>
  </ErrorBoundary>
);

/** Screens draw their own headers. */
export const stackOptions = {
  screenOptions: { headerShown: false, cardStyle: layout.fill },
  screenLayout,
};
