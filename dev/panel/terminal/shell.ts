import { clearInterval, setInterval } from 'node:timers';

import type { Machine } from '../machine/machine';
import { commands } from './commands';
import { programs } from './programs';
import { sshdOf } from './sshd';

/** A command that holds the terminal until it calls `shell.finish`, or until Ctrl-C. */
export interface Program {
  everyMs?: number;
  tick?(): void;
  onKey?(key: string): void;
  onResize?(): void;
  /** What it prints as Ctrl-C ends it. */
  farewell?(): string;
}

interface ShellOwner {
  onOutput(text: string): void;
  onExit(): void;
  dropLink(): void;
}

const keyPattern = /\x1b(?:\[[\d;?>]*|O)[A-Za-z~]|./gsu;
const wordPattern = /(?:'[^']*'|"[^"]*"|\\.|[^\s'"])+/g;
const unquote = (word: string) => word.replace(/'([^']*)'|"([^"]*)"|\\(.)/g, '$1$2$3');

/** Echoes and prompts as bash does, and answers a few commands with canned text. It runs nothing. */
export class Shell {
  readonly home: string;
  folder: string;
  size = { cols: 100, rows: 34 };
  isOpen = true;
  /** Every key that reached it. */
  typed = '';

  private line = '';
  private isInPaste = false;
  private waiting: string[] = [];
  private program?: Program;
  private timer?: ReturnType<typeof setInterval>;

  constructor(
    readonly machine: Machine,
    readonly user: string,
    readonly owner: ShellOwner,
  ) {
    this.home = user === 'root' ? '/root' : `/home/${user}`;
    this.folder = this.home;
    sshdOf(machine).shells.push(this);
    this.finish(`Last login: ${machine.now().minus({ hours: 5 }).toFormat('ccc LLL d HH:mm:ss yyyy')}\n`);
  }

  print(text: string): void {
    if (this.isOpen && text) this.owner.onOutput(text.replaceAll('\n', '\r\n'));
  }

  type(keys: string): void {
    this.typed += keys;
    let echo = '';
    for (const key of keys.match(keyPattern) ?? []) {
      if (key === '\x03') this.interrupt();
      else if (this.program) this.program.onKey?.(key);
      else if (key !== '\r' || this.isInPaste) echo += this.edit(key);
      else {
        this.waiting = this.line.split('\n');
        this.finish(`${echo}\n\x1b[?2004l\r`);
        echo = '';
      }
    }
    this.print(echo);
  }

  resize(cols: number, rows: number): void {
    this.size = { cols, rows };
    if (this.program) this.program.onResize?.();
    else this.print(`\r\x1b[K\r${this.prompt}${this.line}`);
  }

  /** Ends the running program with these last words, and goes on to the next command or the prompt. */
  finish(lastWords = ''): void {
    clearInterval(this.timer);
    this.program = undefined;
    this.line = '';
    const next = this.waiting.shift();
    if (next === undefined) return this.print(`${lastWords}\x1b[?2004h${this.prompt}`);
    this.print(lastWords);
    this.run(next);
  }

  close(): void {
    clearInterval(this.timer);
    this.isOpen = false;
  }

  private get prompt() {
    const place = this.folder === this.home ? '~' : this.folder;
    return `\x1b[32m${this.user}@${this.machine.profile.hostName}\x1b[0m:${place}${this.user === 'root' ? '#' : '$'} `;
  }

  /** Returns the key's echo. */
  private edit(key: string): string {
    if (key.startsWith('\x1b[20')) this.isInPaste = key === '\x1b[200~';
    if (key === '\x15') {
      this.line = '';
      return `\r${this.prompt}\x1b[K`;
    }
    if (key === '\x7f' && this.line) {
      this.line = [...this.line].slice(0, -1).join('');
      return '\b \b';
    }
    const character = key === '\r' ? '\n' : key.replace(/^[\0-\x1f\x7f].*/s, '');
    this.line += character;
    return character;
  }

  private interrupt(): void {
    this.waiting = [];
    this.finish(this.program?.farewell?.() ?? '^C\n');
  }

  private run(line: string): void {
    const [name, ...words] = (line.match(wordPattern) ?? []).map(unquote);
    if (name === undefined) return this.finish();
    const start = programs.get(name);
    if (!start)
      return this.finish(commands.get(name)?.(this, words) ?? `-bash: ${name}: command not found\n`);

    const program = (this.program = start(this, words));
    if (program.tick) this.timer = setInterval(program.tick, program.everyMs).unref();
    program.tick?.();
  }
}
