import type { Panel } from '../client/panel';
import { readSystemFile } from '../system/systemFile';
import { commandLine, stateFileOf, type Break, type Channel, type Command, type Watcher } from './channel';
import { isFinal, parseState, parseStateFile, type JobState } from './states';

/** The helper reports at least every 3 s, however long its job takes. */
const LONGEST_SILENCE_MS = 10_000;
/**
 * When a socket closes, the panel kills whatever then has the pid of any command that ran on it, even one
 * that ended long ago. So a socket is replaced before pids are reused, and before a proxy drops it as idle.
 */
const LIFETIME_MS = 50_000;
const EXIT_NO_SCRIPT = 2;
const EXIT_NO_PYTHON = 127;

export interface SocketChannel extends Channel {
  /** Whether it takes new commands. */
  readonly isOpen: boolean;
  close(): void;
}

interface Running {
  id: string;
  onState(state: JobState): void;
  end(how: JobState | Break): void;
}

/**
 * Opens the panel's `/sock_shell`, on which commands run side by side. Null if it does not open. Past its
 * lifetime it calls `onExpired`, and closes once its commands have ended.
 */
export async function openSocketChannel(panel: Panel, onExpired: () => void): Promise<SocketChannel | null> {
  const running = new Map<string, Running>();
  let phase: 'opening' | 'open' | 'expired' | 'closed' = 'opening';
  let onOpened: (isOpen: boolean) => void;
  const opened = new Promise<boolean>((resolve) => (onOpened = resolve));
  let lastTag = 0;
  let hasRunCommand = false;
  let hasRefusal = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function expire() {
    phase = 'expired';
    closeIfFinished();
    onExpired();
  }

  function closeIfFinished() {
    if (phase === 'expired' && running.size === 0) close();
  }

  function close() {
    if (phase === 'closed') return;
    onClose();
    socket.close();
  }

  function onClose() {
    phase = 'closed';
    clearTimeout(timer);
    onOpened(false);
    running.forEach(({ end }) => end(hasRefusal && !hasRunCommand ? 'refused' : 'dropped'));
  }

  function onLine(line: string) {
    const [, tag, status] = /^exit (\d+) (\d+)$/.exec(line) ?? [];
    const state = tag ? undefined : parseState(line);
    hasRunCommand ||= Boolean(tag ?? state);
    if (tag) running.get(tag)?.end(breakOf(Number(status)));
    if (!state) return;
    channel.hasHelper = true;
    for (const { id, onState, end } of running.values()) {
      if (id === state.id) (isFinal(state) ? end : onState)(state);
    }
  }

  function send(command: Command) {
    lastTag += 1;
    socket.send(`${commandLine(command)} 2>&1; echo "exit ${lastTag} $?"`);
    return String(lastTag);
  }

  const run = (command: Command, watcher: Watcher) =>
    new Promise<JobState | Break>((resolve) => {
      watcher.onSend();
      const tag = send(command);
      // For each command, since the panel can lose the output of one while another's goes on.
      let silence = setTimeout(close, LONGEST_SILENCE_MS);
      running.set(tag, {
        id: command.id,
        onState(state) {
          clearTimeout(silence);
          silence = setTimeout(close, LONGEST_SILENCE_MS);
          watcher.onState(state);
        },
        end(how) {
          clearTimeout(silence);
          running.delete(tag);
          closeIfFinished();
          resolve(how);
        },
      });
    });

  const channel: SocketChannel = {
    hasHelper: false,
    get isOpen() {
      return phase === 'open';
    },
    close,
    tell: (command) => void (phase !== 'closed' && send(command)),

    async attach(command, watcher) {
      const how = phase === 'closed' ? 'dropped' : await run(command, watcher);
      if (typeof how === 'string' || !how.inFile) return how;
      const text = await readSystemFile(panel, stateFileOf(command.id));
      return text === null ? 'died' : { ...parseStateFile(text), inFile: true };
    },
  };

  const socket = await panel.openSocket('/sock_shell', {
    onOpen: () => onOpened(true),
    onClose,
    onText(frame) {
      // A command's output ends in a line break, and the panel's refusal does not.
      hasRefusal ||= frame !== '' && !frame.endsWith('\n');
      frame.split('\n').filter(Boolean).forEach(onLine);
    },
  });
  timer = setTimeout(close, LONGEST_SILENCE_MS);
  const isOpen = await opened;
  clearTimeout(timer);
  if (!isOpen) return null;
  if (phase === 'opening') {
    phase = 'open';
    socket.send('{}');
    timer = setTimeout(expire, LIFETIME_MS);
  }
  return channel;
}

function breakOf(status: number): Break {
  if (status === EXIT_NO_PYTHON) return 'no-python';
  return status === EXIT_NO_SCRIPT ? 'not-installed' : 'died';
}
