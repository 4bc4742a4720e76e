import { filesize } from 'filesize';
import { DateTime, type Zone } from 'luxon';

import { spansDays, type Range } from '../../panel/monitoring/range';
import { MINUTE_MS } from '../../utils/durations';
import { formatDay, formatTime } from '../../utils/times';

/** A value axis of two equal steps from zero. */
export interface Scale {
  step: number;
  labels: string[];
  unit?: string;
}

function scaleReaching(peak: number, unitSize = 1): Scale {
  const half = peak / unitSize / 2;
  const power = 10 ** Math.floor(Math.log10(half));
  const step = power * ([1, 1.5, 2, 2.5, 3, 4, 5, 6, 8].find((round) => round * power >= half) ?? 10);
  return { step: step * unitSize, labels: [0, 1, 2].map((steps) => `${+(steps * step).toPrecision(3)}`) };
}

export const percentScale = (): Scale => ({ step: 50, labels: ['0', '50%', '100%'] });

/** Never below 1, where an idle server's noise would look like trouble. */
export const loadScale = (peak: number) => scaleReaching(Math.max(1, peak));

export function rateScale(peak: number): Scale {
  const top = Math.max(1024, peak);
  const { exponent, symbol } = filesize(top, { standard: 'jedec', output: 'object' });
  return { ...scaleReaching(top, 1024 ** exponent), unit: `${symbol}/s` };
}

const DAY = 24 * 60;
const tickSteps = [1, 2, 5, 10, 15, 30, 60, 120, 180, 240, 360, 720, DAY, 2 * DAY, 4 * DAY, 7 * DAY];

/** Round times on the server's clock. Midnight is labelled with its day where the range holds several. */
export function timeTicks(range: Range, zone: Zone, most: number) {
  const { start, end } = range;
  const step = tickSteps.find((minutes) => minutes * most * MINUTE_MS >= end - start) ?? 14 * DAY;
  const first = DateTime.fromMillis(start, { zone });
  const midnight = first.startOf('day');
  const skipped = first.hour * 60 + first.minute;
  const roundTo = Math.min(step, DAY);

  const ticks = new Map<number, string>();
  for (let minute = Math.ceil(skipped / roundTo) * roundTo; ; minute += step) {
    const time = +midnight.set({ minute });
    if (time >= end) return [...ticks].map(([time, label]) => ({ time, label }));
    const namesDay = minute % DAY === 0 && (minute > 0 || spansDays(range));
    if (time >= start) ticks.set(time, namesDay ? formatDay(time, zone) : formatTime(time, zone));
  }
}

const inBounds = (fraction: number) => Math.min(1, Math.max(0, fraction));

export const fractionOf = ({ start, end }: Range, time: number) => inBounds((time - start) / (end - start));

export const timeAt = ({ start, end }: Range, fraction: number) => start + (end - start) * inBounds(fraction);

/** `14:20`, with its day where the range holds several. */
export const formatMoment = (time: number, range: Range, zone: Zone) =>
  spansDays(range) ? `${formatDay(time, zone)} ${formatTime(time, zone)}` : formatTime(time, zone);
