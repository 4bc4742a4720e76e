import type { Zone } from 'luxon';
import PQueue from 'p-queue';
import { z } from 'zod';

import { PanelError } from '../client/errors';
import { numeric } from '../client/fields';
import type { Panel } from '../client/panel';
import { parseOrThrow } from '../client/rules';
import { serverClock } from '../system/clock';
import { rangeOf, rangeRule, spansDays, type Period, type Range } from './range';
import { inTimeOrder } from './rowTimes';

export type Measure =
  'load' | 'cpuPct' | 'memPct' | 'diskReadBps' | 'diskWriteBps' | 'netInBps' | 'netOutBps';
/** The name of the process that used the most at that minute. */
export type Leader = 'cpuLeader' | 'memoryLeader';

type Readings = Partial<Record<Measure, number> & Record<Leader, string>>;
export type MonitorPoint = Readings & { time: number };

export interface History {
  range: Range;
  zone: Zone;
  /** Oldest first. */
  points: MonitorPoint[];
}

// These lists also hold command lines, which stop here.
const firstProcessName = z
  .tuple([z.tuple([z.unknown(), z.unknown(), z.string()], z.unknown()).optional()], z.unknown())
  .transform(([first]) => first?.[2])
  .optional()
  .catch(undefined);

/** KB a second, despite the fields' names. Loopback's traffic is in the totals, but never leaves the server. */
const byInterface = z.object({ lo: numeric }).catch({ lo: 0 });

const row = z.object({ addtime: z.string() });

const seriesCalls = {
  load: {
    action: 'get_load_average',
    row: row
      .extend({ one: numeric, cpu_top: firstProcessName })
      .transform(({ addtime, one, cpu_top }) => ({ addtime, load: one, cpuLeader: cpu_top })),
  },
  cpuAndMemory: {
    action: 'GetCpuIo',
    row: row
      .extend({ pro: numeric, mem: numeric, cpu_top: firstProcessName, memory_top: firstProcessName })
      .transform(({ addtime, pro, mem, cpu_top, memory_top }) => ({
        addtime,
        cpuPct: pro,
        memPct: mem,
        cpuLeader: cpu_top,
        memoryLeader: memory_top,
      })),
  },
  disk: {
    action: 'GetDiskIo',
    row: row
      .extend({ read_bytes: numeric, write_bytes: numeric })
      .transform(({ addtime, read_bytes, write_bytes }) => ({
        addtime,
        diskReadBps: read_bytes,
        diskWriteBps: write_bytes,
      })),
  },
  network: {
    action: 'GetNetWorkIo',
    row: row
      .extend({ down: numeric, up: numeric, down_packets: byInterface, up_packets: byInterface })
      .transform(({ addtime, down, up, down_packets, up_packets }) => ({
        addtime,
        netInBps: Math.max(0, down - down_packets.lo) * 1024,
        netOutBps: Math.max(0, up - up_packets.lo) * 1024,
      })),
  },
};

export type Series = keyof typeof seriesCalls;
export const allSeries = Object.keys(seriesCalls) as Series[];

const createQueue = () => new PQueue({ concurrency: 1 });

/** A call already sent keeps its turn though nobody waits for it, as the panel stays busy with it. */
function inTurn<Rows>(panel: Panel, read: () => Promise<Rows>, signal?: AbortSignal) {
  const queue = panel.shared(createQueue);
  return queue.add(() => (signal?.aborted ? Promise.reject(new PanelError('cancelled')) : read()));
}

/** A range of days blocks the panel while it is read, so those go one at a time. */
export async function readHistory(
  panel: Panel,
  series: Series,
  period: Period,
  signal?: AbortSignal,
): Promise<History> {
  const clock = await serverClock(panel);
  const { zone } = clock;
  const range = parseOrThrow(rangeRule(zone), rangeOf(period, zone, Date.now() + clock.aheadMs));

  const { action, row } = seriesCalls[series];
  const seconds = { start: Math.floor(range.start / 1000), end: Math.floor(range.end / 1000) };
  const read = (pace?: 'stalling') => panel.read(`/ajax?action=${action}`, seconds, z.array(row), { pace });
  const rows = await (spansDays(range) ? inTurn(panel, () => read('stalling'), signal) : read());
  return { range, zone, points: inTimeOrder<Readings>(rows, clock, range.start) };
}
