import { z } from 'zod';

import { sshLoginRule, type SshLogin } from '../panel/terminal/login';
import type { RecordKind } from './records';
import { readSecret, secretRef, type KeyStore } from './secrets';

const COMMANDS_KEPT = 100;
export const LONGEST_KEPT_COMMAND = 2000;

const historySchema = z.array(z.object({ command: z.string(), ranAt: z.number() }));

type History = z.infer<typeof historySchema>;

/** By server, newest first. */
export const historyRecords: RecordKind<History> = { name: 'command-history', schema: historySchema };

export const savedCommandRecords: RecordKind<string[]> = {
  name: 'saved-commands',
  schema: z.array(z.string()),
};

/** The servers on which the user has agreed to a login by the API key alone. */
export const keyLoginConsents: RecordKind<true> = { name: 'key-login-consent', schema: z.literal(true) };

export const textSizeRecords: RecordKind<number> = {
  name: 'terminal-text-size',
  schema: z.number().positive(),
};

export const withCommand = (command: string, history: History = []) =>
  [{ command, ranAt: Date.now() }, ...history.filter((entry) => entry.command !== command)].slice(
    0,
    COMMANDS_KEPT,
  );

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
