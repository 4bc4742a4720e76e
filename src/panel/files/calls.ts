import type { Panel } from '../client/panel';
import { parseOrThrow } from '../client/rules';
import { nameOf, sentPath } from './paths';
import { measuredRule, movedNameRule, quotedRule, removableRule, unquotedRule } from './rules';

// Each of these reaches exactly its path or throws. None looks first or reads back: call them in `verified`.

const fromAndTo = ({ edition }: Panel, from: string, to: string) => ({
  sfile: sentPath(edition, from),
  dfile: sentPath(edition, to),
});

/** For a file, and overwrites one. In a folder the panel would skip whatever fails. */
export async function sendCopy(panel: Panel, from: string, to: string) {
  parseOrThrow(measuredRule(panel.edition), from);
  return panel.write('/files?action=CopyFile', fromAndTo(panel, from, to), { pace: 'long' });
}

/** Overwrites a file, unless `onlyIfFree`. Onto a folder, the panel would lose whatever it fails to copy. */
export async function sendMove(panel: Panel, from: string, to: string, { onlyIfFree = false } = {}) {
  parseOrThrow(removableRule, from);
  parseOrThrow(movedNameRule, nameOf(to));
  const params = { ...fromAndTo(panel, from, to), ...(onlyIfFree && { rename: 'true' }) };
  return panel.write('/files?action=MvFile', params, { pace: 'long' });
}

/** Makes missing parents too. What it makes belongs to www and can be read by all. */
export async function sendCreate(panel: Panel, path: string, kind: 'File' | 'Dir') {
  const params = { path: sentPath(panel.edition, parseOrThrow(unquotedRule, path)) };
  return panel.write(`/files?action=Create${kind}`, params);
}

/** Into the recycle bin, where that is on. The panel first unlocks a folder or a `.user.ini` in a shell. */
export async function sendDelete(panel: Panel, path: string, kind: 'File' | 'Dir') {
  parseOrThrow(removableRule, path);
  if (kind === 'Dir') parseOrThrow(unquotedRule, path);
  else if (path.includes('.user.ini')) parseOrThrow(quotedRule, path);
  return panel.write(
    `/files?action=Delete${kind}`,
    { path: sentPath(panel.edition, path) },
    { pace: 'long' },
  );
}
