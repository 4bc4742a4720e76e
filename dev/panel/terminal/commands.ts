import { posix } from 'node:path';

import type { Machine } from '../machine/machine';
import { readingsAt } from '../machine/readings';
import type { Shell } from './shell';

const HELP = `This shell is a stand-in, and runs nothing. It knows:
  cd clear df echo exit free ls pwd ss stty uptime whoami
  ping, top    run until Ctrl-C
  sudo         asks for a password
  flood [N]    prints N lines, or never stops
  reboot       drops the link
`;

export function uptimeLine(machine: Machine) {
  const now = machine.now();
  const { load1, load5, load15 } = readingsAt(machine.profile, now.toSeconds());
  const up = now.diff(machine.bootedAt).toFormat("d 'days', h:mm");
  const loads = [load1, load5, load15].map((load) => load.toFixed(2)).join(', ');
  return `${now.toFormat('HH:mm:ss')} up ${up},  1 user,  load average: ${loads}`;
}

function list({ machine: { disk }, folder }: Shell, words: string[]) {
  const path = words.find((word) => !word.startsWith('-')) ?? '.';
  const target = posix.resolve(folder, path);
  if (path !== '.' && !disk.exists(target)) return `ls: cannot access '${path}': No such file or directory\n`;
  return disk
    .list(target)
    .sort((a, b) => a.name.localeCompare(b.name))
    .map(({ name, entry }) => (entry.kind === 'folder' ? `\x1b[01;34m${name}\x1b[0m\n` : `${name}\n`))
    .join('');
}

function changeFolder(shell: Shell, [path = shell.home]: string[]) {
  const target = posix.resolve(shell.folder, path);
  if (target !== shell.home && shell.machine.disk.stat(target)?.kind !== 'folder')
    return `-bash: cd: ${path}: No such file or directory\n`;
  shell.folder = target;
  return '';
}

const columns = (rows: (string | number)[][]) =>
  rows
    .map(
      (cells) =>
        `${cells
          .map((cell) => String(cell).padEnd(10))
          .join('')
          .trimEnd()}\n`,
    )
    .join('');

const diskUse = ({ machine }: Shell) =>
  columns([
    ['Size', 'Used', 'Use%', 'Mounted on'],
    ...machine.profile.disks.map(({ path, sizeGB, usedPct }) => [
      `${sizeGB}G`,
      `${Math.round((sizeGB * usedPct) / 100)}G`,
      `${usedPct}%`,
      path,
    ]),
  ]);

function memoryUse({ machine: { profile } }: Shell) {
  const share = (percent: number) => `${((profile.memoryMB * percent) / 102_400).toFixed(1)}Gi`;
  return columns([
    ['', 'total', 'used', 'available'],
    ['Mem:', share(100), share(profile.memoryPct), share(100 - profile.memoryPct)],
  ]);
}

const listeningPorts = () =>
  columns([
    ['State', 'Local', 'Process'],
    ...Object.entries({ 22: 'sshd', 80: 'nginx', 443: 'nginx', 3306: 'mysqld' }).map(([port, name]) => [
      'LISTEN',
      `*:${port}`,
      name,
    ]),
  ]);

function leave(shell: Shell, how: 'onExit' | 'dropLink') {
  if (how === 'onExit') shell.print(shell.machine.say('logout\n', '登出\n'));
  shell.close();
  shell.owner[how]();
  return '';
}

/** Commands that answer at once, with what they print. */
export const commands = new Map<string, (shell: Shell, words: string[]) => string>([
  ['cd', changeFolder],
  ['clear', () => '\x1b[H\x1b[2J\x1b[3J'],
  ['df', diskUse],
  ['echo', (_shell, words) => `${words.join(' ')}\n`],
  ['exit', (shell) => leave(shell, 'onExit')],
  ['free', memoryUse],
  ['help', () => HELP],
  ['ls', list],
  ['pwd', ({ folder }) => `${folder}\n`],
  ['reboot', (shell) => leave(shell, 'dropLink')],
  ['ss', listeningPorts],
  ['stty', ({ size }) => `${size.rows} ${size.cols}\n`],
  ['uptime', ({ machine }) => ` ${uptimeLine(machine)}\n`],
  ['whoami', ({ user }) => `${user}\n`],
]);
