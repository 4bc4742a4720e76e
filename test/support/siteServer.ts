import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { expect } from 'vitest';

import { databasesOf } from '../../dev/panel/databases/state';
import { addSite } from '../../dev/panel/sites/state';
import { verbatim } from '../../src/locales';
import { listSiteCopies } from '../../src/panel/backups/siteBackups';
import { siteBackup } from '../../src/state/backups/siteBackup';
import { siteRestore, siteRestoreUndo } from '../../src/state/backups/siteRestore';
import { runKilled } from '../helper/probe';
import { watchedJob } from './panel';
import { panelRecords } from './panelRecords';
import type { AnyServer, RealServer } from './realServer';

const NAME = 'shop.example.test';
export const ROOT = `/www/wwwroot/${NAME}`;
export const shopSite = { id: 1, name: NAME, label: NAME, path: ROOT };

/** The demo's first site on either helper, driven through the app's own changes. */
export function siteOn<Server extends AnyServer>(server: Server) {
  const { panel, disk, standIn, isReal } = server;
  const records = isReal && panelRecords(server as unknown as RealServer);
  const record = ({ id, name, path }) =>
    records &&
    records(`insert into sites (id, name, path) values (${id}, '${name}', '${server.path(path)}')`);
  databasesOf(standIn.machine).all = [];
  record(shopSite);

  async function run(change, job = watchedJob()) {
    const result = await change.run(panel, job);
    const stored = change.undo?.({ kind: 'done', result });
    return {
      ...result,
      text: change.done(result).text,
      undo: () => run(siteRestoreUndo.open(stored.data).change(null)),
    };
  }

  return {
    ...server,
    addSite: (name: string, path: string) =>
      record(addSite(standIn.machine, { name, path, project_type: 'html' })),
    write: (files: Record<string, string>) =>
      Object.entries(files).forEach(([name, text]) => disk.write(`${ROOT}/${name}`, text)),
    /** The text of each file, by its path in the root. */
    files: () =>
      Object.fromEntries(
        disk
          .walk(ROOT)
          .flatMap(({ path, entry }) =>
            entry.kind === 'file' ? [[path.slice(ROOT.length + 1), entry.bytes.toString()]] : [],
          ),
      ),
    copies: () => listSiteCopies(panel, shopSite),
    backUp: (job?) => run(siteBackup({ site: shopSite, databases: [] }), job),
    restore: (source: string | object, order = {}, job?) =>
      run(
        siteRestore({
          site: shopSite,
          source: typeof source === 'string' ? { path: source } : source,
          sourceName: verbatim('the backup'),
          files: true,
          database: null,
          ...order,
        }),
        job,
      ),
  };
}

/** Adds what only a real folder can show. */
export function realSiteOn<Server extends RealServer>(server: Server) {
  const shell = (script: string) =>
    execFileSync('bash', ['-ec', `umask 022; cd "$ROOT" 2>/dev/null || cd "$TOP"; ${script}`], {
      env: { ...process.env, TOP: server.root, ROOT: server.path(ROOT), BACKUPS: server.path('/www/backup') },
    }).toString();

  return {
    ...siteOn(server),
    /** Runs a script in the site's root. */
    shell,
    /** Every entry's kind, mode, owner, link and checksum. */
    tree: () =>
      shell(`own='-name .pilotlight-* -prune -o'; set -f
        { find . $own -printf '%p %y %m %u:%g %l\\n'; find . $own -type f -exec md5sum {} +; } | sort`).split(
        '\n',
      ),

    /** Runs a job that dies at its n-th rename, and lets the helper recover it. */
    runKilled: (job: string, params: object, at: number, signal = 'SIGKILL') =>
      runKilled(server.panel, job, { site: shopSite, ...params }, at, signal).then(
        (result) => ('survived' in result ? 'survived' : 'finished'),
        (error) => error.failure?.code ?? Promise.reject(error),
      ),

    async expectNoStagedFiles() {
      await server.idle();
      const kept = readdirSync(server.path('/root'), { recursive: true }).map(String);
      expect(kept.filter((path) => /journals\/|stage-/.test(path))).toEqual([]);
    },
  };
}
