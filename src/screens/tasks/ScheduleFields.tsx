import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormField } from '../../components/form/FormField';
import { SelectField } from '../../components/form/SelectField';
import { TimeField } from '../../components/form/TimeField';
import { useText } from '../../locales/useText';
import { tidy } from '../../panel/client/rules';
import { scheduleRule, weekdays, type Schedule } from '../../panel/tasks/schedule';
import { space } from '../../styles/tokens';
import { NextRuns } from './NextRuns';
import type { TaskFormState } from './taskFields';

const kinds: Schedule['kind'][] = ['daily', 'hours', 'minutes', 'weekly', 'monthly'];
const byUser = { shouldDirty: true };

/** `offersDays` adds "Every N days", which the panel's own form has, for a task that was made with it. */
export function ScheduleFields({ form, offersDays }: { form: TaskFormState; offersDays: boolean }) {
  const t = useText();
  const { control, setValue } = form;
  const schedule = useWatch({ control, name: 'schedule' });
  const { kind } = schedule;

  const numberField = (name: 'every' | 'minute' | 'monthday', label: string) => (
    <View style={styles.part}>
      <FormField
        control={control}
        name={`schedule.${name}`}
        label={label}
        keyboardType="number-pad"
        selectTextOnFocus
      />
    </View>
  );

  return (
    <>
      <SelectField
        label={t('tasks.form.schedule')}
        choices={(offersDays ? kinds.concat('days') : kinds).map((value) => ({
          value,
          label: t(`tasks.form.kind.${value}`),
        }))}
        value={kind}
        onChange={(chosen) => {
          setValue('schedule.kind', chosen, byUser);
          form.clearErrors('schedule');
          // A bad minute would be out of reach behind the time picker.
          if (!scheduleRule.safeParse({ ...schedule, kind: 'daily' }).success)
            setValue('schedule.minute', '0');
        }}
      />
      <View style={styles.parts}>
        {(kind === 'hours' || kind === 'minutes' || kind === 'days') &&
          numberField('every', t(`tasks.form.every.${kind}`))}
        {kind === 'hours' && numberField('minute', t('tasks.form.minute'))}
        {kind === 'monthly' && numberField('monthday', t('tasks.form.monthday'))}
        {kind === 'weekly' && (
          <View style={styles.part}>
            <SelectField
              label={t('tasks.form.weekday')}
              choices={weekdays.map((day, index) => ({
                value: String(index),
                label: t(`tasks.weekday.${day}`),
              }))}
              value={schedule.weekday}
              onChange={(weekday) => setValue('schedule.weekday', weekday, byUser)}
            />
          </View>
        )}
        {kind !== 'hours' && kind !== 'minutes' && (
          <View style={styles.part}>
            <TimeField
              label={t('tasks.form.time')}
              value={{ hour: Number(schedule.hour), minute: Number(tidy(schedule.minute)) }}
              onChange={({ hour, minute }) => {
                setValue('schedule.hour', String(hour), byUser);
                setValue('schedule.minute', String(minute), byUser);
              }}
            />
          </View>
        )}
      </View>
      <NextRuns schedule={scheduleRule.safeParse(schedule).data ?? null} />
    </>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  part: { flexGrow: 1, flexBasis: 150 },
});
