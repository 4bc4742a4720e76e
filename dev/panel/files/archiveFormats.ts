import { posix } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import { unzipSync, zipSync } from 'fflate';
import { createTar, parseTar } from 'nanotar';

/** An archive's contents by relative path. A folder's path ends in a slash. */
type Members = Record<string, Uint8Array>;

export function packMembers(members: Members, format: string): Buffer {
  if (format === 'zip') return Buffer.from(zipSync(members));
  const items = Object.entries(members).map(([name, data]) =>
    name.endsWith('/') ? { name } : { name, data },
  );
  return Buffer.from(gzipSync(createTar(items)));
}

/** A damaged archive has none. */
export function membersOf(path: string, bytes: Buffer): Members {
  try {
    if (bytes.toString('latin1', 0, 2) === 'PK') return unzipSync(bytes);
    if (/(?<!\.tar)\.gz$/i.test(path)) return { [posix.parse(path).name]: gunzipSync(bytes) };
    const items = parseTar(new Uint8Array(/\.tar$/i.test(path) ? bytes : gunzipSync(bytes)));
    return Object.fromEntries(items.map(({ name, data }) => [name, data ?? new Uint8Array()]));
  } catch {
    return {};
  }
}
