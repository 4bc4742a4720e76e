/** How the keys of a server's reads begin. A change names these to have the reads fetched again. */
export const queryKeys = {
  applications: ['applications'],
  backups: ['backups'],
  bootTime: ['boot-time'],
  clock: ['clock'],
  databases: ['databases'],
  edit: ['edit'],
  /** Slow to read, so changes patch these instead of fetching them again. */
  diskScans: ['disk-scans'],
  diskSummaries: ['files', 'disk-summaries'],
  editor: ['editor'],
  files: ['files'],
  firewall: ['firewall'],
  ftp: ['ftp'],
  importPlan: ['import-plan'],
  logs: ['logs'],
  monitoring: ['monitoring'],
  processes: ['processes'],
  sites: ['sites'],
  siteParts: (id: number) => ['sites', id],
  sitePart: (id: number, part: string) => ['sites', id, part],
  /** Every read that contains rows of the site list. */
  siteRows: ['sites', 'rows'],
  /** A whole key, kept apart from the server's other reads so that no change restarts the poll. */
  statusPoll: (serverId: string, intervalMs: unknown) => ['status', serverId, intervalMs],
  tasks: ['tasks'],
  undo: ['undo'],
};
