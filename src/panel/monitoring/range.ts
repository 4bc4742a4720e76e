import { DateTime, type Zone } from 'luxon';
import { z } from 'zod';

import { t } from '../../locales';
import { HOUR_MS } from '../../utils/durations';

export const MOST_DAYS = 31;

/** In milliseconds since 1970. */
export interface Range {
  start: number;
  end: number;
}

export const presets = ['today', 'yesterday', 'week'] as const;
export type Period = (typeof presets)[number] | Range;

/** Days are the server's, so 31 of them can hold an hour more when summer time ends. */
export const rangeRule = (zone: Zone) =>
  z
    .object({ start: z.number(), end: z.number() })
    .refine(({ start, end }) => end > start, { error: () => t('monitoring.endBeforeStart') })
    .refine(({ start, end }) => end <= +DateTime.fromMillis(start, { zone }).plus({ days: MOST_DAYS }), {
      error: () => t('monitoring.tooLong', { days: MOST_DAYS }),
    });

export function rangeOf(period: Period, zone: Zone, nowMs = Date.now()): Range {
  if (typeof period === 'object') return period;
  const now = DateTime.fromMillis(nowMs, { zone });
  const midnight = now.startOf('day');
  if (period === 'yesterday') return { start: +midnight.minus({ days: 1 }), end: +midnight };
  const end = now.startOf('minute').plus({ minutes: 1 });
  return { start: +(period === 'today' ? midnight : end.minus({ days: 7 })), end: +end };
}

export const spansDays = ({ start, end }: Range) => end - start > 25 * HOUR_MS;
