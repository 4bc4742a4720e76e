import PQueue from 'p-queue';

import { msg } from '../../locales';
import { hasCode, PanelError } from '../client/errors';
import type { Panel } from '../client/panel';
import { readSystemFile } from '../system/systemFile';
import { commandLine, PYTHON, stateFileOf, type Channel, type Command } from './channel';
import { accessOf, isInstalled, uploadText } from './serverFiles';
import { isFinal, parseStateFile } from './states';

const SCRIPT = '/tmp/panelShell.sh';
const POLLS_FOR_START = 6;
/** After this many unchanged polls the job may have died unwatched, which `follow` finds out. */
const POLLS_BEFORE_FOLLOW = 20;
const polling = { attempts: 100_000, intervalMs: (attempt: number) => Math.min(100 * attempt, 1500) };

/** The panel writes each command into this file and runs it as root, whoever else can write to it. */
async function secureScript(panel: Panel) {
  const isWritableByOthers = (mode: string) => (parseInt(mode, 8) & 0o022) !== 0;
  let access = await accessOf(panel, SCRIPT);
  if (!access) {
    await uploadText(panel, '/tmp', 'panelShell.sh', '\n');
    access = await accessOf(panel, SCRIPT);
  }
  // BaoTa gives an upload its folder's mode, which here is 777.
  if (access?.owner === 'root' && isWritableByOthers(access.mode)) {
    const params = { filename: SCRIPT, user: 'root', access: '600', all: 'False' };
    await panel.write('/files?action=SetFileAccess', params);
    access = await accessOf(panel, SCRIPT);
  }
  if (access?.owner !== 'root' || isWritableByOthers(access.mode)) {
    throw new PanelError('failed', msg('helper.unsafeScript', { path: SCRIPT }));
  }
}

/** For a panel behind a proxy that refuses WebSockets: ExecShell starts the helper, and its state is polled. */
export function createExecShellChannel(panel: Panel): Channel {
  // Of two commands at once, the panel's one script file would lose one.
  const inTurn = new PQueue({ concurrency: 1 });

  const execute = (command: Command, onSend?: () => void) =>
    inTurn.add(async () => {
      await secureScript(panel);
      const line = commandLine({ ...command, mode: command.mode === 'run' ? 'start' : command.mode });
      onSend?.();
      try {
        await panel.write('/files?action=ExecShell', {
          path: '/root',
          shell: `${line} >/dev/null 2>&1; exit`,
        });
      } catch (error) {
        if (!hasCode(error, 'unknown')) throw error;
      }
    });

  return {
    // Nothing here would show a reboot, so it is looked for each time.
    hasHelper: false,
    tell: (command) => void execute(command).catch(() => undefined),

    async attach(command, { onSend, onState }) {
      const [python, hasProgram] = await Promise.all([accessOf(panel, PYTHON), isInstalled(panel)]);
      if (!python) return 'no-python';
      if (!hasProgram) return 'not-installed';
      await execute(command, onSend);

      const { id } = command;
      let last: string | null = null;
      let unchangedPolls = 0;
      let followAt = POLLS_BEFORE_FOLLOW;
      const end = await panel.poll(async () => {
        const text = await readSystemFile(panel, stateFileOf(id));
        unchangedPolls = text === last ? unchangedPolls + 1 : 0;
        last = text;
        if (text === null) return unchangedPolls < POLLS_FOR_START ? undefined : ('died' as const);

        const state = parseStateFile(text);
        if (isFinal(state)) return state;
        onState(state);
        if (unchangedPolls === followAt) {
          followAt *= 2;
          await execute({ mode: 'follow', id, argument: '-1' });
        }
        return undefined;
      }, polling);
      return end ?? 'died';
    },
  };
}
