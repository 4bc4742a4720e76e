import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Warning } from '../../components/Warning';
import { useServerClock, useServerNow } from '../../hooks/panel/useServerClock';
import { useText } from '../../locales/useText';
import { nextRuns, unevenKind } from '../../panel/tasks/nextRuns';
import type { Schedule } from '../../panel/tasks/schedule';
import { layout } from '../../styles/layout';
import { describeServerZone, formatSpan, formatWhen } from '../../utils/times';

/** The next three runs, on the server's clock. The schedule is null while a form's is incomplete. */
export function NextRuns({ schedule }: { schedule: Schedule | null }) {
  const t = useText();
  const zone = useServerClock()?.zone;
  const now = useServerNow(10_000);
  if (!zone) return null;
  const uneven = schedule && unevenKind(schedule);

  return (
    <Card>
      <View style={layout.spread}>
        <Text role="heading" strong>
          {t('tasks.form.nextRuns')}
        </Text>
        <Text variant="caption" tone="muted">
          {describeServerZone(zone)}
        </Text>
      </View>
      {schedule ? (
        nextRuns(schedule, zone, now, 3).map((run) => (
          <View accessible key={run} style={layout.spread}>
            <Text mono>{formatWhen(run, zone)}</Text>
            <Text variant="caption" tone="muted">
              {t('tasks.after', { span: formatSpan(run - now) })}
            </Text>
          </View>
        ))
      ) : (
        <Text tone="muted">{t('tasks.form.noPreview')}</Text>
      )}
      {uneven && <Warning text={t(`tasks.form.uneven.${uneven}`)} />}
    </Card>
  );
}
