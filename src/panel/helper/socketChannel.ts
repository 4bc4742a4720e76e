import type { Panel } from '../client/panel';
import { readSystemFile } from '../system/systemFile';
import { commandLine, stateFileOf, type Break, type Channel, type Command, type Watcher } from './channel';
import { isFinal, parseState, parseStateFile, type JobState } from './states';

/** The helper reports at least every 3 s, however long its job takes. */
const LONGEST_SILENCE_MS = 10_000;
/** Under the minute after which many proxies and mobile networks drop an idle connection. */
const KEEP_ALIVE_MS = 50_000;
const EXIT_NO_SCRIPT = 2;
const EXIT_NO_PYTHON = 127;

export interface SocketChannel extends Channel {
  readonly isOpen: boolean;
  close(): void;
}

interface Running {
  id: string;
  watcher: Watcher;
  end(how: JobState | Break): void;
}

/** Opens the panel's `/sock_shell`, on which commands run side by side. Null if it does not open. */
export async function openSocketChannel(panel: Panel): Promise<SocketChannel | null> {
  const running = new Map<string, Running>();
  let phase: 'opening' | 'open' | 'closed' = 'opening';
  let onOpened: (isOpen: boolean) => void;
  const opened = new Promise<boolean>((resolve) => (onOpened = resolve));
  let lastTag = 0;
  let hasRunCommand = false;
  let hasRefusal = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer() {
    clearTimeout(timer);
    if (phase === 'closed') return;
    const isWaiting = phase === 'opening' || running.size > 0;
    timer = isWaiting ? setTimeout(close, LONGEST_SILENCE_MS) : setTimeout(keepAlive, KEEP_ALIVE_MS);
  }

  /** An empty frame would make the panel close the socket. */
  function keepAlive() {
    socket.send(':');
    restartTimer();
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
    for (const { id, watcher, end } of running.values()) {
      if (id === state.id) (isFinal(state) ? end : watcher.onState)(state);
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
      const end: Running['end'] = (how) => {
        running.delete(tag);
        restartTimer();
        resolve(how);
      };
      running.set(tag, { id: command.id, watcher, end });
      if (running.size === 1) restartTimer();
    });

  const channel: SocketChannel = {
    hasHelper: false,
    get isOpen() {
      return phase === 'open';
    },
    close,
    tell: (command) => void (phase === 'open' && send(command)),

    async attach(command, watcher) {
      const how = phase === 'open' ? await run(command, watcher) : 'dropped';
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
      restartTimer();
    },
  });
  restartTimer();
  if (!(await opened)) return null;
  if (phase === 'opening') {
    phase = 'open';
    socket.send('{}');
    restartTimer();
  }
  return channel;
}

function breakOf(status: number): Break {
  if (status === EXIT_NO_PYTHON) return 'no-python';
  return status === EXIT_NO_SCRIPT ? 'not-installed' : 'died';
}
