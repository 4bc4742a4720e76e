import { createStore } from 'zustand/vanilla';

export interface RunningJob {
  serverId: string;
  target: string;
  /** Its entry in Activity. */
  entryId: string;
  title: string;
  startedAt: number;
  showsToast: boolean;
  step?: string;
  fraction?: number;
  cancel?: () => void;
}

export const jobKey = (serverId: string, target: string) => `${serverId}/${target}`;

export type RunningJobs = ReturnType<typeof createRunningJobs>;

export function createRunningJobs() {
  const state = createStore<Record<string, RunningJob>>(() => ({}));

  return {
    state,
    has: (key: string) => key in state.getState(),
    add: (job: RunningJob) => state.setState({ [jobKey(job.serverId, job.target)]: job }),
    update(key: string, news: Partial<RunningJob>) {
      const job = state.getState()[key];
      if (job) state.setState({ [key]: { ...job, ...news } });
    },
    remove: (key: string) => state.setState(({ [key]: _ended, ...others }) => others, true),
  };
}
