import { useDialog } from '../../../components/DialogHost';
import { useStartChange } from '../../../hooks/panel/useChanges';
import { useText } from '../../../locales/useText';
import type { FileEntry, Folder } from '../../../panel/files/listing';
import { isWithin } from '../../../panel/files/paths';
import { nameRule, newNameRule } from '../../../panel/files/rules';
import { nameOrCount, type Selection } from '../../../panel/files/selection';
import type { Change } from '../../../runtime/change';
import { copyOrMove, entryCreation, entryRenaming } from '../../../state/files/changes';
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

  const transfer = (way: 'copy' | 'move') => (selection: Selection) =>
    open(
      <FolderPicker
        title={t(`files.${way}.title`, { name: nameOrCount(selection) })}
        action={t(`files.${way}.here`)}
        start={path}
        accepts={(to) =>
          (way === 'copy' || to !== path) && !selection.some((entry) => isWithin(to, entry.path))
        }
        onPick={(to) => onStart(copyOrMove(way, selection, to))}
      />,
    );

  return {
    create: (type: 'File' | 'Dir') =>
      open(
        <NameDialog
          title={t(`files.create.${type}`)}
          action={t('common.create')}
          folder={path}
          rule={newNameRule}
          change={(name) => entryCreation(path, name, type)}
        />,
      ),
    rename: (entry: FileEntry) =>
      open(
        <NameDialog
          title={t('files.rename.dialog', { name: entry.name })}
          action={t('files.rename.action')}
          folder={path}
          current={entry.name}
          rule={nameRule}
          change={(name) => entryRenaming(entry, name)}
        />,
      ),
    details: (entry: FileEntry) =>
      open(<DetailsDialog entry={entry} onUnpack={() => unpack(entry)} onStart={onStart} />),
    permissions: (entry: FileEntry) => open(<PermissionsDialog entry={entry} />),
    pack: (selection: Selection) =>
      folder && open(<PackDialog selection={selection} folder={folder} onStart={onStart} />),
    unpack,
    copy: transfer('copy'),
    move: transfer('move'),
  };
}
