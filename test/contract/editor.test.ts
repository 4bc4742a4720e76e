import { expect } from 'vitest';

import { readHistory } from '../../src/panel/editor/history';
import { openFile, openText } from '../../src/panel/editor/open';
import { locateFile } from '../../src/panel/editor/read';
import { saveFile } from '../../src/panel/editor/save';
import { Conflict } from '../../src/panel/editor/saveErrors';
import { createEntry } from '../../src/panel/files/create';
import { statPath } from '../../src/panel/files/listing';
import { testWebServerConfig } from '../../src/panel/webServer/config';
import { deletion } from '../../src/state/files/deletions';
import { contract } from '../support/contract';
import { watchedJob } from '../support/panel';

contract('editor', ({ reads, writes }) => {
  reads('opens a text file', async (panel) => {
    expect(await openText(panel, '/etc/hosts')).toMatchObject({
      text: expect.stringContaining('localhost'),
      mtime: expect.any(Number),
      isLocked: false,
    });
  });

  reads('says that a missing file is missing', async (panel) => {
    await expect(openFile(panel, '/etc/pilotlight-none.txt')).rejects.toThrow('does not exist');
  });

  reads("tests the web server's config through the helper", async (panel) => {
    expect(await testWebServerConfig(panel)).toEqual({ isTested: expect.any(Boolean), fault: null });
  });

  writes(
    'saves every byte with the mode and owner, and notices a change made meanwhile',
    async (panel, name) => {
      const path = `/root/${name}.php`;
      await createEntry(panel, path, false, watchedJob());
      try {
        const { perms, owner } = (await statPath(panel, path))!;
        const empty = await openText(panel, path);
        let file = empty;
        for (const text of ['héllo 中文 😀 <b>&amp; a+b %20\n', 'a\r\nb\nc\r\n']) {
          ({ file } = await saveFile(panel, file, { ...file, text }, watchedJob()));
          expect((await openText(panel, path)).text).toBe(text);
          expect(await statPath(panel, path)).toMatchObject({
            perms,
            owner,
            sizeBytes: Buffer.byteLength(text),
          });
        }
        await expect(
          saveFile(panel, empty, { ...empty, text: 'stale' }, watchedJob()),
        ).rejects.toBeInstanceOf(Conflict);
        expect((await locateFile(panel, path)).stamp).not.toBeNull();
        expect((await readHistory(panel, path)).versions).toHaveLength(2);
      } finally {
        await deletion([{ path, isDir: false }], false).run(panel, watchedJob());
      }
    },
  );
});
