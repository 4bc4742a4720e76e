import { DateTime } from 'luxon';

import { formatDate } from './times';

// A calendar day is written `2027-01-07`, and belongs to no time zone.

export const formatCalendarDay = (day: string) => formatDate(DateTime.fromISO(day).toMillis());

/** Negative for a day that has passed on the phone. */
export const daysUntil = (day: string) =>
  DateTime.fromISO(day).diff(DateTime.now().startOf('day'), 'days').days;

export const dayInAYear = () => DateTime.now().plus({ years: 1 }).toISODate();
