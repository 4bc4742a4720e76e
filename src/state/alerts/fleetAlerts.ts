import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Runtime } from '../../runtime/runtime';
import { dismissalRecords } from '../../storage/dismissals';
import { readingRecords } from '../../storage/readings';
import { MINUTE_MS } from '../../utils/durations';
import { affectsInventory, affectsServices } from '../targets';
import { keyOf, type Alert } from './alert';
import { countDismissals, isDismissed, keepDismissals, withDismissal } from './dismissing';
import { findAlerts } from './rules';

export interface ServerAlerts {
  active: Alert[];
  dismissed: Alert[];
  /** Every check has ended, none is overdue, and that of the services is as new as the gauges. */
  isChecked: boolean;
}

/** Only this is shown in green. Dismissing a failed check does not make it pass. */
export const hasAllResults = ({ isChecked, active, dismissed }: ServerAlerts) =>
  isChecked && ![...active, ...dismissed].some(({ kind }) => kind === 'unchecked');

export const noAlertsYet: ServerAlerts = { active: [], dismissed: [], isChecked: false };

export type FleetAlerts = ReturnType<typeof createFleetAlerts>;

/** Has the servers checked, and keeps each one's alerts in step with its readings. */
export function createFleetAlerts({ storage, connections, health, changes }: Runtime) {
  const state = createStore<Record<string, ServerAlerts>>(() => ({}));
  const dismissals = storage.open(dismissalRecords);
  const services = storage.open(readingRecords.services);
  const sites = storage.open(readingRecords.sites);
  const backups = storage.open(readingRecords.backups);
  const lastFacts = new Map<string, ReturnType<typeof factsOf>>();

  const factsOf = (serverId: string) => ({
    status: connections.statusOf(serverId),
    dismissals: dismissals.state.getState()[serverId],
    services: services.state.getState()[serverId],
    sites: sites.state.getState()[serverId],
    backups: backups.state.getState()[serverId],
  });

  const keepDismissed = (serverId: string, alerts: Alert[]) =>
    dismissals.update(serverId, (stored) => stored && keepDismissals(stored, alerts));

  function judge(serverId: string): ServerAlerts {
    const facts = factsOf(serverId);
    const last = state.getState()[serverId];
    if (last && shallow(facts, lastFacts.get(serverId))) return last;
    lastFacts.set(serverId, facts);

    const { lastSnapshot, lastCheckedAt } = facts.status;
    const alerts = findAlerts(lastSnapshot?.disks ?? [], facts);
    const dismissed = alerts.filter((alert) => isDismissed(alert, facts.dismissals));
    const hasReadAll = [facts.services, facts.sites, facts.backups].every(
      (reading) => reading?.checkedAt || reading?.hasFailed,
    );
    // Forgetting what has been fixed lets it show again if it comes back.
    if (hasReadAll && dismissed.length < countDismissals(facts.dismissals))
      keepDismissed(serverId, dismissed).catch(() => undefined);

    const gaugesAt = lastCheckedAt ?? 0;
    const hasServices = facts.services?.hasFailed || gaugesAt - (facts.services?.checkedAt ?? 0) < MINUTE_MS;
    const isCurrent = hasServices && gaugesAt < (facts.sites?.dueAt ?? 0);
    const active = alerts.filter((alert) => !dismissed.includes(alert));
    return replaceEqualDeep(last, { active, dismissed, isChecked: hasReadAll && isCurrent });
  }

  function judgeAll() {
    const serverIds = Object.keys(connections.shownStatuses.getState());
    state.setState(Object.fromEntries(serverIds.map((serverId) => [serverId, judge(serverId)])), true);
  }

  const sources = [dismissals, services, sites, backups];
  void Promise.allSettled(sources.map(({ loaded }) => loaded)).then(() => {
    for (const source of [connections.shownStatuses, ...sources.map((records) => records.state)])
      source.subscribe(judgeAll);
    judgeAll();
  });

  health.followStatus();
  changes.running.state.subscribe((now, before) => {
    for (const { serverId, touches } of Object.values(before).filter(({ id }) => !now[id])) {
      if (touches.some(affectsServices)) void health.checkServices(serverId);
      if (touches.some(affectsInventory)) void health.outdateInventory(serverId);
    }
  });

  return {
    state,
    dismiss: (serverId: string, alert: Alert) =>
      dismissals.update(serverId, (stored) => withDismissal(stored, alert)),
    restore: (serverId: string, alert: Alert) =>
      keepDismissed(
        serverId,
        judge(serverId).dismissed.filter((other) => keyOf(other) !== keyOf(alert)),
      ),
  };
}
