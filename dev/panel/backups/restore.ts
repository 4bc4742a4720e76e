import type { Reference } from '../databases/jobs';
import { restoreDatabase, type RestoreRequest } from '../databases/restore';
import { pruned } from '../databases/safetyCopies';
import { JobError, requireSpace, type ActedJob } from '../helper/job';
import { clone, type Entry } from '../machine/entries';
import type { Machine } from '../machine/machine';
import { machineState } from '../machine/state';
import type { Site } from '../sites/state';
import { readArchive } from './archives';
import { innerRoots, openSite } from './jobs';

interface SiteCopy {
  key: string;
  siteId: number;
  madeAt: number;
  filesPath: string | null;
  sizeBytes: number | null;
  dump: { path: string; sizeBytes: number; database: Reference } | null;
}

interface Params {
  site: Reference;
  source: { path: string } | { key: string; moves: boolean };
  files: boolean;
  database: RestoreRequest | null;
}

const copiesOf = machineState(() => new Map<string, SiteCopy>());

function findCopy(machine: Machine, key: string) {
  const copy = copiesOf(machine).get(key);
  if (!copy) throw new JobError('copyGone');
  return copy;
}

function removeCopy(machine: Machine, { key, filesPath }: SiteCopy) {
  if (filesPath) machine.disk.remove(filesPath);
  copiesOf(machine).delete(key);
}

function stage(machine: Machine, source: Params['source']) {
  if ('path' in source) {
    requireSpace(machine, '/www/wwwroot', machine.disk.size(source.path));
    return readArchive(machine, source.path);
  }
  const folder = machine.disk.stat(findCopy(machine, source.key).filesPath ?? '/nowhere');
  if (!folder) throw new JobError('copyGone');
  return clone(folder);
}

/** Returns where the old files are kept, if there were any. */
function swap(machine: Machine, site: Site, staged: Entry, key: string) {
  const { disk } = machine;
  const [root, kept] = [disk.realPath(site.path), `/root/.pilotlight/.pilotlight-site-${key}/files`];
  const leftAlone = innerRoots(machine, site);
  if (disk.exists(root)) disk.move(root, kept);
  Object.assign(disk.makeFolder(root), staged);
  for (const path of leftAlone) {
    disk.remove(`${root}/${path}`);
    disk.move(`${kept}/${path}`, `${root}/${path}`);
  }
  if (disk.exists(`${kept}/.user.ini`)) disk.copy(`${kept}/.user.ini`, `${root}/.user.ini`);
  return disk.exists(kept) ? kept : null;
}

async function restoreSite(
  { site: reference, source, files, database: request }: Params,
  machine: Machine,
  job: ActedJob,
) {
  job.lock(`site:${reference.id}`);
  const site = openSite(machine, reference);
  job.journal(() => undefined);
  if (files) await job.step('unpacking', 2400, 100);
  const staged = files && stage(machine, source);
  const database = request && (await restoreDatabase(request, machine, job));
  job.commit();
  if (!database) await job.step('swapping', 200);

  const filesPath = staged ? swap(machine, site, staged, job.id) : null;
  const copy = {
    key: job.id,
    siteId: site.id,
    madeAt: machine.now().toMillis(),
    filesPath,
    sizeBytes: filesPath === null ? null : machine.disk.size(filesPath),
    dump: request && database?.safetyCopy ? { ...database.safetyCopy, database: request.database } : null,
  };
  if (copy.filesPath ?? copy.dump) copiesOf(machine).set(copy.key, copy);
  if (files && 'key' in source && source.moves) removeCopy(machine, findCopy(machine, source.key));
  return {
    hasFiles: files,
    filesFailure: null,
    leftAlone: files ? innerRoots(machine, site) : [],
    flattenedLinks: [],
    isPhpUp: true,
    oldPrograms: [],
    database,
    copy: copiesOf(machine).get(copy.key) ?? null,
  };
}

export const siteRestoreJobs = {
  'backups.restore_site': restoreSite,

  'backups.list_site_copies'({ site }: { site: Reference }, machine: Machine) {
    const own = [...copiesOf(machine).values()].filter(({ siteId }) => siteId === site.id);
    return pruned(machine, own, (copy) => removeCopy(machine, copy))
      .map((copy) => (copy.dump && !machine.disk.exists(copy.dump.path) ? { ...copy, dump: null } : copy))
      .filter(({ filesPath, dump }) => filesPath ?? dump);
  },

  'backups.remove_site_copy'({ key }: { key: string }, machine: Machine) {
    const copy = findCopy(machine, key);
    if (copy.dump) machine.disk.remove(copy.dump.path);
    removeCopy(machine, copy);
    return {};
  },
};
