import { memo, useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { RetryNotice } from '../../components/RetryNotice';
import { Text } from '../../components/Text';
import { useText } from '../../locales/useText';
import type { History } from '../../panel/monitoring/history';
import { spansDays } from '../../panel/monitoring/range';
import { summarise } from '../../panel/monitoring/trace';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';
import { errorMessage } from '../../utils/errorMessage';
import { lineTone, type Chart } from './charts';
import { Cursor, type TouchedTime } from './Cursor';
import { Plot, plotInsets } from './Plot';
import { formatMoment } from './scales';
import { TimeAxis } from './TimeAxis';

interface Props {
  chart: Chart;
  history: History | undefined;
  error: Error | null;
  onRetry: () => void;
  width: number;
  touched: TouchedTime;
}

function figuresOf(chart: Chart, history: History | undefined) {
  const summaries = chart.lines.flatMap(({ measure, name }) => {
    const summary = history && summarise(history, measure);
    return summary ? { name, ...summary } : [];
  });
  return { summaries, scale: chart.scaleFor(Math.max(0, ...summaries.map(({ peak }) => peak))) };
}

export const ChartCard = memo(function ChartCard({ chart, history, error, onRetry, width, touched }: Props) {
  const t = useText();
  const palette = usePalette();
  const { summaries, scale } = useMemo(() => figuresOf(chart, history), [chart, history]);
  const title = t(`monitoring.charts.${chart.name}`);
  const plotWidth = width - plotInsets.left - plotInsets.right;

  const sentences = history
    ? summaries.map(({ name, average, peak, peakTime }) => {
        const figures = t(spansDays(history.range) ? 'monitoring.summaryOfDays' : 'monitoring.summary', {
          average: chart.format(average),
          peak: chart.format(peak),
          time: formatMoment(peakTime, history.range, history.zone),
        });
        return name
          ? t('monitoring.namedSummary', { name: t(`monitoring.lines.${name}`), figures })
          : figures;
      })
    : [];
  const label = t('monitoring.chartLabel', { title, figures: sentences.join('; ') || t('common.loading') });

  return (
    <Card flush>
      <View style={[layout.spread, styles.heading]}>
        <Text role="heading" strong>
          {title}
          {sentences.length > 0 && scale.unit !== undefined && (
            <Text variant="caption" tone="muted">{`  ${scale.unit}`}</Text>
          )}
        </Text>
        {sentences.map((sentence, index) => (
          <View key={index} style={[layout.row, layout.shrink, sentences.length > 1 && styles.ownLine]}>
            {sentences.length > 1 && (
              <View style={[styles.swatch, { backgroundColor: palette[lineTone(index)] }]} />
            )}
            <Text variant="caption" tone="muted" style={layout.shrink}>
              {sentence}
            </Text>
          </View>
        ))}
      </View>
      {!history && error ? (
        <RetryNotice tone="bad" text={errorMessage(error)} style={styles.notice} onRetry={onRetry} />
      ) : history?.points.length === 0 ? (
        <Notice tone="muted" text={t('monitoring.noneInRange')} style={styles.notice} />
      ) : (
        <>
          <View>
            <Plot chart={chart} history={history} scale={scale} width={width} label={label} />
            {history ? (
              <Cursor
                chart={chart}
                history={history}
                scale={scale}
                touched={touched}
                plotWidth={plotWidth}
                label={t('monitoring.readingLabel', { title })}
              />
            ) : (
              <ActivityIndicator aria-hidden color={palette.disabled} style={StyleSheet.absoluteFill} />
            )}
          </View>
          <TimeAxis history={history} plotWidth={plotWidth} />
        </>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: 6 },
  ownLine: { width: '100%' },
  swatch: { width: space.md, height: 3, borderRadius: radius.pill },
  notice: { margin: space.lg, marginTop: space.xs },
});
