import { z } from 'zod';

import { msg } from '../../locales';
import { nullIfAbsent, PanelError } from '../client/errors';
import { flag, noteText, numeric, optionalText, text } from '../client/fields';
import type { Panel } from '../client/panel';
import { readTablePage, readWholeTable } from '../client/table';
import { isWithin } from '../files/paths';
import { readSystemFile } from '../system/systemFile';

const ftps = { table: 'ftps' };

// Each row also holds the account's password, which stops here.
const accountRow = z
  .object({
    id: numeric,
    pid: numeric.catch(0),
    name: text,
    path: optionalText,
    status: flag,
    ps: noteText,
  })
  .transform((row) => ({
    id: row.id,
    username: row.name,
    path: row.path,
    enabled: row.status,
    note: row.ps,
    siteId: row.pid || null,
  }));

export type FtpAccount = z.infer<typeof accountRow>;

/** The panel links only an account that was made with its site. */
export const isAccountOf = ({ siteId, path }: FtpAccount, site: { id: number; path: string }) =>
  siteId === null ? isWithin(path, site.path) : siteId === site.id;

export const listFtpAccounts = (panel: Panel, page: number) => readTablePage(panel, ftps, accountRow, page);

export const listAllFtpAccounts = (panel: Panel) => readWholeTable(panel, ftps, accountRow);

export async function readFtpPassword(panel: Panel, id: number) {
  const rows = await readWholeTable(panel, ftps, z.object({ id: numeric, password: optionalText }));
  const password = rows.find((row) => row.id === id)?.password;
  if (password === undefined) throw new PanelError('failed', msg('ftp.gone'));
  // BaoTa escapes these two and no others, so a full unescape would spoil a password that holds `&amp;`.
  return panel.edition.family === 'baota' ? password.replace(/&lt;/g, '<').replace(/&gt;/g, '>') : password;
}

export const portInConfig = (config: string) => Number(/^[ \t]*Bind[ \t]+\S*,(\d+)/m.exec(config)?.[1] ?? 21);

export async function readFtpLogin(panel: Panel, id: number) {
  const [password, config] = await Promise.all([
    readFtpPassword(panel, id),
    readSystemFile(panel, '/www/server/pure-ftpd/etc/pure-ftpd.conf').catch(nullIfAbsent),
  ]);
  return { password, port: portInConfig(config ?? '') };
}
