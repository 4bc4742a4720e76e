import { msg, t } from '../../locales';
import { nullIfAbsent, PanelError } from '../client/errors';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { writeAndVerify } from '../client/writeAndVerify';
import { sendDelete } from './calls';
import { entryNamed, listFolder, statPath, type FileEntry } from './listing';
import { parentOf } from './paths';
import { canComeBack, readBin, type BinItem } from './recycleBin';
import { unquotedRule } from './rules';
import { agreeOrCancel, folderOf, inTurn, lookUp, recheck, someNames, type Selection } from './selection';

export const isRealFolder = ({ isDir, linkTarget }: FileEntry) => isDir && linkTarget === null;

export function undoProspect(selection: Selection, hasRecycleBin: boolean) {
  if (!hasRecycleBin) return t('files.delete.binOff');
  const lost = selection.find(({ path }) => !canComeBack(path));
  return lost ? t('files.delete.beyondBin', { name: lost.name }) : t('files.delete.undoable');
}

/** The call for files uses no shell, and moves a folder into the bin just as well. */
function sendDeletion(panel: Panel, entry: FileEntry, hasRecycleBin: boolean) {
  const avoidsShell = hasRecycleBin && !unquotedRule.safeParse(entry.path).success;
  return sendDelete(panel, entry.path, isRealFolder(entry) && !avoidsShell ? 'Dir' : 'File');
}

/** `expectsBin` is what the user was told. `binned` is what Undo can bring back. */
export async function deleteEntries(panel: Panel, selection: Selection, expectsBin: boolean, job: Job) {
  const binItems = async () => (expectsBin ? (await readBin(panel)).items : null);
  const [{ hasRecycleBin }, before] = await Promise.all([
    recheck(panel, selection),
    binItems().catch(nullIfAbsent),
  ]);
  if (expectsBin && !hasRecycleBin) throw new PanelError('invalid', msg('files.delete.binNowOff'));

  const older = new Set(before?.map(({ id }) => id));
  const names = new Set(selection.filter(({ path }) => canComeBack(path)).map(({ name }) => name));
  let binned: BinItem[] = [];
  let lost: FileEntry[] = [];
  const result = await writeAndVerify({
    send: () => inTurn(selection, job, (entry) => sendDeletion(panel, entry, hasRecycleBin)),
    async readBack() {
      const [{ found }, after] = await Promise.all([
        lookUp(panel, folderOf(selection), selection),
        before && binItems().catch(() => null),
      ]);
      // By name, because BaoTa stores a path with its links resolved.
      binned = after?.filter(({ id, name }) => !older.has(id) && names.has(name)) ?? [];
      const kept = new Set(binned.map(({ name }) => name));
      if (after) lost = selection.filter(({ name }) => names.has(name) && !kept.has(name));
      return selection.every(({ name }) => !found.has(name));
    },
  });
  // When its move to the bin fails, the panel deletes for good.
  if (lost.length > 0)
    throw new PanelError('failed', msg('files.delete.missedBin', { names: someNames(lost) }));
  return { ...result, binned };
}

/** The panel would overwrite what has taken the name since, so that goes to the bin first, if the user agrees. */
async function restoreOne(panel: Panel, { id, name, path }: BinItem, job: Job) {
  if (!canComeBack(path)) throw new PanelError('invalid', msg('files.bin.wrongPlace', { name }));
  const [folder, { items }] = await Promise.all([listFolder(panel, parentOf(path), name), readBin(panel)]);
  if (!items.some((item) => item.id === id)) throw new PanelError('invalid', msg('files.bin.gone', { name }));

  const newer = entryNamed(folder, name);
  if (newer) {
    const prospect = undoProspect([newer], folder.hasRecycleBin);
    await agreeOrCancel(job, {
      title: t('files.replace.question', { name }),
      message: t('files.bin.nameTaken', { name, folder: folder.path, prospect }),
      action: t('files.replace.action'),
      destructive: true,
    });
    await deleteEntries(panel, [newer], folder.hasRecycleBin, job);
  }
  return writeAndVerify({
    send: () => panel.write('/files?action=Re_Recycle_bin', { path: id }, { pace: 'long' }),
    readBack: async () => (await statPath(panel, path)) !== null,
  });
}

export async function restoreItems(panel: Panel, items: BinItem[], job: Job) {
  const results = await inTurn(items, job, (item) => restoreOne(panel, item, job));
  return { verified: results.every((result) => result.verified) };
}
