import { program } from './generated/program';
import type { JobState } from './states';

export const PYTHON = '/www/server/panel/pyenv/bin/python3';
/** In memory, so it can be written while the disk is full. */
export const RUN_FOLDER = '/run/pilotlight';
export const PROGRAM_NAME = `helper-${program.hash}.py`;

export const stateFileOf = (id: string) => `${RUN_FOLDER}/jobs/${id}/state.json`;

/** The helper's command line, described in helper/pilotlight/core/main.py. */
export interface Command {
  mode: 'run' | 'start' | 'follow' | 'cancel' | 'forget';
  id: string;
  /** Base64 or a number, so that no user's text reaches the shell. */
  argument?: string;
}

export const commandLine = ({ mode, id, argument }: Command) =>
  [PYTHON, '-I -S -X utf8', `${RUN_FOLDER}/${PROGRAM_NAME}`, mode, id, argument].filter(Boolean).join(' ');

/** How a command ended without a final state. Only after `dropped` or `died` can it have started a job. */
export type Break = 'no-python' | 'not-installed' | 'refused' | 'dropped' | 'died';

export interface Watcher {
  /** Called just before the command leaves. It throws to hold it back. */
  onSend(): void;
  onState(state: JobState): void;
}

/** A way to start the helper. */
export interface Channel {
  /** Whether the helper has answered on this channel, which proves that its folder is there and private. */
  hasHelper: boolean;
  attach(command: Command, watcher: Watcher): Promise<JobState | Break>;
  /** Sends a command whose outcome does not matter. */
  tell(command: Command): void;
}
