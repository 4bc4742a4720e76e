// Packs helper/ into one Python file, held in a module since Metro cannot import a file as text.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { deflateSync } from 'node:zlib';

import { writeIfChanged } from './writeIfChanged.mjs';

const root = join(import.meta.dirname, '..');
// A checkout on Windows can have CRLF line ends, which would change the hash.
const read = (path) => readFileSync(path, 'utf8').replaceAll('\r\n', '\n');

const modulesIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.py'))
    .sort()
    .map((file) => [
      `pilotlight/${file}`.replace(/([\\/]__init__)?\.py$/, '').replace(/[\\/]/g, '.'),
      deflateSync(read(join(folder, file)), { level: 9 }).toString('base64'),
    ]);

/** Each of `moreFolders` adds its modules to the package. */
export function packHelper(...moreFolders) {
  const modules = Object.fromEntries([join(root, 'helper/pilotlight'), ...moreFolders].flatMap(modulesIn));
  const text = `${read(join(root, 'helper/loader.py'))}\n\nstart(${JSON.stringify(modules, null, 1)})\n`;
  return { text, hash: createHash('sha256').update(text).digest('hex').slice(0, 16) };
}

if (process.argv[1] === import.meta.filename) {
  writeIfChanged(
    join(root, 'src/panel/helper/generated/program.ts'),
    `export const program: { text: string; hash: string } = ${JSON.stringify(packHelper())};\n`,
  );
}
