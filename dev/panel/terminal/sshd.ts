import type { Machine } from '../machine/machine';
import { machineState } from '../machine/state';
import type { Shell } from './shell';

export const DEMO_SSH_PASSWORD = 'demo-password';

/** What decides a terminal's login, and every shell that one has opened. */
export const sshdOf = machineState(() => ({
  isRunning: true,
  takesPasswords: true,
  /** Whether a first message of `{}` gives root's shell. */
  takesApiKeyAlone: true,
  passwords: { root: DEMO_SSH_PASSWORD, deploy: DEMO_SSH_PASSWORD } as Record<string, string>,
  privateKeys: {} as Record<string, string>,
  shells: [] as Shell[],
}));

export interface Credentials {
  port?: number;
  username?: string;
  password?: string;
  pkey?: string;
}

export type LoginFailure = 'no-login' | 'wrong-login' | 'passwords-off' | 'sshd-down';

export function logIn(machine: Machine, credentials: Credentials): { user: string; failure?: LoginFailure } {
  const sshd = sshdOf(machine);
  const { port, username: user = 'root', password, pkey } = credentials;
  if (port === undefined || password === undefined)
    return { user: 'root', failure: sshd.takesApiKeyAlone ? undefined : 'no-login' };
  if (!sshd.isRunning) return { user, failure: 'sshd-down' };
  if (!pkey && !sshd.takesPasswords) return { user, failure: 'passwords-off' };
  const isRight = pkey ? sshd.privateKeys[user] === pkey : sshd.passwords[user] === password;
  return { user, failure: isRight ? undefined : 'wrong-login' };
}
