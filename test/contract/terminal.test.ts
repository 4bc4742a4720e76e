import { expect } from 'vitest';

import { editionNames } from '../../dev/panel/editions';
import { DEMO_SSH_PASSWORD, sshdOf } from '../../dev/panel/terminal/sshd';
import { readSnapshot } from '../../src/panel/system/status';
import { contract } from '../support/contract';
import { eventually, SAMPLE_KEY, sshLogin, watchedTerminal } from '../support/terminal';

const { PANEL_SSH_USER, PANEL_SSH_PASSWORD } = process.env;
const deploy = sshLogin('deploy', { password: DEMO_SSH_PASSWORD });
const liveLogin = PANEL_SSH_USER ? sshLogin(PANEL_SSH_USER, { password: PANEL_SSH_PASSWORD }) : null;

async function runsCommands({ link, shows }: ReturnType<typeof watchedTerminal>) {
  await shows(/[#$] /);
  link.resize({ cols: 61, rows: 21 });
  link.type('stty size\r');
  await shows('21 61');
  link.type('uptime\r');
  await shows('load average');
  link.type('ping 127.0.0.1\r');
  await shows('icmp_seq=1');
  link.type('\x03');
  await shows('packets transmitted');
  link.type(`echo '{"host":"a"}' '"resize":1' 你好\r`);
  await shows('{"host":"a"} "resize":1 你好');
  link.close(true);
}

// A login by the key alone can add a key on the server, so it counts as a write.
contract('terminal', ({ writes }) => {
  writes('runs, resizes and interrupts', (panel) => runsCommands(watchedTerminal(panel, liveLogin)));
});

contract(
  'terminal with an SSH login',
  ({ onStandIn }) => {
    onStandIn(
      'runs commands, then leaves no shell behind and the API working',
      async (panel, { machine }) => {
        await runsCommands(watchedTerminal(panel, deploy));
        await eventually(() =>
          expect(sshdOf(machine).shells).toMatchObject([{ user: 'deploy', isOpen: false }]),
        );
        await expect(readSnapshot(panel)).resolves.toBeDefined();
      },
    );

    onStandIn('a private key opens its user’s shell, not root’s', async (panel, { machine }) => {
      sshdOf(machine).privateKeys.deploy = SAMPLE_KEY;
      const { link, shows, closeReason } = watchedTerminal(
        panel,
        sshLogin('deploy', { privateKey: SAMPLE_KEY }),
      );
      await shows('deploy@');
      link.type('exit\r');
      expect(await closeReason()).toMatchObject({ reason: 'exited' });
    });

    onStandIn('text that is a control message reaches the shell', async (panel, { machine }) => {
      const texts = [
        '{}',
        'new_bt_terminal',
        '{"resize_pty":1,"width":9,"height":9}',
        '{"cols":9,"rows":9,"resize":1}',
      ];
      const { link, shows } = watchedTerminal(panel, deploy);
      await shows('$ ');
      texts.forEach(link.type);
      await eventually(() => expect(sshdOf(machine).shells[0].typed).toBe(texts.join('')));
    });

    onStandIn('says why SSH gave no shell', async (panel, { machine }) => {
      const wrong = watchedTerminal(panel, sshLogin('deploy', { password: 'wrong' }));
      expect(await wrong.closeReason()).toMatchObject({ reason: 'wrong-login' });
      sshdOf(machine).isRunning = false;
      expect(await watchedTerminal(panel, deploy).closeReason()).toMatchObject({ reason: 'sshd-down' });
    });

    onStandIn('a refused upgrade fails the terminal alone', async (panel, { faults }) => {
      faults.on(({ headers }) => headers.upgrade === 'websocket', 'refuse');
      expect(await watchedTerminal(panel, deploy).closeReason()).toMatchObject({ reason: 'no-socket' });
      await expect(readSnapshot(panel)).resolves.toBeDefined();
    });

    onStandIn('after one refusal of the key, no further try reaches the panel', async (panel, standIn) => {
      standIn.machine.gate.key = 'another';
      for (let tries = 0; tries < 3; tries += 1)
        expect((await watchedTerminal(panel, deploy).closeReason()).message).toContain('wrong API key');
      expect(standIn.calls).toHaveLength(1);
    });

    onStandIn('a dropped link ends it', async (panel, standIn) => {
      const { shows, closeReason } = watchedTerminal(panel, deploy);
      await shows('$ ');
      standIn.dropConnections();
      expect(await closeReason()).toMatchObject({ reason: 'dropped' });
    });
  },
  editionNames,
);
