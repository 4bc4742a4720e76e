import { Cron } from 'croner';
import type { Zone } from 'luxon';

import { HOUR_MS, MINUTE_MS } from '../../utils/durations';
import type { Schedule } from './schedule';

/** The line that the panel writes into the crontab. */
export function cronPattern(schedule: Schedule) {
  if (schedule.kind === 'minutes') return `*/${schedule.every} * * * *`;
  if (schedule.kind === 'hours') return `${schedule.minute} */${schedule.every} * * *`;
  const time = `${schedule.minute} ${schedule.hour}`;
  if (schedule.kind === 'days') return `${time} */${schedule.every} * *`;
  if (schedule.kind === 'monthly') return `${time} ${schedule.monthday} * *`;
  return `${time} * * ${schedule.kind === 'weekly' ? schedule.weekday : '*'}`;
}

function clockChangeBetween(zone: Zone, before: number, after: number): number {
  if (after - before <= 1) return after;
  const middle = Math.floor((before + after) / 2);
  return zone.offset(middle) === zone.offset(before)
    ? clockChangeBetween(zone, middle, after)
    : clockChangeBetween(zone, before, middle);
}

/**
 * When the clocks change, cron runs a task with a fixed time just once: at the change if its time is
 * skipped, and the first time round if it is repeated. Other tasks follow the new clock.
 */
function firstRunFrom(schedule: Schedule, zone: Zone, from: number): number {
  // Croner gets an offset rather than the zone, which may have no name.
  const utcOffset = zone.offset(from);
  const due = Number(new Cron(cronPattern(schedule), { utcOffset }).nextRun(new Date(from - 1)));
  const hasFixedTime = 'hour' in schedule;
  const shift = zone.offset(due) - utcOffset;

  if (shift === 0) {
    const isRepeat = hasFixedTime && zone.offset(due - HOUR_MS) > utcOffset;
    return isRepeat ? firstRunFrom(schedule, zone, due + 1) : due;
  }
  const change = clockChangeBetween(zone, from, due);
  const isSkipped = due < change + shift * MINUTE_MS;
  return hasFixedTime && isSkipped ? change : firstRunFrom(schedule, zone, change);
}

export const nextRun = (schedule: Schedule, zone: Zone, now: number) => firstRunFrom(schedule, zone, now + 1);

export function nextRuns(schedule: Schedule, zone: Zone, now: number, count: number) {
  const runs: number[] = [];
  while (runs.length < count) runs.push(nextRun(schedule, zone, runs.at(-1) ?? now));
  return runs;
}

/** The kind of a schedule that will not run as regularly as its words suggest. */
export function unevenKind(schedule: Schedule) {
  if (schedule.kind === 'minutes') return 60 % schedule.every ? schedule.kind : null;
  if (schedule.kind === 'hours') return 24 % schedule.every ? schedule.kind : null;
  if (schedule.kind === 'days') return schedule.every > 1 ? schedule.kind : null;
  return schedule.kind === 'monthly' && schedule.monthday > 28 ? schedule.kind : null;
}
