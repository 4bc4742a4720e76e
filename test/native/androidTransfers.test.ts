import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { describe, expect, test, vi } from 'vitest';

import { downloadsResume } from '../support/downloadRules';
import { crossesDroppingLink } from '../support/droppingLink';
import { failureOf, folder, serve, transport } from './jvm/android';

const content = Buffer.concat([Buffer.from('-'.repeat(5000)), randomBytes(3_000_000)]);

function newFile() {
  const path = join(folder, `${randomUUID()} 100%.sql`);
  return { path, fileUri: pathToFileURL(path).href };
}

describe('a download', () => {
  test('is saved whole, with its start as the body and progress to the end', async () => {
    const { endpoint } = await serve((response) => response.end(content));
    const { path, fileUri } = newFile();
    const onProgress = vi.fn();
    const reply = await transport.download({ ...endpoint, offset: 0, fileUri, onProgress });
    expect(reply).toMatchObject({ status: 200, body: '-'.repeat(4096) });
    expect(readFileSync(path).equals(content)).toBe(true);
    expect(onProgress).toHaveBeenLastCalledWith(content.length, content.length);
  });

  downloadsResume(() => {
    const { path, fileUri } = newFile();
    return { transport, fileUri, saved: () => readFileSync(path, 'utf8') };
  });

  test('of unknown length can be cancelled midway', async () => {
    const { endpoint } = await serve((response) => response.write('start'));
    const { fileUri } = newFile();
    const controller = new AbortController();
    const onProgress = vi.fn(() => controller.abort());
    const download = transport.download({
      ...endpoint,
      offset: 0,
      fileUri,
      onProgress,
      signal: controller.signal,
    });
    expect(await failureOf(download)).toBe('cancelled');
    expect(onProgress).toHaveBeenCalledWith(5, null);
  });

  test('blames the phone for a file that cannot be written', async () => {
    const { endpoint } = await serve();
    const fileUri = `${newFile().fileUri}/in-no-folder`;
    expect(await failureOf(transport.download({ ...endpoint, offset: 0, fileUri }))).toBe('local-file');
  });
});

describe('an upload', () => {
  const { path, fileUri } = newFile();
  writeFileSync(path, content);
  const part = { field: 'blob', fileUri, offset: 70_001, length: 1_000_003 };
  const fields = { f_name: '备份 "1".sql', f_start: '70001' };

  test('sends its fields and exactly its slice', async () => {
    const { endpoint, received } = await serve((response) => response.end('1070004'));
    const onProgress = vi.fn();
    expect((await transport.upload({ ...endpoint, fields, part, onProgress })).body).toBe('1070004');

    const [{ body, headers }] = received;
    const { blob, ...sentFields } = Object.fromEntries(await new Response(body, { headers }).formData());
    expect(sentFields).toEqual(fields);
    expect(Buffer.from(await blob.arrayBuffer()).equals(content.subarray(70_001, 1_070_004))).toBe(true);
    expect(onProgress).toHaveBeenLastCalledWith(part.length, part.length);
  });

  test('can be of an empty file', async () => {
    const { endpoint, received } = await serve();
    await transport.upload({ ...endpoint, fields, part: { ...part, offset: 0, length: 0 } });
    expect(received[0].body.toString()).toContain('name="blob"; filename="blob"');
  });

  test('that is dropped arrives once', async () => {
    const { endpoint, received } = await serve((response) => response.destroy());
    expect(await failureOf(transport.upload({ ...endpoint, fields, part }))).toBe('dropped');
    expect(received).toHaveLength(1);
  });

  test.each([
    ['is missing', { fileUri: newFile().fileUri }],
    ['ends before the slice does', { offset: content.length - 1 }],
  ])('sends nothing when the file %s', async (_, changes) => {
    const { endpoint, connections } = await serve();
    const upload = transport.upload({ ...endpoint, fields, part: { ...part, ...changes } });
    expect(await failureOf(upload)).toBe('local-file');
    expect(connections).toEqual([]);
  });
});

test('40 MB go up and down a link that keeps dropping', () => crossesDroppingLink(transport));
