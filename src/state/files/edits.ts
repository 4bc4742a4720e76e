import { msg } from '../../locales';
import { PanelError } from '../../panel/client/errors';
import { statPath, type FileEntry } from '../../panel/files/listing';
import { permissionsRule } from '../../panel/files/rules';
import { defineEdit } from '../edit';
import { permissionsChange } from './changes';

export const permissionsEdit = (entry: FileEntry) =>
  defineEdit({
    async read(panel) {
      const current = await statPath(panel, entry.path);
      if (!current) throw new PanelError('failed', msg('files.refused.gone', { name: entry.name }));
      return current;
    },
    rule: () => permissionsRule,
    values: ({ perms, owner }) => ({ perms, owner, isRecursive: false }),
    describe: ({ perms, owner }) => `${perms} ${owner}`,
    change: (permissions) => permissionsChange(entry, permissions),
  });
