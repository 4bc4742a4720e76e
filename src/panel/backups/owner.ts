/** The site or database that a backup is of. */
export interface BackupOwner {
  kind: 'site' | 'database';
  id: number;
  name: string;
  /** The site that a database is linked to, whose backups include it. */
  siteId?: number | null;
}

export const siteOwner = ({ id, name }: { id: number; name: string }): BackupOwner => ({
  kind: 'site',
  id,
  name,
});

export const databaseOwner = ({ id, name, siteId }: Omit<BackupOwner, 'kind'>): BackupOwner => ({
  kind: 'database',
  id,
  name,
  siteId,
});
