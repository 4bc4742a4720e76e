import { databaseOwner, siteOwner } from '../backups/owner';
import { readBackupFacts } from '../backups/facts';
import { backupStatus, type BackupFacts } from '../backups/status';
import { nullIfAbsent } from '../client/errors';
import type { Panel } from '../client/panel';
import { listAllDatabases, type Database } from '../databases/list';
import { readBindings } from '../sites/domains';
import { listAllSites, type Site } from '../sites/sites';

function describeSites(sites: Site[], bindings: { pid: number; name: string }[] | null) {
  const domainsById = new Map(sites.map(({ id }) => [id, new Set<string>()]));
  for (const { pid, name } of bindings ?? []) domainsById.get(pid)?.add(name);
  return sites.map(({ id, name, label, status, certificate }) => ({
    id,
    name,
    label,
    domains: [...(domainsById.get(id) ?? [])],
    certificate:
      status === 'running' && certificate
        ? { endsOn: certificate.endsOn, daysLeft: certificate.daysLeft }
        : null,
  }));
}

/** Many sites are deployed from elsewhere, so one that has never been backed up is no fault. */
const findBackupFaults = (facts: BackupFacts, sites: Site[], databases: Database[]) =>
  [...databases.map(databaseOwner), ...sites.map(siteOwner)].flatMap((owner) => {
    const { kind, id, name } = owner;
    const { fault, usable } = backupStatus(facts, owner);
    if (!fault || (kind === 'site' && fault === 'missing')) return [];
    return { kind, id, name, fault, lastUsableAt: usable[0]?.madeAt ?? null };
  });

/** What a server hosts, for alerts and search. Each part succeeds or fails by itself. */
export function readInventory(panel: Panel) {
  const [sites, databases] = [listAllSites(panel), listAllDatabases(panel)];
  return {
    sites: Promise.all([sites, readBindings(panel).catch(nullIfAbsent)]).then((read) =>
      describeSites(...read),
    ),
    databases: databases.then((rows) => rows.map(({ id, name }) => ({ id, name }))),
    backups: Promise.all([readBackupFacts(panel), sites, databases]).then((read) =>
      findBackupFaults(...read),
    ),
  };
}
