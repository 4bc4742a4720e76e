// Turns the shell script that the app uploads into a module, since Metro cannot import a file as text.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const folder = join(import.meta.dirname, '../src/panel/databases');
// A checkout on Windows can have CRLF line ends, which bash does not take.
const script = (await readFile(join(folder, 'db-job.sh'), 'utf8')).replaceAll('\r\n', '\n');

await mkdir(join(folder, 'generated'), { recursive: true });
await writeFile(
  join(folder, 'generated/jobScript.ts'),
  `export const jobScript: string = ${JSON.stringify(script)};\n`,
);
