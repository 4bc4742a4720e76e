import type { MenuAction } from '../../components/OverflowMenu';
import { useServices } from '../../hooks/app/useRuntime';
import { deletion } from '../../state/files/deletions';
import { fileDownload } from '../../state/files/download';
import { useStartChange } from '../../hooks/panel/useChanges';
import { useText } from '../../locales/useText';
import { isArchive } from '../../panel/files/archives';
import type { FileEntry, Folder } from '../../panel/files/listing';
import { useEditorOpener } from '../editor/useEditorOpener';
import { useEntryDialogs } from './dialogs/useEntryDialogs';
import { canOpen, isBrokenLink } from './kinds';

interface Parts {
  path: string;
  folder: Folder | null | undefined;
  openFolder: (path: string) => void;
  /** An action on the selected entries has been carried out, or is under way. */
  onActed: () => void;
}

const change = { writes: true, needsHelper: true };

/** What can be done with one entry or with several. */
export function useEntryActions({ path, folder, openFolder, onActed }: Parts) {
  const t = useText();
  const openInEditor = useEditorOpener();
  const start = useStartChange();
  const { files } = useServices();
  const dialogs = useEntryDialogs(path, folder, onActed);
  const hasRecycleBin = folder?.hasRecycleBin ?? false;

  // Looked up once here, since every row has a menu.
  const menuItems = {
    open: { label: t('common.open'), icon: 'open-in-app' },
    details: { label: t('files.details.action'), icon: 'information-outline' },
    download: { label: t('common.download'), icon: 'download-outline' },
    rename: { label: t('files.rename.action'), icon: 'rename-outline', ...change },
    permissions: { label: t('files.permissions.action'), icon: 'lock-outline', ...change },
    unpack: { label: t('files.unpack.action'), icon: 'package-variant', ...change },
    pack: { label: t('files.pack.action'), icon: 'package-variant-closed', ...change },
    copy: { label: t('files.copy.action'), icon: 'content-copy', ...change },
    move: { label: t('files.move.action'), icon: 'folder-move-outline', ...change },
    delete: { label: t('common.delete'), icon: 'trash-can-outline', ...change, destructive: true },
  } satisfies Record<string, Omit<MenuAction, 'onPress'>>;

  function open(entry: FileEntry, line?: number) {
    if (!canOpen(entry)) dialogs.details(entry);
    else if (entry.isDir) openFolder(entry.path);
    else openInEditor(entry, line);
  }

  async function remove([first, ...others]: FileEntry[]) {
    if (first && (await start(deletion([first, ...others], hasRecycleBin))).kind === 'done') onActed();
  }

  const forSeveral = (entries: FileEntry[]): MenuAction[] => [
    ...(['copy', 'move', 'pack'] as const).map((kind) => ({
      ...menuItems[kind],
      onPress: () => dialogs[kind](entries.map(({ name }) => name)),
    })),
    { ...menuItems.delete, onPress: () => remove(entries) },
  ];

  function forOne(entry: FileEntry) {
    const asking = (kind: 'details' | 'rename' | 'permissions' | 'unpack') => ({
      ...menuItems[kind],
      onPress: () => dialogs[kind](entry),
    });
    return [
      canOpen(entry) && { ...menuItems.open, onPress: () => open(entry) },
      asking('details'),
      isArchive(entry) && asking('unpack'),
      !entry.isDir &&
        !isBrokenLink(entry) && {
          ...menuItems.download,
          onPress: () => start(fileDownload(files, entry.path)),
        },
      asking('rename'),
      entry.linkTarget === null && asking('permissions'),
      ...forSeveral([entry]),
    ];
  }

  return { create: dialogs.create, open, forOne, forSeveral };
}
