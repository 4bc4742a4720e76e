import { posix } from 'node:path';

import { RUN_FOLDER } from '../../helper/command';
import { JobError, requireSpace, type ActedJob } from '../../helper/job';
import type { Machine } from '../../machine/machine';
import { ownerIn, requireFile, requireFolder, requireFree, rowOf } from './entries';

export function beginUpload(params: { folder: string; key: string; sizeBytes: number }, machine: Machine) {
  requireFolder(machine, params.folder);
  requireSpace(machine, params.folder, params.sizeBytes);
  const partsFolder = `/root/.pilotlight/.pilotlight-upload-${params.key}`;
  machine.disk.makeFolder(partsFolder, { mode: 0o700 });
  return { partsFolder };
}

export function discardUpload({ partsFolder }: { partsFolder: string }, { disk }: Machine) {
  disk.remove(partsFolder);
  return {};
}

interface Placing {
  stagedPath: string;
  path: string;
  sizeBytes: number;
  replace: string | null;
}

export function placeUpload(
  { stagedPath, path, sizeBytes, replace }: Placing,
  machine: Machine,
  job: ActedJob,
) {
  const { disk } = machine;
  const { bytes } = requireFile(machine, stagedPath);
  const owner = ownerIn(machine, posix.dirname(path));
  if (bytes.length !== sizeBytes) throw new JobError('uploadIncomplete');
  if (!replace) requireFree(machine, path);
  const old = disk.lstat(replace ?? path);
  if (old && old.kind !== 'file') throw new JobError('otherKind', { path });
  job.commit();
  disk.write(path, bytes, old ? {} : owner);
  disk.remove(posix.dirname(stagedPath));
  return rowOf(machine, path);
}

export function linkDownload({ path }: { path: string }, machine: Machine, job: ActedJob) {
  requireFile(machine, path);
  const link = `${RUN_FOLDER}/jobs/${job.id}/download`;
  machine.disk.link(link, path);
  return { path: link };
}

export function copyDownload({ path }: { path: string }, machine: Machine, job: ActedJob) {
  const { bytes } = requireFile(machine, path);
  const params = { folder: posix.dirname(path), key: job.id, sizeBytes: bytes.length };
  const copy = `${beginUpload(params, machine).partsFolder}/file`;
  machine.disk.write(copy, bytes, { mode: 0o600 });
  return { path: copy };
}
