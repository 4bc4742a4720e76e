import { DateTime, type Zone } from 'luxon';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { DateField } from '../../components/form/DateField';
import { FormDialog } from '../../components/form/FormDialog';
import { TimeField } from '../../components/form/TimeField';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useRuleForm } from '../../hooks/forms/useRuleForm';
import { useServerClock } from '../../hooks/panel/useServerClock';
import { useText } from '../../locales/useText';
import { MOST_DAYS, rangeOf, rangeRule, type Period, type Range } from '../../panel/monitoring/range';
import { layout } from '../../styles/layout';
import { joinFacts } from '../../utils/joinFacts';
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
  onChoose: (range: Range) => void;
}

function RangeForm({ shown, zone, onChoose }: Props & { zone: Zone }) {
  const t = useText();
  const form = useRuleForm({
    rule: z.object({ range: rangeRule(zone) }),
    defaults: { range: rangeOf(shown, zone) },
    onSubmit(values) {
      form.close();
      onChoose(values.range);
    },
  });
  const {
    field: { value: range, onChange: setRange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'range' });

  return (
    <FormDialog title={t('monitoring.customRange')} form={form} action={t('monitoring.show')}>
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
        {joinFacts([t('monitoring.limit', { days: MOST_DAYS }), describeServerZone(zone)])}
      </Text>
      {error?.message !== undefined && <Notice tone="bad" text={error.message} />}
    </FormDialog>
  );
}

/** Days and times are the server's, so the form waits for its zone. */
export function RangeDialog(props: Props) {
  const zone = useServerClock()?.zone;
  return zone && <RangeForm {...props} zone={zone} />;
}

const styles = StyleSheet.create({
  date: { flexGrow: 100, minWidth: 156 },
  time: { flexGrow: 1, minWidth: 108 },
});
