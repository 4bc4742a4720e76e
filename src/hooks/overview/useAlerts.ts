import { useEffect } from 'react';

import type { Alert } from '../../state/alerts/alert';
import { backupAlerts, certificateAlerts, diskAlerts, serviceAlerts } from '../../state/alerts/rules';
import { applicationsQuery } from '../../state/applications/queries';
import { allDatabasesQuery } from '../../state/databases/queries';
import type { PanelQuery } from '../../state/queries';
import { allSitesQuery } from '../../state/sites/queries';
import { dismissalRecords } from '../../storage/dismissals';
import { useRecords, useStored } from '../app/useRecords';
import { useToast } from '../app/useToast';
import { usePanelQuery } from '../panel/usePanelQuery';
import { useServer } from '../panel/useServer';
import { useFromSnapshot } from '../servers/useServers';

/** Reads once a visit, after the gauges and behind whatever the user is waiting for. */
function useAlertQuery<Data>({ key, read }: PanelQuery<Data>, enabled: boolean) {
  return usePanelQuery({ key, read: (panel, context) => read(panel.background, context) }, { enabled }).data;
}

/** `found` is undefined until the alerts are known. */
function useUndismissed(kind: Alert['kind'], found: Alert[] | undefined) {
  const { id } = useServer();
  const toast = useToast();
  const records = useRecords(dismissalRecords);
  const dismissed = useStored(dismissalRecords, (servers) => servers[id]?.[kind]);

  const isDismissed = ({ subject, state }: Alert) => dismissed?.[subject] === state;
  const stillDismissed = found?.filter(isDismissed);
  const keep = (alerts: Alert[]) =>
    records
      .update(id, (kinds) => ({
        ...kinds,
        [kind]: Object.fromEntries(alerts.map(({ subject, state }) => [subject, state])),
      }))
      .catch(toast.failure);

  // Forgetting what has been fixed lets it show again if it comes back.
  useEffect(() => {
    if (stillDismissed && stillDismissed.length < Object.keys(dismissed ?? {}).length)
      void keep(stillDismissed);
  });

  return (found ?? [])
    .filter((alert) => !isDismissed(alert))
    .map((alert) => ({ ...alert, dismiss: () => void keep([...(stillDismissed ?? []), alert]) }));
}

export function useAlerts(isDue: boolean) {
  const disks = useFromSnapshot(useServer().id, (snapshot) => snapshot.disks);
  const stopped = useAlertQuery(applicationsQuery, isDue)?.filter(({ state }) => state === 'stopped');
  const sites = useAlertQuery(allSitesQuery, isDue);
  const databases = useAlertQuery(allDatabasesQuery, isDue);
  return [
    ...useUndismissed('disk', disks && diskAlerts(disks)),
    ...useUndismissed('service', stopped && serviceAlerts(stopped)),
    ...useUndismissed('certificate', sites && certificateAlerts(sites)),
    ...useUndismissed('backup', databases && backupAlerts(databases)),
  ];
}
