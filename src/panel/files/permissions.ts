import { z } from 'zod';

import { msg } from '../../locales';
import { FieldError } from '../client/errors';
import type { Panel } from '../client/panel';
import { helperRead, valuesOf } from '../helper';
import { entryIn, rowSchema } from './entries';
import { defineFileJob, runFileJob, type FileJob, type FilesResult } from './jobs';
import { someNames } from './names';
import { parentOf } from './paths';
import { refuseSystemFolders } from './systemFolders';

/** What is left out stays as each entry has it. */
export const permissionsSchema = z.object({
  path: z.string(),
  folderMode: z.string().optional(),
  fileMode: z.string().optional(),
  owner: z.string().optional(),
  group: z.string().optional(),
  isRecursive: z.boolean().optional(),
  /** An entry that other users cannot read keeps its owner, and gains no permission. */
  keepPrivate: z.boolean().optional(),
});
export type Permissions = z.infer<typeof permissionsSchema>;

export const permissionParts = ['folderMode', 'fileMode', 'owner', 'group'] as const;

export const websiteDefaults = (path: string): Permissions => ({
  path,
  folderMode: '755',
  fileMode: '644',
  owner: 'www',
  group: 'www',
  isRecursive: true,
  keepPrivate: true,
});

const readJob = defineFileJob({
  name: 'files.read_permissions',
  result: z.object({ mode: z.string(), owner: z.string(), group: z.string() }),
});

const setJob = defineFileJob({
  name: 'files.set_permissions',
  result: z.object({
    entry: rowSchema,
    skipped: z.object({ count: z.number(), names: z.array(z.string()) }),
  }),
  errors: {
    noSuchUser: (data) => new FieldError('owner', msg('files.permissions.noUser', valuesOf(data))),
    noSuchGroup: (data) => new FieldError('group', msg('files.permissions.noGroup', valuesOf(data))),
  },
});

export const readPermissions = (panel: Panel, path: string) => helperRead(panel, readJob, { path });
export type CurrentPermissions = Awaited<ReturnType<typeof readPermissions>>;

export async function setPermissions(
  panel: Panel,
  permissions: Permissions,
  job: FileJob,
): Promise<FilesResult> {
  const { path, isRecursive, keepPrivate } = permissions;
  if (isRecursive) refuseSystemFolders([path], 'files.permissions.system');
  const { entry, skipped } = await runFileJob(panel, setJob, permissions, job);
  const names = someNames(skipped.names, skipped.count);
  const warning = msg(keepPrivate ? 'files.permissions.keptPrivate' : 'files.permissions.keptLinked', {
    names,
  });
  return {
    verified: true,
    entries: [entryIn(parentOf(path), entry)],
    warnings: skipped.count > 0 ? [warning] : [],
  };
}
