import type { Machine } from '../machine/machine';
import { round } from '../machine/readings';
import type { PastReading } from './pastReadings';

const COMMANDS = {
  mysqld:
    '/www/server/mysql/bin/mysqld --basedir=/www/server/mysql --user=mysql --datadir=/www/server/data ' +
    '--log-error=/www/server/data/mysqld.err --pid-file=/www/server/mysql/mysqld.pid --socket=/tmp/mysql.sock',
  'php-fpm': 'php-fpm: master process (/www/server/php/83/etc/php-fpm.conf)',
  'BT-Panel': '/www/server/panel/pyenv/bin/python3 /www/server/panel/BT-Panel',
  'redis-server': '/www/server/redis/src/redis-server 127.0.0.1:6379',
  gzip: 'gzip --stdout',
};

/** The five processes that each row carries, which is what makes a month of CPU 4 MB. */
function topProcesses(machine: Machine, first: string, figures: (share: number) => number[]) {
  return Object.entries(COMMANDS)
    .map(([name, command], index) => ({ name, command, pid: 1200 + 37 * index }))
    .sort((a, b) => Number(b.name === first) - Number(a.name === first))
    .map(({ name, command, pid }, place) => [
      ...figures(0.5 ** (place + 1)),
      ...[pid, name, command, 'root', machine.bootedAt.toUnixInteger()],
    ]);
}

const cpuTop = ({ busiest, cpuPct }: PastReading, machine: Machine) =>
  topProcesses(machine, busiest, (share) => [round(cpuPct * share)]);

export type RowFields = (reading: PastReading, machine: Machine) => object;

export const cpuFields: RowFields = (reading, machine) => ({
  pro: reading.cpuPct,
  mem: reading.memoryPct,
  cpu_top: cpuTop(reading, machine),
  memory_top: topProcesses(machine, 'mysqld', (share) => [machine.profile.memoryMB * share * 2 ** 19]),
});

export const loadFields: RowFields = (reading, machine) => ({
  pro: round(Math.min(100, (50 * reading.load) / machine.profile.cores)),
  one: reading.load,
  five: round(0.7 * reading.load + 0.3 * machine.profile.load),
  fifteen: round(0.4 * reading.load + 0.6 * machine.profile.load),
  cpu_top: cpuTop(reading, machine),
});

export const diskFields: RowFields = ({ readBps, writeBps, busiest }, machine) => ({
  read_bytes: readBps,
  write_bytes: writeBps,
  disk_top: topProcesses(machine, busiest, (share) =>
    [readBps + writeBps, readBps, writeBps].map((rate) => Math.round(rate * share)),
  ),
});

export const networkFields: RowFields = ({ upKBs, downKBs }) => ({
  up: upKBs,
  down: downKBs,
  up_packets: { lo: 0 },
  down_packets: { lo: 0 },
});
