import { OverflowMenu } from '../../components/OverflowMenu';
import { databaseDeletion } from '../../state/databases/changes';
import { useStartChange } from '../../hooks/panel/useChanges';
import { useText } from '../../locales/useText';
import { useServerNavigation } from '../routes';
import type { DatabasePartProps } from './dialogs';

const settings = [
  { dialog: 'password', icon: 'key-outline' },
  { dialog: 'access', icon: 'lan-connect' },
  { dialog: 'note', icon: 'note-edit-outline' },
] as const;

export function DatabaseMenu({ database, onOpen }: DatabasePartProps) {
  const t = useText();
  const navigation = useServerNavigation();
  const start = useStartChange();

  async function remove() {
    const outcome = await start(databaseDeletion(database));
    if (outcome.kind === 'done' && navigation.isFocused()) navigation.goBack();
  }

  return (
    <OverflowMenu
      actions={[
        ...settings.map(({ dialog, icon }) => ({
          label: t(`databases.${dialog}.action`),
          icon,
          writes: true,
          onPress: () => onOpen(dialog),
        })),
        {
          label: t('databases.delete.action'),
          icon: 'trash-can-outline',
          destructive: true,
          writes: true,
          onPress: remove,
        },
      ]}
    />
  );
}
