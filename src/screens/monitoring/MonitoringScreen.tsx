import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogHost';
import { Screen } from '../../components/screen/Screen';
import { Segments } from '../../components/Segments';
import { useRefresh } from '../../hooks/panel/useRefresh';
import { clockQuery, useServerClock } from '../../hooks/panel/useServerClock';
import { useText } from '../../locales/useText';
import { presets, type Period } from '../../panel/monitoring/range';
import { queryKeys } from '../../state/queryKeys';
import { layout } from '../../styles/layout';
import { describeServerZone, formatWhen } from '../../utils/times';
import { ChartList } from './ChartList';
import { RangeDialog } from './RangeDialog';

export function MonitoringScreen() {
  const t = useText();
  const dialog = useDialog();
  const zone = useServerClock()?.zone;
  const refreshCharts = useRefresh(queryKeys.monitoring);
  const refreshClock = useRefresh(clockQuery.key);
  const refresh = () => Promise.all([refreshCharts(), refreshClock()]);
  const [period, setPeriod] = useState<Period>('today');
  const chooseRange = () => dialog.open(<RangeDialog shown={period} onChoose={setPeriod} />);
  const isCustom = typeof period === 'object';

  return (
    <Screen title={t('monitoring.title')} subtitle={zone && describeServerZone(zone)} onRefresh={refresh}>
      <View style={layout.aboveContent}>
        <Segments
          label={t('monitoring.range')}
          value={isCustom ? 'custom' : period}
          onChange={(chosen) => (chosen === 'custom' ? chooseRange() : setPeriod(chosen))}
          choices={[...presets, 'custom' as const].map((value) => ({
            value,
            label: t(`monitoring.periods.${value}`),
          }))}
        />
        {isCustom && (
          <Button
            variant="text"
            icon="calendar-edit"
            label={`${formatWhen(period.start, zone)} – ${formatWhen(period.end, zone)}`}
            onPress={chooseRange}
          />
        )}
      </View>
      <ChartList key={JSON.stringify(period)} period={period} onRefresh={refresh} />
    </Screen>
  );
}
