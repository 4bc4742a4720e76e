import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

import type { Services } from '../device/services';
import { msg, t } from '../locales';
import { FieldError, hasCode, PanelError } from '../panel/client/errors';
import type { Confirmation } from '../panel/client/job';
import type { Changed } from '../panel/client/writeAndVerify';
import { activityRecords, addActivity, type ActivityEntry } from '../storage/activity';
import type { Storage } from '../storage/storage';
import { errorMessage } from '../utils/errorMessage';
import { onAbort } from '../utils/onAbort';
import type { Change, ChangeResult, Resumer, StartOptions } from './change';
import type { Connections } from './connections';
import { openJob } from './openJob';
import { overlap } from './overlap';
import type { Questions } from './questions';
import { reportOf, toastOf, type Report } from './report';
import { createRunningJobs, jobsTouching } from './runningJobs';
import type { Toast, Toasts } from './toasts';
import { createUndo, type Undoer } from './undo';

/** Functions, so that an area's code loads only when one of its stored changes is needed. */
export interface StoredChanges {
  resumers: () => Resumer[];
  undoers: () => Undoer[];
}

interface RunnerParts extends StoredChanges {
  storage: Storage;
  queries: QueryClient;
  connections: Connections;
  toasts: Toasts;
  questions: Questions;
  services: Services;
}

const failure = (error: unknown) => ({ kind: 'failed', error, message: errorMessage(error) }) as const;

/** Its form shows this, beside a field or as a question. */
const isForForm = (outcome: ChangeResult<Changed>) =>
  outcome.kind === 'failed' && (outcome.error instanceof FieldError || hasCode(outcome.error, 'conflict'));

/** The one way in which the app changes a server. Once sent, a change outlives its screen. */
export function createChangeRunner(parts: RunnerParts) {
  const { storage, queries, connections, toasts, questions, services, resumers } = parts;
  const activity = storage.open(activityRecords);
  const running = createRunningJobs();
  const ask = (serverId: string, confirmation: Confirmation, signal?: AbortSignal) =>
    questions.confirm(confirmation, connections.serverOf(serverId).name, signal);
  // A phone with a full disk must still be able to fix a server.
  const updateEntry = (id: string, news: Partial<ActivityEntry> | null) =>
    activity
      .update(id, (entry) => (entry && news ? { ...entry, ...news } : undefined))
      .catch(() => undefined);
  const { undo, checkUndo } = createUndo({ ...parts, activity, updateEntry, start });
  const dismissToastsOf = (serverId: string, touches: string[]) =>
    toasts.dismiss((toast) => toast.serverId === serverId && overlap(toast.touches ?? [], touches));

  const patchCacheOf =
    (serverId: string) =>
    <Data>(key: QueryKey, change: (cached: Data) => Data) =>
      void queries.setQueriesData<Data>(
        { queryKey: [serverId, ...key] },
        (cached) => cached && change(cached),
      );

  function announce(serverId: string, touches: string[], report: Report, action?: Toast['action']) {
    const toast = toastOf(report);
    const untilReached = toast.isError && !connections.canWrite(serverId);
    toasts.show({ ...toast, serverId, touches, untilReached, action });
  }

  async function carryOut<Result extends Changed>(
    entry: ActivityEntry,
    change: Change<Result>,
    { signal: leaving, ...options }: StartOptions & { identity?: string } = {},
  ) {
    const { id, serverId, title } = entry;
    const { job, cancellation, isSent, checkpoint } = openJob(entry, change, {
      ...options,
      running,
      queries,
      ask,
      updateEntry,
    });
    dismissToastsOf(serverId, [...change.touches, options.identity ?? id]);
    const stopListening = onAbort(leaving, () => {
      if (isSent()) toasts.show({ text: t('changes.goesOn', { title }), serverId, touches: change.touches });
      else cancellation.cancel();
    });

    let outcome: ChangeResult<Result>;
    let isCutOff = false;
    try {
      if (!change.unlisted) await addActivity(activity, entry).catch(() => undefined);
      const panel = connections.panelOf(serverId).forChange(cancellation.beginWrite);
      outcome = { kind: 'done', result: await cancellation.unlessCancelled(change.run(panel, job)) };
    } catch (error) {
      const mayBeRunning = checkpoint() !== undefined && isSent();
      isCutOff = mayBeRunning && hasCode(error, 'no-access', 'unknown') && !connections.isInTouch(serverId);
      if (hasCode(error, 'cancelled')) outcome = { kind: 'skipped' };
      else outcome = failure(isCutOff ? new PanelError('unknown', msg('changes.cutOff', { title })) : error);
    }
    stopListening();
    if (outcome.kind === 'done') change.update?.(outcome.result, patchCacheOf(serverId));

    const report = { ...reportOf(change, outcome), undo: change.undo?.(outcome) };
    const ending = isCutOff ? { checkpoint: checkpoint() } : { checkpoint: undefined, endedAt: Date.now() };
    const isOnForm = leaving?.aborted === false && isForForm(outcome);
    await updateEntry(id, isOnForm && !isSent() ? null : { ...report, ...ending });
    running.remove(id);
    job.refresh();

    dismissToastsOf(serverId, change.touches);
    const isOnScreen = outcome.kind === 'done' ? change.quiet && outcome.result.verified : isOnForm;
    if (outcome.kind !== 'skipped' && (!isOnScreen || leaving?.aborted)) {
      const offer = change.offer?.(outcome);
      const offered = offer && { label: offer.label, onPress: () => void start(serverId, offer.change) };
      const undoing = report.undo && { label: t('common.undo'), onPress: () => void undo(id) };
      announce(serverId, change.touches, report, offered ?? undoing);
    }
    // The server may have come back while the outcome was being stored.
    if (isCutOff && connections.isInTouch(serverId)) void resume(serverId);
    return outcome;
  }

  async function start<Result extends Changed>(
    serverId: string,
    change: Change<Result>,
    options: StartOptions = {},
  ): Promise<ChangeResult<Result>> {
    const { confirm, title, touches } = change;
    const identity = hashKey([title, touches, confirm, change.input, options.input]);

    function refusal(): ChangeResult<Result> | null {
      const [other] = jobsTouching(running.state.getState(), serverId, touches);
      if (other?.identity === identity || options.signal?.aborted) return { kind: 'skipped' };
      if (!other && connections.canWrite(serverId)) return null;
      const reason = other ? msg('changes.busy', { title: other.title }) : msg('changes.offline');
      const outcome = failure(new PanelError('invalid', reason));
      // Trying it again outdates this toast. The other change's end does not.
      announce(serverId, [identity], reportOf(change, outcome));
      return outcome;
    }

    const early = refusal();
    if (early) return early;
    if (confirm && !(await ask(serverId, confirm, options.signal))) return { kind: 'skipped' };
    const id = `${serverId}/${services.crypto.uuid()}`;
    const entry = { id, serverId, title, startedAt: Date.now(), outcome: 'unknown' } as const;
    return refusal() ?? carryOut(entry, change, { ...options, identity });
  }

  /** Asks a server how the jobs ended that lost their link, or that the app was closed on. */
  async function resume(serverId: string) {
    await activity.loaded;
    for (const entry of Object.values(activity.state.getState())) {
      const { checkpoint } = entry;
      if (entry.serverId !== serverId || !checkpoint || running.get(entry.id)) continue;
      try {
        const resumer = resumers().find(({ kind }) => kind === checkpoint.kind);
        if (resumer) void carryOut(entry, resumer.resume(checkpoint.data, services));
      } catch {
        // The checkpoint cannot be parsed, and the entry already says that the outcome is unknown.
        await updateEntry(entry.id, { checkpoint: undefined });
      }
    }
  }

  return { running, start, resume, undo, checkUndo };
}
