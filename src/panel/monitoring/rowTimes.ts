import type { Zone } from 'luxon';

import { HOUR_MS, MINUTE_MS } from '../../utils/durations';
import { PanelError } from '../client/errors';
import type { ServerClock } from '../system/clock';

/** When summer time ends, one hour's times come twice. Only the order of the rows tells them apart. */
function unfoldRepeatedHour(points: { time: number }[], zone: Zone) {
  const turn = points.findIndex(({ time }, index) => time < (points[index - 1]?.time ?? 0));
  const turnTime = points[turn]?.time;
  if (turnTime === undefined) return;
  const [before, after] = [zone.offset(turnTime - 2 * HOUR_MS), zone.offset(turnTime + 2 * HOUR_MS)];
  points.forEach((point, index) => {
    if (Math.abs(point.time - turnTime) >= HOUR_MS) return;
    point.time += (zone.offset(point.time) - (index < turn ? before : after)) * MINUTE_MS;
  });
}

/** Takes the panel's rows, which come newest first with a server-local `addtime` that has no year. */
export function inTimeOrder<Row>(rows: (Row & { addtime: string })[], clock: ServerClock, near: number) {
  const points = rows
    .map(({ addtime, ...readings }) => {
      const time = clock.parseYearless(addtime, near);
      if (time === null) throw new PanelError('bad-reply');
      return { ...readings, time };
    })
    .reverse();
  unfoldRepeatedHour(points, clock.zone);
  return points.sort((a, b) => a.time - b.time);
}
