import type { ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { useStore } from 'zustand';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DialogHost } from '../../components/DialogHost';
import { Frame } from '../../components/screen/frame';
import { Writable } from '../../components/writable';
import { useAwakeForJobs } from '../../hooks/app/useAwakeForJobs';
import { useIsConnected } from '../../hooks/app/useLink';
import { useRuntime } from '../../hooks/app/useRuntime';
import { OfflineBanner } from './OfflineBanner';
import { ToastDetails } from './ToastDetails';
import { Toasts } from './Toasts';

const frame = { banner: <OfflineBanner />, toasts: <Toasts /> };

function OpenQuestion() {
  const question = useStore(useRuntime().questions.open);
  return question && <ConfirmDialog key={question.id} {...question} />;
}

export function AppShell({ children }: { children: ReactNode }) {
  useAwakeForJobs();
  return (
    <Frame value={frame}>
      <Writable value={useIsConnected()}>
        <Portal.Host>
          <DialogHost>
            {children}
            <ToastDetails />
            <OpenQuestion />
          </DialogHost>
        </Portal.Host>
      </Writable>
    </Frame>
  );
}
