import { expect, test } from 'vitest';

import { emptyLog } from '../../src/panel/disks/freeing';
import { scanFolder } from '../../src/panel/disks/scan';
import { readDiskSummary } from '../../src/panel/disks/summary';
import { watchedJob } from '../support/panel';
import { realServer } from '../support/realServer';
import { mountSmallDisk } from '../support/smallDisk';

const LOGS = '/www/wwwlogs';
const LOG = `${LOGS}/shop.test.log`;

test('a disk with no free byte is scanned and freed, and is no part of the scan of the disk around it', async () => {
  const server = await realServer();
  const { panel, disk } = server;
  const small = mountSmallDisk(server, LOGS);
  disk.write(LOG, 'x\n'.repeat(204_800));
  small.fill();
  mountSmallDisk(server, '/root').fill();

  expect(await readDiskSummary(panel, LOGS)).toMatchObject({ freeBytes: 0, usedPct: 100, usedInodes: 3 });
  expect((await scanFolder(panel, LOGS)).top).toMatchObject({ bytes: 1024 * 1024, files: 3 });
  expect((await scanFolder(panel, '/www')).places.logs).toBeUndefined();

  await emptyLog(panel, LOG, watchedJob());
  expect((await readDiskSummary(panel, LOGS)).freeBytes).toBe(409_600);
});
