import { WHOLE_SERVER } from '../runtime/overlap';

/** What changes touch. Two changes conflict when a target of one is, or is inside, a target of the other. */

export const addressTarget = ({ address }: { address: string }) => `address:${address}`;

export const applicationTarget = ({ id }: { id: string }) => `application:${id}`;

export const databaseTarget = ({ name }: { name: string }) => `database:${name}`;

export const ftpTarget = ({ username }: { username: string }) => `ftp:${username}`;

export const pathTarget = (path: string) => `file:${path}`;

export const portTarget = ({ ports }: { ports: string }) => `port:${ports}`;

export const processTarget = ({ pid }: { pid: number }) => `process:${pid}`;

export const siteTarget = ({ id }: { id: number }) => `site:${id}`;

/** Apart from the site's own, so that a site can be stopped while it is being packed. */
export const siteBackupTarget = ({ id }: { id: number }) => `site-backup:${id}`;

export const taskTarget = ({ id }: { id: number }) => `task:${id}`;

export const affectsServices = (target: string) =>
  target === WHOLE_SERVER || /^(application|process):/.test(target);

export const affectsInventory = (target: string) => /^(site|database|task|backup)/.test(target);
