import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { parseOrThrow } from '../client/rules';
import { writeAndVerify } from '../client/writeAndVerify';
import { sendMove } from './calls';
import { findClashes, replacing } from './clashes';
import { runFileJob } from './fileJob';
import { areOnOneMount } from './mounts';
import { joinPath } from './paths';
import { movedNameRule, removableRule } from './rules';
import { agreeOrCancel, folderOf, inTurn, isSelection, lookUp, recheck, type Selection } from './selection';

export async function moveEntries(panel: Panel, selection: Selection, folder: string, job: Job) {
  const source = folderOf(selection);
  const placings = selection.map((entry) => ({ entry, name: parseOrThrow(movedNameRule, entry.name) }));
  const [clashes, isRename] = await Promise.all([
    findClashes(panel, placings, folder),
    areOnOneMount(panel, source, folder),
    recheck(panel, selection),
  ]);

  if (isSelection(clashes)) await agreeOrCancel(job, replacing(clashes));
  const agreed = new Set(clashes.map(({ name }) => name));

  function moveOne(from: string, name: string) {
    const to = joinPath(folder, name);
    parseOrThrow(removableRule, from);
    // The panel deletes what is in the way, even where a link makes that the file itself.
    if (agreed.has(name)) return runFileJob(panel, ['move', from, to]);
    // To another disk it copies, and the copy belongs to root.
    if (!isRename) return runFileJob(panel, ['move_if_free', from, to]);
    return sendMove(panel, from, to, { onlyIfFree: true });
  }

  return writeAndVerify({
    send: () => inTurn(placings, job, async ({ entry, name }) => moveOne(entry.path, name)),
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
