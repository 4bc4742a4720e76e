import { useStore } from 'zustand';

import { ToastBar } from '../../components/ToastBar';
import { useNow } from '../../components/useNow';
import { useRuntime } from '../../hooks/app/useRuntime';
import { useServers } from '../../hooks/servers/useServers';
import { useText } from '../../locales/useText';
import { jobKey, type RunningJob } from '../../runtime/runningJobs';

function JobToast({ job, title }: { job: RunningJob; title: string }) {
  const t = useText();
  const { running } = useRuntime().changes;
  const seconds = Math.max(0, Math.floor((useNow(1000) - job.startedAt) / 1000));
  const hide = () => running.update(jobKey(job.serverId, job.target), { showsToast: false });
  const cancel = job.cancel ? [{ label: t('common.cancel'), onPress: job.cancel }] : [];
  return (
    <ToastBar
      text={[title, job.step, t('time.seconds', { count: seconds })].filter(Boolean).join(' · ')}
      progress={job.fraction ?? 'unknown'}
      actions={[...cancel, { label: t('common.hide'), onPress: hide }]}
    />
  );
}

/** Running jobs and results. One that is about another server than the current one names it. */
export function ToastStack({ currentServerId }: { currentServerId?: string }) {
  const { toasts, changes } = useRuntime();
  const servers = useServers();
  const shown = useStore(toasts.shown);
  const jobs = Object.values(useStore(changes.running.state)).filter((job) => job.showsToast);

  function named(serverId: string | undefined, text: string) {
    const other = servers.find(({ id }) => id === serverId && id !== currentServerId);
    return other ? `${other.name}: ${text}` : text;
  }

  return (
    <>
      {jobs.map((job) => (
        <JobToast key={job.entryId} job={job} title={named(job.serverId, job.title)} />
      ))}
      {shown.map(({ id, text, serverId, isError, action }) => {
        const dismiss = () => toasts.dismiss(id);
        function act() {
          dismiss();
          action?.onPress();
        }
        return (
          <ToastBar
            key={id}
            text={named(serverId, text)}
            isError={isError}
            actions={action ? [{ label: action.label, onPress: act }] : []}
            onDismiss={isError || action ? dismiss : undefined}
          />
        );
      })}
    </>
  );
}
