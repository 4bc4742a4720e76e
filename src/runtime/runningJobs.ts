import { createStore } from 'zustand/vanilla';

import type { Message } from '../locales';
import { overlap } from './overlap';

export interface RunningJob {
  /** Its entry's id in Activity. */
  id: string;
  serverId: string;
  touches: string[];
  title: Message;
  /** Equal for two taps that ask for the same change. */
  identity?: string;
  startedAt: number;
  showsToast: boolean;
  steps: Message[];
  current?: { index: number; startedAt: number; fraction?: number };
  /** Present for as long as stopping is safe. */
  cancel?: () => void;
  isCancelling?: boolean;
  isSent: boolean;
}

type Jobs = Record<string, RunningJob>;

export const jobsTouching = (jobs: Jobs, serverId: string, touches: string[]) =>
  Object.values(jobs).filter((job) => job.serverId === serverId && overlap(job.touches, touches));

/** A step is known by its key, so its words can count bytes. One that was not planned joins the list. */
export function atStep({ steps, current }: RunningJob, label: Message, fraction?: number) {
  const planned = steps.findIndex(({ key }) => key === label.key);
  const index = planned >= 0 ? planned : (current?.index ?? -1) + 1;
  return {
    steps: [...steps.slice(0, index), label, ...steps.slice(planned >= 0 ? index + 1 : index)],
    current: { index, fraction, startedAt: current?.index === index ? current.startedAt : Date.now() },
  };
}

export type RunningJobs = ReturnType<typeof createRunningJobs>;

export function createRunningJobs() {
  const state = createStore<Jobs>(() => ({}));

  return {
    state,
    get: (id: string) => state.getState()[id],
    add: (job: RunningJob) => state.setState({ [job.id]: job }),
    update(id: string, news: Partial<RunningJob>) {
      const job = state.getState()[id];
      if (job) state.setState({ [id]: { ...job, ...news } });
    },
    remove: (id: string) => state.setState(({ [id]: _ended, ...others }) => others, true),
  };
}
