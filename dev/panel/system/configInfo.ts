import type { Machine } from '../machine/machine';
import { phpVersions, type Service } from '../machine/services';

/** Winter and summer letters, where English time formats have none. */
const ZONE_LETTERS: Record<string, string[]> = { 'Europe/Berlin': ['CET', 'CEST'], 'Asia/Shanghai': ['CST'] };

function systemDate(machine: Machine): string {
  const now = machine.now();
  const letters = ZONE_LETTERS[machine.profile.zone]?.[Number(now.isInDST)] ?? now.offsetNameShort;
  return `${machine.localTime(now)} ${letters} ${now.toFormat('ZZZ')}`;
}

/** The panel goes by a socket or pid file, which a crash leaves behind. */
const describe = ({ installed, version, seemsRunning }: Service) => ({
  setup: installed,
  version: installed && version,
  status: seemsRunning,
});

/** The panel goes by which program is there. Only a test installs one other than nginx. */
function webServerOf({ disk }: Machine) {
  if (disk.exists('/www/server/apache/bin/apachectl')) return 'apache';
  return disk.exists('/usr/local/lsws/bin/lswsctrl') ? 'openlitespeed' : 'nginx';
}

/** Like the real reply, it gives away the MySQL root password and the security entrance. */
export function configInfo(machine: Machine) {
  const { services, gate, profile } = machine;
  return {
    webserver: webServerOf(machine),
    sites_path: '/www/wwwroot',
    backup_path: '/www/backup',
    status: machine.isBaota ? 0 : 1,
    mysql_root: machine.mysqlRootPassword,
    email: 'admin@example.test',
    php: phpVersions.flatMap((version) => {
      const { installed, seemsRunning } = services[`php-fpm-${version}`];
      return installed
        ? { setup: true, version, max: '50', maxTime: 0, pathinfo: true, status: seemsRunning }
        : [];
    }),
    web: { ...describe(services.nginx), status: services.nginx.running, type: 'nginx' },
    tomcat: { setup: false, status: false, version: false },
    mysql: describe(services.mysqld),
    // The panels call a running Redis stopped, and BaoTa calls it absent too.
    redis: { setup: services.redis.installed && !machine.isBaota, status: false },
    memcached: { setup: false, status: false },
    'pure-ftpd': describe(services['pure-ftpd']),
    panel: {
      port: machine.isBaota ? '8888' : '7800',
      address: profile.address,
      domain: gate.boundDomain ?? '',
      limitip: gate.panelWideAddresses?.join(',') ?? '',
      admin_path: gate.entrance ?? '/',
    },
    systemdate: systemDate(machine),
  };
}
