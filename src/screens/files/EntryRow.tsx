import { OverflowMenu, type MenuAction } from '../../components/OverflowMenu';
import { Checkbox } from '../../components/Checkbox';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Warning } from '../../components/Warning';
import { useIsChanging } from '../../hooks/panel/useChanges';
import { useText } from '../../locales/useText';
import type { FileEntry } from '../../panel/files/listing';
import { shown } from '../../panel/files/names';
import { pathTarget } from '../../state/targets';
import { joinFacts } from '../../utils/joinFacts';
import { formatBytes } from '../../utils/sizes';
import { formatWhen } from '../../utils/times';
import { iconOf, isBrokenLink } from './kinds';

const factsOf = ({ isDir, sizeBytes, modifiedAt, perms, owner }: FileEntry) =>
  joinFacts([!isDir && formatBytes(sizeBytes), formatWhen(modifiedAt), `${perms}\u00a0${owner}`]);

function LinkDetail({ entry }: { entry: FileEntry }) {
  const t = useText();
  return (
    <>
      <Text mono variant="caption" tone="muted" oneLine>{`→ ${shown(entry.linkTarget ?? '')}`}</Text>
      {isBrokenLink(entry) ? (
        <Warning text={t('files.brokenLink')} />
      ) : (
        <Text variant="caption" tone="muted">
          {factsOf(entry)}
        </Text>
      )}
    </>
  );
}

interface Props {
  entry: FileEntry;
  /** Undefined unless entries are being selected. */
  isSelected: boolean | undefined;
  menu: (MenuAction | false)[];
  onOpen: () => void;
  onSelect: () => void;
}

export function EntryRow({ entry, isSelected, menu, onOpen, onSelect }: Props) {
  const { isDir, linkTarget } = entry;
  const name = shown(entry.name);
  const linkIcon = isDir ? 'folder-arrow-right-outline' : 'file-link-outline';
  const isChanging = useIsChanging(pathTarget(entry.path));
  const isSelecting = isSelected !== undefined;
  return (
    <Row
      icon={linkTarget === null ? iconOf(entry) : linkIcon}
      title={name}
      detail={linkTarget === null ? factsOf(entry) : <LinkDetail entry={entry} />}
      busy={isChanging}
      selected={isSelected}
      onPress={isSelecting ? onSelect : onOpen}
      onLongPress={onSelect}
      controls={
        isSelecting ? (
          <Checkbox label={name} value={isSelected} onChange={onSelect} />
        ) : (
          // The key closes an open menu whose row is recycled for another entry.
          <OverflowMenu key={entry.path} name={name} actions={menu} />
        )
      }
    />
  );
}
