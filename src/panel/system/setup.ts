import { z } from 'zod';

import { flag, optionalText, text } from '../client/fields';
import type { Panel } from '../client/panel';

const software = z
  .object({ setup: flag, version: optionalText, status: flag.nullable().catch(null) })
  .transform(({ setup, version, status }) => (setup ? { version: version.trim(), running: status } : null))
  .catch(null);

// The reply also holds MySQL's root password and the security entrance, which stop here.
const setupReply = z
  .object({
    webserver: text.catch('nginx'),
    sites_path: text.catch('/www/wwwroot'),
    backup_path: text.catch('/www/backup'),
    systemdate: text,
    web: software,
    mysql: software,
    'pure-ftpd': software,
    php: z.array(software).catch([]),
  })
  .transform((reply) => ({
    /** `nginx`, `apache` or `openlitespeed`. */
    webServer: reply.webserver,
    sitesPath: reply.sites_path,
    backupPath: reply.backup_path,
    systemDate: reply.systemdate,
    readAt: Date.now(),
    web: reply.web,
    mysql: reply.mysql,
    ftp: reply['pure-ftpd'],
    php: reply.php.filter((php) => php !== null),
  }));

export type Setup = z.infer<typeof setupReply>;

/** What is installed, read now. Unlike the software store, it needs no cloud and starts nothing. */
export const readSetup = (panel: Panel) => panel.read('/system?action=GetConcifInfo', {}, setupReply);

/** The same from a recent read, for callers that do not need to know what is running. */
export const knownSetup = (panel: Panel) => panel.remember(readSetup);
