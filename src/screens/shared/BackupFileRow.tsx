import type { ReactNode } from 'react';

import { OverflowMenu, type MenuAction } from '../../components/OverflowMenu';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Warning } from '../../components/Warning';
import { useServices } from '../../hooks/app/useRuntime';
import { fileDownload } from '../../state/files/download';
import { useStartChange } from '../../hooks/panel/useChanges';
import { useText } from '../../locales/useText';
import type { BackupRow } from '../../panel/backups/backupRows';
import { parentOf } from '../../panel/files/paths';
import { formatBytes } from '../../utils/sizes';
import { useServerNavigation } from '../routes';

interface Props {
  backup: Pick<BackupRow, 'path' | 'fileName' | 'sizeBytes' | 'note' | 'isMissing'>;
  title: string;
  /** What its menu is said to act on. */
  name: string;
  icon?: IconName;
  /** What is wrong with it, if its file is there. */
  flaw?: string;
  /** Before the menu. */
  button?: ReactNode;
  deletion: Pick<MenuAction, 'onPress' | 'disabled'>;
}

/** A backup of a site or of a database. */
export function BackupFileRow({
  backup,
  title,
  name,
  icon = 'archive-outline',
  flaw,
  button,
  deletion,
}: Props) {
  const { path, fileName, sizeBytes, note, isMissing } = backup;
  const t = useText();
  const navigation = useServerNavigation();
  const { files } = useServices();
  const start = useStartChange();
  const trouble = isMissing ? t('databases.backups.missing') : flaw;

  return (
    <Row
      icon={trouble ? 'archive-alert-outline' : icon}
      iconTone={trouble ? 'bad' : undefined}
      title={title}
      wraps
      detail={
        <>
          <Text variant="caption" tone="muted" oneLine>
            {!isMissing && `${formatBytes(sizeBytes)} · `}
            <Text variant="caption" tone="muted" mono>
              {fileName}
            </Text>
          </Text>
          {trouble !== undefined && <Warning tone="bad" text={trouble} />}
          {note !== '' && (
            <Text variant="caption" tone="muted" numberOfLines={2}>
              {note}
            </Text>
          )}
        </>
      }
      controls={
        <>
          {!isMissing && button}
          <OverflowMenu
            key={path}
            name={name}
            actions={[
              !isMissing && {
                label: t('databases.backups.download'),
                icon: 'download-outline',
                onPress: () => start(fileDownload(files, path)),
              },
              !isMissing && {
                label: t('databases.backups.showInFiles'),
                icon: 'folder-outline',
                onPress: () => navigation.push('Files', { path: parentOf(path) }),
              },
              {
                label: t('databases.deleteBackup.action'),
                icon: 'trash-can-outline',
                destructive: true,
                writes: true,
                ...deletion,
              },
            ]}
          />
        </>
      }
    />
  );
}
