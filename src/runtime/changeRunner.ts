import type { QueryClient } from '@tanstack/react-query';

import type { Services } from '../device/services';
import { t } from '../locales';
import { hasCode, PanelError } from '../panel/client/errors';
import type { Confirmation, Job } from '../panel/client/job';
import type { Changed } from '../panel/client/writeAndVerify';
import { activityRecords, addActivity, type ActivityEntry } from '../storage/activity';
import type { Storage } from '../storage/storage';
import { errorMessage } from '../utils/errorMessage';
import type { Change, ChangeResult, Resumer } from './change';
import type { Connections } from './connections';
import type { Questions } from './questions';
import { createRunningJobs, jobKey } from './runningJobs';
import type { Toasts } from './toasts';

interface RunnerParts {
  storage: Storage;
  queries: QueryClient;
  connections: Connections;
  toasts: Toasts;
  questions: Questions;
  services: Services;
  resumers: () => Resumer[];
}

const failure = (error: unknown) => ({ kind: 'failed', error, message: errorMessage(error) }) as const;

function outcomeOf(outcome: ChangeResult<Changed>): ActivityEntry['outcome'] {
  if (outcome.kind === 'done') return outcome.result.verified ? 'done' : 'accepted';
  if (outcome.kind === 'skipped') return 'cancelled';
  return hasCode(outcome.error, 'unknown') ? 'unknown' : 'failed';
}

/** The one way in which the app changes a server. A change outlives its screen and is never sent again. */
export function createChangeRunner({
  storage,
  queries,
  connections,
  toasts,
  questions,
  services,
  resumers,
}: RunnerParts) {
  const activity = storage.open(activityRecords);
  const running = createRunningJobs();
  const ask = (serverId: string, confirmation: Confirmation) =>
    questions.confirm(confirmation, connections.serverOf(serverId).name);
  const updateEntry = (id: string, news: Partial<ActivityEntry>) =>
    activity.update(id, (entry) => entry && { ...entry, ...news });

  function announce<Result extends Changed>(
    serverId: string,
    change: Change<Result>,
    outcome: ChangeResult<Result>,
  ) {
    if (outcome.kind === 'skipped') return outcome;
    const accepted = t('changes.accepted', { title: change.title });
    const text =
      outcome.kind === 'failed'
        ? outcome.message
        : outcome.result.verified
          ? change.done(outcome.result)
          : accepted;
    const offer = change.offer?.(outcome);
    const action = offer && { label: offer.label, onPress: () => void start(serverId, offer.change) };
    if (text) toasts.show({ text, serverId, isError: outcome.kind === 'failed', action });
    return outcome;
  }

  async function carryOut<Result extends Changed>(entry: ActivityEntry, change: Change<Result>) {
    const { id, serverId, title, startedAt } = entry;
    const key = jobKey(serverId, change.target);
    const canceller = new AbortController();
    const cancel = change.cancellable ? () => canceller.abort() : undefined;
    running.add({
      serverId,
      target: change.target,
      entryId: id,
      title,
      startedAt,
      showsToast: !!change.long,
      cancel,
    });

    let trail = entry.trail;
    const job: Job = {
      signal: canceller.signal,
      step: (step, fraction) => running.update(key, { step, fraction }),
      confirm: (confirmation) => ask(serverId, confirmation),
      refresh() {
        for (const read of change.refresh) void queries.invalidateQueries({ queryKey: [serverId, ...read] });
      },
      commit() {
        if (canceller.signal.aborted) throw new PanelError('cancelled');
        running.update(key, { cancel: undefined });
      },
      saveCheckpoint: (kind, data) => updateEntry(id, { trail: (trail = { kind, data }) }),
    };

    let outcome: ChangeResult<Result>;
    let isCutOff = false;
    try {
      // A phone with a full disk must still be able to mend a server.
      if (!change.unlisted) await addActivity(activity, entry).catch(() => undefined);
      outcome = { kind: 'done', result: await change.run(connections.panelOf(serverId), job) };
    } catch (error) {
      isCutOff =
        trail !== undefined && hasCode(error, 'no-access', 'unknown') && !connections.isInTouch(serverId);
      if (hasCode(error, 'cancelled')) outcome = { kind: 'skipped' };
      else outcome = failure(isCutOff ? new PanelError('unknown', t('changes.cutOff', { title })) : error);
    }

    const detail = outcome.kind === 'failed' ? outcome.message : undefined;
    const news = { outcome: outcomeOf(outcome), detail, trail: isCutOff ? trail : undefined };
    await updateEntry(id, news).catch(() => undefined);
    running.remove(key);
    job.refresh();
    // The server may have come back while the outcome was being stored.
    if (isCutOff && connections.isInTouch(serverId)) void resume(serverId);
    return announce(serverId, change, outcome);
  }

  async function start<Result extends Changed>(
    serverId: string,
    change: Change<Result>,
  ): Promise<ChangeResult<Result>> {
    const obstacle = (): ChangeResult<Result> | null => {
      const other = running.state.getState()[jobKey(serverId, change.target)];
      if (other?.title === change.title) return { kind: 'skipped' };
      if (!other && connections.canWrite(serverId)) return null;
      const reason = other ? t('changes.busy', { title: other.title }) : t('changes.offline');
      return announce(serverId, change, failure(new PanelError('invalid', reason)));
    };

    const early = obstacle();
    if (early) return early;
    const { confirm, title } = change;
    if (confirm && !(await ask(serverId, confirm))) {
      return { kind: 'skipped' };
    }
    const id = `${serverId}/${services.crypto.uuid()}`;
    return obstacle() ?? carryOut({ id, serverId, title, startedAt: Date.now(), outcome: 'unknown' }, change);
  }

  /** Asks a server how the jobs ended that lost their link, or that the app was closed on. */
  async function resume(serverId: string) {
    await activity.loaded;
    for (const entry of Object.values(activity.state.getState())) {
      const { trail } = entry;
      if (entry.serverId !== serverId || !trail) continue;
      try {
        const change = resumers()
          .find(({ kind }) => kind === trail.kind)
          ?.resume(trail.data, services);
        if (change && !running.has(jobKey(serverId, change.target))) void carryOut(entry, change);
      } catch {
        // A damaged trail leads nowhere, and the entry already says that the outcome is unknown.
        await updateEntry(entry.id, { trail: undefined });
      }
    }
  }

  return { running, start, resume };
}
