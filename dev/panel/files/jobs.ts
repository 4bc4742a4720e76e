import { posix } from 'node:path';

import type { Handler } from '../area';
import { success } from '../core/replies';
import type { Machine } from '../machine/machine';
import { membersOf } from './archiveFormats';
import { setThroughout } from './shell';
import { filesOf } from './state';

const START = /^setsid bash (\/root\/\.pilotlight\/\S+)\/file-job\.sh > \1\/out 2>&1 < \/dev\/null &$/;
const ORDER = /^set -- ((?:'[^']*'|\\'| )+)\n/;
const STAGE = '/root/.pilotlight/stage';

type Ending = [exit: number, words?: string];
type Work = (machine: Machine, ...words: string[]) => Ending;

const wordsOf = (script: string) =>
  (ORDER.exec(script)?.[1]?.match(/(?:'[^']*'|\\')+/g) ?? []).map((word) =>
    word.replace(/'([^']*)'|\\(')/g, '$1$2'),
  );

const move: Work = ({ disk }, from, to) => {
  if (disk.realPath(posix.dirname(from)) === disk.realPath(posix.dirname(to))) return [71, to];
  const isFolder = (path: string) => disk.lstat(path)?.kind === 'folder';
  for (const path of [from, ...disk.walk(from).map((item) => item.path)]) {
    const other = to + path.slice(from.length);
    if (disk.lstat(other) && isFolder(other) !== isFolder(path)) return [70, other];
  }
  disk.move(from, to);
  return [0];
};

const unpack: Work = (machine, folder, archive, password, fallbackOwner) => {
  const { disk } = machine;
  if (password !== (filesOf(machine).passwords.get(archive) ?? password)) return [73];
  const members = Object.entries(membersOf(archive, disk.read(archive) ?? Buffer.alloc(0)));
  if (members.length === 0 || filesOf(machine).isDiskFull) return [74];
  for (const [name, data] of members) {
    if (name.endsWith('/')) disk.makeFolder(posix.join(STAGE, name));
    else disk.write(posix.join(STAGE, name), Buffer.from(data));
  }
  const parent = disk.makeFolder(posix.dirname(archive));
  const [owner, group] = parent.owner === 'root' ? fallbackOwner.split(':') : [parent.owner, parent.group];
  if (owner) setThroughout(machine, STAGE, { owner, group });
  return move(machine, STAGE, disk.realPath(folder));
};

const works: Partial<Record<string, Work>> = {
  move,
  move_if_free: (machine, from, to) => (machine.disk.lstat(to) ? [76, to] : move(machine, from, to)),
  unpack,
  unpack_over: unpack,
  copy(machine, from, to) {
    if (filesOf(machine).isDiskFull) return [1, 'cp: No space left on device'];
    machine.disk.copy(machine.disk.realPath(from), STAGE);
    return move(machine, STAGE, to);
  },
  replace({ disk }, from, to) {
    const { mode, owner, group } = disk.stat(to) ?? {};
    Object.assign(disk.stat(from) ?? {}, { mode, owner, group });
    disk.move(from, to);
    return [0];
  },
  check: ({ disk }, archive) =>
    Object.keys(membersOf(archive, disk.read(archive) ?? Buffer.alloc(0))).length > 0 ? [0] : [75, archive],
};

/** Runs nothing: it acts out the order at the top of file-job.sh, and leaves any other command to the next area. */
export const execShell: Handler = (call, machine) => {
  const [, folder] = START.exec(call.need('shell')) ?? [];
  if (!folder) return undefined;
  const [name = '', ...words] = wordsOf(machine.disk.readText(`${folder}/file-job.sh`) ?? '');
  const { pid } = machine.processes.spawn({ name: 'bash', commandLine: ['bash', `${folder}/file-job.sh`] });
  const [exit, complaint = ''] = works[name]?.(machine, ...words) ?? [127];
  machine.disk.remove(STAGE);
  machine.processes.end(pid);
  machine.disk.write(`${folder}/out`, `pid=${pid}\n${complaint}\nexit=${exit}\n`);
  return success(machine.say('Command sent', '命令已发送'));
};
