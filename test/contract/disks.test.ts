import { expect } from 'vitest';

import { emptyLog } from '../../src/panel/disks/freeing';
import { scanFolder } from '../../src/panel/disks/scan';
import { readDiskSummary } from '../../src/panel/disks/summary';
import { openText } from '../../src/panel/editor/open';
import { saveFile } from '../../src/panel/editor/save';
import { deleteEntries } from '../../src/panel/files/deletion';
import { createEntry } from '../../src/panel/files/create';
import { readSnapshot } from '../../src/panel/system/status';
import { contract } from '../support/contract';
import { watchedJob } from '../support/panel';

contract('disk usage', ({ reads, writes, onStandIn }) => {
  reads('the summary agrees with the status call', async (panel) => {
    const [summary, { disks }] = await Promise.all([readDiskSummary(panel, '/'), readSnapshot(panel)]);
    expect(Math.abs(summary.usedPct - disks[0].usedPct)).toBeLessThan(6);
    expect(Math.abs(summary.inodesUsedPct - disks[0].inodesUsedPct)).toBeLessThan(2);
  });

  writes('a log is found by a scan, and emptied', async (panel, unique) => {
    const [folder, name] = ['/www/wwwlogs', unique];
    const path = `${folder}/${name}/test.log`;
    try {
      await createEntry(panel, `${folder}/${name}`, true, watchedJob());
      await createEntry(panel, path, false, watchedJob());
      const file = await openText(panel, path);
      await saveFile(panel, file, { ...file, text: 'line\n'.repeat(5000) }, watchedJob());

      const [found] = (await scanFolder(panel, `${folder}/${name}`)).entries;
      expect(await emptyLog(panel, found.path, watchedJob())).toEqual({
        verified: true,
        freedBytes: found.bytes,
      });
      expect((await openText(panel, path)).text).toBe('');
    } finally {
      await deleteEntries(panel, { folder, items: [{ name, isDir: true }], toBin: false }, watchedJob());
    }
  });

  onStandIn('a scan can be cancelled', async (panel, { helper }) => {
    const hold = helper.holdAt('disks.scan', 'scanning');
    const stop = new AbortController();
    const scan = scanFolder(panel, '/', { signal: stop.signal, onProgress: () => stop.abort() });
    void hold.reached.then(() => setTimeout(hold.release, 500));
    await expect(scan).rejects.toMatchObject({ code: 'cancelled' });
  });
});
