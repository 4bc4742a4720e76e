import { type Area, type Handler, table } from '../area';
import { orCrash } from '../core/call';
import { failure, success } from '../core/replies';
import { perEdition } from '../editions';
import { siteNamed } from '../sites/state';
import { escapeAngles } from '../tables/escaping';
import { matchesSearch } from '../tables/search';
import { readFormats } from './formats';
import { RUNNING_LOG_PATH, seedLogs } from './seed';
import { catchUp } from './traffic';
import { accessLogPath, errorLogPath } from './visits';

/** aaPanel passes the log through its translator, which answers an empty text with its file's header. */
const TRANSLATED_NOTHING = 'Project-Id-Version: \nLanguage: en\nContent-Type: text/plain; charset=UTF-8\n';

const FULL_WIDTH_SHIFT = 0xfee0;

const lastLines = (text: string, count: number) => text.trimEnd().split('\n').slice(-count).join('\n');

const siteLog =
  (pathOf: (siteName: string) => string): Handler =>
  (call, machine) => {
    const name = call.need('siteName');
    const site = siteNamed(machine, name);
    if (machine.isBaota) orCrash(site);
    if (site) catchUp(machine, site);

    const log = machine.disk.readText(pathOf(name));
    if (log === undefined) return failure(machine.say('Log is empty', '日志为空'));
    const altered = lastLines(log, 999)
      .replaceAll('&', '&amp;')
      .replace(/["'<>]/g, (mark) => String.fromCharCode(mark.charCodeAt(0) + FULL_WIDTH_SHIFT));
    return success(altered || machine.say(TRANSLATED_NOTHING, ''));
  };

const errorLog = siteLog(errorLogPath);

const runningLog: Handler = (_, machine) => {
  const log = machine.disk.readText(RUNNING_LOG_PATH);
  if (log === undefined) return failure(machine.say('Logs emptied', '没有找到运行日志'));
  return success(escapeAngles(lastLines(log, 1999)));
};

export const logs: Area = {
  routes: {
    '/config?action=get_panel_error_logs': runningLog,
    '/site?action=GetSiteLogs': siteLog(accessLogPath),
    '/site?action=get_site_err_log': (call, machine) =>
      machine.isBaota ? undefined : errorLog(call, machine),
    '/site?action=get_site_errlog': (call, machine) =>
      machine.isBaota ? errorLog(call, machine) : undefined,
  },
  jobs: { 'logs.formats': readFormats },
  answerMs: {
    get_panel_error_logs: perEdition(35, 52, 11),
    GetSiteLogs: perEdition(37, 61, 10),
    get_site_err_log: perEdition(36, 36, 5),
    get_site_errlog: 69,
  },
  tables: {
    logs: table({
      rows: (machine) => machine.operations.all,
      filter: (call) => (row) => matchesSearch(call, row.username, row.type, row.log),
    }),
  },
  seed: seedLogs,
};
