import { z } from 'zod';

import { msg } from '../../locales';
import { PanelError } from '../client/errors';
import { numeric, optionalText, text } from '../client/fields';
import type { Panel } from '../client/panel';
import { writeAndVerify } from '../client/writeAndVerify';
import { readSystemFile } from '../system/systemFile';

/** The panel samples each process for 0.1 s, so a busy server takes far longer than a usual read. */
const LISTING_MS = 90_000;

const processRow = z
  .object({
    pid: numeric.pipe(z.int()),
    name: text,
    user: optionalText,
    cpu_percent: numeric.catch(0),
    memory_percent: numeric.catch(0),
  })
  .transform(({ cpu_percent, memory_percent, ...rest }) => ({
    ...rest,
    cpuPct: cpu_percent,
    memoryPct: memory_percent,
  }));

export type Process = z.infer<typeof processRow>;

export const listProcesses = (panel: Panel) =>
  panel.read('/ajax?action=GetProcessList', {}, z.array(processRow), { timeoutMs: LISTING_MS });

/** The panel would end these if asked, and leave no way to reach the server from a phone. */
export const isVital = ({ pid, name }: Process) =>
  pid <= 1 || ['BT-Panel', 'BT-Task', 'webserver'].includes(name);

export const isRemoteLogin = ({ name }: Process) => /^(sshd|dropbear)/.test(name);

/** The kernel keeps a name's first 15 characters. */
async function isRunning(panel: Panel, { pid, name }: Process) {
  const command = await readSystemFile(panel, `/proc/${pid}/comm`);
  return command !== null && command.trim() === name.slice(0, 15).trim();
}

export async function endProcess(panel: Panel, process: Process) {
  const { pid, name } = process;
  if (isVital(process)) throw new PanelError('invalid', msg('processes.vital', { name }));
  // The list may be minutes old, and its pid may since have gone to another program.
  if (!(await isRunning(panel, process))) throw new PanelError('invalid', msg('processes.gone', { name }));

  return writeAndVerify({
    send: () => panel.write('/ajax?action=KillProcess', { pid }),
    readBack: async () => !(await isRunning(panel, process)),
    settlesOn: panel,
    noEffect: msg('processes.stillThere', { name }),
  });
}
