import type { PickedFile } from '../../device/services';
import { msg, t } from '../../locales';
import { parseOrThrow } from '../../panel/client/rules';
import { copyEntries } from '../../panel/files/copy';
import type { FileEntry } from '../../panel/files/listing';
import { moveEntries } from '../../panel/files/move';
import { createEntry, renameEntry } from '../../panel/files/naming';
import { joinPath } from '../../panel/files/paths';
import { setPermissions } from '../../panel/files/permissions';
import { uploadedNameRule, type Permissions } from '../../panel/files/rules';
import { nameOrCount, type Selection } from '../../panel/files/selection';
import { uploadFile } from '../../panel/files/upload';
import type { Change } from '../../runtime/change';
import { queryKeys } from '../queryKeys';
import { pathTarget } from '../targets';

export const changeAt = (...paths: string[]) => ({
  touches: paths.map(pathTarget),
  refresh: [queryKeys.files],
});

export const entryCreation = (folder: string, name: string, kind: 'File' | 'Dir'): Change => ({
  ...changeAt(joinPath(folder, name)),
  title: msg('files.create.title', { name }),
  run: (panel) => createEntry(panel, folder, name, kind),
  done: () => msg('files.create.done', { name }),
});

export const entryRenaming = (entry: FileEntry, newName: string): Change => ({
  ...changeAt(entry.path),
  title: msg('files.rename.title', { name: entry.name, newName }),
  run: (panel) => renameEntry(panel, entry, newName),
  done: () => msg('files.rename.done', { name: entry.name, newName }),
});

export function copyOrMove(way: 'copy' | 'move', selection: Selection, folder: string): Change {
  const name = nameOrCount(selection);
  return {
    ...changeAt(...selection.flatMap((entry) => [entry.path, joinPath(folder, entry.name)])),
    title: msg(`files.${way}.title`, { name }),
    run: (panel, job) => (way === 'copy' ? copyEntries : moveEntries)(panel, selection, folder, job),
    done: () => msg(`files.${way}.done`, { name, folder }),
    long: true,
    cancellable: selection.length > 1,
  };
}

export function permissionsChange(entry: FileEntry, permissions: Permissions): Change {
  const { perms, owner, isRecursive } = permissions;
  const words = { name: entry.name, path: entry.path, perms, owner };
  return {
    ...changeAt(entry.path),
    title: msg('files.permissions.title', words),
    ...(isRecursive && {
      long: true,
      confirm: {
        title: t('files.permissions.question', words),
        message: t('files.permissions.message', words),
        action: t('files.permissions.confirm'),
        destructive: true,
      },
    }),
    run: (panel) => setPermissions(panel, entry, permissions),
    done: () => msg('files.permissions.done', words),
  };
}

export const fileUpload = (file: PickedFile, folder: string): Change => ({
  ...changeAt(joinPath(folder, file.name)),
  title: msg('files.upload.title', { name: file.name }),
  // A document provider chooses the name, and a slash in it would lead to another folder.
  run: async (panel, job) =>
    uploadFile(panel, file, joinPath(folder, parseOrThrow(uploadedNameRule, file.name)), job),
  done: () => msg('files.upload.done', { name: file.name }),
  long: true,
  cancellable: true,
});
