import { copyOrMove, entryCreation, entryRenaming } from '../../../state/files/changes';
import { useStartChange } from '../../../hooks/panel/useChanges';
import { useText } from '../../../locales/useText';
import type { FileEntry, Folder } from '../../../panel/files/listing';
import { isWithin } from '../../../panel/files/paths';
import { nameRule, newNameRule } from '../../../panel/files/rules';
import { nameOrCount, type Selection } from '../../../panel/files/selection';
import type { Change } from '../../../runtime/change';
import { FolderPicker } from '../FolderPicker';
import { DetailsDialog } from './DetailsDialog';
import { NameDialog } from './NameDialog';
import { PackDialog } from './PackDialog';
import { PermissionsDialog } from './PermissionsDialog';
import { UnpackDialog } from './UnpackDialog';

export type Prompt =
  | { kind: 'create'; type: 'File' | 'Dir' }
  | { kind: 'details' | 'rename' | 'permissions' | 'unpack'; entry: FileEntry }
  | { kind: 'copy' | 'move' | 'pack'; selection: Selection };

interface Props {
  prompt: Prompt;
  folder: Folder;
  ask: (next: Prompt | null) => void;
  onActed: () => void;
}

export function PromptDialog({ prompt, folder, ask, onActed }: Props) {
  const t = useText();
  const start = useStartChange();
  const onDismiss = () => ask(null);

  /** A long job reports on a toast, so its dialog need not stay. */
  function onStart(change: Change) {
    onDismiss();
    onActed();
    void start(change);
  }

  switch (prompt.kind) {
    case 'create':
      return (
        <NameDialog
          title={t(`files.create.${prompt.type}`)}
          action={t('common.create')}
          folder={folder.path}
          rule={newNameRule}
          change={(name) => entryCreation(folder.path, name, prompt.type)}
          onDismiss={onDismiss}
        />
      );
    case 'rename':
      return (
        <NameDialog
          title={t('files.rename.dialog', { name: prompt.entry.name })}
          action={t('files.rename.action')}
          folder={folder.path}
          current={prompt.entry.name}
          rule={nameRule}
          change={(name) => entryRenaming(prompt.entry, name)}
          onDismiss={onDismiss}
        />
      );
    case 'details':
      return (
        <DetailsDialog
          entry={prompt.entry}
          onUnpack={() => ask({ ...prompt, kind: 'unpack' })}
          onStart={onStart}
          onDismiss={onDismiss}
        />
      );
    case 'permissions':
      return <PermissionsDialog entry={prompt.entry} onDismiss={onDismiss} />;
    case 'pack':
      return (
        <PackDialog selection={prompt.selection} folder={folder} onStart={onStart} onDismiss={onDismiss} />
      );
    case 'unpack':
      return <UnpackDialog archive={prompt.entry} folder={folder} onStart={onStart} onDismiss={onDismiss} />;
    case 'copy':
    case 'move': {
      const { kind, selection } = prompt;
      return (
        <FolderPicker
          title={t(`files.${kind}.title`, { name: nameOrCount(selection) })}
          action={t(`files.${kind}.here`)}
          start={folder.path}
          accepts={(path) =>
            (kind === 'copy' || path !== folder.path) &&
            !selection.some((entry) => isWithin(path, entry.path))
          }
          onPick={(path) => onStart(copyOrMove(kind, selection, path))}
          onDismiss={onDismiss}
        />
      );
    }
  }
}
