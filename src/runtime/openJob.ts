import type { QueryClient } from '@tanstack/react-query';

import { PanelError } from '../panel/client/errors';
import type { Confirmation, Job } from '../panel/client/job';
import type { ActivityEntry } from '../storage/activity';
import { createCancellation } from './cancellation';
import type { Change } from './change';
import { atStep, type RunningJobs } from './runningJobs';

interface JobParts {
  running: RunningJobs;
  queries: QueryClient;
  ask: (serverId: string, confirmation: Confirmation, signal: AbortSignal) => Promise<boolean>;
  updateEntry: (id: string, news: Partial<ActivityEntry>) => Promise<void>;
  identity?: string;
  onSent?: () => void;
}

/** Lists a change as running, and makes the `Job` through which it reports. */
export function openJob(entry: ActivityEntry, change: Change, parts: JobParts) {
  const { id, serverId, title, startedAt } = entry;
  const { touches, steps = [], cancellable, long: showsToast = false } = change;
  const { running, queries, ask, updateEntry, identity, onSent } = parts;
  let { checkpoint } = entry;
  const cancellation = createCancellation({
    cancellable,
    isSent: checkpoint !== undefined,
    onChange(state) {
      if (state.isSent && !running.get(id)?.isSent) onSent?.();
      running.update(id, state);
    },
  });
  const shown = { id, serverId, touches, title, identity, startedAt, steps, showsToast };
  running.add({ ...shown, ...cancellation.state() });

  const job: Job = {
    signal: cancellation.signal,
    commit: cancellation.commit,
    confirm: (confirmation) => ask(serverId, confirmation, cancellation.signal),
    step(label, fraction) {
      const current = running.get(id);
      if (current) running.update(id, atStep(current, label, fraction));
    },
    refresh() {
      for (const read of change.refresh) void queries.invalidateQueries({ queryKey: [serverId, ...read] });
    },
    async saveCheckpoint(kind, data) {
      if (!running.get(id)) throw new PanelError('cancelled');
      await updateEntry(id, { checkpoint: (checkpoint = { kind, data }) });
    },
  };

  return { job, cancellation, isSent: () => cancellation.state().isSent, checkpoint: () => checkpoint };
}
