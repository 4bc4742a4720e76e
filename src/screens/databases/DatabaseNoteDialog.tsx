import type { Database } from '../../panel/databases/list';
import { noteChange } from '../../state/databases/changes';
import { useText } from '../../locales/useText';
import { NoteDialog } from '../shared/NoteDialog';

export function DatabaseNoteDialog({ database }: { database: Database }) {
  const t = useText();
  return (
    <NoteDialog
      title={t('databases.note.title', { name: database.name })}
      note={database.note}
      change={(note) => noteChange(database, note)}
    />
  );
}
