import { createContext, useContext, type ReactNode } from 'react';

/** What the app puts around every screen, so that no screen can forget it. */
interface FrameParts {
  /** Inside a server, every header and dialog names it. */
  serverName?: string;
  banner?: ReactNode;
  toasts?: ReactNode;
  /** Gives the server's context to what a portal draws outside its screens. */
  withServer?: (content: ReactNode) => ReactNode;
  /** Only where the server cannot run the helper. Says so. */
  refuseHelperJob?: () => void;
}

export const Frame = createContext<FrameParts>({});
export const useFrame = () => useContext(Frame);
