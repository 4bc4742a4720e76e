import { msg } from '../../locales';
import { onAbort } from '../../utils/onAbort';
import { hasCode, PanelError } from '../client/errors';
import type { Panel } from '../client/panel';
import type { Break, Channel, Command } from './channel';
import { helperConnection } from './connection';
import { panelTooOld } from './errors';
import { isInstalled, uploadRequest } from './serverFiles';
import type { JobState } from './states';

/** In base64, this stays well under the 128 KB past which a command silently does not run. */
const LONGEST_INLINE_REQUEST = 60_000;
/** No write goes out long after its tap. */
const RESEND_WITHIN_MS = 30_000;
const MOST_SENDS = 2;
const MOST_SILENT_TRIES = 4;
const reconnecting = { attempts: 1000, intervalMs: (attempt: number) => (attempt < 3 ? 0 : 500) };

/** What it takes to find a job again. */
export interface Ticket {
  id: string;
  sentAt: number;
}

export interface Order {
  id: string;
  /** Absent for a job that was sent earlier, at `sentAt`. */
  request?: { text: string; isSecret: boolean };
  sentAt?: number;
  isWrite: boolean;
  signal?: AbortSignal;
  onState(state: JobState): void;
}

/** Gets a request to the helper, and follows its job across lost connections until it ends. */
export async function deliver(panel: Panel, order: Order): Promise<JobState> {
  const { id, request, isWrite, signal } = order;
  const connection = helperConnection(panel);
  let channel: Channel | undefined;
  let { sentAt } = order;
  /** Those that may have started the job. */
  let sends = request ? 0 : 1;
  let isClaimed = !request;
  let isUploaded = false;
  let silentTries = 0;

  const tell = (mode: Command['mode']) => channel?.tell({ mode, id });

  /** The id is claimed once, so asking again cannot run the job twice. */
  async function nextCommand({ hasHelper }: Channel): Promise<Command> {
    const ageMs = Date.now() - (sentAt ?? Date.now());
    const maySend = sends === 0 || (sends < MOST_SENDS && ageMs < RESEND_WITHIN_MS && !signal?.aborted);
    if (!request || isClaimed || !maySend) {
      return { mode: 'follow', id, argument: (ageMs / 1000).toFixed(3) };
    }
    if (!request.isSecret && request.text.length <= LONGEST_INLINE_REQUEST) {
      return { mode: 'run', id, argument: btoa(request.text) };
    }
    if (!isUploaded) {
      if (!hasHelper && !(await isInstalled(connection.panel))) await connection.install();
      await uploadRequest(connection.panel, id, request.text);
      isUploaded = true;
    }
    return { mode: 'run', id };
  }

  function onRun() {
    if (sends === 0 && signal?.aborted) throw new PanelError('cancelled');
    if (isWrite) panel.beginWrite();
    sentAt ??= Date.now();
    sends += 1;
  }

  async function tryOnce() {
    channel = await connection.channel();
    const command = await nextCommand(channel);
    const before = { sends, sentAt };
    let isCancelSent = false;
    const end = await channel.attach(command, {
      onSend: () => command.mode === 'run' && onRun(),
      onState(state) {
        // The first Cancel may have gone down with a connection.
        if (signal?.aborted && !isCancelSent) tell('cancel');
        isCancelSent = Boolean(signal?.aborted);
        isClaimed = true;
        silentTries = 0;
        order.onState(state);
      },
    });
    if (typeof end !== 'string') return end;
    if (end !== 'dropped' && end !== 'died') ({ sends, sentAt } = before);
    await recover(end);
    return undefined;
  }

  async function recover(end: Break) {
    if (end === 'no-python') throw panelTooOld();
    silentTries += 1;
    if (silentTries > MOST_SILENT_TRIES) {
      await connection.requireAccess();
      throw new PanelError('bad-reply', msg('helper.noAnswer'));
    }
    if (end === 'not-installed') await connection.install();
    if (end === 'refused') await connection.noteRefusal();
  }

  const release = connection.hold();
  const stopListening = onAbort(signal, () => sends > 0 && tell('cancel'));
  try {
    const end = await connection.panel.poll(tryOnce, reconnecting);
    if (!end) throw new PanelError('bad-reply', msg('helper.noAnswer'));
    if (end.inFile && !isWrite) tell('forget');
    return end;
  } catch (error) {
    if (sends === 0 && isUploaded) tell('forget');
    if (!isWrite || sends === 0 || (sends === 1 && !isClaimed && hasCode(error, 'rejected'))) throw error;
    throw new PanelError('unknown', silentTries > MOST_SILENT_TRIES ? msg('helper.noAnswer') : undefined);
  } finally {
    stopListening();
    release();
  }
}
