import { DateTime, type Zone } from 'luxon';

import { msg, t } from '../locales';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';

// Patterns and plurals come from our own strings, because Hermes lacks Intl.RelativeTimeFormat.
const at = (ms: number, zone?: Zone) => DateTime.fromMillis(ms, { zone, locale: 'en-US' });

/** `14:02`. Here and below, times are on the phone's clock unless a zone is given. */
export const formatTime = (ms: number, zone?: Zone) => at(ms, zone).toFormat('HH:mm');

/** `5 Jan` */
export const formatDay = (ms: number, zone?: Zone) => at(ms, zone).toFormat(t('time.dayPattern'));

/** `5 Jan 2027` */
export const formatDate = (ms: number, zone?: Zone) => at(ms, zone).toFormat(t('time.datePattern'));

/** `5 Jan 2027 14:02:11` */
export const formatExact = (ms: number, zone?: Zone) =>
  at(ms, zone).toFormat(`${t('time.datePattern')} HH:mm:ss`);

/** The same, as a value for a message that is stored. */
export const exactTime = (ms: number, zone?: Zone) =>
  msg('time.exact', { day: at(ms, zone).toFormat('yyyy-MM-dd'), time: at(ms, zone).toFormat('HH:mm:ss') });

const nearDays = ['yesterday', 'today', 'tomorrow'] as const;
const dayNumber = ({ year, month, day }: DateTime) => Date.UTC(year, month - 1, day) / DAY_MS;

/** `Today`, `Yesterday`, `5 Jan`, `12 Dec 2026` */
export function formatNearDay(ms: number, zone?: Zone) {
  const [then, now] = [at(ms, zone), at(Date.now(), zone)];
  const near = nearDays[dayNumber(then) - dayNumber(now) + 1];
  const pattern = then.year === now.year ? 'time.dayPattern' : 'time.datePattern';
  return near ? t(`time.${near}`) : then.toFormat(t(pattern));
}

/** `Today 14:02`, `5 Jan 03:00` */
export const formatWhen = (ms: number, zone?: Zone) => `${formatNearDay(ms, zone)} ${formatTime(ms, zone)}`;

const units = [
  ['days', DAY_MS],
  ['hours', HOUR_MS],
  ['minutes', MINUTE_MS],
] as const;

/** In its largest whole unit: `41 days`, `3 hours`, `12 s` */
export function formatSpan(ms: number) {
  const [unit, size] = units.find(([, length]) => ms >= length) ?? (['seconds', 1000] as const);
  return t(`time.${unit}`, { count: Math.max(0, Math.floor(ms / size)) });
}

/** For use inside a sentence: `just now`, `3 hours ago`, and after a week `on 5 Jan 2027` */
export function formatAgo(ms: number, now = Date.now()) {
  if (now - ms < MINUTE_MS) return t('time.justNow');
  if (now - ms < 7 * DAY_MS) return t('time.ago', { span: formatSpan(now - ms) });
  return t('time.onDate', { date: formatDate(ms) });
}

/** `UTC+1`; undefined when the phone's clock shows the same. */
export function serverZoneName(zone: Zone) {
  const there = at(Date.now(), zone);
  if (there.offset === at(Date.now()).offset) return undefined;
  return there.offset === 0 ? 'UTC' : `UTC${there.toFormat('Z')}`;
}

/** `server time, UTC+1` */
export function describeServerZone(zone: Zone) {
  const name = serverZoneName(zone);
  return name && t('time.serverTime', { zone: name });
}
