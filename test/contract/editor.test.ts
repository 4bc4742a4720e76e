import { expect } from 'vitest';

import { openFile, openText } from '../../src/panel/editor/open';
import { Conflict, saveFile } from '../../src/panel/editor/save';
import { sendCreate, sendDelete } from '../../src/panel/files/calls';
import { statPath } from '../../src/panel/files/listing';
import { contract } from '../support/contract';

contract('editor', ({ reads, writes }) => {
  reads('opens a text file', async (panel) => {
    expect(await openText(panel, '/etc/hosts')).toMatchObject({
      text: expect.stringContaining('localhost'),
      mtime: expect.any(Number),
      readOnly: null,
    });
  });

  reads('says that a missing file is missing', async (panel) => {
    await expect(openFile(panel, '/etc/pilotlight-none.txt')).rejects.toThrow('does not exist');
  });

  writes(
    'saves every byte with the mode and owner, and notices a change made meanwhile',
    async (panel, name) => {
      const path = `/root/${name}.php`;
      await sendCreate(panel, path, 'File');
      try {
        const { perms, owner } = (await statPath(panel, path))!;
        const empty = await openText(panel, path);
        let file = empty;
        for (const text of ['héllo 中文 😀 <b>&amp; a+b %20\n', 'a\r\nb\nc\r\n']) {
          ({ file } = await saveFile(panel, file, text));
          expect((await openText(panel, path)).text).toBe(text);
          expect(await statPath(panel, path)).toMatchObject({
            perms,
            owner,
            sizeBytes: Buffer.byteLength(text),
          });
        }
        await expect(saveFile(panel, empty, 'stale')).rejects.toBeInstanceOf(Conflict);
      } finally {
        await sendDelete(panel, path, 'File');
      }
    },
  );
});
