import type { Database } from '../../panel/databases/list';

export type DatabaseDialog = 'login' | 'password' | 'access' | 'note' | 'schedule';

export interface DatabasePartProps {
  database: Database;
  onOpen: (dialog: DatabaseDialog) => void;
}

export interface DatabaseDialogProps extends DatabasePartProps {
  onDismiss: () => void;
}
