import { useDialog } from '../../components/DialogHost';
import { OverflowMenu } from '../../components/OverflowMenu';
import type { Database } from '../../panel/databases/list';
import { useText } from '../../locales/useText';
import { useServerNavigation } from '../routes';
import { AccessDialog } from './AccessDialog';
import { ChangePasswordDialog } from './ConnectionDetailsDialog';
import { DatabaseNoteDialog } from './DatabaseNoteDialog';
import { DeleteDatabaseDialog } from './DeleteDatabaseDialog';

const settings = [
  { name: 'password', Setting: ChangePasswordDialog, icon: 'key-outline' },
  { name: 'access', Setting: AccessDialog, icon: 'lan-connect' },
  { name: 'note', Setting: DatabaseNoteDialog, icon: 'note-edit-outline' },
] as const;

export function DatabaseMenu({ database }: { database: Database }) {
  const t = useText();
  const dialog = useDialog();
  const navigation = useServerNavigation();
  const leave = () => navigation.isFocused() && navigation.goBack();

  return (
    <OverflowMenu
      actions={[
        ...settings.map(({ name, Setting, icon }) => ({
          label: t(`databases.${name}.action`),
          icon,
          writes: true,
          onPress: () => dialog.open(<Setting database={database} />),
        })),
        {
          label: t('databases.delete.action'),
          icon: 'trash-can-outline',
          destructive: true,
          writes: true,
          onPress: () => dialog.open(<DeleteDatabaseDialog database={database} onDeleted={leave} />),
        },
      ]}
    />
  );
}
