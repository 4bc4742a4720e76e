import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { createStore } from 'zustand';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/list/EmptyState';
import { Loaded } from '../../components/list/Loaded';
import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { useColumnWidth } from '../../components/screen/useScreenWidth';
import { Text } from '../../components/Text';
import { translate } from '../../locales';
import { monitoringStart } from '../../state/monitoring/changes';
import { recordingQuery } from '../../state/monitoring/queries';
import { useHistories } from '../../hooks/monitoring/useHistories';
import { useIsChanging, useStartChange } from '../../hooks/panel/useChanges';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useText } from '../../locales/useText';
import type { Period } from '../../panel/monitoring/range';
import { minutesPerRow } from '../../panel/monitoring/trace';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { ChartCard } from './ChartCard';
import { charts } from './charts';

interface Props {
  period: Period;
  onRefresh: () => Promise<unknown>;
}

export function ChartList({ period, onRefresh }: Props) {
  const t = useText();
  const cardWidth = useColumnWidth() - 2 * space.lg;
  const [touched] = useState(() => createStore<number | null>(() => null));
  const histories = useHistories(period);
  const reads = Object.values(histories);
  const answered = reads.filter(({ data }) => data);
  // Asked last, so that it holds no chart up.
  const { data: recording, isLoading } = usePanelQuery(recordingQuery, {
    enabled: answered.length === reads.length,
  });
  const points = answered.at(-1)?.data?.points;
  const step = useMemo(() => minutesPerRow(points ?? []), [points]);

  const start = useStartChange();
  const change = monitoringStart();
  const loading = useIsChanging(...change.touches);
  const turnOn = { label: translate(change.title), writes: true, loading, onPress: () => void start(change) };

  const whole = {
    data: answered[0]?.data,
    // While other charts show or load, one that failed says so on its own card.
    error: (reads.every(({ error }) => error) ? reads : answered).find(({ error }) => error)?.error ?? null,
    isPaused: reads.some(({ isPaused }) => isPaused),
    dataUpdatedAt: Math.min(...answered.map(({ dataUpdatedAt }) => dataUpdatedAt)),
    refetch: onRefresh,
  };

  const content =
    reads.every(({ data }) => data?.points.length === 0) && !isLoading ? (
      <EmptyState
        icon="chart-line"
        title={t(recording?.isOn ? 'monitoring.nothingYet' : 'monitoring.empty')}
        message={recording?.isOn ? t('monitoring.alreadyOn', { count: recording.daysKept }) : undefined}
        action={recording?.isOn === false ? turnOn : undefined}
      />
    ) : (
      // The key keeps the cards and their scroll position when the first reply ends the loading state.
      <ScrollBody key="cards" onRefresh={onRefresh} contentStyle={styles.cards}>
        {recording?.isOn === false && (
          <Notice tone="warning" text={t('monitoring.isOff')}>
            <Button variant="text" {...turnOn} label={t('monitoring.turnOn.action')} />
          </Notice>
        )}
        {step > 1 && (
          <Text variant="caption" tone="muted">
            {t('monitoring.sampled', { minutes: step })}
          </Text>
        )}
        {charts.map((chart) => {
          const { data, error, refetch } = histories[chart.series];
          return (
            <ChartCard
              key={chart.name}
              chart={chart}
              history={data}
              error={error}
              onRetry={refetch}
              width={cardWidth}
              touched={touched}
            />
          );
        })}
      </ScrollBody>
    );

  return (
    <Loaded query={whole} skeleton={content}>
      {() => content}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  cards: { ...layout.stack, paddingHorizontal: space.lg, paddingTop: space.xs },
});
