import { useStore } from 'zustand';

import { useIsConnected } from '../app/useLink';
import type { Session } from '../../state/terminal/session';

export function useCanType(session: Session) {
  const hasShell = useStore(session.state, ({ phase }) => phase === 'connected');
  return useIsConnected() && hasShell;
}
