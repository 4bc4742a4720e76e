import type { Machine } from '../machine/machine';

export const PYTHON = '/www/server/panel/pyenv/bin/python3';
export const RUN_FOLDER = '/run/pilotlight';

const HELPER_COMMAND =
  /^\/www\/server\/panel\/pyenv\/bin\/python3 -I -S -X utf8 (\/run\/pilotlight\/helper-\w+\.py) (\w+) (\w+)(?: ([\w+/=.-]+))?$/;

export interface Request {
  job: string;
  kind: 'read' | 'write';
  params: Record<string, unknown>;
}

export interface Command {
  program: string;
  mode: string;
  id: string;
  argument?: string;
  /** From the command line or the uploaded file. */
  request?: Request;
}

/** What runs a command: the stand-in's acted helper, or in a test the real one. */
export interface HelperProgram {
  /** Resolves to the exit status. `hangUp` aborts when the panel kills the command. */
  run(command: Command, print: (line: string) => void, hangUp: AbortSignal): Promise<number>;
}

export const requestFileOf = (id: string) => `${RUN_FOLDER}/request-${id}.json`;

/** Null for any other command. */
export function parseCommand(line: string, { disk }: Machine): Command | null {
  const [, program, mode = '', id = '', argument] = HELPER_COMMAND.exec(line) ?? [];
  if (!program) return null;
  const text = argument ? Buffer.from(argument, 'base64').toString() : disk.readText(requestFileOf(id));
  const hasRequest = text && (mode === 'run' || mode === 'start');
  return { program, mode, id, argument, request: hasRequest ? JSON.parse(text) : undefined };
}
