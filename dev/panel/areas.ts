import type { Area } from './area';
import { backups } from './backups';
import { databases } from './databases';
import { disks } from './disks';
import { editor } from './editor';
import { files } from './files';
import { firewall } from './firewall';
import { ftp } from './ftp';
import { helper } from './helper';
import { logs } from './logs';
import { monitoring } from './monitoring';
import { processes } from './processes';
import { services } from './services';
import { sites } from './sites';
import { system } from './system';
import { tables } from './tables';
import { tasks } from './tasks';
import { terminal } from './terminal';
import { webServer } from './webServer';

/** In the order in which they are seeded, and asked about a route that they share. */
export const areas: Area[] = [
  system,
  helper,
  processes,
  services,
  webServer,
  tables,
  sites,
  databases,
  ftp,
  files,
  editor,
  backups,
  disks,
  tasks,
  monitoring,
  logs,
  firewall,
  terminal,
];
