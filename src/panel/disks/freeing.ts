import { z } from 'zod';

import { msg } from '../../locales';
import { PanelError } from '../client/errors';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { isWithin, nameOf } from '../files/paths';
import { isNeededByServer } from '../files/systemFolders';
import { defineJob, helperWrite, printable, valuesOf } from '../helper';

const logName = /[._-](log|err)$|\/nohup\.out$|^\/var\/log\/(syslog|messages|secure|maillog|cron)$/;
/** LevelDB, RocksDB and Kafka keep their data in numbered files of this name. */
const journalName = /\/\d+\.log$/;
const rotatedLog = /[._-]log[.-]\d[\d-]*(\.gz)?$/;
const systemData = /^\/(boot|etc|lib\w*|s?bin|usr|snap|var\/lib)(\/|$)|\/www\/(wwwroot|wwwlogs|backup)$/;
const liveFile = /\/((mysql-bin|binlog)\.\w+|ibdata\d+|ib_logfile\d+|[^/]+\.ibd|swap(file|\.img)?)$/;

export const isLog = (path: string) => logName.test(path) && !journalName.test(path);

/** A large file tempts whoever needs space, and deleting one of these breaks a program or loses a database. */
export function isUsedBySystem(path: string, programFolders: string[]) {
  const isOfProgram = programFolders.some((folder) => isWithin(path, folder) || isWithin(folder, path));
  const isInUse = isOfProgram || systemData.test(path) || liveFile.test(path);
  return isNeededByServer(path) || (isInUse && !rotatedLog.test(path));
}

const emptyLogJob = defineJob({
  name: 'disks.empty_log',
  result: z.object({ freedBytes: z.number() }),
  errors: {
    notTextLog: (data) => msg('disks.emptyLog.notText', valuesOf(data)),
    logHasLinks: (data) => msg('disks.emptyLog.hasLinks', valuesOf(data)),
  },
});

export async function emptyLog(panel: Panel, path: string, job: Job) {
  if (!isLog(path))
    throw new PanelError('invalid', msg('disks.emptyLog.notText', { name: printable(nameOf(path)) }));
  return { verified: true, ...(await helperWrite(panel, emptyLogJob, { path }, job)) };
}
