import { z } from 'zod';

import { sshLoginRule, type SshLogin } from '../panel/terminal/login';
import type { RecordKind } from './records';
import { readSecret, secretRef, type KeyStore } from './secrets';

/** The servers on which the user has agreed to a login by the API key alone. */
export const keyLoginConsents: RecordKind<true> = { name: 'key-login-consent', schema: z.literal(true) };

export const textSizeRecords: RecordKind<number> = {
  name: 'terminal-text-size',
  schema: z.number().positive(),
};

export function keptLoginOf(keyStore: KeyStore, serverId: string) {
  const ref = secretRef(serverId, 'ssh-login');
  return {
    read: () =>
      readSecret(keyStore, ref)
        .then((secret) => sshLoginRule.parse(JSON.parse(secret ?? '')))
        .catch(() => null),
    keep: (login: SshLogin) => keyStore.set(ref, JSON.stringify(login)),
    forget: () => keyStore.remove(ref),
  };
}
