import { posix } from 'node:path';

import { type ActedJob, JobError } from '../helper/job';
import type { Machine } from '../machine/machine';
import { machineState } from '../machine/state';
import { testNginx } from '../webServer/nginxTest';
import { checkSite } from './check';
import { programsOf } from './nodeProjects';
import { sitesOf } from './state';

interface ConfigChange {
  edits: {
    path: string;
    before: string | null;
    after: string | null;
    like?: { owner: string; perms: string };
  }[];
  folders: string[];
  reload: boolean;
}

const WRITE_MS = 60;

const keptLogsOf = machineState(() => new Map<string, Buffer>());

function ownerOfParent({ disk }: Machine, path: string) {
  const { owner = 'root', group = 'root' } = disk.stat(posix.dirname(path)) ?? {};
  return { owner, group };
}

function write(machine: Machine, path: string, text: string | null) {
  const { disk } = machine;
  if (text === null) disk.remove(path);
  else
    disk.write(
      path,
      text,
      disk.exists(path) || path.endsWith('/.user.ini') ? {} : ownerOfParent(machine, path),
    );
}

async function writeConfigs({ edits, folders, reload }: ConfigChange, machine: Machine, job: ActedJob) {
  const { disk } = machine;
  await job.step('writing', WRITE_MS);
  if (edits.some(({ path, before }) => (disk.readText(path) ?? null) !== before))
    throw new JobError('changed');
  job.commit();
  for (const path of folders.filter((one) => !disk.exists(one)))
    disk.makeFolder(path, ownerOfParent(machine, path));
  for (const { path, after, like } of edits) {
    write(machine, path, after);
    if (like) Object.assign(disk.stat(path) ?? {}, { owner: like.owner, mode: parseInt(like.perms, 8) });
  }

  const fault = reload && testNginx(machine);
  if (!fault) return {};
  for (const { path, before } of edits) write(machine, path, before);
  throw new JobError('configFault', fault);
}

export const siteJobs = {
  'sites.check': checkSite,
  'sites.write_configs': writeConfigs,

  'sites.read_configs': ({ paths }: { paths: string[] }, { disk }: Machine) => ({
    texts: paths.map((path) => disk.readText(path) ?? null),
  }),

  'sites.forget_served_folder'({ id }: { id: number }, machine: Machine) {
    delete sitesOf(machine).get(id)?.notedRunPath;
    return {};
  },

  'sites.pause_autostart'({ name, isPaused }: { name: string; isPaused: boolean }, machine: Machine) {
    Object.assign(programsOf(machine).get(name) ?? {}, { isAutostartPaused: isPaused || undefined });
    return {};
  },

  'sites.find_user_inis': ({ path: root }: { path: string }, { disk }: Machine) =>
    disk
      .walk(root)
      .filter(({ name }) => name === '.user.ini')
      .map(({ path, entry }) => ({
        path,
        text: disk.readText(path),
        like: { owner: entry.owner, perms: entry.mode.toString(8) },
      })),

  'sites.keep_logs'({ folder, prefixes }: { folder: string; prefixes: string[] }, machine: Machine) {
    for (const { name, path } of machine.disk.list(folder)) {
      const bytes = prefixes.some((prefix) => name.startsWith(prefix)) && machine.disk.read(path);
      if (bytes) keptLogsOf(machine).set(path, bytes);
    }
    return {};
  },

  'sites.return_logs'(_params: unknown, machine: Machine) {
    for (const [path, kept] of keptLogsOf(machine)) {
      const live = machine.disk.read(path) ?? Buffer.alloc(0);
      if (!live.equals(kept)) machine.disk.write(path, Buffer.concat([kept, live]));
    }
    keptLogsOf(machine).clear();
    return {};
  },
};
