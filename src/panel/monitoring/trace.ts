import { MINUTE_MS } from '../../utils/durations';
import type { History, Measure, MonitorPoint } from './history';

/** A phone's chart is about three times as many points wide. */
const SLICES = 96;

type Recorded = Pick<History, 'points' | 'range'>;

export const valueOf = (point: MonitorPoint, measure: Measure) => point[measure] ?? 0;

/** Panels record each minute, and send only every 3rd, 4th, 15th or 16th row of a long range. */
const THINNINGS = [16, 15, 4, 3];

/**
 * The minutes that one row stands for. It is read from the rows, since aaPanel thins by their number and
 * not by the range. The collector's minute is a little long, and busy minutes get extra rows.
 */
export function minutesPerRow(points: MonitorPoint[]) {
  const gaps = points.slice(1).map(({ time }, index) => (time - (points[index]?.time ?? time)) / MINUTE_MS);
  function isUsual(step: number) {
    const recorded = gaps.filter((gap) => gap <= 1.25 * step);
    const whole = recorded.filter((gap) => gap >= step).length;
    return whole >= 2 && whole * step >= recorded.reduce((sum, gap) => sum + gap, 0) / 4;
  }
  return THINNINGS.find(isUsual) ?? 1;
}

/** The collector skips a minute now and then. */
const widestStepMs = (points: MonitorPoint[]) => (2 * minutesPerRow(points) + 1) * MINUTE_MS;

function splitWhere(points: MonitorPoint[], isApart: (earlier: number, later: number) => boolean) {
  const groups: MonitorPoint[][] = [];
  points.forEach((point, index) => {
    const previous = points[index - 1];
    if (!previous || isApart(previous.time, point.time)) groups.push([]);
    groups.at(-1)?.push(point);
  });
  return groups;
}

const highest = (points: MonitorPoint[], score: (point: MonitorPoint) => number) =>
  points.reduce((best, point) => (score(point) > score(best) ? point : best));

/** The stretches between gaps, each thinned to its ends and the highest and lowest of every slice of time. */
export function thinnedStretches({ points, range }: Recorded, measures: Measure[]) {
  const widest = widestStepMs(points);
  const sliceOf = (time: number) => Math.floor((SLICES * (time - range.start)) / (range.end - range.start));
  const extremesOf = (slice: MonitorPoint[]) =>
    measures.flatMap((measure) => [1, -1].map((sign) => highest(slice, (at) => sign * valueOf(at, measure))));

  return splitWhere(points, (earlier, later) => later - earlier > widest).map((stretch) => {
    const slices = splitWhere(stretch, (earlier, later) => sliceOf(earlier) !== sliceOf(later));
    const kept = new Set([stretch[0], stretch.at(-1), ...slices.flatMap(extremesOf)]);
    return stretch.filter((point) => kept.has(point));
  });
}

/** Panels add extra rows for busy minutes, so each point counts for the time that it stands for. */
export function summarise({ points }: Recorded, measure: Measure) {
  if (points.length === 0) return null;
  const step = minutesPerRow(points) * MINUTE_MS;
  let [sum, duration] = [0, 0];
  points.forEach((point, index) => {
    const weight = Math.min(step, (points[index + 1]?.time ?? Infinity) - point.time);
    sum += weight * valueOf(point, measure);
    duration += weight;
  });
  const peak = highest(points, (point) => valueOf(point, measure));
  return { average: sum / duration, peak: valueOf(peak, measure), peakTime: peak.time };
}

const within = (points: MonitorPoint[], time: number, reach: number) =>
  points.filter((point) => Math.abs(point.time - time) <= reach);

/** A finger covers several points, and means the highest of them. */
export function snapToPeak({ points, range }: Recorded, measures: Measure[], time: number) {
  const covered = within(points, time, (range.end - range.start) / SLICES / 2);
  const heightOf = (point: MonitorPoint) => Math.max(...measures.map((measure) => valueOf(point, measure)));
  return covered.length > 0 ? highest(covered, heightOf).time : time;
}

/** The nearest point, or null in a gap. */
export function pointAt({ points, range }: Recorded, time: number) {
  const near = within(points, time, widestStepMs(points) / 2);
  return near.length > 0 ? highest(near, (point) => -Math.abs(point.time - time)) : null;
}
