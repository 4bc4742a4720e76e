import { URL } from 'node:url';

import type { Handler, SocketHandler } from '../area';
import { Call } from '../core/call';
import type { Mishap } from '../core/faults';
import { refusalFrame } from '../core/gatekeeper';
import { pause } from '../core/link';
import { success } from '../core/replies';
import type { Machine } from '../machine/machine';
import { machineState } from '../machine/state';
import { type Command, type HelperProgram, parseCommand, PYTHON } from './command';

const LONGEST_COMMAND = 128 * 1024;

interface Shell {
  program?: HelperProgram;
  /** Lists a job among the stand-in's calls, and gives the fault that is due for it. */
  receive?: (call: Call) => Mishap;
  faultsById: Map<string, Mishap>;
}

export const shellOf = machineState((): Shell => ({ faultsById: new Map() }));

/** A job is one call, named as the job is, however often its id is asked for. */
function faultOf({ id, request }: Command, machine: Machine): Mishap {
  if (!request) return {};
  const { faultsById, receive } = shellOf(machine);
  const earlier = faultsById.get(id);
  if (earlier) return earlier.name === 'drop-after' || earlier.name === 'crash-after' ? {} : earlier;

  const fields = Object.entries(request.params).map(([name, value]) => [
    name,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
  const form = { ...Object.fromEntries(fields), action: request.job };
  const fault = receive?.(new Call('JOB', new URL('/helper', 'http://panel'), {}, form, {})) ?? {};
  faultsById.set(id, fault);
  return fault;
}

/** Resolves to the exit status, or to what becomes of the connection. */
async function execute(
  command: Command,
  machine: Machine,
  print: (line: string) => void,
  hangUp: AbortSignal,
) {
  const { program } = shellOf(machine);
  if (!program || !machine.disk.lstat(PYTHON)) return 127;
  const { name, delayMs, heldUntil, reply } = faultOf(command, machine);
  await pause(delayMs);
  await heldUntil;
  if (name === 'hang') return 'hang';
  if (name === 'drop-before') return 'drop';
  if (name === 'refuse') print(JSON.stringify({ id: command.id, error: { code: 'denied', data: {} } }));
  if (name === 'cut' || reply) print(String(reply?.body ?? `{"id":"${command.id}","res`));
  if (name === 'refuse' || name === 'false-success' || name === 'cut' || reply) return 0;

  if (!name) return program.run(command, print, hangUp);
  await program.run(command, () => undefined, hangUp);
  return name === 'drop-after' ? 'drop' : 137;
}

/** `/sock_shell`. It runs the helper's commands and no others. */
export const sockShell: SocketHandler = (socket, _call, machine, refusal) => {
  if (refusal) {
    socket.send(refusalFrame(refusal));
    return socket.close();
  }
  const commands = new Set<AbortController>();
  const print = (line: string) => !line.includes('tail: ') && socket.send(`${line}\n`);

  async function obey(frame: string) {
    if (frame === '' || frame === 'stop') return socket.close();
    const [, line = '', tag] = /^(.*) 2>&1; echo "exit (\d+) \$\?"$/.exec(frame) ?? [];
    const command = frame.length < LONGEST_COMMAND && parseCommand(line, machine);
    if (!command) return;
    const hangUp = new AbortController();
    commands.add(hangUp);
    const end = await execute(command, machine, print, hangUp.signal);
    commands.delete(hangUp);
    if (end === 'drop') socket.drop();
    else if (end !== 'hang') print(`exit ${tag} ${end}`);
  }

  socket.onText((frame) => void obey(frame));
  socket.onClose(() => commands.forEach((command) => command.abort()));
};

/** Leaves any other command to the next area. On a full disk it answers alike, and runs nothing. */
export const execShell: Handler = (call, machine) => {
  const command = parseCommand(call.need('shell').replace(/ >\/dev\/null 2>&1; exit$/, ''), machine);
  if (!command) return undefined;
  const isFull = machine.profile.disks.some(({ path, usedPct }) => path === '/' && usedPct >= 100);
  if (!isFull) void execute(command, machine, () => undefined, new AbortController().signal);
  return success(machine.say('Command sent', '命令已发送'));
};
