import { databases } from './databases';
import { editor } from './editor';
import { files } from './files';
import { firewall } from './firewall';
import { ftp } from './ftp';
import { logs } from './logs';
import { monitoring } from './monitoring';
import { sites } from './sites';
import { system } from './system';
import { tasks } from './tasks';
import { terminal } from './terminal';

const areas = [system, sites, databases, files, editor, terminal, monitoring, logs, firewall, tasks, ftp];

export const serverScreens = areas.flatMap(({ screens }) => Object.entries(screens));
