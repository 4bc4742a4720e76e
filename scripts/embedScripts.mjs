// Turns each shell script that the app uploads into a module, since Metro cannot import a file as text.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

for (const name of ['databases/db-job.sh']) {
  const path = join(import.meta.dirname, '../src/panel', name);
  // A checkout on Windows can have CRLF line ends, which bash does not take.
  const script = (await readFile(path, 'utf8')).replaceAll('\r\n', '\n');

  const folder = join(path, '../generated');
  await mkdir(folder, { recursive: true });
  await writeFile(
    join(folder, 'jobScript.ts'),
    `export const jobScript: string = ${JSON.stringify(script)};\n`,
  );
}
