import { noteChange } from '../../state/databases/changes';
import { useText } from '../../locales/useText';
import { NoteDialog } from '../shared/NoteDialog';
import type { DatabaseDialogProps } from './dialogs';

export function DatabaseNoteDialog({ database, onDismiss }: DatabaseDialogProps) {
  const t = useText();
  return (
    <NoteDialog
      title={t('databases.note.title', { name: database.name })}
      note={database.note}
      change={(note) => noteChange(database, note)}
      onDismiss={onDismiss}
    />
  );
}
