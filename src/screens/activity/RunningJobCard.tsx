import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Meter } from '../../components/Meter';
import { Text } from '../../components/Text';
import { useNow } from '../../components/useNow';
import { msg, t, translate } from '../../locales';
import { useText } from '../../locales/useText';
import type { RunningJob } from '../../runtime/runningJobs';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { joinFacts } from '../../utils/joinFacts';
import { formatPercent } from '../../utils/sizes';
import { formatSpan } from '../../utils/times';

/** An estimate from less than this would jump about. */
const LEAST_FOR_ESTIMATE_MS = 2000;

const icons = {
  done: { name: 'check', tone: 'good' },
  current: { name: 'progress-clock', tone: 'icon' },
  ahead: { name: 'circle-outline', tone: 'muted' },
} as const;

function describeProgress(elapsedMs: number, fraction?: number) {
  if (fraction === undefined) return formatSpan(elapsedMs);
  const percent = formatPercent(100 * fraction);
  if (fraction <= 0 || fraction >= 1 || elapsedMs < LEAST_FOR_ESTIMATE_MS) return percent;
  return t('activity.timeLeft', { percent, span: formatSpan((elapsedMs * (1 - fraction)) / fraction) });
}

interface StepProps {
  label: string;
  state: keyof typeof icons;
  progress?: string;
}

function Step({ label, state, progress }: StepProps) {
  return (
    <View accessible role="group" aria-label={t(`activity.step.${state}`, { label })} style={styles.step}>
      <Icon {...icons[state]} size={20} />
      <Text tone={state === 'ahead' ? 'muted' : 'text'} style={layout.fill}>
        {label}
      </Text>
      {state === 'current' && (
        <Text variant="caption" tone="muted" style={styles.progress}>
          {progress}
        </Text>
      )}
    </View>
  );
}

export function RunningJobCard({ job }: { job: RunningJob & { serverName: string; needsNoPhone: boolean } }) {
  const t = useText();
  const now = useNow(1000);
  const title = translate(job.title);
  const steps = job.steps.length > 0 ? job.steps : [msg('activity.waiting')];
  const current: RunningJob['current'] = job.current ?? { index: 0, startedAt: job.startedAt };
  const note = job.isCancelling ? t('activity.cancelling') : job.needsNoPhone && t('activity.needsNoPhone');

  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="title" strong>
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {joinFacts([job.serverName, note])}
          </Text>
        </View>
        {job.cancel && (
          <Button
            variant="text"
            label={t('common.cancel')}
            spokenLabel={t('activity.cancelNamed', { title })}
            onPress={job.cancel}
            style={styles.cancel}
          />
        )}
      </View>
      {steps.map((step, index) => (
        <View key={step.key ?? ''} style={styles.withMeter}>
          <Step
            label={translate(step)}
            state={index < current.index ? 'done' : index > current.index ? 'ahead' : 'current'}
            progress={describeProgress(now - current.startedAt, current.fraction)}
          />
          {index === current.index && current.fraction !== undefined && (
            <Meter percent={100 * current.fraction} />
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg, marginBottom: space.sm },
  cancel: { marginRight: -space.md },
  step: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  withMeter: { gap: space.sm },
  progress: { maxWidth: '40%', textAlign: 'right' },
});
