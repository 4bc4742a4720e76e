import type { Database } from '../../panel/databases/list';
import { useText } from '../../locales/useText';
import { databaseNoteEdit } from '../../state/databases/edits';
import { NoteDialog } from '../shared/NoteDialog';

export function DatabaseNoteDialog({ database }: { database: Database }) {
  const t = useText();
  return (
    <NoteDialog
      title={t('databases.note.title', { name: database.name })}
      edit={databaseNoteEdit(database)}
    />
  );
}
