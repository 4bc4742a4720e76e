import type { Panel } from '../client/panel';
import { listAllDatabases } from '../databases/list';
import { listAllFtpAccounts } from '../ftp/accounts';
import type { LoginKind } from './newSite';

interface Link {
  id: number;
  name: string;
  siteId: number | null;
}

/** Every database or FTP account of the server, whether or not a site has it. */
export async function listLogins(panel: Panel, kind: LoginKind): Promise<Link[]> {
  if (kind === 'database') return listAllDatabases(panel);
  return (await listAllFtpAccounts(panel)).map(({ id, username, siteId }) => ({
    id,
    name: username,
    siteId,
  }));
}

/** A site's databases and FTP accounts, oldest first. */
export async function readLinks(panel: Panel, siteId: number): Promise<Record<LoginKind, Link[]>> {
  const linked = async (kind: LoginKind) =>
    (await listLogins(panel, kind)).filter((link) => link.siteId === siteId).sort((a, b) => a.id - b.id);
  const [database, ftp] = await Promise.all([linked('database'), linked('ftp')]);
  return { database, ftp };
}
