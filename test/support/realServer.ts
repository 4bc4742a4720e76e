import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import { describe, expect, onTestFinished, test } from 'vitest';

import type { EditionName } from '../../dev/panel/editions';
import { type HelperProgram, PYTHON, requestFileOf, RUN_FOLDER } from '../../dev/panel/helper/command';
import { shellOf } from '../../dev/panel/helper/shell';
import { packHelper } from '../../scripts/packHelper.mjs';
import { clientFor } from './panel';
import { childrenOf, withoutRoot } from './realFolder';
import { standInForTest } from './standInForTest';

export const isRoot = process.getuid() === 0;

/** The Python that stands for the panel's: the one named in PYTHON, or else python3. */
export const python = execFileSync(process.env.PYTHON ?? 'python3', [
  '-c',
  'import sys; print(sys.executable)',
])
  .toString()
  .trim();

// Packed here, so that a test always runs the Python as it is now, along with the jobs in test/helper/jobs.
const packed = packHelper(join(__dirname, '../helper/jobs')).text;

const EMPTY_FOLDERS = [
  '/run',
  '/root',
  '/www/wwwroot',
  '/www/backup',
  '/www/wwwlogs',
  '/www/server/panel/vhost',
];
const SERVER_PATH = /(?<!\\)"(?=\/(www|root|run|etc|home|mnt|var|usr|\.Recycle_bin)["/])/g;

/** Runs the real helper. Paths in a request are moved under `root`, and those in its answer back again. */
function realProgram(root: string, env: Record<string, string>): HelperProgram {
  const moved = (request: object) => JSON.stringify(request).replace(SERVER_PATH, `"${root}`);
  return {
    async run({ program, mode, id, argument, request }, print, hangUp) {
      if (!fs.existsSync(root)) return 127;
      const file = root + program;
      if (fs.existsSync(file) && fs.readFileSync(file, 'utf8') !== packed) {
        const { mtime } = fs.statSync(file);
        fs.writeFileSync(file, packed);
        fs.utimesSync(file, mtime, mtime);
      }
      if (request && !argument) fs.writeFileSync(root + requestFileOf(id), moved(request), { mode: 0o600 });
      const last = request && argument ? Buffer.from(moved(request)).toString('base64') : argument;

      const argv = ['-I', '-S', '-X', 'utf8', file, mode, id, ...(last ? [last] : [])];
      const child = spawn(root + PYTHON, argv, { env: { PATH: process.env.PATH, ...env } });
      hangUp.addEventListener('abort', () => child.kill('SIGKILL'));
      for (const input of [child.stdout, child.stderr]) {
        createInterface({ input }).on('line', (line) => print(withoutRoot(root, line)));
      }
      const [status] = await once(child, 'close').catch(() => [127]);
      return status ?? 137;
    },
  };
}

/** Every process that was started from this server's copy of the helper. */
function helperPids(root: string) {
  const isOurs = (pid: string) => {
    try {
      return fs.readFileSync(`/proc/${pid}/cmdline`, 'utf8').startsWith(`${root}${PYTHON}\0`);
    } catch {
      return false;
    }
  };
  return fs
    .readdirSync('/proc')
    .filter((name) => /^\d+$/.test(name) && isOurs(name))
    .map(Number);
}

const killOnce = (root: string) =>
  helperPids(root).filter((pid) => {
    try {
      return process.kill(pid, 'SIGKILL');
    } catch {
      return false;
    }
  });

async function killHelpers(root: string) {
  while (killOnce(root).length > 0) await new Promise((resolve) => setTimeout(resolve, 5));
}

/**
 * A stand-in panel whose files are a real temporary folder, and which runs the real helper there.
 * The app, and `disk`, see the usual paths such as /www/wwwroot; `path` gives the real place of one.
 */
export async function realServer(edition?: EditionName) {
  const root = fs.realpathSync(fs.mkdtempSync(join(tmpdir(), 'pl-')));
  fs.chmodSync(root, 0o755);
  onTestFinished(async () => {
    await killHelpers(root);
    if (spawnSync('rm', ['-rf', root]).status === 0) return;
    spawnSync(...(isRoot ? ['chattr', ['-R', '-f', '-i', root]] : ['chmod', ['-R', 'u+rwX', root]]));
    fs.rmSync(root, { recursive: true, force: true, maxRetries: 3 });
  });

  const standIn = await standInForTest(edition);
  const { disk } = standIn.machine;
  for (const folder of [...EMPTY_FOLDERS, '/.Recycle_bin', dirname(PYTHON)]) disk.remove(folder);
  for (const folder of [...EMPTY_FOLDERS, '/www/server/panel/data', dirname(PYTHON)]) {
    fs.mkdirSync(root + folder, { recursive: true });
  }
  fs.symlinkSync(python, root + PYTHON);
  const top = disk.stat('/');
  top.children = childrenOf(root, '', top.children);

  /** Added to the helper's environment, such as a PATH that leads to a test's own programs. */
  const env: Record<string, string> = {};
  shellOf(standIn.machine).program = realProgram(root, env);

  return {
    standIn,
    disk,
    root,
    env,
    isReal: true,
    panel: clientFor(standIn),
    path: (path: string) => root + path,
    /** As the system does when memory runs out. */
    killJobs: () => void killOnce(root),
    /** Kills every job and empties /run. */
    async reboot() {
      await standIn.stop();
      await killHelpers(root);
      fs.rmSync(root + RUN_FOLDER, { recursive: true, force: true });
      await standIn.start();
    },
    /** Resolves once nothing of the helper's is running. */
    idle: () => expect.poll(() => helperPids(root), { interval: 10 }).toEqual([]),
  };
}

export type RealServer = Awaited<ReturnType<typeof realServer>>;
export type AnyServer = Pick<RealServer, 'standIn' | 'disk' | 'panel' | 'isReal'>;

async function actedServer(edition?: EditionName): Promise<AnyServer> {
  const standIn = await standInForTest(edition);
  const { disk } = standIn.machine;
  for (const folder of [...EMPTY_FOLDERS, '/.Recycle_bin']) disk.remove(folder);
  for (const folder of EMPTY_FOLDERS) disk.makeFolder(folder);
  return { standIn, disk, isReal: false, panel: clientFor(standIn) };
}

/** Holds the real helper and the stand-in's to the same results. A case sets up and checks through `disk`. */
export function onBothHelpers(
  area: string,
  cases: Record<string, (server: AnyServer) => Promise<unknown>>,
  edition?: EditionName,
) {
  describe.each([
    ['the real helper', realServer],
    ['the stand-in', actedServer],
  ])(`${area} on %s`, (_name, start) => {
    test.each(Object.entries(cases))('%s', async (_title, check) => void (await check(await start(edition))));
  });
}
