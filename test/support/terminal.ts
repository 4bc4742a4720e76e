import { expect, onTestFinished, vi } from 'vitest';

import type { Panel } from '../../src/panel/client/panel';
import type { CloseReason } from '../../src/panel/terminal/closeReasons';
import type { SshLogin } from '../../src/panel/terminal/login';
import { openTerminal } from '../../src/panel/terminal/openTerminal';

export const SAMPLE_KEY =
  '-----BEGIN OPENSSH PRIVATE KEY-----\nbm90IGEga2V5\n-----END OPENSSH PRIVATE KEY-----';

export const sshLogin = (user: string, { password = '', privateKey = '', passphrase = '' }): SshLogin => ({
  user,
  method: privateKey ? 'key' : 'password',
  password,
  privateKey,
  passphrase,
});

export const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 20_000, interval: 10 });

/** A link that closes with the test, and all that it has reported. */
export function watchedTerminal(panel: Panel, login: SshLogin | null = null) {
  const seen = { isOpen: false, isJoined: false, output: '', endings: [] as CloseReason[] };
  const link = openTerminal(panel, login, {
    onOpen: (isJoined) => Object.assign(seen, { isOpen: true, isJoined }),
    onOutput: (text) => (seen.output += text),
    onEnd: (closeReason) => seen.endings.push(closeReason),
  });
  onTestFinished(() => link.close());
  return {
    link,
    seen,
    shows: (text: string | RegExp) => eventually(() => expect(seen.output).toMatch(text)),
    async closeReason() {
      await eventually(() => expect(seen.endings).toHaveLength(1));
      return seen.endings[0];
    },
  };
}
