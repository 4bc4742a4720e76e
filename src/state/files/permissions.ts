import { msg, t } from '../../locales';
import type { Confirmation } from '../../panel/client/job';
import type { FileEntry } from '../../panel/files/entries';
import { shown } from '../../panel/files/names';
import { nameOf } from '../../panel/files/paths';
import {
  permissionParts,
  permissionsSchema,
  readPermissions,
  setPermissions,
  type CurrentPermissions,
  type Permissions,
} from '../../panel/files/permissions';
import { permissionsRule } from '../../panel/files/rules';
import { defineEdit } from '../edit';
import { defineFileChange } from './fileChange';

function changingAll(permissions: Permissions): Confirmation {
  const { path, keepPrivate } = permissions;
  const parts = permissionParts.flatMap((part) => {
    const value = permissions[part];
    return value ? t(`files.permissions.parts.${part}`, { value }) : [];
  });
  return {
    title: t('files.permissions.question', { name: shown(nameOf(path)) }),
    message: t(keepPrivate ? 'files.permissions.defaultsMessage' : 'files.permissions.message', {
      path: shown(path),
      parts: parts.join('\n'),
    }),
    action: t('files.permissions.confirm'),
    destructive: true,
  };
}

export const settingPermissions = defineFileChange(
  'files.permissions',
  permissionsSchema,
  (permissions: Permissions) => {
    const name = shown(nameOf(permissions.path));
    return {
      paths: [permissions.path],
      title: msg('files.permissions.title', { name }),
      ...(permissions.isRecursive && { long: true, cancellable: true, confirm: changingAll(permissions) }),
      run: (panel, job) => setPermissions(panel, permissions, job),
      done: () => msg('files.permissions.done', { name }),
    };
  },
);

export function permissionsEdit({ path, isDir }: FileEntry) {
  const values = ({ mode, owner, group }: CurrentPermissions) => ({
    folderMode: isDir ? mode : '',
    fileMode: isDir ? '' : mode,
    owner,
    group,
    isRecursive: false,
  });
  return defineEdit({
    read: (panel) => readPermissions(panel, path),
    rule: () => permissionsRule,
    values,
    describe: ({ mode, owner, group }) => `${mode} ${owner}:${group}`,
    change({ isRecursive, ...typed }, current) {
      const changed = permissionParts.filter(
        (part) => typed[part] && (isRecursive || typed[part] !== values(current)[part]),
      );
      return settingPermissions.change({
        path,
        isRecursive,
        ...Object.fromEntries(changed.map((part) => [part, typed[part]])),
      });
    },
  });
}
