import { activity } from './activity';
import { alerts } from './alerts';
import { applications } from './applications';
import { databaseJobs } from './databaseJobs';
import { backups } from './backups';
import { databases } from './databases';
import { disks } from './disks';
import { editor } from './editor';
import { files } from './files';
import { firewall } from './firewall';
import { ftp } from './ftp';
import { help } from './help';
import { helper } from './helper';
import { logs } from './logs';
import { monitoring } from './monitoring';
import { overview } from './overview';
import { problems } from './problems';
import { processes } from './processes';
import { restart } from './restart';
import { servers } from './servers';
import { settings } from './settings';
import { shared } from './shared';
import { sites } from './sites';
import { tasks } from './tasks';
import { terminal } from './terminal';

export const zh = {
  ...shared,
  problems,
  servers,
  restart,
  help,
  helper,
  overview,
  alerts,
  disks,
  applications,
  backups,
  sites,
  databases,
  databaseJobs,
  files,
  editor,
  terminal,
  monitoring,
  logs,
  firewall,
  tasks,
  ftp,
  settings,
  activity,
  processes,
};
