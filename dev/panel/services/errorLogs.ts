import type { Area } from '../area';
import { failure, success } from '../core/replies';
import type { Machine } from '../machine/machine';

/** Where a service logs, and the lines that it writes there. Pure-FTPd uses the system's log. */
function logOf(machine: Machine, name: string) {
  const at = (format: string) => machine.now().toFormat(format);
  const php = /^php-fpm-(\d+)$/.exec(name)?.[1];
  if (php) {
    const time = `[${at('dd-MMM-yyyy HH:mm:ss')}]`;
    return {
      path: `/www/server/php/${php}/var/log/php-fpm.log`,
      started: `${time} NOTICE: ready to handle connections`,
      failed: (reason: string) => `${time} ERROR: ${reason}`,
    };
  }
  return {
    nginx: {
      path: '/www/wwwlogs/nginx_error.log',
      started: `${at('yyyy/MM/dd HH:mm:ss')} [notice] 33#33: start worker processes`,
      failed: (reason: string) => `${at('yyyy/MM/dd HH:mm:ss')} [emerg] 33#33: ${reason}`,
    },
    mysqld: {
      path: `/www/server/data/${machine.profile.hostName}.err`,
      started: `${machine.localTime()} 0 [Note] mariadbd: ready for connections.`,
      failed: (reason: string) => `${machine.localTime()} 0 [ERROR] ${reason}`,
    },
    redis: {
      path: '/www/server/redis/redis.log',
      started: `5169:M ${at('dd MMM yyyy HH:mm:ss.SSS')} * Ready to accept connections`,
      failed: (reason: string) => `5169:M ${at('dd MMM yyyy HH:mm:ss.SSS')} # ${reason}`,
    },
  }[name];
}

/** Logs that a service has started or, given a reason, that it has failed. */
export function writeLog(machine: Machine, name: string, reason?: string) {
  const log = logOf(machine, name);
  if (!log) return;
  const line = reason ? log.failed(reason) : log.started;
  machine.disk.write(log.path, `${machine.disk.readText(log.path) ?? ''}${line}\n`);
}

const tail = ({ disk }: Machine, path = '') =>
  disk.readText(path)?.trimEnd().split('\n').slice(-1000).join('\n');

const logReply = (machine: Machine, text: string | undefined) =>
  text === undefined ? failure(machine.say('Log file does NOT exist!', '日志文件不存在!')) : success(text);

export const errorLogRoutes: Area['routes'] = {
  '/ajax?action=GetOpeLogs': (call, machine) =>
    logReply(machine, tail(machine, call.need('path'))?.replaceAll('"', '&quot;')),
  '/ajax?action=GetFpmLogs': (call, machine) =>
    logReply(machine, tail(machine, logOf(machine, `php-fpm-${call.need('version')}`)?.path)),
  '/database?action=GetErrorLog': (_, machine) =>
    tail(machine, logOf(machine, 'mysqld')?.path) ?? failure('Configuration file not exist'),
};
