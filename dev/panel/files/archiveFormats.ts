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
    if (path.endsWith('.zip')) return unzipSync(bytes);
    const items = parseTar(new Uint8Array(gunzipSync(bytes)));
    return Object.fromEntries(items.map(({ name, data }) => [name, data ?? new Uint8Array()]));
  } catch {
    return {};
  }
}
