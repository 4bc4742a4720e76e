import type { MenuAction } from '../../components/OverflowMenu';
import { useStartChange } from '../../hooks/panel/useChanges';
import { useText } from '../../locales/useText';
import { isLog } from '../../panel/disks/freeing';
import type { UsageEntry } from '../../panel/disks/scan';
import { parentOf } from '../../panel/files/paths';
import { entryDeletion, logEmptying } from '../../state/disks/changes';
import { useServerNavigation } from '../routes';

export interface Deleting {
  hasBin: boolean;
  isProtected: boolean;
}

/** A live log is emptied, never deleted: its program would keep the deleted file's space. */
export function useEntryActions(
  entry: UsageEntry,
  { hasBin, isProtected }: Deleting,
): (MenuAction | false)[] {
  const { path, isDir } = entry;
  const t = useText();
  const navigation = useServerNavigation();
  const start = useStartChange();
  const canEmpty = !isDir && isLog(path);
  const canDelete = !canEmpty && !isProtected;
  const harmful = { writes: true, destructive: true };

  return [
    {
      label: t('disks.showInFiles'),
      icon: 'folder-open-outline',
      onPress: () => navigation.push('Files', { path: isDir ? path : parentOf(path) }),
    },
    canEmpty && {
      ...harmful,
      label: t('disks.emptyLog.action'),
      icon: 'eraser',
      onPress: () => void start(logEmptying(entry)),
    },
    !canEmpty &&
      isProtected && {
        label: t('disks.protected'),
        icon: 'shield-outline',
        disabled: true,
        onPress: () => undefined,
      },
    canDelete &&
      hasBin && {
        writes: true,
        label: t('disks.toBin'),
        icon: 'trash-can-outline',
        onPress: () => void start(entryDeletion(entry, true)),
      },
    canDelete && {
      ...harmful,
      label: t('disks.deletePermanently'),
      icon: 'delete-forever-outline',
      onPress: () => void start(entryDeletion(entry, false)),
    },
  ];
}
