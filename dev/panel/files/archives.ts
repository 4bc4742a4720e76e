import { posix } from 'node:path';

import type { Handler } from '../area';
import { success } from '../core/replies';
import { machineState } from '../machine/state';
import { membersOf, packMembers } from './archiveFormats';
import { noSuchFile } from './changes';
import { rewrittenFile, withPath } from './rewriting';
import { asWrittenByTar, giveToWebUser, measure, survivesQuoting, unquoted } from './shell';
import { filesOf } from './state';

const MB = 1024 * 1024;

interface QueuedTask {
  row: { type: string; shell: string; other: object | string };
  addedAt: number;
  work(): void;
}

const queueOf = machineState(() => new Set<QueuedTask>());

/** A task's work is done when it is first asked about after its time. */
export const unfinishedTasks: Handler = (_call, machine) => {
  const queue = queueOf(machine);
  for (const task of queue) {
    if (Date.now() - task.addedAt < filesOf(machine).queueMs) continue;
    queue.delete(task);
    task.work();
  }
  return [...queue].map(({ row }, index) => ({
    id: index + 1,
    ...row,
    status: index === 0 ? -1 : 0,
    log: '',
  }));
};

export const zip = withPath((folder, call, machine) => {
  const { disk } = machine;
  const [sfile, dfile] = [rewrittenFile(call.need('sfile')), rewrittenFile(call.need('dfile'))];
  const z_type = call.need('z_type');
  const sources = sfile.split(',').map((name) => posix.join(folder, name));
  if (sources.length === 1 && !sources.every((path) => disk.exists(path))) return noSuchFile(machine);
  for (const path of sources) measure(machine, path);

  function work() {
    filesOf(machine).shellAccidents.push(...sfile.split(',').filter((name) => name.startsWith('-')));
    if (!survivesQuoting(machine, folder, sfile, dfile)) return;
    const existing = z_type === 'zip' && disk.read(dfile);
    const members = existing ? membersOf(dfile, existing) : {};
    for (const path of sources.flatMap((source) => [source, ...disk.walk(source).map((item) => item.path)])) {
      const [name, bytes] = [posix.relative(folder, path), disk.read(path)];
      if (disk.exists(path)) members[bytes ? name : `${name}/`] = bytes ?? new Uint8Array();
    }
    if (z_type === 'zip' && Object.keys(members).length === 0) return;
    const bytes = packMembers(members, z_type);
    disk.write(dfile, z_type === 'zip' ? bytes : asWrittenByTar(machine, bytes));
    for (const path of machine.isBaota ? unquoted(machine, dfile) : [dfile]) giveToWebUser(machine, path);
  }

  const size = sources.reduce((sum, path) => sum + disk.size(path), 0);
  if (size > (machine.isBaota ? 500 : 100) * MB) {
    const row = { type: '3', shell: folder, other: { sfile, dfile, z_type } };
    queueOf(machine).add({ row, addedAt: Date.now(), work });
    const english = 'A compaction task has been added to the message queue!';
    return success(machine.say(english, '已将压缩任务添加到消息队列!'));
  }
  work();
  return success(machine.say('Compression succeeded!', '文件压缩成功!'));
});
