import { createContext, useContext, useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useIsInFront } from '../../components/screen/InFront';
import type { Alert } from '../../state/alerts/alert';
import { hasAllResults, noAlertsYet, type FleetAlerts } from '../../state/alerts/fleetAlerts';
import { readingRecords } from '../../storage/readings';
import { useIsConnected } from '../app/useLink';
import { useStored } from '../app/useRecords';
import { useRuntime } from '../app/useRuntime';
import { useToast } from '../app/useToast';
import { useReachCounts, useServers, useStatuses } from './useServers';

export const FleetAlertsContext = createContext<FleetAlerts | null>(null);

function useFleetAlerts() {
  const alerts = useContext(FleetAlertsContext);
  if (!alerts) throw new Error('Alerts need the app around them');
  return alerts;
}

export const useAlerts = (serverId: string) =>
  useStore(useFleetAlerts().state, (servers) => servers[serverId] ?? noAlertsYet);

/** While this screen is in front, reads certificates and backups again after a change that affects them. */
export function useRecheckAfterChanges(serverId: string) {
  const { health } = useRuntime();
  const isOutdated = useStored(readingRecords.backups, (servers) => servers[serverId]?.dueAt === 0);
  const isDue = useIsInFront() && isOutdated;
  useEffect(() => {
    if (isDue) void health.checkInventory(serverId);
  }, [isDue, health, serverId]);
}

export function useAlertActions(serverId: string) {
  const { health } = useRuntime();
  const alerts = useFleetAlerts();
  const toast = useToast();
  return {
    checkNow: () => health.checkAll(serverId),
    dismiss: (alert: Alert) => void alerts.dismiss(serverId, alert).catch(toast.failure),
    restore: (alert: Alert) => void alerts.restore(serverId, alert).catch(toast.failure),
  };
}

/** The servers that have an alert, or that a connected phone cannot use. */
export function useTroubledServers() {
  const servers = useServers();
  const isConnected = useIsConnected();
  const alerting = useStore(
    useFleetAlerts().state,
    useShallow((alerts) => servers.filter(({ id }) => alerts[id]?.active.length)),
  );
  return useStatuses(
    useShallow((statuses) =>
      servers.filter((server) => alerting.includes(server) || (isConnected && statuses[server.id]?.problem)),
    ),
  );
}

export function useIsFleetChecked() {
  const servers = useServers();
  const isAllOnline = useReachCounts().online === servers.length;
  return useStore(
    useFleetAlerts().state,
    (alerts) => isAllOnline && servers.every(({ id }) => hasAllResults(alerts[id] ?? noAlertsYet)),
  );
}
