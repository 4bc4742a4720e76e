import { DateTime, FixedOffsetZone, IANAZone, type Zone } from 'luxon';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/durations';
import { nullIfAbsent, PanelError } from '../client/errors';
import type { Panel } from '../client/panel';
import { knownSetup } from './setup';
import { readSystemFile } from './systemFile';

const WEEK_MS = 7 * DAY_MS;

/** Turns the panel's server-local texts into milliseconds since 1970, or null where there is no time. */
export interface ServerClock {
  zone: Zone;
  /** How far it is ahead of the phone's. Cron goes by the server's time, however wrong that is. */
  aheadMs: number;
  /** `2027-01-07 19:16:02`, also with slashes in the date. */
  parse(text: string): number | null;
  /** `01/07 19:16`, which has no year: takes the year that puts it nearest to `near`. */
  parseYearless(text: string, near: number): number | null;
}

export function createClock(zone: Zone, aheadMs = 0): ServerClock {
  // Looking a named zone up is slow, and a month's chart or a year's backups ask hundreds of times.
  const offsets = new Map<number, number>();

  function offsetAtStartOf(spanMs: number, wallMs: number) {
    const start = Math.floor(wallMs / spanMs) * spanMs;
    const offset =
      offsets.get(start) ??
      DateTime.fromMillis(start, { zone: 'utc' }).setZone(zone, { keepLocalTime: true }).offset;
    offsets.set(start, offset);
    return offset;
  }

  function fromWallTime(wallMs: number) {
    const weekly = offsetAtStartOf(WEEK_MS, wallMs);
    const isSteady = weekly === offsetAtStartOf(WEEK_MS, wallMs + WEEK_MS);
    return wallMs - (isSteady ? weekly : offsetAtStartOf(HOUR_MS, wallMs)) * MINUTE_MS;
  }

  const numbersIn = (pattern: RegExp, text: string) => pattern.exec(text)?.slice(1).map(Number);
  const wallTime = ([year = 0, month = 1, ...rest]: number[]) => Date.UTC(year, month - 1, ...rest);

  return {
    zone,
    aheadMs,
    parse(text) {
      const parts = numbersIn(/^\s*([1-9]\d{3})[-/](\d\d)[-/](\d\d)[ T](\d\d):(\d\d):(\d\d)/, text);
      return parts ? fromWallTime(wallTime(parts)) : null;
    },
    parseYearless(text, near) {
      const parts = numbersIn(/^(\d\d)\/(\d\d) (\d\d):(\d\d)/, text);
      if (!parts) return null;
      const year = new Date(near).getUTCFullYear();
      const nearest = [year - 1, year, year + 1]
        .map((candidate) => wallTime([candidate, ...parts]))
        .reduce((best, next) => (Math.abs(next - near) < Math.abs(best - near) ? next : best));
      return fromWallTime(nearest);
    },
  };
}

async function readClock(panel: Panel) {
  const [{ systemDate, readAt }, zoneName] = await Promise.all([
    knownSetup(panel),
    readSystemFile(panel, '/etc/timezone').catch(nullIfAbsent),
  ]);
  // The letters in `2027-01-08 02:12:52 CST +0800` are ambiguous; the offset is not.
  const now = DateTime.fromSQL(systemDate.trim().replace(/ \S+ (?=[+-]\d{4}$)/, ' '), { setZone: true });
  if (!now.isValid) throw new PanelError('bad-reply');

  // A name knows about summer time, but the file can be left over from an earlier setting.
  const named = IANAZone.create(zoneName?.trim() ?? '');
  const nameHolds = named.isValid && named.offset(now.toMillis()) === now.offset;
  // In whole minutes, so that a slow reply is not taken for a slow clock.
  const aheadMs = Math.round((now.toMillis() - readAt) / MINUTE_MS) * MINUTE_MS;
  return createClock(nameHolds ? named : FixedOffsetZone.instance(now.offset), aheadMs);
}

export const serverClock = (panel: Panel) => panel.remember(readClock, { acceptsOld: true });
