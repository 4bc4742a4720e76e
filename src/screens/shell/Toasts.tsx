import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ToastBar } from '../../components/ToastBar';
import { useNow } from '../../components/useNow';
import { useRuntime } from '../../hooks/app/useRuntime';
import { useServers } from '../../hooks/servers/useServers';
import { translate } from '../../locales';
import { useText } from '../../locales/useText';
import type { RunningJob } from '../../runtime/runningJobs';
import { space } from '../../styles/tokens';
import { joinFacts } from '../../utils/joinFacts';

interface JobToastProps {
  job: RunningJob;
  title: string;
  others: RunningJob[];
}

function JobToast({ job, title, others }: JobToastProps) {
  const t = useText();
  const { running } = useRuntime().changes;
  const seconds = Math.max(0, Math.floor((useNow(1000) - job.startedAt) / 1000));
  const step = job.current && job.steps[job.current.index];
  const hide = () => [job, ...others].forEach(({ id }) => running.update(id, { showsToast: false }));
  const cancel = job.cancel ? [{ label: t('common.cancel'), onPress: job.cancel }] : [];
  const facts = [
    title,
    job.isCancelling ? t('activity.cancelling') : step && translate(step),
    t('time.seconds', { count: seconds }),
    others.length > 0 && t('activity.moreRunning', { count: others.length }),
  ];
  return (
    <ToastBar
      text={joinFacts(facts)}
      progress={job.current?.fraction ?? 'unknown'}
      actions={[...cancel, { label: t('common.hide'), onPress: hide }]}
    />
  );
}

/** The newest running job, and one result. One that is about another server than the current one names it. */
export function Toasts({ currentServerId, hidesJobs }: { currentServerId?: string; hidesJobs?: boolean }) {
  const { toasts, changes } = useRuntime();
  const servers = useServers();
  const toast = useStore(toasts.queue, ([first]) => first);
  const [job, ...others] = Object.values(useStore(changes.running.state))
    .filter(({ showsToast }) => showsToast && !hidesJobs)
    .reverse();
  if (!job && !toast) return null;

  function named(serverId: string | undefined, text: string) {
    const other = servers.find(({ id }) => id === serverId && id !== currentServerId);
    return other ? `${other.name}: ${text}` : text;
  }

  const dismissThen = (next?: () => void) => () => {
    toasts.dismiss(({ id }) => id === toast?.id);
    next?.();
  };

  return (
    <View style={styles.toasts}>
      {job && <JobToast job={job} others={others} title={named(job.serverId, translate(job.title))} />}
      {toast && (
        <ToastBar
          key={toast.id}
          text={named(toast.serverId, toast.text)}
          tone={toast.isError ? 'bad' : toast.isWarning ? 'warning' : undefined}
          actions={toast.action ? [{ ...toast.action, onPress: dismissThen(toast.action.onPress) }] : []}
          onDetails={dismissThen(() => toasts.expanded.setState(toast, true))}
          onDismiss={toast.isError || toast.isWarning || toast.action ? dismissThen() : undefined}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toasts: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
});
