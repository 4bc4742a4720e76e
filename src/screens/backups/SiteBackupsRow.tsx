import { pendingKey } from '../../components/list/loadable';
import { Row } from '../../components/Row';
import { Warning } from '../../components/Warning';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useText } from '../../locales/useText';
import { isUsable } from '../../panel/backups/backupRows';
import { siteOwner } from '../../panel/backups/owner';
import { backupStatus } from '../../panel/backups/status';
import type { Site } from '../../panel/sites/sites';
import { backupFactsQuery, siteBackupsQuery } from '../../state/backups/queries';
import { MINUTE_MS } from '../../utils/durations';
import { formatAgo } from '../../utils/times';
import { useServerNavigation } from '../routes';
import { describeParts } from './wording';

/** Leads from Site Detail to the site's backups. */
export function SiteBackupsRow({ site }: { site: Site }) {
  const t = useText();
  const navigation = useServerNavigation();
  const backups = usePanelQuery(siteBackupsQuery(site));
  const facts = usePanelQuery(backupFactsQuery, { staleTime: MINUTE_MS }).data;
  const fault = facts && backupStatus(facts, siteOwner(site)).fault;
  const newest = backups.data?.find(isUsable);

  function detail() {
    if (!backups.data) return t(backups.error ? 'backups.unchecked' : pendingKey(backups.isPaused));
    if (fault === 'failed') return <Warning tone="bad" text={t('backups.fault.failed')} />;
    if (!newest || fault === 'overdue')
      return <Warning text={t(`backups.fault.${newest ? 'overdue' : 'missing'}`)} />;
    return `${describeParts(newest)} · ${formatAgo(newest.madeAt)}`;
  }

  return (
    <Row
      icon="backup-restore"
      title={t('backups.title')}
      detail={detail()}
      onPress={() => navigation.navigate('SiteBackups', { site })}
    />
  );
}
