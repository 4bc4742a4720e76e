import { DateTime, FixedOffsetZone, IANAZone, type Zone } from 'luxon';

import { DAY_MS, MINUTE_MS } from '../../utils/durations';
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

/** Every time that a row shows asks for its offset, which a named zone works out anew through Intl. */
export class CachedZone extends IANAZone {
  private readonly weekly = new Map<number, number>();

  private offsetAtStartOf(week: number) {
    const offset = this.weekly.get(week) ?? super.offset(week * WEEK_MS);
    this.weekly.set(week, offset);
    return offset;
  }

  override offset(ms: number) {
    const week = Math.floor(ms / WEEK_MS);
    const offset = this.offsetAtStartOf(week);
    return offset === this.offsetAtStartOf(week + 1) ? offset : super.offset(ms);
  }
}

export function createClock(zone: Zone, aheadMs = 0): ServerClock {
  function fromWallTime(wallMs: number) {
    const before = zone.offset(wallMs - DAY_MS);
    if (before === zone.offset(wallMs + DAY_MS)) return wallMs - before * MINUTE_MS;
    return DateTime.fromMillis(wallMs, { zone: 'utc' }).setZone(zone, { keepLocalTime: true }).toMillis();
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
  const named = new CachedZone(zoneName?.trim() ?? '');
  const nameHolds = named.isValid && named.offset(now.toMillis()) === now.offset;
  // In whole minutes, so that a slow reply is not taken for a slow clock.
  const aheadMs = Math.round((now.toMillis() - readAt) / MINUTE_MS) * MINUTE_MS;
  return createClock(nameHolds ? named : FixedOffsetZone.instance(now.offset), aheadMs);
}

export const serverClock = (panel: Panel) => panel.remember(readClock, { acceptsOld: true });
