import type { Attributes } from '../machine/entries';
import type { Machine } from '../machine/machine';
import { filesOf } from './state';

/** The absolute paths that a command is given when this text is put into it as it is. */
export function unquoted(machine: Machine, text: string): string[] {
  if (/[ \t\n"'`$&|;<>()[{*?\\]/.test(text)) filesOf(machine).shellAccidents.push(text);
  return text.split(/[ \t\n&|;]/).filter((word) => word.startsWith('/'));
}

/** BaoTa runs `du` and `find` on what it is to copy or pack. Mere extra words only make them fail. */
export function measure(machine: Machine, path: string): void {
  if (machine.isBaota && /[\n`$&|;<>]| -\w/.test(path)) filesOf(machine).shellAccidents.push(path);
}

/** What is left of tar's output, whose exit code the panel ignores. */
export const asWrittenByTar = (machine: Machine, bytes: Buffer) =>
  filesOf(machine).isDiskFull ? bytes.subarray(0, bytes.length / 2) : bytes;

/** False if a text ends the single quotes that are put around it, which spoils the command. */
export function survivesQuoting(machine: Machine, ...texts: string[]): boolean {
  const broken = texts.filter((text) => text.includes("'"));
  filesOf(machine).shellAccidents.push(...broken);
  return broken.length === 0;
}

export function setThroughout({ disk }: Machine, path: string, attributes: Partial<Attributes>): void {
  for (const entry of [disk.stat(path), ...disk.walk(path).map((item) => item.entry)])
    if (entry) Object.assign(entry, attributes);
}

/** What the panel does to all that it makes. */
export function giveToWebUser(machine: Machine, path: string): void {
  setThroughout(machine, path, { owner: 'www', group: 'www', mode: 0o755 });
  if (machine.isBaota) return;
  for (const entry of [machine.disk.stat(path), ...machine.disk.walk(path).map((item) => item.entry)])
    if (entry?.kind === 'file') entry.mode = 0o644;
}
