import { useDialog } from '../../../components/DialogHost';
import { useStartChange } from '../../../hooks/panel/useChanges';
import { useText } from '../../../locales/useText';
import type { FileEntry, Folder } from '../../../panel/files/listing';
import { nameOrCount, shown } from '../../../panel/files/names';
import { isWithin, joinPath } from '../../../panel/files/paths';
import type { Change } from '../../../runtime/change';
import { entryCreation } from '../../../state/files/changes';
import { copyOrMove, entryRenaming } from '../../../state/files/transfers';
import { FolderPicker } from '../FolderPicker';
import { DetailsDialog } from './DetailsDialog';
import { NameDialog } from './NameDialog';
import { PackDialog } from './PackDialog';
import { PermissionsDialog } from './PermissionsDialog';
import { UnpackDialog } from './UnpackDialog';

/** Opens the dialogs that act on a folder's entries. `onActed` hears of each long job that they start. */
export function useEntryDialogs(path: string, folder: Folder | null | undefined, onActed: () => void) {
  const t = useText();
  const { open } = useDialog();
  const start = useStartChange();

  /** A long job reports on a toast, so its dialog need not stay. */
  function onStart(change: Change) {
    onActed();
    void start(change);
  }

  const unpack = (entry: FileEntry) =>
    folder && open(<UnpackDialog archive={entry} folder={folder} onStart={onStart} />);

  const transfer = (way: 'copy' | 'move') => (names: string[]) =>
    folder &&
    open(
      <FolderPicker
        title={t(`files.${way}.title`, { name: nameOrCount(names) })}
        action={t(`files.${way}.here`)}
        start={path}
        accepts={(to) =>
          (way === 'copy' || to !== path) && !names.some((name) => isWithin(to, joinPath(path, name)))
        }
        onPick={(to) => onStart(copyOrMove(way, folder, names, to))}
      />,
    );

  return {
    create: (type: 'File' | 'Dir') =>
      open(
        <NameDialog
          title={t(`files.create.${type}`)}
          action={t('common.create')}
          folder={path}
          change={(name) => entryCreation(path, name, type === 'Dir')}
        />,
      ),
    rename: (entry: FileEntry) =>
      open(
        <NameDialog
          title={t('files.rename.dialog', { name: shown(entry.name) })}
          action={t('files.rename.action')}
          folder={path}
          current={shown(entry.name)}
          change={(name) => entryRenaming(entry.path, name)}
        />,
      ),
    details: (entry: FileEntry) =>
      open(<DetailsDialog entry={entry} onUnpack={() => unpack(entry)} onStart={onStart} />),
    permissions: (entry: FileEntry) => open(<PermissionsDialog entry={entry} onStart={onStart} />),
    pack: (names: string[]) => folder && open(<PackDialog names={names} folder={folder} onStart={onStart} />),
    unpack,
    copy: transfer('copy'),
    move: transfer('move'),
  };
}
