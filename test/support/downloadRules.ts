import { expect, test, vi } from 'vitest';

import { endpoint, serve } from './plainServer';

/** What resuming needs of every transport. `open` gives `{ transport, fileUri, saved() }`. */
export function downloadsResume(open) {
  test('a cut download has told its headers, and goes on from any offset that it reached', async () => {
    const { transport, fileUri, saved } = await open();
    let cut;
    const { url } = await serve(({ headers }, response) => {
      if (headers.range) return response.writeHead(206).end('DEFGHI');
      response.writeHead(200, { ETag: '"1"', 'Content-Length': 9 }).write('abcde');
      cut = () => response.destroy();
    });
    const onHeaders = vi.fn();
    const onProgress = vi.fn(() => cut());

    const first = transport.download(endpoint(url, { fileUri, offset: 0, onHeaders, onProgress }));
    await expect(first).rejects.toThrow('dropped');
    expect(onHeaders).toHaveBeenCalledExactlyOnceWith(expect.objectContaining({ etag: '"1"' }));
    expect(onHeaders).toHaveBeenCalledBefore(onProgress);
    expect(onProgress).toHaveBeenLastCalledWith(5, 9);
    expect(await saved()).toBe('abcde');

    await transport.download(endpoint(url, { fileUri, offset: 3, headers: { Range: 'bytes=3-' } }));
    expect(await saved()).toBe('abcDEFGHI');
  });

  test('a download does not go on after bytes that the phone has lost', async () => {
    const { transport, fileUri } = await open();
    const { url } = await serve((_request, response) => response.writeHead(206).end('DEF'));
    await expect(transport.download(endpoint(url, { fileUri, offset: 3 }))).rejects.toThrow('local-file');
  });
}
