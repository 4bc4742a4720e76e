import { z } from 'zod';

import { numeric, optionalText, text } from '../client/fields';
import type { Panel } from '../client/panel';

export const snapshotSchema = z.object({
  /** Empty on aaPanel 6.3, whose status call lacks it. */
  os: z.string(),
  panelVersion: z.string(),
  cpuPct: z.number(),
  cpuCores: z.number(),
  memTotalMB: z.number(),
  memUsedMB: z.number(),
  /** The root disk comes first. */
  disks: z.array(
    z.object({
      path: z.string(),
      totalBytes: z.number(),
      usedBytes: z.number(),
      usedPct: z.number(),
      inodesUsedPct: z.number().optional(),
    }),
  ),
  load1: z.number(),
  load5: z.number(),
  load15: z.number(),
  netUpKBs: z.number(),
  netDownKBs: z.number(),
});

export type Snapshot = z.infer<typeof snapshotSchema>;
export type Disk = Snapshot['disks'][number];

/** `251.97G` on aaPanel, `252.0 GB` on BaoTa. */
const diskSize = text.transform((size) => {
  const unit = /[KMGTP]/.exec(size)?.[0];
  return Math.round((parseFloat(size) || 0) * 1024 ** (unit ? 'KMGTP'.indexOf(unit) + 1 : 0));
});
const percent = text.transform((share) => parseFloat(share) || 0);

const mountedDisk = z
  .object({
    path: z.string(),
    size: z.tuple([diskSize, diskSize, z.unknown(), percent], z.unknown()),
    inodes: z
      .tuple([z.unknown(), z.unknown(), z.unknown(), percent], z.unknown())
      .optional()
      .catch(undefined),
  })
  .transform(({ path, size, inodes }): Disk => ({
    path,
    totalBytes: size[0],
    usedBytes: size[1],
    usedPct: size[3],
    inodesUsedPct: inodes?.[3],
  }));

/** `Debian GNU/Linux 12 (bookworm) x86_64(Py3.12.15)` is `Debian 12`. */
export const osName = optionalText.transform((system) =>
  system
    .replace(/\([^)]*\)|GNU\/Linux|x86_64|aarch64/g, '')
    .replace(/\s+/g, ' ')
    .trim(),
);

const rates = z.object({ up: numeric.catch(0), down: numeric.catch(0) });

const statusReply = z
  .object({
    system: osName,
    version: text,
    cpu: z.tuple([numeric, numeric], z.unknown()),
    mem: z.object({ memTotal: numeric, memRealUsed: numeric }),
    disk: z.array(mountedDisk.nullable().catch(null)).catch([]),
    load: z.object({ one: numeric, five: numeric, fifteen: numeric }),
    // These sum every interface, though loopback's traffic never leaves the server.
    ...rates.shape,
    network: z.object({ lo: rates }).catch({ lo: { up: 0, down: 0 } }),
  })
  .transform((reply): Snapshot => ({
    os: reply.system,
    panelVersion: reply.version,
    cpuPct: reply.cpu[0],
    cpuCores: reply.cpu[1],
    memTotalMB: reply.mem.memTotal,
    memUsedMB: reply.mem.memRealUsed,
    disks: reply.disk.filter((disk) => disk !== null).sort((a, b) => (a.path < b.path ? -1 : 1)),
    load1: reply.load.one,
    load5: reply.load.five,
    load15: reply.load.fifteen,
    netUpKBs: Math.max(0, reply.up - reply.network.lo.up),
    netDownKBs: Math.max(0, reply.down - reply.network.lo.down),
  }));

export const readSnapshot = (panel: Panel, asked = false) => panel.status(statusReply, asked);
