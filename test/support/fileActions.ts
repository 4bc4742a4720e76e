import { vi } from 'vitest';

import { BIN_SWITCH } from '../../dev/panel/files/state';
import { listFolder, statPath } from '../../src/panel/files/listing';
import { readBin, selectionOf } from '../../src/panel/files/recycleBin';
import { packing, unpacking } from '../../src/state/files/archiving';
import { fileUpload } from '../../src/state/files/changes';
import { settingPermissions } from '../../src/state/files/permissions';
import { deletion } from '../../src/state/files/deletions';
import { fileDownload } from '../../src/state/files/download';
import { restoring } from '../../src/state/files/recycleBin';
import { copyOrMove } from '../../src/state/files/transfers';
import { createMemoryServices } from './memoryServices';
import { watchedJob } from './panel';
import type { AnyServer } from './realServer';

export const SITE = '/www/wwwroot/site';

/** The actions of the Files screens, on a site with these files. Its user agrees to every question. */
export function filesIn({ panel, disk }: Pick<AnyServer, 'panel' | 'disk'>, contents = {}, site = SITE) {
  const { files } = createMemoryServices();
  const job = { ...watchedJob(), confirm: vi.fn(async () => true) };
  const at = (name: string) => (name.startsWith('/') ? name : name ? `${site}/${name}` : site);
  const run = (change) => change.run(panel, job);
  const entry = (name: string) => statPath(panel, at(name));
  const transfer = (way) => async (from: string, names: string[], to: string) =>
    run(copyOrMove(way, await listFolder(panel, at(from)), names, at(to)));

  disk.write(BIN_SWITCH, 'True');
  disk.makeFolder(site);
  for (const [name, content] of Object.entries(contents)) disk.write(at(name), content);

  return {
    job,
    run,
    entry,
    copy: transfer('copy'),
    move: transfer('move'),
    remove: async (names: string[], toBin = true) =>
      run(deletion(await Promise.all(names.map(entry)), toBin)),
    restore: (binned) => run(restoring.change(binned)),
    binned: async () => (await readBin(panel)).items.map((item) => ({ ...item, ...selectionOf(item) })),
    pack: (names: string[], name: string, format = 'zip') =>
      run(packing.change({ path: at(name), names, format })),
    unpack: (name: string, into: string, options = {}) =>
      run(unpacking.change({ archive: at(name), folder: at(into), ...options })),
    setPermissions: (name: string, permissions) =>
      run(settingPermissions.change({ ...permissions, path: at(name) })),
    upload: (name: string, text: string, into = '') =>
      run(fileUpload({ ...files.stage('picked', text), name }, at(into))),
    async download(name: string) {
      await run(fileDownload(files, at(name)));
      return String(files.shared.at(-1).content);
    },
    /** Each file's text and each link's target, by its path below a folder. */
    tree: (name = '') =>
      Object.fromEntries(
        disk
          .walk(at(name))
          .filter(({ entry: found }) => found.kind !== 'folder')
          .map(({ path, entry: found }) => [
            path.slice(at(name).length + 1),
            found.kind === 'link' ? `-> ${found.target}` : String(found.bytes),
          ]),
      ),
  };
}

export const textsOf = ({ warnings = [] }) => warnings.map(({ text }) => text);
