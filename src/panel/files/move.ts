import { z } from 'zod';

import { t } from '../../locales';
import { PanelError } from '../client/errors';
import { numeric } from '../client/fields';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { checked } from '../client/rules';
import { verified } from '../client/verified';
import { sendMove } from './calls';
import { findClashes, replacing } from './clashes';
import { joinPath, sentPath } from './paths';
import { movedNameRule, unquotedRule } from './rules';
import { agreeOrCancel, folderOf, inTurn, isSelection, lookUp, recheck, type Selection } from './selection';

const inode = z.object({ st_dev: numeric, st_ino: numeric }).transform((id) => `${id.st_dev}:${id.st_ino}`);

const inodeOf = async (panel: Panel, folder: string) => {
  const filename = sentPath(panel.edition, checked(unquotedRule, folder));
  return panel.read('/files?action=get_file_attribute', { filename }, inode);
};

export async function moveEntries(panel: Panel, selection: Selection, folder: string, job: Job) {
  const source = folderOf(selection);
  const placings = selection.map((entry) => ({ entry, name: checked(movedNameRule, entry.name) }));
  const [clashes] = await Promise.all([findClashes(panel, placings, folder), recheck(panel, selection)]);

  if (isSelection(clashes)) {
    // Where a link makes the two folders one, the panel would delete the file in order to make room for it.
    const [from, to] = await Promise.all([inodeOf(panel, source), inodeOf(panel, folder)]);
    if (from === to) throw new PanelError('invalid', t('files.refused.sameFolder', { folder }));
    await agreeOrCancel(job, replacing(clashes));
  }
  const agreed = new Set(clashes.map(({ name }) => name));

  return verified({
    send: () =>
      inTurn(placings, job, ({ entry, name }) =>
        sendMove(panel, entry.path, joinPath(folder, name), { onlyIfFree: !agreed.has(name) }),
      ),
    async readBack() {
      const [left, arrived] = await Promise.all([
        lookUp(panel, source, selection),
        lookUp(panel, folder, selection),
      ]);
      // A relative link can break on the way, and an older panel does not list it then.
      return selection.every(
        ({ name, linkTarget }) => !left.found.has(name) && (arrived.found.has(name) || linkTarget),
      );
    },
  });
}
