import { DateTime, type Zone } from 'luxon';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateField } from '../../components/form/DateField';
import { FormDialog } from '../../components/form/FormDialog';
import { TimeField } from '../../components/form/TimeField';
import { Text } from '../../components/Text';
import { useToggle } from '../../components/useToggle';
import { useText } from '../../locales/useText';
import { MOST_DAYS, rangeOf, rangeRule, type Period, type Range } from '../../panel/monitoring/range';
import { layout } from '../../styles/layout';
import { describeServerZone } from '../../utils/times';

interface MomentProps {
  edge: keyof Range;
  time: number;
  zone: Zone;
  onChange: (time: number) => void;
}

function MomentFields({ edge, time, zone, onChange }: MomentProps) {
  const t = useText();
  const moment = DateTime.fromMillis(time, { zone });
  const timeOfDay = { hour: moment.hour, minute: moment.minute };
  return (
    <View style={layout.wrap}>
      <View style={styles.date}>
        <DateField
          label={t(`monitoring.${edge}.date`)}
          value={moment.toISODate() ?? ''}
          latest={DateTime.local({ zone }).toISODate() ?? undefined}
          onChange={(day) => onChange(+DateTime.fromISO(day, { zone }).set(timeOfDay))}
        />
      </View>
      <View style={styles.time}>
        <TimeField
          label={t(`monitoring.${edge}.time`)}
          value={timeOfDay}
          onChange={(picked) => onChange(+moment.set(picked))}
        />
      </View>
    </View>
  );
}

interface Props {
  shown: Period;
  zone: Zone;
  onChoose: (range: Range) => void;
  onDismiss: () => void;
}

export function RangeDialog({ shown, zone, onChoose, onDismiss }: Props) {
  const t = useText();
  const [range, setRange] = useState(() => rangeOf(shown, zone));
  const tried = useToggle();
  const problem = rangeRule(zone).safeParse(range).error?.issues[0]?.message;

  return (
    <FormDialog
      title={t('monitoring.customRange')}
      onDismiss={onDismiss}
      submit={{ label: t('monitoring.show'), onPress: problem ? tried.turnOn : () => onChoose(range) }}
      failure={tried.isOn ? problem : undefined}
    >
      {(['start', 'end'] as const).map((edge) => (
        <MomentFields
          key={edge}
          edge={edge}
          time={range[edge]}
          zone={zone}
          onChange={(time) => setRange({ ...range, [edge]: time })}
        />
      ))}
      <Text variant="caption" tone="muted">
        {[t('monitoring.limit', { days: MOST_DAYS }), describeServerZone(zone)].filter(Boolean).join(' · ')}
      </Text>
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 100, minWidth: 156 },
  time: { flexGrow: 1, minWidth: 108 },
});
