import type { Area } from '../area';
import { JobError } from '../helper/job';
import type { Machine } from '../machine/machine';
import { phpVersions, type Service } from '../machine/services';
import { machineState } from '../machine/state';
import { writeLog } from './errorLogs';

const RESTART_MS = 1500;

const fpmConfig = (version: string) => `[global]
pid = /www/server/php/${version}/var/run/php-fpm.pid
error_log = /www/server/php/${version}/var/log/php-fpm.log

[www]
listen = /tmp/php-cgi-${version}.sock
user = www
pm = dynamic
pm.max_children = 50
`;

const PHP_INI =
  '[PHP]\nmemory_limit = 128M\nupload_max_filesize = 50M\npost_max_size = 50M\nmax_execution_time = 300\nmax_input_time = 60\n';

/** Each service's files, with the text that they start with. */
const configs: Record<string, Record<string, string>> = {
  nginx: {
    '/www/server/nginx/conf/nginx.conf':
      'user www www;\nworker_processes auto;\n\nevents {\n  worker_connections 51200;\n}\n\nhttp {\n  client_max_body_size 50m;\n  fastcgi_read_timeout 300;\n  include /www/server/panel/vhost/nginx/*.conf;\n}\n',
  },
  mysqld: {
    '/etc/my.cnf':
      '[mysqld]\nport = 3306\ndatadir = /www/server/data\nmax_connections = 500\ninnodb_buffer_pool_size = 1G\n',
  },
  redis: { '/www/server/redis/redis.conf': 'bind 127.0.0.1\nport 6379\ndaemonize yes\nmaxmemory 256mb\n' },
  'pure-ftpd': {
    '/www/server/pure-ftpd/etc/pure-ftpd.conf':
      'ChrootEveryone yes\nMaxClientsNumber 50\nPassivePortRange 39000 40000\n',
  },
  ...Object.fromEntries(
    phpVersions.map((version) => [
      `php-fpm-${version}`,
      {
        [`/www/server/php/${version}/etc/php-fpm.conf`]: fpmConfig(version),
        [`/www/server/php/${version}/etc/php.ini`]: PHP_INI,
      },
    ]),
  ),
};

/** The text of each file as its service last loaded it. */
const loadedOf = machineState(() => new Map<string, string>());

/** The only fault that the stand-in knows is a setting whose name starts with `nosuch`. */
function faultIn({ disk }: Machine, id: string) {
  for (const file of Object.keys(configs[id] ?? {})) {
    const index = (disk.readText(file) ?? '').split('\n').findIndex((line) => line.startsWith('nosuch'));
    if (index >= 0 && !file.endsWith('php.ini'))
      return { reason: "unknown entry 'nosuch'", file, line: index + 1 };
  }
  return null;
}

export function testConfig(machine: Machine, { id }: { id: string }) {
  const fault = faultIn(machine, id);
  if (fault && id === 'mysqld') return { program: 'MySQL', reason: fault.reason, file: null, line: null };
  return fault && id.startsWith('php') ? { program: 'PHP-FPM', ...fault } : null;
}

/** Starts a stopped service if its config lets it, and logs either result. */
export function startService(machine: Machine, id: string, service: Service) {
  service.running = !service.brokenConfig && !faultIn(machine, id);
  writeLog(machine, id, service.running ? undefined : 'failed to load the configuration file');
  for (const path of service.running ? Object.keys(configs[id] ?? {}) : [])
    loadedOf(machine).set(path, machine.disk.readText(path) ?? '');
  return service.running;
}

export function seedConfigs({ disk }: Machine) {
  for (const [path, text] of Object.values(configs).flatMap((files) => Object.entries(files)))
    disk.write(path, text);
}

export const configJobs: Area['jobs'] = {
  'applications.test': (params: { id: string }, machine) => ({ fault: testConfig(machine, params) }),

  'applications.find_mysql': (_params: unknown, { processes }) => ({
    isFound: processes.all.some(({ name }) => name === 'mysqld'),
  }),

  async 'applications.reload'({ id, paths }: { id: string; paths: string[] }, machine, job) {
    const services: Record<string, Service> = machine.services;
    const service = services[id];
    if (!service?.running) throw new JobError('notRunning');
    await job.step('testing');
    const fault = testConfig(machine, { id });
    if (fault) throw new JobError('configFault', fault);

    job.commit();
    await job.step('applying', RESTART_MS);
    service.running = false;
    if (startService(machine, id, service)) return { isStarting: false };

    const changed = [...loadedOf(machine)].filter(
      ([path, text]) => paths.includes(path) && text !== machine.disk.readText(path),
    );
    if (changed.length === 0) throw new JobError('exited', { output: '' });
    await job.step('reverting', RESTART_MS);
    for (const [path, text] of changed) machine.disk.write(path, text);
    throw new JobError(startService(machine, id, service) ? 'reverted' : 'revertedDown', { output: '' });
  },
};
