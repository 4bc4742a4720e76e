import { z } from 'zod';

import { msg } from '../../locales';
import { PanelError } from '../../panel/client/errors';
import { readAccess } from '../../panel/databases/access';
import { findDatabase, type Database, type DatabaseRef } from '../../panel/databases/list';
import { accessRule } from '../../panel/databases/rules';
import { defineEdit } from '../edit';
import { noteEdit } from '../noteEdit';
import { accessChange, noteChange } from './changes';

export const databaseNoteEdit = (database: DatabaseRef) =>
  noteEdit(
    async (panel) => {
      const row = await findDatabase(panel, database);
      if (!row) throw new PanelError('failed', msg('databases.gone', { name: database.name }));
      return row;
    },
    (note) => noteChange(database, note),
  );

export const accessEdit = (database: Database) =>
  defineEdit({
    read: (panel) => readAccess(panel, database),
    rule: () => z.object({ access: accessRule }),
    values: ({ hosts }) => ({ access: hosts.join(', ') }),
    describe: ({ hosts }) => hosts.join('\n'),
    change: ({ access }) => accessChange(database, access),
  });
