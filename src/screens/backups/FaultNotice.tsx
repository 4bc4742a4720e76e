import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useText } from '../../locales/useText';
import type { BackupOwner } from '../../panel/backups/owner';
import { backupStatus } from '../../panel/backups/status';
import { backupFactsQuery } from '../../state/backups/queries';
import { space } from '../../styles/tokens';
import { MINUTE_MS } from '../../utils/durations';
import { useServerNavigation } from '../routes';

/** Says that a scheduled backup failed or is overdue, and leads to its task's log. */
export function FaultNotice({ owner }: { owner: BackupOwner }) {
  const t = useText();
  const navigation = useServerNavigation();
  const facts = usePanelQuery(backupFactsQuery, { staleTime: MINUTE_MS }).data;
  const { fault, task } = facts ? backupStatus(facts, owner) : {};
  if (!task) return null;

  return (
    <Notice
      tone={fault === 'failed' ? 'bad' : 'warning'}
      text={t(fault === 'failed' ? 'backups.fault.taskFailed' : 'backups.fault.taskOverdue', {
        task: task.name,
      })}
      style={styles.notice}
    >
      <Button
        variant="text"
        label={t('backups.fault.viewLog')}
        onPress={() => navigation.navigate('Logs', { taskId: task.id })}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: space.lg, marginTop: space.sm } });
