import { randomBytes } from 'node:crypto';

import { expect, onTestFinished } from 'vitest';

import { uploadFile } from '../../src/panel/files/upload';
import { fileDownload } from '../../src/state/files/download';
import { createMemoryServices } from './memoryServices';
import { clientFor, watchedJob } from './panel';
import { SHOP } from './shopFolder';
import { standInForTest } from './standInForTest';

/** Sends 40 MB up and down a link that drops after what 1 Mbit/s carries in 20 s. */
export async function crossesDroppingLink(transport) {
  const standIn = await standInForTest();
  const panel = clientFor(standIn, { transport });
  const { files } = createMemoryServices();
  const [content, path] = [randomBytes(40_000_000), `${SHOP}/video.mp4`];
  const picked = files.stage('video.mp4', content);
  onTestFinished(() => files.discard(picked.uri));
  standIn.link.dropsEveryBytes = 2_500_000;

  await uploadFile(panel, picked, path, watchedJob());
  expect(standIn.machine.disk.read(path).equals(content)).toBe(true);

  await fileDownload(files, path).run(panel, watchedJob());
  expect(files.shared[0].content.equals(content)).toBe(true);
  expect(standIn.calls.filter(({ headers }) => headers.range).length).toBeGreaterThanOrEqual(15);
}
