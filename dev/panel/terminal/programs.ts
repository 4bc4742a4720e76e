import { readingsAt } from '../machine/readings';
import { uptimeLine } from './commands';
import type { Program, Shell } from './shell';

/** About 7 Mbit/s, which the benchmarks' link can carry. */
const FLOOD_LINES_PER_TICK = 180;

function ping(shell: Shell, words: string[]): Program {
  const host = words.at(-1) ?? '127.0.0.1';
  let count = 0;
  shell.print(`PING ${host} 56(84) bytes of data.\n`);
  return {
    everyMs: 1000,
    tick: () =>
      shell.print(`64 bytes from ${host}: icmp_seq=${++count} ttl=64 time=0.0${31 + (count % 17)} ms\n`),
    farewell: () => `^C\n--- ${host} ping statistics ---\n${count} packets transmitted, ${count} received\n`,
  };
}

function topScreen({ machine, size }: Shell) {
  const { cpuPct, memoryPct } = readingsAt(machine.profile, machine.now().toSeconds());
  const processes = machine.processes.all.sort((a, b) => b.cpuShare - a.cpuShare);
  const figure = (value: number) => value.toFixed(1).padStart(5);
  const fitted = (line: string) => line.padEnd(size.cols).slice(0, size.cols);
  const lines = [
    fitted(`top - ${uptimeLine(machine)}`),
    fitted(`Tasks: ${processes.length} total,  1 running`),
    fitted(`%Cpu(s):${figure(cpuPct)} us,${figure(100 - cpuPct)} id`),
    '',
    `\x1b[7m${fitted('    PID USER      %CPU  %MEM COMMAND')}\x1b[0m`,
    ...processes.map(({ pid, user, cpuShare, memoryShare, name }) => {
      const shares = `${figure(cpuShare * cpuPct)} ${figure(memoryShare * memoryPct)}`;
      return fitted(`${String(pid).padStart(7)} ${user.padEnd(8)} ${shares} ${name}`);
    }),
  ];
  return `\x1b[H\x1b[2J${lines.slice(0, size.rows).join('\n')}`;
}

function top(shell: Shell): Program {
  const draw = () => shell.print(topScreen(shell));
  const farewell = () => '\x1b[?1l\x1b[?25h\x1b[?1049l';
  shell.print('\x1b[?1049h\x1b[?1h\x1b[?25l');
  return {
    everyMs: 3000,
    tick: draw,
    onResize: draw,
    onKey: (key) => key === 'q' && shell.finish(farewell()),
    farewell,
  };
}

function flood(shell: Shell, [lines]: string[]): Program {
  const total = Number(lines) || Infinity;
  let printed = 0;
  return {
    everyMs: 10,
    tick() {
      const length = Math.min(FLOOD_LINES_PER_TICK, total - printed);
      const line = () => `line ${++printed} 198.51.100.${printed % 250} GET / \x1b[32m200\x1b[0m\n`;
      shell.print(Array.from({ length }, line).join(''));
      if (length < FLOOD_LINES_PER_TICK) shell.finish();
    },
  };
}

function sudo(shell: Shell): Program {
  shell.print(`[sudo] password for ${shell.user}: `);
  return { onKey: (key) => key === '\r' && shell.finish('\n') };
}

export const programs = new Map(Object.entries({ flood, ping, sudo, top }));
