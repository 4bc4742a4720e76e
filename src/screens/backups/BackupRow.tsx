import type { Zone } from 'luxon';

import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogHost';
import { OverflowMenu } from '../../components/OverflowMenu';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Warning } from '../../components/Warning';
import { useServices } from '../../hooks/app/useRuntime';
import { useIsChanging, useStartChange } from '../../hooks/panel/useChanges';
import type { Message } from '../../locales';
import { useText } from '../../locales/useText';
import { canRestore, type Backup } from '../../panel/backups/backup';
import { isUsable } from '../../panel/backups/backupRows';
import { parentOf } from '../../panel/files/paths';
import type { Change } from '../../runtime/change';
import { backupNoteEdit } from '../../state/backups/changes';
import { fileDownload } from '../../state/files/download';
import { pathTarget } from '../../state/targets';
import { joinFacts } from '../../utils/joinFacts';
import { formatBytes } from '../../utils/sizes';
import { formatDay, formatWhen } from '../../utils/times';
import { useServerNavigation } from '../routes';
import { NoteDialog } from '../shared/NoteDialog';
import { nameBackup } from './wording';

interface Props {
  backup: Backup;
  zone: Zone | undefined;
  /** Such as "Files and database". Without it, the file's name is shown. */
  parts?: string;
  downloads: { label: string; path: string }[];
  /** Where Show in Files leads, if not to the folder that the backup is in. */
  folder?: string;
  disabled: boolean;
  onRestore: (sourceName: Message) => void;
  deletion: (sourceName: Message) => Change;
}

/** A backup of a site or of a database. */
export function BackupRow({ backup, zone, parts, downloads, folder, disabled, onRestore, deletion }: Props) {
  const { row, path, note, expiresAt, isMissing, isSafetyCopy } = backup;
  const t = useText();
  const dialog = useDialog();
  const navigation = useServerNavigation();
  const { files } = useServices();
  const start = useStartChange();
  const isBusy = useIsChanging(pathTarget(path));
  const source = nameBackup(backup, zone);
  const trouble = !isUsable(backup) && t(isMissing ? 'backups.row.missing' : 'backups.row.failed');
  const size = isMissing ? t('backups.row.inCloud') : formatBytes(backup.sizeBytes);
  const expiry = expiresAt && t('backups.row.expires', { day: formatDay(expiresAt, zone) });

  return (
    <Row
      icon={trouble ? 'archive-alert-outline' : isSafetyCopy ? 'shield-check-outline' : 'archive-outline'}
      iconTone={trouble ? 'bad' : undefined}
      title={joinFacts([
        formatWhen(backup.madeAt, zone),
        isSafetyCopy && t('backups.row.beforeRestore'),
        note,
      ])}
      wraps
      busy={isBusy}
      detail={
        trouble ? (
          <Warning tone="bad" text={trouble} />
        ) : parts || expiry ? (
          joinFacts([parts, size, expiry])
        ) : (
          <Text variant="caption" tone="muted" oneLine>
            {joinFacts([size, backup.fileName])}
          </Text>
        )
      }
      controls={
        <>
          {canRestore(backup) && (
            <Button
              variant="text"
              label={t('backups.restore.action')}
              spokenLabel={t('backups.restore.spoken', { source: source.text })}
              writes
              needsHelper
              disabled={disabled}
              onPress={() => onRestore(source)}
            />
          )}
          <OverflowMenu
            key={path}
            name={source.text}
            actions={[
              ...(isMissing ? [] : downloads).map((download) => ({
                label: download.label,
                icon: 'download-outline' as const,
                onPress: () => start(fileDownload(files, download.path)),
              })),
              !isMissing && {
                label: t('backups.row.showInFiles'),
                icon: 'folder-outline',
                onPress: () => navigation.push('Files', { path: folder ?? parentOf(path) }),
              },
              row &&
                canRestore(backup) && {
                  label: t('backups.note.action'),
                  icon: 'note-edit-outline',
                  writes: true,
                  onPress: () =>
                    dialog.open(
                      <NoteDialog
                        title={t('backups.note.title', { source })}
                        edit={backupNoteEdit(row, source)}
                      />,
                    ),
                },
              {
                label: t('backups.delete.action'),
                icon: 'trash-can-outline',
                destructive: true,
                writes: true,
                disabled,
                onPress: () => start(deletion(source)),
              },
            ]}
          />
        </>
      }
    />
  );
}
