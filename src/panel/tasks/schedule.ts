import { z } from 'zod';

import { t } from '../../locales';
import { formatTimeOfDay, twoDigits } from '../../utils/timeOfDay';
import { wholeNumber } from '../client/rules';

const hour = wholeNumber(0, 23);
const minute = wholeNumber(0, 59);

/** The panel writes these into root's crontab unchecked, and one bad line stops every task. */
export const scheduleRule = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('daily'), hour, minute }),
  z.object({ kind: z.literal('hours'), every: wholeNumber(1, 23), minute }),
  z.object({ kind: z.literal('minutes'), every: wholeNumber(1, 59) }),
  // To cron, Sunday is both 0 and 7.
  z.object({
    kind: z.literal('weekly'),
    weekday: wholeNumber(0, 7).transform((day) => day % 7),
    hour,
    minute,
  }),
  z.object({ kind: z.literal('monthly'), monthday: wholeNumber(1, 31), hour, minute }),
  z.object({ kind: z.literal('days'), every: wholeNumber(1, 31), hour, minute }),
]);

/** On the server's clock. */
export type Schedule = z.output<typeof scheduleRule>;

export const weekdays = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;

const panelTypes = {
  daily: 'day',
  hours: 'hour-n',
  minutes: 'minute-n',
  weekly: 'week',
  monthly: 'month',
  days: 'day-n',
};

/** The panel crashes when a field is missing, so those that a schedule does not use are sent empty. */
export const scheduleParams = (schedule: Schedule) => ({
  type: panelTypes[schedule.kind],
  where1: 'every' in schedule ? schedule.every : 'monthday' in schedule ? schedule.monthday : '',
  week: 'weekday' in schedule ? schedule.weekday : '',
  hour: 'hour' in schedule ? schedule.hour : '',
  minute: 'minute' in schedule ? schedule.minute : '',
});

type StoredSchedule = Record<'type' | 'where1' | 'where_hour' | 'where_minute', string>;

export function parseSchedule({ type, where1, where_hour: hour, where_minute: minute }: StoredSchedule) {
  const kind = Object.entries(panelTypes).find(([, panelType]) => panelType === type)?.[0];
  const fields =
    type === 'hour'
      ? { kind: 'hours', every: 1, minute }
      : { kind, every: where1, weekday: where1, monthday: where1, hour, minute };
  return scheduleRule.safeParse(fields).data ?? null;
}

/** `Daily 03:00`, `Every 6 hours at :15` */
export const describeSchedule = (schedule: Schedule) =>
  t(`tasks.schedule.${schedule.kind}`, {
    ...('every' in schedule && { count: schedule.every }),
    ...('minute' in schedule && { minute: twoDigits(schedule.minute) }),
    ...('hour' in schedule && { time: formatTimeOfDay(schedule) }),
    ...('weekday' in schedule && { day: t(`tasks.weekday.${weekdays[schedule.weekday] ?? 'sunday'}`) }),
    ...('monthday' in schedule && { day: schedule.monthday }),
  });
